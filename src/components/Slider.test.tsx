import { fireEvent, screen } from '@testing-library/react-native';

import { Slider } from '@/components/Slider';
import { renderScreen } from '@test/renderScreen';

const SLIDER_PROPS = { accessibilityLabel: 'Length', minimumValue: 10, maximumValue: 240, step: 5 };

it('gives a screen reader the value instead of a percentage', async () => {
    await renderScreen(<Slider {...SLIDER_PROPS} value={60} onChange={jest.fn()} />);

    expect(screen.getByRole('adjustable', { name: 'Length' })).toHaveAccessibilityValue({
        text: '60',
    });
});

it.each([
    ['increment', 60, 65],
    ['decrement', 60, 55],
    ['increment', 238, 240],
    ['decrement', 10, 10],
])('responds to action=%s at value=%i with %i', async (actionName, value, expectedValue) => {
    const onChange = jest.fn();
    await renderScreen(<Slider {...SLIDER_PROPS} value={value} onChange={onChange} />);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName },
    });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
});
