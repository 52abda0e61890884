import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/screens/capture/CaptureScreen';

export default function CaptureRoute() {
  const { fileId, itemId, replacedPhotoId } = useLocalSearchParams<{
    fileId: string;
    itemId?: string;
    replacedPhotoId?: string;
  }>();
  return <CaptureScreen fileId={fileId} itemId={itemId} replacedPhotoId={replacedPhotoId} />;
}
