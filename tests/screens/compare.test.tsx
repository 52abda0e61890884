import { screen } from 'expo-router/testing-library';

import { buildFollowUpFile } from '@/inspection/followUp';
import type { InspectionFile } from '@/inspection/types';

import { pressButton } from '../support/queries';
import { renderFileRoute } from '../support/renderApp';
import { capturePhoto, createFile, createSealedFile, getItemId, type RunningPhone } from '../support/workspaces';

const READING = { value: '4821.6', unit: 'kWh', serialNumber: null };

type ArrangeMoveOut = (running: RunningPhone, moveOut: InspectionFile, moveIn: InspectionFile) => Promise<unknown>;

/** The move-in has a photo of the meter and of the walls, and the cellar is skipped. */
function renderCompare(arrangeMoveOut?: ArrangeMoveOut) {
  return renderFileRoute('compare', async (running) => {
    const moveIn = await createSealedFile(running, {
      items: [
        { zone: 'Meters', label: 'Electricity meter', reading: READING },
        { zone: 'Living room', label: 'Walls', condition: 'good' },
        { zone: 'Cellar', label: 'Shelves' },
      ],
    });
    const moveOut = await createFile(running, buildFollowUpFile(moveIn));
    await arrangeMoveOut?.(running, moveOut, moveIn);
    return moveOut;
  });
}

it('lists only the items that are marked different at first', async () => {
  await renderCompare(({ workspace }, moveOut) =>
    workspace.edits.updateItems(moveOut.id, [
      { id: getItemId(moveOut, 0), reading: { ...READING, value: '6930.4' } },
      { id: getItemId(moveOut, 1), condition: 'damaged' },
    ]),
  );

  expect(await screen.findByText('+2108.8')).toBeOnTheScreen();
  expect(screen.getByText('Damaged')).toBeOnTheScreen();
  expect(screen.queryByText('Shelves')).toBeNull();
});

it('lists all items, skipped ones included, when nothing differs', async () => {
  await renderCompare();

  expect(await screen.findByText('Skipped: Not inspected')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All items · 3' })).toBeChecked();
});

it('opens an item’s second photo in the viewer', async () => {
  await renderCompare(async (running, moveOut) => {
    await capturePhoto(running, moveOut, { itemIndex: 1 });
    await capturePhoto(running, moveOut, { itemIndex: 1 });
  });

  await pressButton('Enlarge Move-out photo 2: Walls, Living room');

  expect(await screen.findByText('Living room · 2 of 2')).toBeOnTheScreen();
});

it('keeps the earlier entries, with placeholders for the photos, after the earlier file is deleted', async () => {
  await renderCompare(({ workspace }, _moveOut, moveIn) => workspace.edits.deleteFile(moveIn.id));

  expect(await screen.findAllByText('Deleted with the earlier file')).toHaveLength(2);
  expect(screen.getByText('4821.6 kWh')).toBeOnTheScreen();
});
