import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { useFileEdit } from '@/hooks/useFileEdit';
import { useFormSheet } from '@/hooks/useFormSheet';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { createRoomSchema, suggestRoomName } from '@/inspection/rooms';
import { buildTemplateItems, ITEMS_BY_ROOM_KIND, type RoomKind } from '@/inspection/templates';
import type { InspectionFile } from '@/inspection/types';
import { toast } from '@/services/toast';

const ROOM_OPTIONS: { kind: RoomKind; icon: IconName }[] = [
  { kind: 'bedroom', icon: 'bed-outline' },
  { kind: 'livingRoom', icon: 'tv-outline' },
  { kind: 'kitchen', icon: 'restaurant-outline' },
  { kind: 'bathroom', icon: 'water-outline' },
  { kind: 'cellar', icon: 'cube-outline' },
  { kind: 'garage', icon: 'car-outline' },
  { kind: 'balcony', icon: 'sunny-outline' },
  { kind: 'otherRoom', icon: 'square-outline' },
];

export function AddRoomSheet({ file, onClosed }: { file: InspectionFile; onClosed(): void }) {
  const { t } = useTranslation();
  const runFileEdit = useFileEdit(file);
  const [selectedKind, setSelectedKind] = useState<RoomKind>('bedroom');
  const takenNames = file.items.map((item) => item.zone);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createRoomSchema(takenNames)),
    defaultValues: { name: suggestRoomName(selectedKind, takenNames) },
  });
  const { isDirty } = formState;
  const { sheetProps, closeSheet } = useFormSheet({ hasUnsavedText: isDirty, onClosed });

  function selectKind(kind: RoomKind) {
    setSelectedKind(kind);
    if (!isDirty) reset({ name: suggestRoomName(kind, takenNames) });
  }

  const submitForm = handleSubmit(async ({ name }) => {
    const items = buildTemplateItems(name, ITEMS_BY_ROOM_KIND[selectedKind]);
    if (!(await runFileEdit((edits) => edits.addItems(file.id, items)))) return;
    // The new room is near the end of the list, which may be off the screen.
    closeSheet(() => toast.success(t('checklist.rooms.added', { zone: name })));
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('checklist.rooms.addRoom')}
      footer={<Button label={t('checklist.rooms.submit')} isDisabled={!sheetProps.isOpen} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('checklist.rooms.name')}
        maxLength={MAX_TEXT_LENGTHS.zone}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <ListGroup role="radiogroup" title={t('checklist.rooms.kind')}>
        {ROOM_OPTIONS.map(({ kind, icon }) => (
          <RadioRow
            key={kind}
            icon={icon}
            title={t(`templates.rooms.${kind}`)}
            isSelected={kind === selectedKind}
            onSelect={() => selectKind(kind)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
