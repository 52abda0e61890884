import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { readAccountValue } from '@/db/accountValues';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { IconText } from './IconText';

/** Null means that the user dismissed the question. */
type LocationAnswer = boolean | null;

interface LocationQuestionProps {
  isOpen: boolean;
  onAnswer(answer: LocationAnswer): void;
  onClosed(): void;
}

function LocationQuestion({ isOpen, onAnswer, onClosed }: LocationQuestionProps) {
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

interface LocationChoice {
  /** Follows the account's default or asks. A denied system permission gives false. */
  chooseLocation(): Promise<LocationAnswer>;
  /** The caller must render it. */
  sheet: ReactNode;
}

export function useLocationChoice(): LocationChoice {
  const { database, services } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const questionRef = useRef<{ answer?: LocationAnswer; resolve(answer: LocationAnswer): void }>(null);

  function askQuestion(): Promise<LocationAnswer> {
    Keyboard.dismiss();
    setIsOpen(true);
    return new Promise((resolve) => {
      questionRef.current = { resolve };
    });
  }

  function recordAnswer(answer: LocationAnswer) {
    if (questionRef.current) questionRef.current.answer ??= answer;
    setIsOpen(false);
  }

  // iOS cannot present the permission prompt while the sheet is dismissing.
  function deliverAnswer() {
    questionRef.current?.resolve(questionRef.current.answer ?? null);
    questionRef.current = null;
  }

  async function chooseLocation(): Promise<LocationAnswer> {
    const user = await database.read((sql) => readAccountValue(sql, 'user'));
    const locationDefault = user?.locationDefault ?? 'ask';
    const answer = locationDefault === 'ask' ? await askQuestion() : locationDefault === 'on';
    return answer && services.location.requestPermission().catch(() => false);
  }

  return {
    chooseLocation,
    sheet: <LocationQuestion isOpen={isOpen} onAnswer={recordAnswer} onClosed={deliverAnswer} />,
  };
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
