import { screen } from 'expo-router/testing-library';

import { findHeading, pressButton } from '../support/queries';
import { renderFileRoute, waitForPathname } from '../support/renderApp';
import { createReadyFile, getItemId } from '../support/workspaces';

it('lists an item with its photo count, reading and condition', async () => {
  await renderFileRoute('checklist', async (running) => {
    const file = await createReadyFile(running);
    const reading = { value: '4821.6', unit: 'kWh', serialNumber: null };
    await running.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 0), reading, condition: 'good' }]);
    return file;
  });

  expect(await screen.findByText('1 photo · 4821.6 kWh · Good')).toBeOnTheScreen();
});

it('opens Capture on the pressed item', async () => {
  await renderFileRoute('checklist');

  await pressButton('Gas meter, To do');

  expect(await findHeading('Gas meter')).toBeOnTheScreen();
});

it('records the remaining items as not inspected', async () => {
  const { readStoredFile } = await renderFileRoute('checklist');

  await pressButton('Skip remaining items');

  await screen.findByText('A file needs at least one photo to be sealed.');
  expect(new Set((await readStoredFile()).items.map((item) => item.skipReason))).toEqual(new Set(['Not inspected']));
});

it('leads to the file when nothing is left to do', async () => {
  const { fileId } = await renderFileRoute('checklist', createReadyFile);

  await pressButton('Review and seal');

  await waitForPathname(`/files/${fileId}`);
});
