import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useEdit, useFileEdit } from '@/hooks/useFileEdit';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { pickChangedFields } from '@/inspection/changes';
import { serializeContent } from '@/inspection/content';
import { detailsSchema, ROLES_BY_TYPE, type Details, type DetailsInput } from '@/inspection/details';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import type { InspectionFile } from '@/inspection/types';
import { LANGUAGES } from '@/lang';
import { navigateBack } from '@/services/navigation';
import type { HeaderProps } from '@/services/types';
import { spacing } from '@/theme';

import { PartyFields } from './PartyFields';

function getDefaultValues({ type, assetDescription, note, parties, language }: InspectionFile): DetailsInput {
  const unnamedParties = ROLES_BY_TYPE[type].slice(0, 2).map((role) => ({ name: '', role }));
  return {
    assetDescription: assetDescription ?? '',
    note: note ?? '',
    parties: parties.length > 0 ? parties : unnamedParties,
    language,
  };
}

export function DetailsForm({ file, header }: { file: InspectionFile; header: HeaderProps }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const runContentEdit = useFileEdit(file);
  const [openedFile] = useState(file);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: getDefaultValues(openedFile),
  });
  const discardQuestion = useDiscardQuestion({ message: t('record.details.discard.message') });
  const allowLeaving = useLeaveConfirmation(formState.isDirty, discardQuestion);

  async function saveDetails(details: Details) {
    // Untouched fields stay out, so that they do not undo an edit that another phone made meanwhile.
    const fields = pickChangedFields<Details>(openedFile, details);
    const isContentChanged = serializeContent({ ...file, ...fields }) !== serializeContent(file);
    const isSaved = await (isContentChanged ? runContentEdit : runEdit)((edits) => edits.updateFile(file.id, fields));
    if (!isSaved) return;
    allowLeaving();
    navigateBack();
  }

  return (
    <Screen header={header} footer={<Button label={t('common.save')} onPress={handleSubmit(saveDetails)} />}>
      <AppText variant="callout" color="textSecondary">
        {t('record.details.introduction')}
      </AppText>
      <ListGroup>
        <FormTextField
          control={control}
          name="assetDescription"
          label={t(`record.details.assetDescription.${file.type}`)}
          placeholder={t(`record.details.assetPlaceholder.${file.type}`)}
          maxLength={MAX_TEXT_LENGTHS.assetDescription}
          autoComplete={file.type === 'home' ? 'street-address' : 'off'}
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('note')}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('record.details.note')}
          placeholder={t(`newFile.notePlaceholders.${file.type}`)}
          maxLength={MAX_TEXT_LENGTHS.fileNote}
          enterKeyHint="done"
        />
      </ListGroup>
      <PartyFields control={control} fileType={file.type} />
      <View>
        <SectionHeader title={t('record.details.language')} />
        <Controller
          control={control}
          name="language"
          render={({ field }) => (
            <SegmentedControl
              label={t('record.details.language')}
              options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <AppText variant="footnote" color="textSecondary" style={styles.hint}>
          {t('record.details.languageHint')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.sm },
});
