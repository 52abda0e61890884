import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { useFileEdit } from '@/hooks/useFileEdit';
import { useFormSheet } from '@/hooks/useFormSheet';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { createRoomSchema } from '@/inspection/rooms';
import type { InspectionFile } from '@/inspection/types';

interface RenameRoomSheetProps {
  file: InspectionFile;
  zoneName: string;
  onClosed(): void;
}

export function RenameRoomSheet({ file, zoneName, onClosed }: RenameRoomSheetProps) {
  const { t } = useTranslation();
  const runFileEdit = useFileEdit(file);
  const otherNames = file.items.map((item) => item.zone).filter((zone) => zone !== zoneName);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRoomSchema(otherNames)),
    defaultValues: { name: zoneName },
  });
  const { sheetProps, closeSheet } = useFormSheet({ hasUnsavedText: formState.isDirty, onClosed });

  const submitForm = handleSubmit(async ({ name }) => {
    const itemEdits = file.items.filter((item) => item.zone === zoneName).map(({ id }) => ({ id, zone: name }));
    if (name === zoneName || (await runFileEdit((edits) => edits.updateItems(file.id, itemEdits)))) closeSheet();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('checklist.rooms.renameTitle')}
      footer={<Button label={t('common.save')} isDisabled={!sheetProps.isOpen} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('checklist.rooms.name')}
        maxLength={MAX_TEXT_LENGTHS.zone}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
