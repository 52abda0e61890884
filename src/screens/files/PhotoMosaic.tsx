import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { createStyles } from '@/hooks/createStyles';
import type { Photo } from '@/inspection/types';
import { spacing } from '@/theme';

const ASPECT_RATIO = 350 / 148;
const TILE_GAP = 2;

/** Shows one to four photos, the first one largest. */
export function PhotoMosaic({ photos: [first, second, third, fourth] }: { photos: Photo[] }) {
  const styles = useStyles();
  return (
    <View style={styles.mosaic}>
      <PhotoThumbnail photo={first} style={styles.first} />
      {second && <PhotoThumbnail photo={second} style={styles.second} />}
      {third && (
        <View style={styles.column}>
          <PhotoThumbnail photo={third} style={styles.stacked} />
          {fourth && <PhotoThumbnail photo={fourth} style={styles.stacked} />}
        </View>
      )}
    </View>
  );
}

export function EmptyMosaic() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon name="camera-outline" size={36} color="textSecondary" />
      <AppText variant="footnoteStrong" color="textSecondary">
        {t('files.noPhotos')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  empty: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceStrong,
  },
  mosaic: { aspectRatio: ASPECT_RATIO, flexDirection: 'row', gap: TILE_GAP },
  first: { flex: 5 },
  second: { flex: 3 },
  column: { flex: 2, gap: TILE_GAP },
  stacked: { flex: 1 },
}));
