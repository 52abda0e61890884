import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useFileEdit } from '@/hooks/useFileEdit';
import type { InspectionFile, Item } from '@/inspection/types';

import type { Shutter } from './useShutter';

/**
 * Returns a function that runs `navigate` once it is safe to leave `item`. Extra damage without a photo would block
 * the seal, so the user is first offered to remove it.
 */
export function useItemExit(file: InspectionFile, item: Item, shutter: Shutter) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const runFileEdit = useFileEdit(file);

  async function confirmEmptyExtraRemoval(): Promise<boolean> {
    const isEmptyExtra = item.isExtra && item.state === 'todo' && item.baselineItemId === null;
    if (!isEmptyExtra || (await shutter.waitForSavedPhoto(item.id))) return false;
    return presentation.confirm({
      title: t('capture.detailsSheet.removeTitle', { label: item.label }),
      message: t('capture.emptyExtra.message'),
      confirmLabel: t('common.remove'),
      cancelLabel: t('capture.emptyExtra.cancel'),
      isDestructive: true,
    });
  }

  return async function leaveItem(navigate: () => unknown): Promise<void> {
    const shouldRemoveItem = await confirmEmptyExtraRemoval();
    await navigate();
    if (shouldRemoveItem) await runFileEdit((edits) => edits.removeItems(file.id, [item.id]));
  };
}
