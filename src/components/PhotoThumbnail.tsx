import { useThumbnailUri } from '@/hooks/usePhotoUri';
import type { Photo } from '@/inspection/types';

import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';

interface PhotoThumbnailProps extends Omit<PhotoFrameProps, 'uri' | 'photoId'> {
  photo: Photo | undefined;
}

export function PhotoThumbnail({ photo, ...frameProps }: PhotoThumbnailProps) {
  return <PhotoFrame uri={useThumbnailUri(photo)} photoId={photo?.id} {...frameProps} />;
}
