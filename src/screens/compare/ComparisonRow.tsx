import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import type { BaselineItem, FileContext, Item } from '@/inspection/types';
import { spacing } from '@/theme';

import { ComparisonEntries } from './ComparisonEntries';
import { ComparisonPhoto, type Placeholder } from './ComparisonPhoto';
import type { PhotoPair } from './photoPairs';

interface ComparisonRowProps {
  pair: PhotoPair;
  beforeContext: FileContext;
  afterContext: FileContext;
}

export const ComparisonRow = memo(function ComparisonRow({ pair, beforeContext, afterContext }: ComparisonRowProps) {
  const { t } = useTranslation();
  const { comparison, index, isLast } = pair;
  const { before, after, subject } = comparison;

  /** Says why a side has no photo. */
  function getPlaceholder(item: BaselineItem | Item | null, absentText: string): Placeholder {
    if (index > 0) return { icon: 'remove-outline', text: t('compare.placeholders.noFurtherPhoto') };
    if (!item) return { icon: 'remove-circle-outline', text: absentText };
    if (item.state === 'todo') return { icon: 'camera-outline', text: t('record.item.todo') };
    if (item.skipReason === null) return { icon: 'trash-outline', text: t('compare.placeholders.deleted') };
    return { icon: 'play-skip-forward-outline', text: t('record.item.skipped', { reason: item.skipReason }) };
  }

  const sharedProps = { subject, number: index + 1 };
  return (
    <View style={isLast ? styles.lastRow : styles.row}>
      {index === 0 && <SectionHeader size="large" title={subject.label} detail={subject.zone} />}
      <View style={styles.photos}>
        <ComparisonPhoto
          {...sharedProps}
          context={beforeContext}
          photo={pair.beforePhoto}
          placeholder={getPlaceholder(before, t('compare.placeholders.notInEarlierFile'))}
        />
        <ComparisonPhoto
          {...sharedProps}
          context={afterContext}
          photo={pair.afterPhoto}
          placeholder={getPlaceholder(after, t('compare.placeholders.notInLaterFile'))}
        />
      </View>
      {isLast && <ComparisonEntries comparison={comparison} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  lastRow: { paddingBottom: spacing.lg },
  photos: { flexDirection: 'row', gap: spacing.sm },
});
