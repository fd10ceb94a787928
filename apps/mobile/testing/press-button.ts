import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until a button with the accessible `name` is enabled, and presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
