import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { findBaselineItem } from '@/inspection/checklist';
import { hasReadingDecreased } from '@/inspection/comparison';
import { formatReading, getReadingSpecification } from '@/inspection/readings';
import type { InspectionFile, Item } from '@/inspection/types';
import { spacing } from '@/theme';

interface ReadingPromptProps {
  file: InspectionFile;
  item: Item;
  onPress(): void;
}

/** Shows the item's reading, or points out that it is missing or lower than the baseline's. It blocks nothing. */
export function ReadingPrompt({ file, item, onPress }: ReadingPromptProps) {
  const { t } = useTranslation();
  const specification = getReadingSpecification(item.templateKey);
  if (!specification) return null;

  const pillProps = { variant: 'primary', isCompact: true, onPress, style: styles.prompt } as const;
  const reading = formatReading(item.reading);
  if (!reading) {
    return (
      <PillButton icon="keypad-outline" label={t(`capture.reading.prompts.${specification.kind}`)} {...pillProps} />
    );
  }
  if (hasReadingDecreased(findBaselineItem(file, item), item)) {
    return <PillButton icon="warning-outline" label={t('capture.reading.decreased')} {...pillProps} />;
  }
  return <PillButton icon="checkmark" label={reading} {...pillProps} variant="overlay" />;
}

const styles = StyleSheet.create({
  prompt: { alignSelf: 'center', marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
