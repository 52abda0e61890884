import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { buildTemplateItems } from '@/inspection/templates';

import { findButton, findHeading, pressButton, pressOption, typeText, waitForSheetToClose } from '../support/queries';
import { renderFileRoute } from '../support/renderApp';
import { createFile, createReadyFile, getItemId } from '../support/workspaces';

describe('Skip', () => {
  it('records the reason and moves on', async () => {
    const { readStoredItem } = await renderFileRoute('capture');
    await pressButton('Skip');

    await pressOption('radio', 'No access');
    await pressButton('Skip item');

    await findHeading('Water meter');
    expect(await readStoredItem('Electricity meter')).toMatchObject({ state: 'skipped', skipReason: 'No access' });
  });

  it('requires a detail for another reason', async () => {
    await renderFileRoute('capture');
    await pressButton('Skip');

    await pressOption('radio', 'Another reason');
    await pressButton('Skip item');

    expect(await screen.findByText('Say why you are skipping this.')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { readStoredItem } = await renderFileRoute((file) => `capture?itemId=${getItemId(file, 2)}`, createReadyFile);

    await pressButton('Undo skip');

    await findButton('Skip');
    expect(await readStoredItem('Gas meter')).toMatchObject({ state: 'todo' });
  });

  it('leaves an item with photos done', async () => {
    await renderFileRoute('capture', createReadyFile);

    await pressButton('Skip');

    expect(await screen.findByText('“Electricity meter” has photos, so it stays done.')).toBeOnTheScreen();
  });
});

describe('Extra damage', () => {
  async function addExtraDamage() {
    await pressButton('Extra damage');
    await pressButton('Add and photograph');
    await findHeading('Damage 1');
  }

  it('returns to the interrupted item after its photo', async () => {
    const { readStoredItem } = await renderFileRoute('capture');
    await addExtraDamage();

    await pressButton('Take photo');
    await pressButton('Next item: Electricity meter');

    await findHeading('Electricity meter');
    expect(await readStoredItem('Damage 1')).toMatchObject({ zone: 'Meters', isExtra: true, state: 'done' });
  });

  it('offers to remove an item that is left without a photo', async () => {
    const { services, readStoredItem } = await renderFileRoute('capture');
    await addExtraDamage();

    await pressButton('Next item: Electricity meter');

    await screen.findByText('0/16 done');
    expect(services.presentation.confirm).toHaveBeenCalledWith(expect.objectContaining({ cancelLabel: 'Keep' }));
    expect(await readStoredItem('Damage 1')).toBeUndefined();
  });

  it('opens first in a file without items', async () => {
    await renderFileRoute('capture', (running) => createFile(running, { items: [] }));

    await typeText('What is damaged?', 'Cracked tile');
    await pressButton('Add and photograph');

    expect(await findHeading('Cracked tile')).toBeOnTheScreen();
  });
});

describe('Details', () => {
  async function submitReading(label: string, text: string) {
    await pressButton('Details');
    await typeText(label, text);
    await pressButton('Save');
  }

  it('is offered for the reading once a meter has a photo', async () => {
    await renderFileRoute('capture');
    await pressButton('Take photo');

    await pressButton('Enter the reading');

    expect(await screen.findByLabelText('Meter reading')).toHaveProp('autoFocus', true);
  });

  it('leaves the saved reading visible over the camera', async () => {
    await renderFileRoute('capture');
    await pressButton('Take photo');

    await submitReading('Meter reading', '4821.6');

    await waitForSheetToClose();
    expect(await screen.findByText('4821.6 kWh')).toBeOnTheScreen();
  });

  it('stores the chosen meaning of an ambiguous reading', async () => {
    const { readStoredItem } = await renderFileRoute('capture');
    await submitReading('Meter reading', '4.821');

    await pressButton('4821 kWh');

    await waitForSheetToClose();
    expect((await readStoredItem('Electricity meter'))?.reading).toMatchObject({ value: '4821', unit: 'kWh' });
  });

  it('does not ask again about a stored value with three decimals', async () => {
    const { readStoredItem } = await renderFileRoute('capture', async (running) => {
      const reading = { value: '4.821', unit: 'kWh', serialNumber: null };
      return createFile(running, {
        items: [{ zone: 'Meters', label: 'Meter', templateKey: 'meter.electricity', reading }],
      });
    });

    await submitReading('Serial number (optional)', '2041 7738');

    await waitForSheetToClose();
    expect((await readStoredItem('Meter'))?.reading).toMatchObject({ value: '4.821', serialNumber: '2041 7738' });
  });

  it('explains a level over 100', async () => {
    const items = buildTemplateItems('Inside', ['dashboard.fuel']);
    await renderFileRoute('capture', (running) => createFile(running, { type: 'vehicle', items }));

    await submitReading('Level', '120');

    expect(await screen.findByText('Enter a percentage from 0 to 100.')).toBeOnTheScreen();
  });

  it('keeps a field that changed elsewhere while the sheet was open', async () => {
    const { workspace, fileId, readStoredFile, readStoredItem } = await renderFileRoute('capture');
    const id = getItemId(await readStoredFile(), 0);
    await pressButton('Details');
    await typeText('Meter reading', '04 821,6');
    await act(() => workspace.edits.updateItems(fileId, [{ id, note: 'In the hall' }]));

    await pressButton('Save');

    await waitForSheetToClose();
    expect(await readStoredItem('Electricity meter')).toMatchObject({
      note: 'In the hall',
      reading: { value: '4821.6' },
    });
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { services } = await renderFileRoute('capture');
    services.presentation.confirm.mockResolvedValue(false);
    await pressButton('Details');
    await typeText('Note (optional)', 'Cover cracked');

    fireEvent.press(within(screen.getByTestId('sheet:Electricity meter')).getByRole('button', { name: 'Close' }));

    await waitFor(() => expect(services.presentation.confirm).toHaveBeenCalledTimes(1));
    expect(screen.getByDisplayValue('Cover cracked')).toBeOnTheScreen();
  });

  it('removes an item without photos', async () => {
    await renderFileRoute('capture');
    await pressButton('Details');

    await pressButton('Remove item');

    expect(await screen.findByText('0/15 done')).toBeOnTheScreen();
  });
});
