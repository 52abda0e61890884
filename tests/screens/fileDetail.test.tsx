import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { files } from '@/db/schema';
import { buildFollowUpFile } from '@/inspection/followUp';
import * as uploadOverlay from '@/screens/fileDetail/UploadOverlay';

import { changeAppState } from '../support/appState';
import { isUpload, type Fault } from '../support/faultProxy';
import { findButton, findHeading, pressButton, typeText } from '../support/queries';
import { renderFileDetail, waitForPathname } from '../support/renderApp';
import { listServerFiles } from '../support/testApi';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  createSealedFile,
  getFile,
  getItemId,
  sealFile,
  startPhone,
  syncPhone,
  waitUntilIdle,
  type RunningPhone,
} from '../support/workspaces';

function openFileWithFailedUpload(fault: Fault) {
  return renderFileDetail(async (running) => {
    const file = await createFile(running);
    running.phone.network.failOnce(isUpload, fault);
    await capturePhoto(running, file);
    return file;
  });
}

async function createFileWithQueuedPhoto(running: RunningPhone) {
  running.phone.setOffline(true);
  const file = await createFile(running);
  await capturePhoto(running, file);
  return file;
}

async function chooseDeleteFile() {
  await pressButton('More actions');
  await pressButton('Delete file');
}

