import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ConditionBadge } from '@/components/ConditionBadge';
import type { ItemComparison } from '@/inspection/comparison';
import { formatReading } from '@/inspection/readings';
import type { BaselineItem, Item } from '@/inspection/types';
import { formatDecimal } from '@/lang/format';
import { spacing } from '@/theme';

interface SideEntriesProps {
  item: BaselineItem | Item | null;
  isNew?: boolean;
  difference?: string | null;
  hasSerialNumber: boolean;
  hasNote: boolean;
}

function formatDifference(difference: string): string {
  return formatDecimal(difference.startsWith('-') ? difference.replace('-', '−') : `+${difference}`);
}

function Note({ text }: { text: string | null | undefined }) {
  if (!text) return null;
  return (
    <AppText variant="callout" color="textSecondary">
      {text}
    </AppText>
  );
}

function SideEntries({ item, isNew, difference, hasSerialNumber, hasNote }: SideEntriesProps) {
  const { t } = useTranslation();
  const reading = formatReading(item?.reading ?? null);
  return (
    <View style={styles.side}>
      {(isNew || !!item?.condition) && (
        <View style={styles.line}>
          {isNew && <Badge tone="primary" label={t('compare.new')} />}
          {!!item?.condition && <ConditionBadge condition={item.condition} />}
        </View>
      )}
      {!!reading && (
        <View style={styles.line}>
          <AppText variant="calloutStrong">{reading}</AppText>
          {!!difference && (
            <AppText variant="footnote" color="textSecondary">
              {formatDifference(difference)}
            </AppText>
          )}
        </View>
      )}
      {hasSerialNumber && !!item?.reading?.serialNumber && (
        <AppText variant="footnote" color="textSecondary">
          {t('record.item.serialNumber', { serialNumber: item.reading.serialNumber })}
        </AppText>
      )}
      {hasNote && <Note text={item?.note} />}
    </View>
  );
}

/** Each file's condition, reading and note, below its own photo. */
export function ComparisonEntries({ comparison }: { comparison: ItemComparison }) {
  const { t } = useTranslation();
  const { before, after, readingDifference, isMeterReplaced } = comparison;
  // Without an earlier note to stand beside, the later one takes the full width.
  const sharedProps = { hasSerialNumber: isMeterReplaced, hasNote: !!before?.note };
  return (
    <View style={styles.entries}>
      <View style={styles.sides}>
        <SideEntries item={before} {...sharedProps} />
        <SideEntries item={after} isNew={!before} difference={readingDifference} {...sharedProps} />
      </View>
      {!sharedProps.hasNote && <Note text={after?.note} />}
      {isMeterReplaced && (
        <AppText variant="footnote" color="warning">
          {t('compare.meterReplaced')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.xs, paddingTop: spacing.sm },
  sides: { flexDirection: 'row', gap: spacing.sm },
  side: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
