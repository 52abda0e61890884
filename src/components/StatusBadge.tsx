import { useTranslation } from 'react-i18next';

import type { FileStatus } from '@/inspection/types';

import { Badge, type BadgeTone } from './Badge';
import type { IconName } from './Icon';

const STATUS_BADGES: Record<FileStatus, { tone: BadgeTone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  uploading: { tone: 'info', icon: 'arrow-up-circle' },
  ready: { tone: 'info', icon: 'checkmark-circle' },
  sealing: { tone: 'info', icon: 'time' },
  sealed: { tone: 'success', icon: 'lock-closed' },
  failed: { tone: 'error', icon: 'alert-circle' },
};

export function StatusBadge({ status }: { status: FileStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_BADGES[status]} />;
}
