import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { usePasskeyOffer } from '@/hooks/usePasskeyOffer';
import { usePasskeyCreation, usePasskeys } from '@/hooks/usePasskeys';

/** Shown on the first sealed file, once the user has left the success screen. */
export function PasskeyOffer({ fileId }: { fileId: string }) {
  const { isOpen, closeOffer } = usePasskeyOffer(fileId);
  return isOpen && <OfferNotice onAnswer={closeOffer} />;
}

function OfferNotice({ onAnswer }: { onAnswer(): Promise<void> }) {
  const { t } = useTranslation();
  const { data: passkeys } = usePasskeys();
  const creation = usePasskeyCreation();
  if (passkeys?.length !== 0) return null;

  async function addPasskey() {
    // The mutation shows its own failure, and the offer then stays.
    const passkey = await creation.mutateAsync().catch(() => null);
    if (passkey) await onAnswer();
  }

  return (
    <Notice
      tone="info"
      icon="key"
      title={t('account.passkeys.offer.title')}
      message={t('account.passkeys.offer.message')}
      actions={[
        { label: t('account.passkeys.add'), onPress: addPasskey },
        { label: t('newFile.location.decline'), onPress: onAnswer },
      ]}
    />
  );
}
