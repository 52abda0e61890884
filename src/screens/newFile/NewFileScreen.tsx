import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocationChoice } from '@/components/useLocationChoice';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useEdit } from '@/hooks/useFileEdit';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { newFileSchema } from '@/inspection/details';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { buildChecklist, CONTEXTS_BY_TYPE, DEFAULT_ROOM_COUNTS } from '@/inspection/templates';
import type { FileContext, FileType } from '@/inspection/types';
import { getAppLanguage } from '@/lang';

import { ChecklistOptions } from './ChecklistOptions';
import { TypeCards } from './TypeCards';

export function NewFileScreen() {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const { chooseLocation, sheet: locationSheet } = useLocationChoice();
  const [type, setType] = useState<FileType>('home');
  const [context, setContext] = useState<FileContext>('move_in');
  const [roomCounts, setRoomCounts] = useState(DEFAULT_ROOM_COUNTS);
  const { control, formState, getValues, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(newFileSchema),
    defaultValues: { title: t(`newFile.defaultTitles.${context}`), note: '' },
  });
  const discardQuestion = useDiscardQuestion({
    title: t('newFile.discard.title'),
    message: t('newFile.discard.message'),
  });
  const allowLeaving = useLeaveConfirmation(formState.isDirty, discardQuestion);

  function changeContext(nextContext: FileContext) {
    const hasDefaultTitle = getValues('title') === t(`newFile.defaultTitles.${context}`);
    if (hasDefaultTitle) resetField('title', { defaultValue: t(`newFile.defaultTitles.${nextContext}`) });
    setContext(nextContext);
  }

  function changeType(nextType: FileType) {
    setType(nextType);
    changeContext(CONTEXTS_BY_TYPE[nextType][0]);
  }

  const submitForm = handleSubmit(async ({ title, note }) => {
    const locationEnabled = await chooseLocation();
    if (locationEnabled === null) return;
    await runEdit(async (edits) => {
      const fileId = await edits.createFile({
        type,
        context,
        title,
        note,
        locationEnabled,
        language: getAppLanguage(),
        items: buildChecklist(type, roomCounts),
        assetDescription: null,
        parties: [],
        baseline: null,
      });
      allowLeaving();
      router.replace(`/files/${fileId}`);
      router.push(`/files/${fileId}/capture`);
    });
  });

  return (
    <Screen
      header={{ navigation: 'close', title: t('newFile.title') }}
      footer={<Button label={t('newFile.create')} onPress={submitForm} />}
    >
      <TypeCards value={type} onChange={changeType} />
      <SegmentedControl
        label={t('newFile.context')}
        options={CONTEXTS_BY_TYPE[type].map((value) => ({ value, label: t(`templates.contexts.${value}`) }))}
        value={context}
        onChange={changeContext}
      />
      <ListGroup>
        <FormTextField
          control={control}
          name="title"
          label={t('newFile.titleLabel')}
          placeholder={t(`newFile.titlePlaceholders.${type}`)}
          maxLength={MAX_TEXT_LENGTHS.title}
          hasCounter
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('note')}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('newFile.noteLabel')}
          placeholder={t(`newFile.notePlaceholders.${type}`)}
          maxLength={MAX_TEXT_LENGTHS.fileNote}
          hasCounter
          enterKeyHint="done"
        />
      </ListGroup>
      <ChecklistOptions type={type} roomCounts={roomCounts} onChange={setRoomCounts} />
      {locationSheet}
    </Screen>
  );
}
