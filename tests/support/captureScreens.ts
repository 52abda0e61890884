import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { InspectionFile } from '@/inspection/types';

import { renderApp } from './renderApp';
import { createFile, getFile, type RunningPhone } from './workspaces';

type ArrangeFile = (running: RunningPhone) => Promise<InspectionFile>;

/** Opens one of a file's routes. `route` is the part after `/files/<id>/`, or a function that builds it. */
export async function renderFileRoute(
  route: string | ((file: InspectionFile) => string),
  arrangeFile: ArrangeFile = createFile,
) {
  let fileId = '';
  const app = await renderApp(async (running) => {
    fileId = (await arrangeFile(running)).id;
    return `/files/${fileId}/${typeof route === 'string' ? route : route(await getFile(running, fileId))}`;
  });
  const readStoredFile = () => getFile(app, fileId);
  const readStoredItem = async (label: string) => (await readStoredFile()).items.find((item) => item.label === label);
  return { ...app, fileId, readStoredFile, readStoredItem };
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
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
