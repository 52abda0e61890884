import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, InlineIcon } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SealMark } from '@/components/SealMark';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { useCoverPhotos } from '@/hooks/useFiles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isSealable } from '@/inspection/status';
import type { FileListEntry } from '@/inspection/types';
import { formatDate } from '@/lang/format';
import { radii, spacing } from '@/theme';

import { EmptyMosaic, PhotoMosaic } from './PhotoMosaic';

/** Below this width, a row's text needs the space of its trailing mark. */
const MIN_WINDOW_WIDTH_FOR_MARK = 360;

interface FileCardProps {
  file: FileListEntry;
  isLarge: boolean;
  onPress(): void;
  /** For screen readers, which cannot swipe a row. */
  onDelete(): void;
}

export function FileCard({ file, isLarge, onPress, onDelete }: FileCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const coverPhotos = useCoverPhotos(file.id);
  const hasTrailingMark = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_MARK && !isLargeText;
  const summary = t('files.summary', { count: file.photoCount, date: formatDate(file.createdAt) });
  const reminder = isSealable(file) ? t('files.notSealedYet') : null;
  const labels = [file.title, t(`templates.types.${file.type}`), summary, t(`common.status.${file.status}`), reminder];

  const heading = (
    <View style={styles.heading}>
      <AppText variant="headline" numberOfLines={isLargeText ? undefined : 2}>
        {file.title}
      </AppText>
      <View style={styles.summary}>
        <InlineIcon name={file.type === 'home' ? 'home' : 'car'} size={14} color="textSecondary" />
        <AppText variant="footnote" color="textSecondary" style={styles.summaryText}>
          {summary}
        </AppText>
      </View>
    </View>
  );
  const status = (
    <View style={styles.status}>
      <StatusBadge status={file.status} />
      {!!reminder && (
        <AppText variant="footnoteStrong" color="textSecondary">
          {reminder}
        </AppText>
      )}
    </View>
  );

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={[styles.card, !isLarge && styles.row]}
    >
      {isLarge ? (
        <>
          {file.photoCount > 0 ? <PhotoMosaic photos={coverPhotos} /> : <EmptyMosaic />}
          <View style={styles.caption}>
            {heading}
            {status}
          </View>
        </>
      ) : (
        <>
          <PhotoThumbnail
            photo={coverPhotos[0]}
            placeholderIcon={file.photoCount === 0 ? 'camera-outline' : undefined}
            style={styles.thumbnail}
          />
          <View style={styles.rowText}>
            {heading}
            {status}
          </View>
          {hasTrailingMark &&
            (file.status === 'sealed' ? (
              <SealMark size={40} />
            ) : (
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            ))}
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm, paddingRight: spacing.md },
  thumbnail: { width: '25%', minHeight: 104, alignSelf: 'stretch', borderRadius: radii.photo },
  rowText: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flexShrink: 1, gap: 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summaryText: { flexShrink: 1 },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
