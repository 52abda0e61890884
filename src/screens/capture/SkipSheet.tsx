import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { useFileEdit } from '@/hooks/useFileEdit';
import { useFormSheet } from '@/hooks/useFormSheet';
import { MAX_SKIP_DETAIL_LENGTH, SKIP_REASONS, skipSchema } from '@/inspection/skip';
import type { InspectionFile, Item } from '@/inspection/types';

interface SkipSheetProps {
  file: InspectionFile;
  item: Item;
  /** Called once the sheet has closed. */
  onSkipped(): unknown;
  onClosed(): void;
}

export function SkipSheet({ file, item, onSkipped, onClosed }: SkipSheetProps) {
  const { t } = useTranslation();
  const runFileEdit = useFileEdit(file);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(skipSchema),
    defaultValues: { detail: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason', rules: { deps: 'detail' } });
  const { sheetProps, closeSheet } = useFormSheet({ hasUnsavedText: !!formState.dirtyFields.detail, onClosed });

  const submitForm = handleSubmit(async (skipReason) => {
    const isSaved = await runFileEdit((edits) => edits.updateItems(file.id, [{ id: item.id, skipReason }]));
    if (isSaved) closeSheet(onSkipped);
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('capture.skipSheet.title', { label: item.label })}
      subtitle={t('capture.skipSheet.subtitle')}
      footer={
        <>
          {fieldState.invalid && <FieldError message={t('capture.skipSheet.reasonRequired')} />}
          <Button label={t('capture.skipSheet.submit')} onPress={submitForm} />
        </>
      }
    >
      <ListGroup role="radiogroup" aria-label={t('capture.skipSheet.reason')}>
        {SKIP_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`capture.skipSheet.reasons.${reason}`)}
            isSelected={reason === field.value}
            onSelect={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="detail"
        label={t(field.value === 'other' ? 'capture.skipSheet.requiredDetail' : 'capture.skipSheet.optionalDetail')}
        maxLength={MAX_SKIP_DETAIL_LENGTH}
        enterKeyHint="done"
      />
    </BottomSheet>
  );
}
