import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import type { PressHandler } from './Touchable';

interface ErrorStateProps {
  message: string;
  onRetry: PressHandler;
  title?: string;
  icon?: IconName;
}

export function ErrorState({ message, onRetry, title, icon = 'alert-circle-outline' }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
