import { screen, userEvent } from '@testing-library/react-native';

/** Waits for an enabled button with the accessible `name` and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
    await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
