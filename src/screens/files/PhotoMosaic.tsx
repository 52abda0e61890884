import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import type { Photo } from '@/inspection/types';

const TILE_GAP = 2;

/** Shows one to four photos, the first one largest. */
export function PhotoMosaic({ photos: [first, second, third, fourth] }: { photos: Photo[] }) {
  return (
    <View style={styles.mosaic}>
      <PhotoThumbnail photo={first} placeholderIcon={first ? undefined : 'camera-outline'} style={styles.first} />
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

const styles = StyleSheet.create({
  mosaic: { aspectRatio: 350 / 148, flexDirection: 'row', gap: TILE_GAP },
  first: { flex: 5 },
  second: { flex: 3 },
  column: { flex: 2, gap: TILE_GAP },
  stacked: { flex: 1 },
});
