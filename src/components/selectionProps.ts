/** The props of a control that selects one of several options. */
export interface SelectionProps<Value extends string> {
    accessibilityLabel: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}
