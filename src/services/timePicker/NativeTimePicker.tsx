import type { TimePickerProps } from '@/services/timePicker/timePicker';

export function NativeTimePicker(_props: TimePickerProps): null {
    return null;
}
