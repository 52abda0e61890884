import { screen, waitFor } from 'expo-router/testing-library';

import type { InspectionFile } from '@/inspection/types';

import { findButton, findHashText, pressButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { buildJpeg } from '../support/testApi';
import { computeSha256 } from '../support/testPhone';
import { createReadyFile, createSealedFile, type RunningPhone } from '../support/workspaces';

async function openFirstPhoto(buildFile: (running: RunningPhone) => Promise<InspectionFile> = createReadyFile) {
  let sha256 = '';
  const app = await renderApp(async (running) => {
    const { id, photos } = await buildFile(running);
    sha256 = photos[0]?.sha256 ?? '';
    return `/files/${id}/photos/${photos[0]?.id}`;
  });
  await screen.findByText('Meters · 1 of 2');
  return { ...app, sha256 };
}

it('shows the whole SHA-256', async () => {
  const { sha256 } = await openFirstPhoto();

  expect(await findHashText(sha256)).toBeOnTheScreen();
});

it('shows the coordinates of a photo that has a location', async () => {
  await openFirstPhoto((running) => createReadyFile(running, { locationEnabled: true }));

  expect(screen.getByText('48.85837, 2.29448 (±8 m)')).toBeOnTheScreen();
});

it('moves to the next photo', async () => {
  await openFirstPhoto();

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Water meter' })).toBeOnTheScreen();
});

it('shows the next photo after a deletion', async () => {
  await openFirstPhoto();

  await pressButton('Delete photo');

  expect(await screen.findByText('Meters · 1 of 1')).toBeOnTheScreen();
});

it('shares the original bytes of a verified photo', async () => {
  const { phone, sha256 } = await openFirstPhoto();

  await pressButton('Share original');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(computeSha256(await phone.fileStorage.readBytes(phone.sharedFiles[0]?.path ?? ''))).toBe(sha256);
});

it('shows the new photo after a retake', async () => {
  const { phone } = await openFirstPhoto();
  const bytes = buildJpeg();
  const cacheUri = await phone.takePhoto(bytes);
  jest.spyOn(phone, 'takePhoto').mockResolvedValueOnce(cacheUri);

  await pressButton('Retake');
  await pressButton('Take photo');

  expect(await findHashText(computeSha256(bytes))).toBeOnTheScreen();
});

it('disables retake and delete once the file is sealed', async () => {
  await openFirstPhoto(createSealedFile);

  expect(await findButton('Retake')).toBeDisabled();
  expect(await findButton('Delete photo')).toBeDisabled();
});
