import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { buildChecklist, type RoomCounts } from '@/inspection/templates';
import type { FileType } from '@/inspection/types';

const MAX_ROOM_COUNT = 12;

interface ChecklistOptionsProps {
  type: FileType;
  roomCounts: RoomCounts;
  onChange(roomCounts: RoomCounts): void;
}

/** A home's checklist follows its room counts. A vehicle's is fixed, so it is only listed. */
export function ChecklistOptions({ type, roomCounts, onChange }: ChecklistOptionsProps) {
  const { t } = useTranslation();
  const items = buildChecklist(type, roomCounts);
  const itemCountText = t('newFile.itemCount', { count: items.length });

  if (type === 'vehicle') {
    const zones = [...new Set(items.map((item) => item.zone))];
    const listLabels = (zone: string) => items.filter((item) => item.zone === zone).map((item) => item.label);
    return (
      <ListGroup title={t('checklist.title')} detail={itemCountText}>
        {zones.map((zone) => (
          <ListRow key={zone} title={zone} titleVariant="body" subtitle={listLabels(zone).join(', ')} />
        ))}
      </ListGroup>
    );
  }

  const roomKinds = Object.keys(roomCounts) as (keyof RoomCounts)[];
  return (
    <ListGroup title={t('checklist.rooms.title.home')} detail={itemCountText}>
      {roomKinds.map((kind) => (
        <ListRow
          key={kind}
          title={t(`templates.rooms.${kind}`)}
          trailing={
            <Stepper
              label={t(`templates.rooms.${kind}`)}
              value={roomCounts[kind]}
              max={MAX_ROOM_COUNT}
              onChange={(roomCount) => onChange({ ...roomCounts, [kind]: roomCount })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
