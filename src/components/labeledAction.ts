/** An action that a component renders as a button. */
export interface LabeledAction {
    label: string;
    onPress: () => void;
}
