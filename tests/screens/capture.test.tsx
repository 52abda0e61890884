import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildFollowUpFile } from '@/inspection/followUp';
import type { InspectionFile } from '@/inspection/types';

import { changeAppState } from '../support/appState';
import { findButton, findHeading, pressButton, pressOption } from '../support/queries';
import { renderFileRoute, waitForPathname } from '../support/renderApp';
import { createAccountClient, revokeServerSession } from '../support/testApi';
import type { TestPhone } from '../support/testPhone';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  createSealedFile,
  recordAbsence,
  sealFile,
  syncPhone,
  type RunningPhone,
} from '../support/workspaces';

/** Holds the next exposure until the returned function is called. */
function delayExposure(phone: TestPhone): () => void {
  const takePhoto = phone.takePhoto.bind(phone);
  let finishExposure: () => void;
  const exposure = new Promise<void>((resolve) => (finishExposure = resolve));
  jest.spyOn(phone, 'takePhoto').mockImplementationOnce(() => exposure.then(() => takePhoto()));
  return () => finishExposure();
}

describe('the shutter', () => {
  it('marks the first item done and stays on it', async () => {
    await renderFileRoute('capture');

    await pressButton('Take photo');

    expect(await screen.findByText('1/16 done')).toBeOnTheScreen();
    expect(await findHeading('Electricity meter')).toBeOnTheScreen();
  });

  it('records a photo under the item that was showing when it was pressed', async () => {
    const { phone, readStoredItem } = await renderFileRoute('capture');
    const finishExposure = delayExposure(phone);

    await pressButton('Take photo');
    await pressButton('Next item: Water meter');
    await findHeading('Water meter');
    finishExposure();

    await screen.findByText('1/16 done');
    expect(await readStoredItem('Electricity meter')).toMatchObject({ state: 'done' });
  });

  it('is ready again before the previous photo is stored', async () => {
    const { phone } = await renderFileRoute('capture');
    const takePhoto = jest.spyOn(phone, 'takePhoto');
    let finishStoring = () => {};
    const moveFromCache = phone.fileStorage.moveFromCache.bind(phone.fileStorage);
    const storing = new Promise<void>((resolve) => (finishStoring = resolve));
    phone.fileStorage.moveFromCache = (uri, path) => storing.then(() => moveFromCache(uri, path));

    await pressButton('Take photo');
    await pressButton('Take photo');
    finishStoring();

    expect(takePhoto).toHaveBeenCalledTimes(2);
    expect(await findButton('Show 2 photos')).toBeOnTheScreen();
  });

  it('keeps the camera open until the exposure ends', async () => {
    const { phone, fileId } = await renderFileRoute('capture');
    const finishExposure = delayExposure(phone);

    await pressButton('Take photo');
    await pressButton('Close');
    await act(async () => undefined);

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    finishExposure();
    await waitForPathname(`/files/${fileId}`);
  });

  it('shows the cause of a failed photo', async () => {
    const { phone } = await renderFileRoute('capture');
    jest.spyOn(phone, 'takePhoto').mockRejectedValueOnce(new Error('Camera is busy.'));

    await pressButton('Take photo');

    expect(await screen.findByText('The camera did not deliver a photo. Take it again.')).toBeOnTheScreen();
  });

  it('is blocked once a shot leaves under 50 MB free', async () => {
    const { phone } = await renderFileRoute('capture');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
    phone.fileStorage.freeByteCount = 49_000_000;

    await pressButton('Take photo');

    expect(await screen.findByText('Storage almost full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('takes no photo when the user keeps the acknowledgement', async () => {
    const { phone, services } = await renderFileRoute('capture', async (running) => {
      const file = await createReadyFile(running);
      await recordAbsence(running, file);
      return file;
    });
    const takePhoto = jest.spyOn(phone, 'takePhoto');
    services.presentation.confirm.mockResolvedValue(false);

    await pressButton('Take photo');

    await waitFor(() => expect(services.presentation.confirm).toHaveBeenCalledTimes(1));
    expect(takePhoto).not.toHaveBeenCalled();
  });
});

describe('an expired session', () => {
  async function renderExpiredCapture() {
    const app = await renderFileRoute('capture');
    await findHeading('Electricity meter');
    await revokeServerSession(app.account);
    await act(() => syncPhone(app));
    await waitFor(() => expect(app.session.state.getState().status).toBe('expired'));
    return app;
  }

  it('leaves the shutter working', async () => {
    const { session } = await renderExpiredCapture();

    await pressButton('Take photo');

    expect(await screen.findByText('1 pending')).toBeOnTheScreen();
    expect(session.state.getState().status).toBe('expired');
  });

  it('does not interrupt a return from the Checklist to Capture', async () => {
    await renderExpiredCapture();

    await pressButton('Checklist');
    await pressButton('Gas meter, To do');

    expect(await findHeading('Gas meter')).toBeOnTheScreen();
  });

  it('does not block the photo viewer', async () => {
    await renderExpiredCapture();
    await pressButton('Take photo');

    await pressButton('Show 1 photo');

    expect(await screen.findByText('Meters · 1 of 1')).toBeOnTheScreen();
  });

  it('leads to Sign-in when Capture closes', async () => {
    await renderExpiredCapture();

    await pressButton('Close');

    expect(await screen.findByText(/Unsent photos are kept/)).toBeOnTheScreen();
  });
});

describe('the checklist flow', () => {
  it('saves a condition with one tap after a shot', async () => {
    const { readStoredItem } = await renderFileRoute('capture');
    await pressButton('Take photo');

    await pressOption('radio', 'Worn');

    expect(screen.getByRole('radio', { name: 'Worn' })).toBeChecked();
    await waitFor(async () => expect(await readStoredItem('Electricity meter')).toMatchObject({ condition: 'worn' }));
  });

  it('keeps the torch on for the next item', async () => {
    await renderFileRoute('capture');
    await pressOption('switch', 'Torch');

    await pressButton('Next item: Water meter');

    await findHeading('Water meter');
    expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
  });

  it('leads to the Checklist when nothing is left to do', async () => {
    const { fileId } = await renderFileRoute('capture', createReadyFile);

    await pressButton('Next item: Checklist');

    await waitForPathname(`/files/${fileId}/checklist`);
  });

  it('offers the earlier photo as an overlay in a follow-up file', async () => {
    await renderFileRoute('capture', async (running) =>
      createFile(running, buildFollowUpFile(await createSealedFile(running))),
    );

    await pressOption('switch', 'Overlay');

    expect(screen.getByRole('switch', { name: 'Overlay' })).toBeChecked();
    expect(screen.getByText('Line up with your move-in photo')).toBeOnTheScreen();
  });

  it('says so when the file becomes sealed', async () => {
    const app = await renderFileRoute('capture', createReadyFile);
    await findHeading('Electricity meter');

    await act(() => sealFile(app, app.fileId));

    expect(await findHeading('This file is sealed')).toBeOnTheScreen();
  });

  it('says so when another phone deletes the file', async () => {
    const { account, fileId } = await renderFileRoute('capture', createReadyFile);
    await findHeading('Electricity meter');

    await createAccountClient(account).delete(`/files/${fileId}`);

    expect(await findHeading('This file is gone')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('starts when the user returns from granting the permission', async () => {
    const { phone } = await renderFileRoute('capture', (running) => {
      running.phone.cameraPermission = 'denied';
      return createFile(running);
    });
    await pressButton('Open settings');

    await changeAppState('background');
    phone.cameraPermission = 'granted';
    await changeAppState('active');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('is released in the background only after the running exposure', async () => {
    const { phone } = await renderFileRoute('capture');
    const finishExposure = delayExposure(phone);
    await pressButton('Take photo');

    await changeAppState('background');
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    finishExposure();

    await screen.findByText('1/16 done');
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it('is released while the Checklist covers it', async () => {
    await renderFileRoute('capture');
    await screen.findByTestId('camera-preview');

    await pressButton('Checklist');

    await findHeading('Checklist');
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  it('can be started again after an error', async () => {
    await renderFileRoute('capture');
    fireEvent(await screen.findByTestId('camera-preview'), 'error');

    await pressButton('Try again');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('a retake', () => {
  const buildRetakeRoute = (file: InspectionFile) => `capture?replacedPhotoId=${file.photos[0]?.id}`;

  async function createFileWithPhoto(running: RunningPhone) {
    const file = await createFile(running);
    await capturePhoto(running, file, { itemIndex: 1 });
    return file;
  }

  it('replaces the photo under the same item and goes back', async () => {
    const { readStoredFile } = await renderFileRoute(buildRetakeRoute, createFileWithPhoto);
    const [firstPhoto] = (await readStoredFile()).photos;

    await pressButton('Take photo');

    await waitForPathname('/');
    expect((await readStoredFile()).photos).toMatchObject([
      { itemId: firstPhoto?.itemId, id: expect.not.stringMatching(firstPhoto?.id ?? '') },
    ]);
  });

  it('keeps the first photo when it is cancelled', async () => {
    const { readStoredFile } = await renderFileRoute(buildRetakeRoute, createFileWithPhoto);
    const { photos } = await readStoredFile();

    await pressButton('Keep the first photo');

    await waitForPathname('/');
    expect((await readStoredFile()).photos).toEqual(photos);
  });
});
