import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { files } from '@/db/schema';

import { isUpload, type Fault } from '../support/faultProxy';
import { findButton, pressButton } from '../support/queries';
import { renderApp, waitForPathname } from '../support/renderApp';
import { listServerFiles } from '../support/testApi';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  createSealedFile,
  getFile,
  sealFile,
  startPhone,
  syncPhone,
  type RunningPhone,
} from '../support/workspaces';

function openFile(buildFile: (running: RunningPhone) => Promise<{ id: string }>) {
  return renderApp(async (running) => `/files/${(await buildFile(running)).id}`);
}

function openFileWithFailedUpload(fault: Fault) {
  return openFile(async (running) => {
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
  it('without photos leads to Capture', async () => {
    await openFile(createFile);

    await pressButton('Take the first photo');

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  it('says that it is not sealed yet when it is ready', async () => {
    await openFile(createReadyFile);

    expect(await screen.findByText('Ready, but not sealed yet')).toBeOnTheScreen();
  });

  it('shows the percentage that an upload has sent', async () => {
    let photoId = '';
    const { workspace } = await openFile(async (running) => {
      const file = await getFile(running, (await createFileWithQueuedPhoto(running)).id);
      photoId = file.photos[0]?.id ?? '';
      return file;
    });
    await findButton('Offline · 1 pending');

    act(() => workspace.syncState.setState({ uploadProgress: { [photoId]: 0.64 } }));

    expect(await findButton('Electricity meter, Uploading 64%')).toBeOnTheScreen();
  });

  it('saves a new title', async () => {
    await openFile(createFile);
    await pressButton('Edit title');

    fireEvent.changeText(screen.getByLabelText('Title'), 'Flat 4A');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Flat 4A' })).toBeOnTheScreen();
  });

  it('keeps a typed title when its discarding is cancelled', async () => {
    const { services } = await openFile(createFile);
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
    await openFile(async (running) => {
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

describe('a sealed file', () => {
  it('disables the title edit', async () => {
    await openFile(createSealedFile);

    expect(await findButton('Edit title')).toBeDisabled();
  });

  it('says when the seal differs from the recorded hashes', async () => {
    const { workspace } = await openFile(createSealedFile);
    await act(() => workspace.engine.waitUntilIdle());

    await act(() => workspace.database.write((sql) => sql.update(files).set({ isSealMismatched: true })));

    expect(await screen.findByText('The seal doesn’t match this phone’s photos')).toBeOnTheScreen();
  });
});

describe('deleting a file', () => {
  it('removes it from the server and returns to Files', async () => {
    const { account } = await openFile(createReadyFile);

    await chooseDeleteFile();

    await waitForPathname('/');
    await waitFor(async () => expect(await listServerFiles(account)).toEqual([]));
  });

  it('warns of unsent photos', async () => {
    const { services } = await openFile(createFileWithQueuedPhoto);
    services.presentation.confirm.mockResolvedValue(false);

    await chooseDeleteFile();

    const expectedOptions = { message: expect.stringContaining('1 photo that has not been sent yet') };
    await waitFor(() => expect(services.presentation.confirm.mock.lastCall).toMatchObject([expectedOptions]));
  });

  it('offers the export of a sealed file first', async () => {
    const { services } = await openFile(createSealedFile);
    services.presentation.confirm.mockImplementation(async ({ alternative }) => {
      alternative?.onPress();
      return false;
    });

    await chooseDeleteFile();

    expect(await screen.findByText('Evidence archive (ZIP)')).toBeOnTheScreen();
  });
});
