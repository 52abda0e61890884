import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RecordDetails } from '@/components/RecordDetails';
import { Screen } from '@/components/Screen';
import type { PressHandler } from '@/components/Touchable';
import type { InspectionFile } from '@/inspection/types';
import { formatDate, joinDetails } from '@/lang/format';
import { spacing } from '@/theme';

import { PhotoLightbox } from './PhotoLightbox';
import { ReviewListRow } from './ReviewListRow';
import { buildReviewRows } from './reviewRows';

/** "Continue" appears where the button that opened this step was, so a double tap would skip the review. */
const DOUBLE_TAP_GUARD_MS = 400;

function ReviewHeader({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const facts = [
    t(`templates.contexts.${file.context}`),
    formatDate(file.createdAt),
    t('common.photos', { count: file.photos.length }),
  ];
  const hasDetails = !!file.assetDescription || !!file.note || file.parties.length > 0;
  return (
    <View style={styles.header}>
      <View>
        <AppText role="heading" aria-level={2} variant="title">
          {file.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {joinDetails(facts)}
        </AppText>
      </View>
      <AppText variant="callout">{t('acknowledgement.review.introduction')}</AppText>
      {hasDetails && <RecordDetails file={file} />}
    </View>
  );
}

interface ReviewStepProps {
  file: InspectionFile;
  onClose: PressHandler;
  onContinue(): void;
}

/** Shows everything that an acknowledgement covers, with no control that edits it. */
export function ReviewStep({ file, onClose, onContinue }: ReviewStepProps) {
  const { t } = useTranslation();
  const [enlargedPhotoId, setEnlargedPhotoId] = useState<string | null>(null);
  const rows = useMemo(() => buildReviewRows(file), [file]);
  const [canContinue, setCanContinue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanContinue(true), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      layout="fill"
      header={{
        navigation: 'close',
        onNavigate: onClose,
        title: t('acknowledgement.review.title'),
        subtitle: t('acknowledgement.review.subtitle'),
      }}
      footer={<Button label={t('acknowledgement.review.continue')} isDisabled={!canContinue} onPress={onContinue} />}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <ReviewListRow row={row} onEnlarge={setEnlargedPhotoId} />}
        ListHeaderComponent={<ReviewHeader file={file} />}
        contentContainerStyle={styles.list}
      />
      {enlargedPhotoId && (
        <PhotoLightbox file={file} initialPhotoId={enlargedPhotoId} onClose={() => setEnlargedPhotoId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
