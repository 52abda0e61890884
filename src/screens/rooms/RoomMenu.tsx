import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useFileEdit } from '@/hooks/useFileEdit';
import type { Zone } from '@/inspection/checklist';
import type { InspectionFile } from '@/inspection/types';
import { joinDetails } from '@/lang/format';

interface RoomMenuProps {
  file: InspectionFile;
  zone: Zone;
  onRename(): void;
}

export function RoomMenu({ file, zone, onRename }: RoomMenuProps) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const runFileEdit = useFileEdit(file);
  const itemIds = zone.items.map(({ id }) => id);
  const photoCount = zone.photos.length;

  async function removeRoom() {
    const isConfirmed = await presentation.confirm({
      title: t('checklist.rooms.removeTitle', { zone: zone.name }),
      message: t('checklist.rooms.removeMessage', { count: itemIds.length }),
      confirmLabel: t('checklist.rooms.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await runFileEdit((edits) => edits.removeItems(file.id, itemIds));
  }

  return (
    <presentation.Menu
      label={t('checklist.rooms.options', { zone: zone.name })}
      title={joinDetails([zone.name, t('checklist.rooms.itemCount', { count: itemIds.length })])}
      actions={[
        { icon: 'create-outline', label: t('checklist.rooms.rename'), onPress: onRename },
        {
          icon: 'trash-outline',
          label: t('checklist.rooms.remove'),
          description: photoCount > 0 ? t('checklist.rooms.removeBlocked', { count: photoCount }) : undefined,
          isDestructive: true,
          isDisabled: photoCount > 0,
          onPress: removeRoom,
        },
      ]}
    />
  );
}
