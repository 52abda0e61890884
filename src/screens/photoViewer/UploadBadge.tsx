import { Badge, type BadgeTone } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { useUploadStatus, type UploadStatus } from '@/hooks/useUploadStatus';
import type { Photo } from '@/inspection/types';

const UPLOAD_BADGES: Record<UploadStatus['state'], { tone: BadgeTone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'time' },
  uploading: { tone: 'info', icon: 'arrow-up-circle' },
  verified: { tone: 'success', icon: 'checkmark-circle' },
  mismatch: { tone: 'error', icon: 'alert-circle' },
  refused: { tone: 'error', icon: 'alert-circle' },
};

export function UploadBadge({ photo }: { photo: Photo }) {
  const { state, label } = useUploadStatus(photo);
  return <Badge label={label} {...UPLOAD_BADGES[state]} />;
}
