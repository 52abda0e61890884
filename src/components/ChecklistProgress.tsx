import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ItemState } from '@/inspection/types';
import { radii, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';

const MAX_SEGMENT_COUNT = 24;
const STATE_COLORS: Record<ItemState, ColorToken> = { todo: 'separator', done: 'success', skipped: 'warning' };

interface ChecklistProgressProps {
  /** In checklist order. */
  states: ItemState[];
  currentIndex?: number;
}

export function ChecklistProgress({ states, currentIndex }: ChecklistProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const countItems = (state: ItemState) => states.filter((itemState) => itemState === state).length;
  const doneCount = countItems('done');
  const label = t('common.progress', { doneCount, totalCount: states.length });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={states.length}
      aria-valuenow={doneCount}
      style={styles.row}
    >
      {states.length > MAX_SEGMENT_COUNT ? (
        <View style={[styles.track, styles.continuousTrack]}>
          {(['done', 'skipped', 'todo'] as const).map((state) => (
            <View key={state} style={{ flexGrow: countItems(state), backgroundColor: colors[STATE_COLORS[state]] }} />
          ))}
        </View>
      ) : (
        <View style={[styles.track, styles.segmentedTrack]}>
          {states.map((state, index) => {
            const color = index === currentIndex ? 'textPrimary' : STATE_COLORS[state];
            return <View key={index} style={[styles.segment, { backgroundColor: colors[color] }]} />;
          })}
        </View>
      )}
      <AppText variant="footnoteStrong">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, height: 4, flexDirection: 'row' },
  continuousTrack: { borderRadius: radii.full, overflow: 'hidden' },
  segmentedTrack: { gap: 3 },
  segment: { flex: 1, borderRadius: radii.full },
});
