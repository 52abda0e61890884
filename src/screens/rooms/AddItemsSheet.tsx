import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StateIcon } from '@/components/StateIcon';
import { useFileEdit } from '@/hooks/useFileEdit';
import { useFormSheet } from '@/hooks/useFormSheet';
import type { Zone } from '@/inspection/checklist';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { getSuggestedKeys } from '@/inspection/suggestions';
import { buildTemplateItems, type TemplateKey } from '@/inspection/templates';
import { createOptionalTextSchema } from '@/inspection/text';
import type { InspectionFile } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';

const ownItemSchema = z.object({ label: createOptionalTextSchema(MAX_TEXT_LENGTHS.label) });

interface AddItemsSheetProps {
  file: InspectionFile;
  zone: Zone;
  onClosed(): void;
}

export function AddItemsSheet({ file, zone, onClosed }: AddItemsSheetProps) {
  const { t } = useTranslation();
  const runFileEdit = useFileEdit(file);
  const suggestedKeys = getSuggestedKeys(file.type, zone.items);
  const [selectedKeys, setSelectedKeys] = useState<TemplateKey[]>([]);
  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(ownItemSchema),
    defaultValues: { label: '' },
  });
  const { sheetProps, closeSheet } = useFormSheet({ hasUnsavedText: formState.isDirty, onClosed });

  function toggleKey(toggledKey: TemplateKey) {
    playHaptic('selection');
    clearErrors();
    const isSelected = (key: TemplateKey) => selectedKeys.includes(key);
    setSelectedKeys(suggestedKeys.filter((key) => (key === toggledKey ? !isSelected(key) : isSelected(key))));
  }

  const submitForm = handleSubmit(async ({ label }) => {
    const items = [...buildTemplateItems(zone.name, selectedKeys), ...(label ? [{ zone: zone.name, label }] : [])];
    if (items.length === 0) setError('label', { message: 'checklist.rooms.nothingChosen' }, { shouldFocus: true });
    else if (await runFileEdit((edits) => edits.addItems(file.id, items))) closeSheet();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('checklist.rooms.addItems')}
      subtitle={zone.name}
      footer={<Button label={t('checklist.rooms.submit')} isDisabled={!sheetProps.isOpen} onPress={submitForm} />}
    >
      {suggestedKeys.length > 0 && (
        <ListGroup title={t('checklist.rooms.suggested')}>
          {suggestedKeys.map((key) => (
            <ListRow
              key={key}
              role="checkbox"
              aria-checked={selectedKeys.includes(key)}
              title={t(`templates.items.${key}.label`)}
              trailing={<StateIcon state={selectedKeys.includes(key) ? 'selected' : 'todo'} />}
              onPress={() => toggleKey(key)}
            />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={control}
        name="label"
        label={t('checklist.rooms.ownLabel')}
        placeholder={t(`checklist.rooms.ownLabelPlaceholder.${file.type}`)}
        maxLength={MAX_TEXT_LENGTHS.label}
        enterKeyHint="done"
      />
    </BottomSheet>
  );
}
