import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConditionBadge } from '@/components/ConditionBadge';
import { IconText } from '@/components/IconText';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { formatReading } from '@/inspection/readings';
import type { Item, Photo } from '@/inspection/types';
import { radii, spacing } from '@/theme';

import type { ReviewRow } from './reviewRows';

function ItemEntries({ item }: { item: Item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reading = formatReading(item.reading);
  const serialNumber = item.reading?.serialNumber;
  return (
    <View accessible style={styles.entries}>
      <AppText variant="headline">{item.label}</AppText>
      {!!item.condition && <ConditionBadge condition={item.condition} />}
      {!!reading && <AppText>{reading}</AppText>}
      {!!serialNumber && (
        <AppText variant="footnote" color="textSecondary">
          {t('record.item.serialNumber', { serialNumber })}
        </AppText>
      )}
      {item.state === 'todo' && <IconText icon="ellipse-outline" color="textSecondary" text={t('record.item.todo')} />}
      {!!item.skipReason && (
        <IconText
          icon="play-skip-forward-circle"
          color="warning"
          text={t('record.item.skipped', { reason: item.skipReason })}
        />
      )}
      {!!item.note && (
        <AppText variant="callout" color="textSecondary">
          {item.note}
        </AppText>
      )}
    </View>
  );
}

interface ReviewListRowProps {
  row: ReviewRow;
  onEnlarge(photoId: string): void;
}

export const ReviewListRow = memo(function ReviewListRow({ row, onEnlarge }: ReviewListRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (row.type === 'zone') return <SectionHeader title={row.name} style={styles.zone} />;

  const { label, zone } = row.item;
  const renderPhoto = (photo: Photo, number: number) => (
    <Touchable
      key={number}
      aria-label={t('acknowledgement.review.enlarge', { number, label, zone })}
      onPress={() => onEnlarge(photo.id)}
    >
      <PhotoThumbnail photo={photo} style={styles.photo} />
    </Touchable>
  );

  if (row.type === 'photos') {
    return (
      <View style={styles.photos}>{row.photos.map((photo, index) => renderPhoto(photo, row.firstNumber + index))}</View>
    );
  }
  return (
    <View style={styles.item}>
      {row.photo && renderPhoto(row.photo, 1)}
      <ItemEntries item={row.item} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  zone: { paddingTop: spacing.lg },
  entries: { flex: 1, gap: spacing.xs },
  photos: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  photo: { width: 84, height: 112, borderRadius: radii.photo },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
