import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { NativeTimePicker } from '@/services/timePicker/NativeTimePicker';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(),
    DateTimePickerAndroid: { open: jest.fn() },
}));

type PickerOptions = ComponentProps<typeof DateTimePicker>;

/** Returns the options of the inline picker on iOS, and of the dialog on Android. */
async function openPicker(time: string, onChange = jest.fn()): Promise<PickerOptions | undefined> {
    await renderScreen(
        <NativeTimePicker accessibilityLabel="Time" time={time} onChange={onChange} />,
    );
    if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall?.[0];

    await pressButton('Time');
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('passes the time to the picker as a date in UTC', async () => {
    const options = await openPicker('02:30');

    expect(options).toMatchObject({
        mode: 'time',
        timeZoneName: 'UTC',
        value: new Date('2000-01-01T02:30:00Z'),
    });
});

it('reports the picked time as zero-padded HH:mm', async () => {
    const onChange = jest.fn();
    const options = await openPicker('07:00', onChange);
    const date = new Date('2000-01-01T00:05:00Z');

    options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

    expect(onChange).toHaveBeenCalledWith('00:05');
});
