import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

/** A hash is shown in groups, with spaces between them. */
export function findHashText(hash: string) {
  return screen.findByText(hash, { normalizer: (text) => text.replaceAll(' ', '') });
}

export async function pressOption(role: 'checkbox' | 'radio' | 'switch', name: string): Promise<void> {
  const option = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(option));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForSheetToClose(): Promise<void> {
  await waitFor(() => expect(screen.queryByTestId(/^sheet:/)).not.toBeOnTheScreen());
}
