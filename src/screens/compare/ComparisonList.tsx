import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { compareItems, selectDifferences } from '@/inspection/comparison';
import type { Baseline, InspectionFile } from '@/inspection/types';
import { spacing } from '@/theme';

import { ComparisonRow } from './ComparisonRow';
import { buildPhotoPairs } from './photoPairs';

interface ComparisonListProps {
  file: InspectionFile;
  baseline: Baseline;
  /** Null if it was deleted. */
  earlierFile: InspectionFile | null;
}

export function ComparisonList({ file, baseline, earlierFile }: ComparisonListProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const comparisons = useMemo(() => {
    const all = compareItems(baseline, file.items);
    return { all, different: selectDifferences(all) };
  }, [baseline, file.items]);
  const [filter, setFilter] = useState<keyof typeof comparisons>(
    comparisons.different.length > 0 ? 'different' : 'all',
  );
  const pairs = useMemo(
    () => buildPhotoPairs(comparisons[filter], [...(earlierFile?.photos ?? []), ...file.photos]),
    [comparisons, filter, earlierFile?.photos, file.photos],
  );

  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('compare.filter')}
          options={(['different', 'all'] as const).map((value) => ({
            value,
            label: t(`compare.${value}`, { itemCount: comparisons[value].length }),
          }))}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      </View>
      <FlashList
        // Each filter starts at its top.
        key={filter}
        data={pairs}
        keyExtractor={(pair) => pair.key}
        renderItem={({ item: pair }) => (
          <ComparisonRow pair={pair} beforeContext={baseline.context} afterContext={file.context} />
        )}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom }}
        ListHeaderComponent={
          earlierFile ? null : (
            <Notice
              tone="info"
              title={t('compare.earlierFileDeleted.title')}
              message={t('compare.earlierFileDeleted.message')}
              style={styles.notice}
            />
          )
        }
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <EmptyState
              icon="checkmark-done"
              title={t('compare.noDifference.title')}
              message={t('compare.noDifference.message')}
              action={{ label: t('compare.noDifference.action'), onPress: () => setFilter('all') }}
            />
          </View>
        }
        ListFooterComponent={
          pairs.length > 0 ? (
            <AppText variant="footnote" color="textSecondary">
              {t('compare.footnote')}
            </AppText>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  notice: { marginBottom: spacing.sm },
  emptyState: { paddingTop: spacing.xxl },
});
