import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { IsInToolbarContext } from '@/services/presentation/ToolbarPill';

import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { Spinner } from './Spinner';
import type { PressHandler } from './Touchable';

interface SyncIndicatorProps {
  isOffline: boolean;
  pendingCount: number;
  /** The pending photos have failed, so no spinner suggests progress. */
  isBlocked?: boolean;
  onPress?: PressHandler;
  variant?: 'surface' | 'overlay';
  /** While photos are pending, only the icon shows that the phone is offline. */
  isCompact?: boolean;
}

export function SyncIndicator({
  isOffline,
  pendingCount,
  isBlocked,
  onPress,
  variant = 'surface',
  isCompact,
}: SyncIndicatorProps) {
  const { t } = useTranslation();
  const isInToolbar = use(IsInToolbarContext);
  const overlayColor = variant === 'overlay' ? 'textOnOverlay' : undefined;

  function getLabel(isShort = false) {
    if (pendingCount === 0) return t(isOffline ? 'common.sync.offline' : 'common.sync.synced');
    return t(isOffline && !isShort ? 'common.sync.offlinePending' : 'common.sync.pending', { count: pendingCount });
  }

  function renderIcon() {
    if (isOffline) return <Icon name="cloud-offline-outline" size={20} color={overlayColor ?? 'warning'} />;
    if (isBlocked) return <Icon name="alert-circle-outline" size={20} color={overlayColor ?? 'error'} />;
    if (pendingCount > 0) return <Spinner color={overlayColor} trackColor={overlayColor && 'trackOnOverlay'} />;
    return <Icon name="cloud-done-outline" size={20} color={overlayColor ?? 'success'} />;
  }

  return (
    <PillButton
      isCompact
      label={getLabel(isCompact || isInToolbar)}
      aria-label={getLabel()}
      leading={renderIcon()}
      variant={variant}
      onPress={onPress}
    />
  );
}
