import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { createStyles } from '@/hooks/createStyles';
import { usePreviewUri } from '@/hooks/usePhotoUri';
import type { Photo } from '@/inspection/types';

import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';
import { PhotoThumbnail } from './PhotoThumbnail';

interface ProgressivePhotoProps extends Pick<PhotoFrameProps, 'contentFit' | 'style'> {
  photo: Photo;
}

/** Shows the thumbnail at once, and over it the local original or, once downloaded, the server's preview. */
export function ProgressivePhoto({ photo, contentFit, style }: ProgressivePhotoProps) {
  const styles = useStyles();
  const { services, resolvePath } = useWorkspace();
  const { data: previewUri } = usePreviewUri(photo.uploadState === 'verified' ? photo : null);
  const uri = photo.originalPath ? services.fileStorage.getUri(resolvePath(photo.originalPath)) : previewUri;
  return (
    <View style={style}>
      <PhotoThumbnail photo={photo} contentFit={contentFit} style={[StyleSheet.absoluteFill, styles.layer]} />
      {!!uri && (
        <PhotoFrame
          uri={uri}
          photoId={photo.id}
          contentFit={contentFit}
          style={[StyleSheet.absoluteFill, styles.layer]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { backgroundColor: colors.transparent },
}));
