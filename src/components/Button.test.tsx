import { Button } from '@/components/Button';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    await renderScreen(<Button label="Save" onPress={onPress} />);

    await pressButton('Save');

    expect(onPress).toHaveBeenCalledWith();
});

it.each([{ isLoading: true }, { isDisabled: true }])('ignores a press with %o', async (props) => {
    const onPress = jest.fn();
    await renderScreen(<Button label="Save" onPress={onPress} {...props} />);

    await pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
});
