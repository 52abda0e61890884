import { useTranslation } from 'react-i18next';

import type { Purchase } from '@/hooks/usePurchase';
import { getFailureText } from '@/inspection/AppError';

import { Button } from './Button';
import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';
import { Notice } from './Notice';

interface PurchaseFooterProps {
  purchase: Purchase;
  /** Whether paying for the selected product also seals a file. */
  isSealIncluded?: boolean;
  isDisabled?: boolean;
  /** Replaces the default text below "Payment declined". */
  declinedMessage?: string;
  onBuy(): Promise<unknown>;
}

/** The purchase button, below the notice that explains its state. */
export function PurchaseFooter({ purchase, isSealIncluded, isDisabled, declinedMessage, onBuy }: PurchaseFooterProps) {
  const { t } = useTranslation();
  const { selection, isOffline, isBuying, pendingProduct, failureReason } = purchase;

  function renderNotice() {
    if (isOffline || failureReason === 'offline') return <ConnectionRequiredNotice />;
    if (purchase.isStoreUnavailable || failureReason === 'store_unavailable') {
      return (
        <Notice tone="warning" title={t('seal.storeUnavailable.title')} message={t('seal.storeUnavailable.message')} />
      );
    }
    if (failureReason === 'payment_declined') {
      const message = declinedMessage ?? t('seal.declined.message');
      return <Notice tone="error" icon="card-outline" title={t('seal.declined.title')} message={message} />;
    }
    if (failureReason) {
      return <Notice tone="error" title={t('seal.purchaseFailed')} message={getFailureText(failureReason)} />;
    }
    if (pendingProduct) {
      return (
        <Notice
          isAnnounced
          tone="info"
          icon="time-outline"
          title={t('seal.pending.title')}
          message={t('seal.pending.message')}
        />
      );
    }
    return null;
  }

  function renderButton() {
    if (purchase.isStoreUnavailable) return <Button label={t('common.retry')} onPress={purchase.reloadProducts} />;
    if (!selection) return <Button label={t('seal.buyCredit')} isDisabled onPress={onBuy} />;
    if (isBuying || pendingProduct === selection.product) {
      return <Button label={t('seal.processing')} isLoading onPress={onBuy} />;
    }
    const label = t(isSealIncluded ? 'seal.payAndSeal' : 'seal.buyFor', { price: selection.displayPrice });
    return (
      <Button
        variant={isSealIncluded && !failureReason ? 'seal' : 'primary'}
        label={failureReason ? t('common.retry') : label}
        isDisabled={isOffline || isDisabled}
        onPress={onBuy}
      />
    );
  }

  return (
    <>
      {renderNotice()}
      {renderButton()}
    </>
  );
}
