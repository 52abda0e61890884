import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findButton, pressButton, typeText } from '../support/queries';
import { renderFileDetail, renderFileRoute } from '../support/renderApp';
import { getServerFile } from '../support/testApi';
import {
  createFileWithOutdatedAcknowledgement,
  createReadyFile,
  LANDLORD,
  type RunningPhone,
} from '../support/workspaces';

async function renderAcknowledge(
  buildFile = (running: RunningPhone) => createReadyFile(running, { parties: [LANDLORD] }),
) {
  const app = await renderFileDetail(buildFile);
  await pressButton(/^Acknowledgement/);
  return app;
}

async function selectOutcome(startButtonName: string, outcome: string) {
  await pressButton(startButtonName);
  await pressButton('Continue');
  await pressButton(LANDLORD.name);
  fireEvent.press(screen.getByRole('radio', { name: outcome }));
}

it('saves the other party’s remarks and signature', async () => {
  const { account, fileId } = await renderAcknowledge();
  await selectOutcome('Hand over the phone', 'Agrees with remarks');
  await typeText('Remarks', 'The oven is dirty.');
  await pressButton('Continue to sign');
  await screen.findByLabelText('Signature pad');

  const points = [10, 10, 200].map((x) => ({ x, y: 100 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), points));
  await pressButton('Save signature');

  expect(await screen.findByText(/Please hand the phone back/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await getServerFile(account, fileId)).acknowledgements).toMatchObject([
      { ...LANDLORD, remarks: 'The oven is dirty.', signatureSvgPath: 'M10 100 L10 100 L200 100', photoCount: 2 },
    ]),
  );
});

it('saves the agreement of a party who cannot sign', async () => {
  const { account, fileId } = await renderAcknowledge();
  await selectOutcome('Hand over the phone', 'Agrees');
  await pressButton('Continue to sign');

  await pressButton('I can’t sign');

  await waitFor(async () =>
    expect((await getServerFile(account, fileId)).acknowledgements).toMatchObject([
      { name: LANDLORD.name, outcome: 'agrees', signatureSvgPath: null },
    ]),
  );
});

it('refuses to save an empty pad as a signature', async () => {
  await renderAcknowledge();
  await selectOutcome('Hand over the phone', 'Agrees');
  await pressButton('Continue to sign');

  await pressButton('Save signature');

  expect(await screen.findByText('Draw your signature first.')).toBeOnTheScreen();
});

it('records an absence without a signature', async () => {
  await renderAcknowledge();
  await selectOutcome('Sign yourself, or record an absence', 'Absent');

  await pressButton('Save answer');

  expect(await findButton(/Remove the acknowledgement of Example/)).toBeOnTheScreen();
});

it('returns to the file with Done once an answer is recorded', async () => {
  await renderAcknowledge();
  await selectOutcome('Sign yourself, or record an absence', 'Absent');
  await pressButton('Save answer');

  await pressButton('Done');

  expect(await findButton('Seal file')).toBeOnTheScreen();
});

it('keeps the other party in the review when the back button is pressed', async () => {
  const { services } = await renderAcknowledge();
  services.presentation.confirm.mockResolvedValue(false);
  await pressButton('Hand over the phone');

  await act(async () => router.back());

  expect(services.presentation.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Read only')).toBeOnTheScreen();
});

it('asks for a new review when the file changes during it', async () => {
  const { workspace, fileId } = await renderAcknowledge();
  await pressButton('Hand over the phone');

  await act(() => workspace.edits.updateFile(fileId, { note: 'Lease 014' }));

  expect(await findButton('Review again')).toBeOnTheScreen();
});

it('points out the items that are still to do', async () => {
  await renderFileRoute('acknowledge');

  expect(await screen.findByText('16 items are still to do')).toBeOnTheScreen();
});

it('removes an acknowledgement that another phone’s edit made outdated', async () => {
  await renderAcknowledge(createFileWithOutdatedAcknowledgement);
  await screen.findByText('Outdated');

  await pressButton(/Remove the acknowledgement of Example/);

  expect(await screen.findByText('Agree on it together')).toBeOnTheScreen();
});
