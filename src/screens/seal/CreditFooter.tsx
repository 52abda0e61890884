import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConnectionRequiredNotice } from '@/components/ConnectionRequiredNotice';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getFailureText } from '@/inspection/AppError';
import type { FailureReason } from '@/inspection/types';

interface CreditFooterProps {
  isReady: boolean;
  isOffline: boolean;
  isSealing: boolean;
  /** Why the last attempt failed. */
  failureReason: FailureReason | null;
  onSeal(): Promise<unknown>;
}

export function CreditFooter({ isReady, isOffline, isSealing, failureReason, onSeal }: CreditFooterProps) {
  const { t } = useTranslation();
  useAnnouncement(isSealing ? t('common.status.sealing') : undefined);

  function renderNotice() {
    if (isOffline) return <ConnectionRequiredNotice />;
    // The connection is back, so the reason no longer applies.
    if (failureReason === 'offline') {
      return <Notice tone="error" title={t('seal.failed.title')} message={t('seal.failed.interrupted')} />;
    }
    if (failureReason) {
      const message = t('seal.failed.message', { reason: getFailureText(failureReason) });
      return <Notice tone="error" title={t('seal.failed.title')} message={message} />;
    }
    return (
      <AppText variant="footnote" color="textSecondary" align="center">
        {t(isReady || isSealing ? 'seal.creditKept' : 'seal.notReady')}
      </AppText>
    );
  }

  return (
    <>
      {renderNotice()}
      <Button
        variant="seal"
        label={t(isSealing ? 'common.status.sealing' : 'seal.useCredit')}
        isLoading={isSealing}
        isDisabled={!isReady || isOffline}
        onPress={onSeal}
      />
    </>
  );
}
