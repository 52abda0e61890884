import { act, fireEvent, screen } from 'expo-router/testing-library';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