describe('a draft', () => {
  it('shows an item’s reading and condition with its photo', async () => {
    await renderFileDetail(async (running) => {
      const reading = { value: '4821.6', unit: 'kWh', serialNumber: null };
      const file = await createFile(running);
      await capturePhoto(running, file);
      await running.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 0), condition: 'damaged', reading }]);
      return file;
    });

    expect(await findButton(/^Electricity meter · 4821.6 kWh · Damaged/)).toBeOnTheScreen();
  });

  it('without photos leads to Capture', async () => {
    await renderFileDetail(createFile);

    await pressButton('Take the first photo');

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  it('says that it is not sealed yet when it is ready', async () => {
    await renderFileDetail(createReadyFile);

    expect(await screen.findByText('Ready, but not sealed yet')).toBeOnTheScreen();
  });

  it('shows the percentage that an upload has sent', async () => {
    let photoId = '';
    const { workspace } = await renderFileDetail(async (running) => {
      const file = await getFile(running, (await createFileWithQueuedPhoto(running)).id);
      photoId = file.photos[0]?.id ?? '';
      return file;
    });
    await findButton('Offline · 1 pending');

    act(() => workspace.syncState.setState({ uploadProgress: { [photoId]: 0.64 } }));

    expect(await findButton('Electricity meter, Uploading 64%')).toBeOnTheScreen();
  });

  it('re-renders only the tile whose upload progresses', async () => {
    const renderOverlay = jest.spyOn(uploadOverlay, 'UploadOverlay');
    const { workspace, readStoredFile } = await renderFileDetail(async (running) => {
      const file = await createFileWithQueuedPhoto(running);
      await capturePhoto(running, file, { itemIndex: 1 });
      return file;
    });
    const [firstPhoto] = (await readStoredFile()).photos;
    await findButton('Water meter, Queued');
    renderOverlay.mockClear();

    act(() => workspace.syncState.setState({ uploadProgress: { [firstPhoto?.id ?? '']: 0.64 } }));

    expect(renderOverlay.mock.calls.map(([{ status }]) => status.label)).toEqual(['Uploading 64%']);
  });

  it('saves a new title', async () => {
    await renderFileDetail(createFile);
    await pressButton('Edit title');

    fireEvent.changeText(screen.getByLabelText('Title'), 'Flat 4A');
    await pressButton('Save');

    expect(await findHeading('Flat 4A')).toBeOnTheScreen();
  });

  it('keeps a typed title when its discarding is cancelled', async () => {
    const { services } = await renderFileDetail(createFile);
    services.presentation.confirm.mockResolvedValue(false);
    await pressButton('Edit title');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Flat 4A');

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flat 4A');
  });

  it('verifies a mismatched photo after its original is uploaded again', async () => {
    await openFileWithFailedUpload({ type: 'alteredUpload' });

    await pressButton('Re-upload original');

    expect(await findButton('Electricity meter, Upload verified')).toBeOnTheScreen();
  });

  it('explains a permanent refusal and offers no upload of the same bytes', async () => {
    await openFileWithFailedUpload({ type: 'errorStatus', status: 422, reason: 'not_jpeg' });

    expect(await screen.findByText(/a format other than JPEG/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Re-upload original' })).toBeNull();
  });

  it('says where its photos came from when another phone sealed their file', async () => {
    await renderFileDetail(async (running) => {
      const file = await createReadyFile(running);
      running.phone.setOffline(true);
      await capturePhoto(running, file);
      await sealFile(await startPhone(running.account), file.id);
      running.phone.setOffline(false);
      await syncPhone(running);
      const [recoveredFile = file] = (await listServerFiles(running.account)).filter(({ id }) => id !== file.id);
      return recoveredFile;
    });

    expect(await screen.findByText(/when “Flat 3B move-in” was sealed on another phone/)).toBeOnTheScreen();
  });
});

describe('a change that the server refuses', () => {
  async function saveRefusedTitle() {
    const { phone } = await renderFileDetail(createReadyFile);
    phone.network.failOnce(({ method }) => method === 'PATCH', {
      type: 'errorStatus',
      status: 422,
      reason: 'invalid_request',
    });
    await pressButton('Edit title');
    await typeText('Title', 'Flat 4A');
    await pressButton('Save');
    await screen.findByText('One of your changes was not saved');
  }

  it('is undone', async () => {
    await saveRefusedTitle();

    expect(await findHeading('Flat 3B move-in')).toBeOnTheScreen();
  });

  it('has a notice that can be dismissed', async () => {
    await saveRefusedTitle();

    await pressButton('OK');

    await waitFor(() => expect(screen.queryByText('One of your changes was not saved')).not.toBeOnTheScreen());
  });
});

describe('the upload queue', () => {
  async function renderQueuedPhoto() {
    const app = await renderFileDetail(createFileWithQueuedPhoto);
    await findButton('Offline · 1 pending');
    await app.workspace.engine.waitUntilIdle();
    return app;
  }

  it('drains on a connectivity event', async () => {
    const app = await renderQueuedPhoto();

    act(() => app.phone.setOffline(false));
    await waitUntilIdle(app);

    expect((await app.readStoredFile()).photos).toMatchObject([{ uploadState: 'verified' }]);
  });

  it('drains when the app returns to the foreground', async () => {
    const app = await renderQueuedPhoto();
    await changeAppState('background');
    app.phone.network.setOffline(false);

    await changeAppState('active');
    await waitUntilIdle(app);

    expect((await app.readStoredFile()).photos).toMatchObject([{ uploadState: 'verified' }]);
  });
});

describe('a sealed file', () => {
  it('disables the title edit', async () => {
    await renderFileDetail(createSealedFile);

    expect(await findButton('Edit title')).toBeDisabled();
  });

  it('says when the seal differs from the recorded hashes', async () => {
    const { workspace } = await renderFileDetail(createSealedFile);
    await act(() => workspace.engine.waitUntilIdle());

    await act(() => workspace.database.write((sql) => sql.update(files).set({ isSealMismatched: true })));

    expect(await screen.findByText('The seal doesn’t match this phone’s photos')).toBeOnTheScreen();
  });
});

describe('deleting a file', () => {
  it('removes it from the server and returns to Files', async () => {
    const { account } = await renderFileDetail(createReadyFile);

    await chooseDeleteFile();

    await waitForPathname('/');
    await waitFor(async () => expect(await listServerFiles(account)).toEqual([]));
  });

  it('keeps it when the confirmation is cancelled', async () => {
    const { services, workspace } = await renderFileDetail(createFile);
    services.presentation.confirm.mockResolvedValue(false);
    const deleteFile = jest.spyOn(workspace.edits, 'deleteFile');

    await chooseDeleteFile();

    await waitFor(() => expect(services.presentation.confirm).toHaveBeenCalled());
    expect(deleteFile).not.toHaveBeenCalled();
  });

  it('warns of unsent photos', async () => {
    const { services } = await renderFileDetail(createFileWithQueuedPhoto);
    services.presentation.confirm.mockResolvedValue(false);

    await chooseDeleteFile();

    const expectedOptions = { message: expect.stringContaining('1 photo that has not been sent yet') };
    await waitFor(() => expect(services.presentation.confirm.mock.lastCall).toMatchObject([expectedOptions]));
  });

  it('says that a later report keeps the images of its baseline', async () => {
    const { services } = await renderFileDetail(async (running) => {
      const moveIn = await createSealedFile(running);
      await createFile(running, buildFollowUpFile(moveIn));
      return moveIn;
    });
    services.presentation.confirm.mockResolvedValue(false);

    await chooseDeleteFile();

    const expectedOptions = { message: expect.stringContaining('A later report that compares with this file') };
    await waitFor(() => expect(services.presentation.confirm.mock.lastCall).toMatchObject([expectedOptions]));
  });

  it('offers the export of a sealed file first', async () => {
    const { services } = await renderFileDetail(createSealedFile);
    services.presentation.confirm.mockImplementation(async ({ alternative }) => {
      alternative?.onPress();
      return false;
    });

    await chooseDeleteFile();

    expect(await screen.findByText('Evidence archive (ZIP)')).toBeOnTheScreen();
  });
});
