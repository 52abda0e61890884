import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { IconText } from './IconText';

/** Null means that the user dismissed the question. */
export type LocationAnswer = boolean | null;

interface LocationQuestionProps {
  isOpen: boolean;
  onAnswer(answer: LocationAnswer): void;
  onClosed(): void;
}

export function LocationQuestion({ isOpen, onAnswer, onClosed }: LocationQuestionProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('newFile.location.title')}
      hasHeader={false}
      isOpen={isOpen}
      onClose={() => onAnswer(null)}
      onClosed={onClosed}
      footer={
        <>
          <Button variant="secondary" label={t('newFile.location.accept')} onPress={() => onAnswer(true)} />
          <Button variant="secondary" label={t('newFile.location.decline')} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <View style={styles.content}>
        <IconCircle icon="location" size={64} backgroundColor="surface" />
        <AppText role="heading" aria-level={2} variant="title">
          {t('newFile.location.title')}
        </AppText>
        <IconText icon="document-text-outline" text={t('newFile.location.coordinates')} />
        <IconText icon="information-circle-outline" text={t('newFile.location.notProven')} />
        <IconText icon="checkmark-circle-outline" text={t('newFile.location.optional')} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
