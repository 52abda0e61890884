import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { findButton, pressButton } from '../support/queries';
import { renderApp, renderAppOnPhone } from '../support/renderApp';
import { createServerSession } from '../support/testApi';
import { createPhone } from '../support/testPhone';
import { createFile, createReadyFile, createSealedFile, syncPhone } from '../support/workspaces';

async function renderTwoFiles() {
  const app = await renderApp(async (running) => {
    await createFile(running, { title: 'Flat 3B', assetDescription: '12 rue de l’Église' });
    await createFile(running, { title: 'Hire van', type: 'vehicle' });
    return '/';
  });
  await findButton(/^Flat 3B/);
  return app;
}

async function requestDeletion(name: RegExp): Promise<void> {
  fireEvent(await findButton(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

it('shows a new account as empty and synced, with a balance of 0', async () => {
  await renderApp();

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '0 credits' })).toBeOnTheScreen();
  expect(await findButton('Synced')).toBeOnTheScreen();
});

it('opens offline with the stored session and files', async () => {
  await renderApp(async (running) => {
    await createFile(running, { title: 'Flat 3B' });
    await syncPhone(running);
    running.phone.setOffline(true);
    return '/';
  });

  expect(await findButton('Offline')).toBeOnTheScreen();
  expect(await findButton(/^Flat 3B/)).toBeOnTheScreen();
});

it('ends the loading state if the first pull fails', async () => {
  const phone = await createPhone(await createServerSession());
  phone.network.chooseFault = () => ({ type: 'errorStatus', status: 503 });

  await renderAppOnPhone(phone);

  expect(await screen.findByText('Your files haven’t loaded')).toBeOnTheScreen();
});

it('describes a file by its title, type, photo count, date and status', async () => {
  await renderApp(async (running) => void (await createReadyFile(running)));

  expect(await findButton(/^Flat 3B move-in, Home, 2 photos · .*\d{4}, Ready, Not sealed yet$/)).toBeOnTheScreen();
});

it('searches addresses without regard to case and accents', async () => {
  await renderTwoFiles();

  fireEvent.changeText(screen.getByLabelText('Search files'), 'EGLISE');

  await waitFor(() => expect(screen.queryByText('Hire van')).not.toBeOnTheScreen());
  expect(screen.getByText('Flat 3B')).toBeOnTheScreen();
});

it('filters by type', async () => {
  await renderTwoFiles();

  fireEvent.press(screen.getByRole('button', { name: 'Filter files' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Vehicle' }));

  await waitFor(() => expect(screen.queryByText('Flat 3B')).not.toBeOnTheScreen());
  expect(screen.getByText('Hire van')).toBeOnTheScreen();
});

it('clears a search that has no results', async () => {
  await renderTwoFiles();
  fireEvent.changeText(screen.getByLabelText('Search files'), 'caravan');

  await pressButton('Show all files');

  expect(await findButton(/^Hire van/)).toBeOnTheScreen();
});

it('deletes a file after the confirmation', async () => {
  await renderTwoFiles();

  await requestDeletion(/^Hire van/);

  await waitFor(() => expect(screen.queryByText('Hire van')).not.toBeOnTheScreen());
});

it('offers the export before deleting a sealed file', async () => {
  const { services } = await renderApp(async (running) => void (await createSealedFile(running)));
  services.presentation.confirm.mockImplementation(async ({ alternative }) => {
    alternative?.onPress();
    return false;
  });

  await requestDeletion(/Sealed$/);

  expect(await screen.findByText('Evidence archive (ZIP)')).toBeOnTheScreen();
});
