import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listFiles, readFile } from '@/db/fileQueries';
import type { InspectionFile } from '@/inspection/types';

import { pressButton } from '../support/queries';
import { renderApp, waitForPathname } from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderNewFile(): Promise<App> {
  const app = await renderApp(async () => '/new-file');
  await screen.findByLabelText('Title');
  return app;
}

/** Waits for Capture to open, and returns the account's only file. */
async function waitForCreatedFile({ workspace, getPathname }: App): Promise<InspectionFile | null> {
  await waitFor(() => expect(getPathname()).toMatch(/\/capture$/));
  const [entry] = await workspace.database.read(listFiles);
  return workspace.database.read((sql) => readFile(sql, entry?.id ?? ''));
}

it('creates a draft without location and opens Capture', async () => {
  const app = await renderNewFile();
  fireEvent.changeText(screen.getByLabelText('Title'), ' Flat 3B move-in ');

  await pressButton('Create');
  await pressButton('No thanks');

  expect(await waitForCreatedFile(app)).toMatchObject({
    title: 'Flat 3B move-in',
    type: 'home',
    status: 'draft',
    locationEnabled: false,
  });
});

it('leaves the created file beneath Capture, and Files beneath that', async () => {
  const app = await renderNewFile();
  await pressButton('Create');
  await pressButton('No thanks');
  const file = await waitForCreatedFile(app);

  act(() => router.back());
  await waitForPathname(`/files/${file?.id}`);
  act(() => router.back());

  await waitForPathname('/');
});

it('turns location off if the system permission is denied', async () => {
  const app = await renderNewFile();
  app.phone.isLocationGranted = false;

  await pressButton('Create');
  await pressButton('Attach location');

  expect(await waitForCreatedFile(app)).toMatchObject({ locationEnabled: false });
});

it('follows the location default of the account without asking', async () => {
  const app = await renderApp(async ({ workspace }) => {
    await workspace.edits.setLocationDefault('on');
    return '/new-file';
  });

  await pressButton('Create');

  expect(await waitForCreatedFile(app)).toMatchObject({ locationEnabled: true });
});

it('updates the default title with the type and the context', async () => {
  await renderNewFile();

  fireEvent.press(screen.getByRole('radio', { name: 'Vehicle' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Return' }));

  expect(await screen.findByDisplayValue('Vehicle return')).toBeOnTheScreen();
});

it('keeps a typed title when the type changes', async () => {
  await renderNewFile();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Hire van');

  fireEvent.press(screen.getByRole('radio', { name: 'Vehicle' }));

  expect(await screen.findByDisplayValue('Hire van')).toBeOnTheScreen();
});

it('counts the items of an added room', async () => {
  await renderNewFile();

  await pressButton('Add one: Bedroom');

  expect(screen.getByText('20 items to photograph')).toBeOnTheScreen();
});

it('refuses a blank title', async () => {
  await renderNewFile();
  fireEvent.changeText(screen.getByLabelText('Title'), '  ');

  await pressButton('Create');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('keeps typed text if the user cancels closing', async () => {
  const { services } = await renderNewFile();
  services.presentation.confirm.mockResolvedValue(false);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Flat 3B');

  await pressButton('Close');

  await waitFor(() => expect(services.presentation.confirm).toHaveBeenCalled());
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flat 3B');
});
