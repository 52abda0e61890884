import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { groupByZone, type Zone } from '@/inspection/checklist';
import type { InspectionFile } from '@/inspection/types';

import { AddItemsSheet } from './AddItemsSheet';
import { AddRoomSheet } from './AddRoomSheet';
import { RenameRoomSheet } from './RenameRoomSheet';
import { RoomMenu } from './RoomMenu';
import { ZoneCard } from './ZoneCard';

type OpenSheet = { name: 'addRoom' } | { name: 'addItems' | 'rename'; zone: Zone };

export function Rooms({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const zones = groupByZone(file);
  const hasRooms = file.type === 'home';
  const openChecklist = () => router.dismissTo(`/files/${file.id}/checklist`);
  const sheetProps = { file, onClosed: () => setOpenSheet(null) };

  return (
    <Screen
      header={{ navigation: 'back' }}
      footer={
        hasRooms && (
          <Button icon="add" label={t('checklist.rooms.addRoom')} onPress={() => setOpenSheet({ name: 'addRoom' })} />
        )
      }
    >
      <LargeTitle
        title={t(`checklist.rooms.title.${file.type}`)}
        subtitle={t(`checklist.rooms.subtitle.${file.type}`)}
      />
      {zones.length === 0 && (
        <EmptyState
          icon="list"
          title={t('checklist.rooms.empty')}
          action={hasRooms ? undefined : { label: t('acknowledgement.list.openChecklist'), onPress: openChecklist }}
        />
      )}
      {zones.map((zone) => (
        <ZoneCard
          key={zone.name}
          zone={zone}
          onAddItems={() => setOpenSheet({ name: 'addItems', zone })}
          menu={
            hasRooms && <RoomMenu file={file} zone={zone} onRename={() => setOpenSheet({ name: 'rename', zone })} />
          }
        />
      ))}
      {openSheet?.name === 'addRoom' && <AddRoomSheet {...sheetProps} />}
      {openSheet?.name === 'addItems' && <AddItemsSheet {...sheetProps} zone={openSheet.zone} />}
      {openSheet?.name === 'rename' && <RenameRoomSheet {...sheetProps} zoneName={openSheet.zone.name} />}
    </Screen>
  );
}
