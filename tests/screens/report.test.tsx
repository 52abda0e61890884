import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { StoredSession } from '@/services/types';

import { pressButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { runCleanUps } from '../support/testPhone';
import { createSealedFile, startPhone, waitUntilIdle } from '../support/workspaces';

const LOADED_SUBTITLE = 'PDF report · 4 pages';

let account: StoredSession;
let fileId: string;

// Sealing and rendering are slow, and no test changes the file.
beforeAll(async () => {
  const running = await startPhone();
  account = running.account;
  fileId = (await createSealedFile(running, { title: 'Flat 3/B' })).id;
  await running.workspace.downloads.fetchReport(fileId);
  await runCleanUps();
});

function openReport({ isOffline = false, isStored = true } = {}) {
  return renderApp(async (running) => {
    await waitUntilIdle(running);
    if (isStored) await running.workspace.downloads.fetchReport(fileId);
    running.phone.setOffline(isOffline);
    return `/files/${fileId}/report`;
  }, account);
}

it('shows a stored report offline', async () => {
  await openReport({ isOffline: true });

  expect(await screen.findByText(LOADED_SUBTITLE)).toBeOnTheScreen();
});

it('downloads a missing report when the connection returns', async () => {
  const { phone, workspace } = await openReport({ isOffline: true, isStored: false });
  await screen.findByText(/This report is not on your phone yet/);
  await act(() => workspace.engine.waitUntilIdle());

  act(() => phone.setOffline(false));

  expect(await screen.findByText(LOADED_SUBTITLE)).toBeOnTheScreen();
});

it('says that the file is still sealed when the PDF is unreadable', async () => {
  await openReport();

  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  expect(await screen.findByText(/Your file is still sealed/)).toBeOnTheScreen();
});

it('opens an unreadable PDF again on request', async () => {
  await openReport();
  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  await pressButton('Try again');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('saves the report under a safe name', async () => {
  const { phone } = await openReport();

  await pressButton('Save');

  await waitFor(() => expect(phone.savedFiles).toMatchObject([{ fileName: 'Flat 3 B.pdf' }]));
});

it('shares the evidence archive', async () => {
  const { phone } = await openReport();

  await pressButton('Share');
  await pressButton(/^Evidence archive/);

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]));
});

it.each([
  ['Share', /^Evidence archive/],
  ['Save', 'Save the evidence archive'],
])('aborts the download of the archive when its %s is cancelled', async (_action, buttonName) => {
  const { services } = await openReport();
  const download = jest.spyOn(services.fileTransfer, 'download').mockReturnValue(new Promise(() => undefined));
  await pressButton('Share');
  await pressButton(buttonName);

  await pressButton('Cancel download');

  expect(download.mock.lastCall?.[0].signal.aborted).toBe(true);
});

it('shows the size of a stored report', async () => {
  await openReport();

  await pressButton('Share');

  expect(await screen.findByText(/ready to print or send\. [\d.]+ [KM]B$/)).toBeOnTheScreen();
});
