import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { ProgressivePhoto } from '@/components/ProgressivePhoto';
import { useTheme } from '@/contexts/ThemeContext';
import type { Photo } from '@/inspection/types';
import { themes } from '@/theme';

const GAP = 2;
const SCRIM_HEIGHT = 120;

/** One large photo and up to two small ones, darkened at the top for the status bar. */
export function Mosaic({ photos, height }: { photos: Photo[]; height: number }) {
  const { colors } = useTheme();
  const [mainPhoto, ...otherPhotos] = photos;
  const scrimColor = themes.dark.colors.background;
  return (
    <View aria-hidden style={[styles.mosaic, { height }]}>
      {mainPhoto && (
        <ProgressivePhoto photo={mainPhoto} style={[styles.main, { backgroundColor: colors.surfaceStrong }]} />
      )}
      {otherPhotos.length > 0 && (
        <View style={styles.side}>
          {otherPhotos.slice(0, 2).map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} style={styles.sidePhoto} />
          ))}
        </View>
      )}
      <Svg width="100%" height={SCRIM_HEIGHT} style={styles.scrim}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={scrimColor} stopOpacity={0.6} />
            <Stop offset={1} stopColor={scrimColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: GAP },
  main: { flex: 3 },
  side: { flex: 2, gap: GAP },
  sidePhoto: { flex: 1 },
  scrim: { position: 'absolute', top: 0, left: 0 },
});
