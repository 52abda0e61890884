import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useFileEdit } from '@/hooks/useFileEdit';
import { useFormSheet } from '@/hooks/useFormSheet';
import { findBaselineItem, getItemPhotos } from '@/inspection/checklist';
import {
  AMBIGUOUS_READING_ERROR,
  buildReadingEntry,
  createItemDetailsSchema,
  getItemDetailsValues,
  type ItemDetails,
} from '@/inspection/itemDetails';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { getReadingSpecification } from '@/inspection/readings';
import type { InspectionFile, Item, Photo } from '@/inspection/types';

import { BaselineSummary } from './BaselineSummary';
import { ConditionPicker } from './ConditionPicker';
import { PhotoStrip } from './PhotoStrip';
import { ReadingChoice } from './ReadingChoice';
import { ReadingField } from './ReadingField';

interface ItemDetailsSheetProps {
  file: InspectionFile;
  item: Item;
  shouldFocusReading: boolean;
  /** This and `onRemove` are called once the sheet has closed. */
  onOpenPhoto(photo: Photo): unknown;
  onRemove(): unknown;
  onClosed(): void;
}

export function ItemDetailsSheet({
  file,
  item,
  shouldFocusReading,
  onOpenPhoto,
  onRemove,
  onClosed,
}: ItemDetailsSheetProps) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const runFileEdit = useFileEdit(file);
  const photos = getItemPhotos(file, item.id);
  const baselineItem = findBaselineItem(file, item);
  const specification = getReadingSpecification(item.templateKey);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createItemDetailsSchema(specification)),
    defaultValues: getItemDetailsValues(item, baselineItem?.reading?.unit),
  });
  const { isDirty, dirtyFields, errors } = formState;
  const { field: conditionField } = useController({ control, name: 'condition' });
  const { sheetProps, closeSheet } = useFormSheet({ hasUnsavedText: isDirty, onClosed });

  /** Leaves out the untouched fields, which another phone may have changed since the sheet opened. */
  function saveDetails({ label, condition, note, reading }: ItemDetails): Promise<boolean> {
    const edit = {
      id: item.id,
      ...(dirtyFields.label && { label }),
      ...(dirtyFields.condition && { condition }),
      ...(dirtyFields.note && { note }),
      ...((dirtyFields.entry || dirtyFields.unit || dirtyFields.serialNumber) && { reading }),
    };
    return runFileEdit((edits) => edits.updateItems(file.id, [edit]));
  }

  function saveAndClose(nextAction?: () => unknown) {
    return handleSubmit(async (details) => {
      if (!isDirty || (await saveDetails(details))) closeSheet(nextAction);
    })();
  }

  function saveChosenValue(value: string) {
    setValue('entry', buildReadingEntry(value), { shouldDirty: true });
    return saveAndClose();
  }

  async function confirmRemoval() {
    const isConfirmed = await presentation.confirm({
      title: t('capture.detailsSheet.removeTitle', { label: item.label }),
      message: t('capture.detailsSheet.removeMessage'),
      confirmLabel: t('common.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) closeSheet(onRemove);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={item.label}
      subtitle={t('capture.detailsSheet.subtitle', { zone: item.zone, count: photos.length })}
      footer={
        errors.entry?.message === AMBIGUOUS_READING_ERROR ? (
          <ReadingChoice control={control} onChoose={saveChosenValue} />
        ) : (
          <Button label={t('common.save')} onPress={() => saveAndClose()} />
        )
      }
    >
      <PhotoStrip
        photos={photos}
        onOpenPhoto={(photo) => saveAndClose(() => onOpenPhoto(photo))}
        onAddPhoto={() => saveAndClose()}
      />
      {file.baseline && baselineItem && <BaselineSummary context={file.baseline.context} item={baselineItem} />}
      <View>
        <SectionHeader title={t('capture.condition')} />
        <ConditionPicker variant="cards" value={conditionField.value} onChange={conditionField.onChange} />
      </View>
      <ListGroup>
        {item.templateKey === null && (
          <FormTextField
            control={control}
            name="label"
            label={t('capture.detailsSheet.name')}
            maxLength={MAX_TEXT_LENGTHS.label}
            enterKeyHint="done"
          />
        )}
        {specification && (
          <ReadingField control={control} specification={specification} autoFocus={shouldFocusReading} />
        )}
        {specification?.kind === 'meter' && (
          <FormTextField
            control={control}
            name="serialNumber"
            label={t('capture.reading.serialNumber')}
            placeholder={t('capture.reading.serialNumberPlaceholder')}
            maxLength={MAX_TEXT_LENGTHS.serialNumber}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('capture.detailsSheet.note')}
          placeholder={t('capture.detailsSheet.notePlaceholder')}
          maxLength={MAX_TEXT_LENGTHS.itemNote}
          multiline
        />
      </ListGroup>
      {photos.length === 0 && (
        <ListGroup>
          <ListRow
            icon="trash-outline"
            color="error"
            title={t('capture.detailsSheet.remove')}
            hasChevron={false}
            onPress={confirmRemoval}
          />
        </ListGroup>
      )}
    </BottomSheet>
  );
}
