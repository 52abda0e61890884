import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { StateIcon } from '@/components/StateIcon';
import { createStyles } from '@/hooks/createStyles';
import { formatReading } from '@/inspection/readings';
import { joinDetails } from '@/lang/format';
import { radii, spacing } from '@/theme';

import type { ItemRowData } from './entries';

interface ItemRowProps extends ItemRowData {
  isNext: boolean;
  onOpen(itemId: string): void;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { item, firstPhoto, photoCount, hasFailedPhoto, isFirstInZone, isLastInZone, isNext, onOpen } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const stateTexts = {
    todo: t('checklist.todo'),
    done: t('common.photos', { count: photoCount }),
    skipped: t('checklist.skipped', { reason: item.skipReason ?? '' }),
  };
  const facts = [
    stateTexts[item.state],
    formatReading(item.reading),
    item.condition && t(`common.condition.${item.condition}`),
    hasFailedPhoto && t('checklist.uploadFailed'),
  ];

  return (
    <View style={[styles.cell, isFirstInZone && styles.firstCell, isLastInZone && styles.lastCell]}>
      {!isFirstInZone && <View style={styles.separator} />}
      <ListRow
        title={item.label}
        subtitle={joinDetails(facts)}
        leading={
          <PhotoThumbnail
            photo={firstPhoto}
            placeholderIcon={item.state === 'skipped' ? 'play-skip-forward-outline' : 'camera-outline'}
            style={styles.thumbnail}
          />
        }
        trailing={
          isNext ? (
            <Badge tone="primary" label={t('checklist.next')} />
          ) : (
            <StateIcon state={hasFailedPhoto ? 'error' : item.state} />
          )
        }
        onPress={() => onOpen(item.id)}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.separator },
  thumbnail: { width: 36, height: 44, marginVertical: spacing.sm, borderRadius: radii.thumbnail },
}));
