import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/createStyles';

import { Icon, type IconName } from './Icon';

export interface PhotoFrameProps {
  /** Null shows the placeholder. */
  uri: string | null;
  /** Identifies the photo, so that a recycled list cell never shows the previous one. */
  photoId?: string;
  placeholderIcon?: IconName;
  contentFit?: ImageContentFit;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A decorative image: the control around it carries the label. */
export function PhotoFrame({ uri, photoId, placeholderIcon = 'image-outline', contentFit, style }: PhotoFrameProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        // A disk cache would keep copies of photos that the user has deleted.
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={photoId}
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} size={20} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceStrong },
}));
