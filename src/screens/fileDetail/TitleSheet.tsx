import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useFileEdit } from '@/hooks/useFileEdit';
import { titleSchema } from '@/inspection/details';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import type { InspectionFile } from '@/inspection/types';

interface TitleSheetProps {
  file: InspectionFile;
  isOpen: boolean;
  onClose(): void;
}

export function TitleSheet({ file, isOpen, onClose }: TitleSheetProps) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const discardQuestion = useDiscardQuestion({
    title: t('fileDetail.titleEdit.discard.title'),
    message: t('fileDetail.titleEdit.discard.message'),
  });
  const runFileEdit = useFileEdit(file);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(titleSchema),
    values: { title: file.title },
    // A title that arrives from another phone must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = formState;

  const saveTitle = handleSubmit(async ({ title }) => {
    if (title === file.title || (await runFileEdit((edits) => edits.updateFile(file.id, { title })))) onClose();
  });

  async function confirmClose() {
    if (!isDirty || (await presentation.confirm(discardQuestion))) onClose();
  }

  return (
    <BottomSheet
      title={t('fileDetail.titleEdit.open')}
      isOpen={isOpen}
      isDismissible={!isDirty}
      onClose={confirmClose}
      onClosed={() => reset({ title: file.title }, { keepDirtyValues: false })}
      footer={<Button label={t('common.save')} isDisabled={isSubmitting} onPress={saveTitle} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('newFile.titleLabel')}
        maxLength={MAX_TEXT_LENGTHS.title}
        hasCounter
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveTitle()}
      />
    </BottomSheet>
  );
}
