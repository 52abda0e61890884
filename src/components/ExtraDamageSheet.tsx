import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useFileEdit } from '@/hooks/useFileEdit';
import { useFormSheet } from '@/hooks/useFormSheet';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { findUnusedName } from '@/inspection/names';
import { createOptionalTextSchema } from '@/inspection/text';
import type { InspectionFile } from '@/inspection/types';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { RadioRow } from './RadioRow';

const extraDamageSchema = z.object({ label: createOptionalTextSchema(MAX_TEXT_LENGTHS.label), zone: z.string() });

interface ExtraDamageSheetProps {
  file: InspectionFile;
  defaultZone?: string;
  /** Called once the sheet has closed. */
  onAdded(itemId: string): void;
  onClosed(): void;
}

export function ExtraDamageSheet({ file, defaultZone, onAdded, onClosed }: ExtraDamageSheetProps) {
  const { t } = useTranslation();
  const runFileEdit = useFileEdit(file);
  const [isChoosingZone, setIsChoosingZone] = useState(false);
  const [defaultLabel] = useState(() =>
    findUnusedName(
      (number) => t('capture.extraSheet.defaultLabel', { number }),
      file.items.map((item) => item.label),
    ),
  );
  // A later finding has no zones of its own, so it is offered those of the file that it follows.
  const knownZones = [...new Set([...file.items, ...(file.baseline?.items ?? [])].map((item) => item.zone))];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(extraDamageSchema),
    defaultValues: { label: defaultLabel, zone: defaultZone ?? knownZones[0] ?? t('capture.extraSheet.defaultZone') },
  });
  const { field: zoneField } = useController({ control, name: 'zone' });
  const { sheetProps, closeSheet } = useFormSheet({ hasUnsavedText: !!formState.dirtyFields.label, onClosed });

  const submitForm = handleSubmit(async ({ label, zone }) => {
    let itemId = '';
    const isSaved = await runFileEdit(async (edits) => {
      [itemId = ''] = await edits.addItems(file.id, [{ zone, label: label ?? defaultLabel, isExtra: true }]);
    });
    if (isSaved) closeSheet(() => onAdded(itemId));
  });

  function toggleZoneList() {
    Keyboard.dismiss();
    setIsChoosingZone(!isChoosingZone);
  }

  function selectZone(zone: string) {
    zoneField.onChange(zone);
    setIsChoosingZone(false);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('capture.extraDamage')}
      subtitle={t('capture.extraSheet.subtitle')}
      footer={
        <Button
          icon="camera-outline"
          label={t('capture.extraSheet.submit')}
          isDisabled={!sheetProps.isOpen}
          onPress={submitForm}
        />
      }
    >
      <ListGroup>
        <FormTextField
          control={control}
          name="label"
          label={t('capture.extraSheet.label')}
          placeholder={defaultLabel}
          maxLength={MAX_TEXT_LENGTHS.label}
          selectTextOnFocus
          enterKeyHint="done"
        />
        <ListRow
          title={t('capture.extraSheet.zone')}
          value={zoneField.value}
          aria-expanded={knownZones.length > 1 ? isChoosingZone : undefined}
          onPress={knownZones.length > 1 ? toggleZoneList : undefined}
        />
      </ListGroup>
      {isChoosingZone && (
        <ListGroup role="radiogroup" aria-label={t('capture.extraSheet.zone')}>
          {knownZones.map((zone) => (
            <RadioRow key={zone} title={zone} isSelected={zone === zoneField.value} onSelect={() => selectZone(zone)} />
          ))}
        </ListGroup>
      )}
    </BottomSheet>
  );
}
