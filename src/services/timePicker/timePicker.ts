/** A control that shows a time of day and opens the platform's picker when pressed. */
export interface TimePickerProps {
    accessibilityLabel: string;
    /** Local time as `HH:mm`. */
    time: string;
    onChange: (time: string) => void;
}
