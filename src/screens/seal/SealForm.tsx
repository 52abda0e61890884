import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CreditSummary } from '@/components/CreditSummary';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { ProductList } from '@/components/ProductList';
import { PurchaseFooter } from '@/components/PurchaseFooter';
import { Screen } from '@/components/Screen';
import { SealClaims } from '@/components/SealClaims';
import { SectionHeader } from '@/components/SectionHeader';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useCredits } from '@/hooks/useAccount';
import { useOutdatedAcknowledgements } from '@/hooks/useOutdatedAcknowledgements';
import { usePurchase } from '@/hooks/usePurchase';
import { getFailureReason } from '@/inspection/AppError';
import { selectCoverPhotos } from '@/inspection/coverPhotos';
import { getCreditsForType, isSealable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { radii, spacing } from '@/theme';

import { CreditFooter } from './CreditFooter';
import { SealChecks } from './SealChecks';

/** On a shorter window, at the system's text size, the photos would push the checks under the footer. */
const MIN_HEIGHT_FOR_PHOTOS = 700;

export function SealForm({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const { sealFile } = useWorkspace();
  const { height, fontScale } = useWindowDimensions();
  const purchase = usePurchase(file.type);
  const credits = getCreditsForType(useCredits(), file.type);
  const outdatedCount = useOutdatedAcknowledgements(file).length;
  const sealing = useMutation({ mutationFn: sealFile, onError: () => playHaptic('error') });

  const isSealing = sealing.isPending || sealing.isSuccess || file.status === 'sealing';
  const isReady = isSealable(file) && outdatedCount === 0;
  const isSealIncluded = purchase.selection?.product === file.type;
  // The credit of a purchase that also seals arrives a moment before the purchase resolves.
  const isCreditShown = isSealing || (credits.length > 0 && !purchase.isBuying);
  const creditCount = Math.max(credits.length, 1);
  const isFromPack = credits.length > 0 && credits.every((credit) => credit.source === 'pack3');
  const coverPhotos = selectCoverPhotos(file.photos, file.items);

  /** A failure is shown from `sealing.error`. */
  const sealShownFile = () => sealing.mutateAsync(file).catch(() => undefined);

  async function buyCredit() {
    sealing.reset();
    // A pending payment seals nothing when it completes: that takes another tap.
    if ((await purchase.buySelection()) && isSealIncluded) await sealShownFile();
  }

  const footer = isCreditShown ? (
    <CreditFooter
      isReady={isReady}
      isOffline={purchase.isOffline}
      isSealing={isSealing}
      failureReason={sealing.error && getFailureReason(sealing.error)}
      onSeal={sealShownFile}
    />
  ) : (
    <PurchaseFooter
      purchase={purchase}
      isSealIncluded={isSealIncluded}
      isDisabled={isSealIncluded && !isReady}
      declinedMessage={isReady ? t('seal.declined.fileReady') : undefined}
      onBuy={buyCredit}
    />
  );

  return (
    <Screen header={{ navigation: 'close', title: t('seal.title') }} footer={footer}>
      {height / fontScale >= MIN_HEIGHT_FOR_PHOTOS && coverPhotos.length > 0 && (
        <View style={styles.photos}>
          {coverPhotos.map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} style={styles.photo} />
          ))}
        </View>
      )}
      <View>
        <AppText variant="subtitle">{file.title}</AppText>
        <AppText variant="callout" color="textSecondary">
          {t('seal.promise')}
        </AppText>
      </View>
      <SealChecks file={file} creditCount={isCreditShown ? creditCount : 0} outdatedCount={outdatedCount} />
      {isCreditShown ? (
        <>
          <CreditSummary
            heading={t('seal.yourCredits')}
            title={t(isFromPack ? 'seal.packCredits' : 'common.credits', { count: creditCount })}
            subtitle={t('seal.creditUse', { remainingCount: creditCount - 1 })}
            creditCount={creditCount}
          />
          <View>
            <SectionHeader title={t('seal.claimsTitle')} />
            <SealClaims />
          </View>
        </>
      ) : (
        <ProductList purchase={purchase} fileType={file.type} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: {
    height: 104,
    flexDirection: 'row',
    gap: 2,
    marginTop: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
});
