import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HashRing } from '@/components/HashRing';
import { PhotoStack } from '@/components/PhotoStack';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Screen } from '@/components/Screen';
import { SealClaims } from '@/components/SealClaims';
import { SealDetails } from '@/components/SealDetails';
import { useExportSheet } from '@/components/useExportSheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePasskeyOfferScheduling } from '@/hooks/usePasskeyOffer';
import { selectCoverPhotos } from '@/inspection/coverPhotos';
import type { InspectionFile, Seal } from '@/inspection/types';
import { joinDetails } from '@/lang/format';
import { returnToFile } from '@/services/navigation';
import { spacing } from '@/theme';

// Ratios of the window's height, so that the timestamp stays in view on a short screen.
const STACK_WIDTH_RATIO = 0.38;
const RING_SIZE_RATIO = 0.165;

export function SealSuccess({ file, seal }: { file: InspectionFile; seal: Seal }) {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const { openExportSheet, sheet: exportSheet } = useExportSheet();
  const ringSize = Math.round(windowHeight * RING_SIZE_RATIO);
  const [centerPhoto, rightPhoto = centerPhoto, leftPhoto = rightPhoto] = selectCoverPhotos(file.photos, file.items);
  useAnnouncement(t('common.status.sealed'));
  usePasskeyOfferScheduling(file.id);

  const footer = (
    <>
      <Button icon="share-outline" label={t('seal.sendReport')} onPress={() => openExportSheet(file)} />
      <Button variant="secondary" label={t('common.done')} onPress={() => returnToFile(file.id)} />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <PhotoStack
        maxWidth={windowHeight * STACK_WIDTH_RATIO}
        markSize={ringSize}
        mark={<HashRing hash={seal.manifestHash} size={ringSize} isAnimated />}
      >
        <PhotoThumbnail photo={leftPhoto} style={StyleSheet.absoluteFill} />
        <PhotoThumbnail photo={centerPhoto} style={StyleSheet.absoluteFill} />
        <PhotoThumbnail photo={rightPhoto} style={StyleSheet.absoluteFill} />
      </PhotoStack>
      <View style={styles.titles}>
        <AppText role="heading" variant="largeTitle" color="success" align="center">
          {t('common.status.sealed')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {joinDetails([file.title, t('common.photos', { count: file.photos.length })])}
        </AppText>
      </View>
      <SealDetails seal={seal} isMismatched={file.isSealMismatched} timestampLabel={t('seal.timestamp')} />
      <SealClaims style={styles.claims} />
      {exportSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  titles: { marginTop: -spacing.sm, paddingBottom: spacing.xs },
  claims: { paddingHorizontal: spacing.lg },
});
