import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until a button with the accessible `name` is enabled, and presses it. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // A handler that asks for confirmation stays pending, so its promise is not awaited.
  await act(async () => void fireEvent.press(button));
}
