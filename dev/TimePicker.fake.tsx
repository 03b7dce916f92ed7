import type { TimePickerProps } from '@/services/timePicker/timePicker';

export function FakeTimePicker(_props: TimePickerProps): null {
    return null;
}
