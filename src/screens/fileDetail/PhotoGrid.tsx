import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { useSyncRefreshControl } from '@/components/useSyncRefreshControl';
import type { InspectionFile } from '@/inspection/types';
import { joinDetails } from '@/lang/format';
import { spacing } from '@/theme';

import { buildGridRows, type GridRow } from './gridRows';
import { PhotoTile } from './PhotoTile';

// A notice that appears above the photos must push them down, and not scroll out of view.
const NO_SCROLL_ANCHORING = { disabled: true };
/** Below this width, at the system's text size, the words of a tile's label would break. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 330;

interface PhotoGridProps extends Pick<FlashListProps<GridRow>, 'onScroll'> {
  file: InspectionFile;
  /** Scrolls with the photos. */
  header: ReactElement;
}

export function PhotoGrid({ file, header, onScroll }: PhotoGridProps) {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const { items, photos } = file;
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
  const rows = useMemo(() => buildGridRows({ items, photos }, columnCount), [items, photos, columnCount]);
  const isSealed = file.seal !== null;

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.type === 'zone') {
      const detail = joinDetails([
        t('common.photos', { count: row.photoCount }),
        row.skippedCount > 0 && t('checklist.counts.skipped', { count: row.skippedCount }),
      ]);
      return <SectionHeader size="large" title={row.name} detail={detail} style={styles.zone} />;
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const tile = row.tiles[columnIndex];
          return (
            <View key={columnIndex} style={styles.column}>
              {tile && <PhotoTile {...tile} isSealed={isSealed} />}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      // Pulling a sealed file would detach its mosaic from the top edge.
      refreshControl={isSealed ? undefined : refreshControl}
      bounces={!isSealed}
      // The title sheet is a React child of the header, so by default this list would take the first tap on its buttons.
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  zone: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  column: { flex: 1 },
});
