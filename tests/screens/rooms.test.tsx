import { screen, waitFor } from 'expo-router/testing-library';

import { findButton, pressButton, pressOption, typeText } from '../support/queries';
import { renderFileRoute } from '../support/renderApp';
import { createFile, createReadyFile } from '../support/workspaces';

async function renameRoom(name: string, newName: string) {
  await pressButton(`Options for ${name}`);
  await pressButton('Rename');
  await typeText('Room name', newName);
  await pressButton('Save');
}

it('adds a room under its suggested name', async () => {
  await renderFileRoute('rooms');
  await pressButton('Add room');

  await pressOption('radio', 'Cellar');
  await pressButton('Add to checklist');

  expect(await findButton('Options for Cellar')).toBeOnTheScreen();
});

it('adds a suggested item and one with a free label', async () => {
  await renderFileRoute('rooms');
  await pressButton('Add items to Kitchen');

  await pressOption('checkbox', 'Oven');
  await typeText('Something else', 'Dishwasher');
  await pressButton('Add to checklist');

  expect(await screen.findByText('Kitchen · Oven · Dishwasher')).toBeOnTheScreen();
});

it('renames a room', async () => {
  await renderFileRoute('rooms');

  await renameRoom('Bedroom', 'Study');

  expect(await findButton('Options for Study')).toBeOnTheScreen();
});

it('refuses the name of another room', async () => {
  await renderFileRoute('rooms');

  await renameRoom('Bedroom', 'kitchen');

  expect(await screen.findByText('Another room has this name.')).toBeOnTheScreen();
});

it('removes a room without photos', async () => {
  await renderFileRoute('rooms');
  await pressButton('Options for Bedroom');

  await pressButton('Remove room');

  await waitFor(() => expect(screen.queryByText('Bedroom')).not.toBeOnTheScreen());
});

it('says why a room with photos cannot be removed', async () => {
  await renderFileRoute('rooms', createReadyFile);

  await pressButton('Options for Meters');

  expect(screen.getByRole('button', { name: 'Remove room, It has 2 photos. Delete them first.' })).toBeDisabled();
});

it('offers no rooms for a vehicle', async () => {
  await renderFileRoute('rooms', (running) => createFile(running, { type: 'vehicle' }));

  await findButton('Add items to Exterior');

  expect(screen.queryByRole('button', { name: /Add room|Options for/ })).not.toBeOnTheScreen();
});
