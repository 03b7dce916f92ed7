import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { renderScreen } from '@test/renderScreen';

it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    await renderScreen(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledWith();
});

it.each([{ isLoading: true }, { isDisabled: true }])('ignores a press with %o', async (props) => {
    const onPress = jest.fn();
    await renderScreen(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
});
