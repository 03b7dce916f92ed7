export interface TimePickerProps {
    /** Local time as `HH:mm`. */
    time: string;
}
