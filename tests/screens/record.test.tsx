import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildBaseline, buildFollowUpFile } from '@/inspection/followUp';

import { findButton, pressButton, typeText } from '../support/queries';
import { renderFileDetail, renderFileRoute } from '../support/renderApp';
import { getServerFile, listServerFiles } from '../support/testApi';
import { capturePhoto, createFile, createReadyFile, createSealedFile, sealFile } from '../support/workspaces';

describe('details', () => {
  async function renderDraftDetails() {
    const app = await renderFileDetail();
    await pressButton(/Address and parties/);
    return app;
  }

  it('saves the address, the named parties and the language', async () => {
    const { account, fileId } = await renderDraftDetails();

    await typeText('Address', ' 12 Example Street ');
    fireEvent.changeText(screen.getByLabelText('Name of party 2'), 'Example Lettings');
    fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
    await pressButton('Save');

    await waitFor(async () =>
      expect(await getServerFile(account, fileId)).toMatchObject({
        assetDescription: '12 Example Street',
        parties: [{ name: 'Example Lettings', role: 'landlord' }],
        language: 'fr',
      }),
    );
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { services } = await renderDraftDetails();
    services.presentation.confirm.mockResolvedValue(false);
    await typeText('Address', '12 Example Street');

    await pressButton('Back');

    await waitFor(() => expect(services.presentation.confirm).toHaveBeenCalled());
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Example Street');
  });

  it('is read-only once the file is sealed', async () => {
    await renderFileRoute('details', (running) => createSealedFile(running, { assetDescription: '12 Example Street' }));

    expect(await screen.findByText('12 Example Street')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('linked files', () => {
  async function createLinkedFile(buttonName: string) {
    let expectedBaseline;
    const { account } = await renderFileDetail(async (running) => {
      const file = await createReadyFile(running);
      // The order of an item's photos is part of the baseline.
      for (let photoIndex = 0; photoIndex < 3; photoIndex++) await capturePhoto(running, file);
      const sealedFile = await sealFile(running, file.id);
      expectedBaseline = buildBaseline(sealedFile);
      return sealedFile;
    });
    await pressButton(buttonName);
    await screen.findByText('The new file is sealed with its own credit');
    await pressButton('Create file');
    await pressButton('No thanks');
    await findButton('Take photo');
    await waitFor(async () => expect(await listServerFiles(account)).toHaveLength(2));
    const [newestFile] = await listServerFiles(account);
    return { serverFile: await getServerFile(account, newestFile?.id ?? ''), expectedBaseline };
  }

  it('creates a move-out file whose baseline on the server equals the phone’s', async () => {
    const { serverFile, expectedBaseline } = await createLinkedFile('Start the move-out file');

    expect(serverFile.context).toBe('move_out');
    expect(serverFile.baseline).toEqual(expectedBaseline);
  });

  it('creates a later finding with one extra item', async () => {
    const { serverFile } = await createLinkedFile('Add a later finding');

    expect(serverFile).toMatchObject({ title: 'Later finding · Flat 3B move-in', items: [{ isExtra: true }] });
  });

  it('links to an existing move-out file instead of offering a second one', async () => {
    await renderFileDetail(async (running) => {
      const sealedFile = await createSealedFile(running);
      await createFile(running, buildFollowUpFile(sealedFile));
      return sealedFile;
    });

    expect(await findButton('Open the move-out file')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start the move-out file' })).toBeNull();
  });
});
