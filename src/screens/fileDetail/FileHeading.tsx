import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineIcon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { StatusBadge } from '@/components/StatusBadge';
import { isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { formatDate, joinDetails } from '@/lang/format';
import { spacing } from '@/theme';

import { TitleSheet } from './TitleSheet';

export function FileHeading({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const [isEditingTitle, setIsEditingTitle] = useState(false);
  const metadata = joinDetails([
    t('common.photos', { count: file.photos.length }),
    formatDate(file.createdAt),
    t(file.locationEnabled ? 'fileDetail.locationOn' : 'fileDetail.locationOff'),
  ]);

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {file.title}
        </AppText>

        <IconButton
          variant="plain"
          icon="pencil"
          label={t('fileDetail.titleEdit.open')}
          isDisabled={!isEditable(file)}
          onPress={() => setIsEditingTitle(true)}
        />
      </View>
      <View style={styles.metadataRow}>
        <StatusBadge status={file.status} />
        <View style={styles.metadata}>
          <View accessible role="img" aria-label={t(`templates.types.${file.type}`)}>
            <InlineIcon name={file.type === 'home' ? 'home' : 'car'} size={14} color="textSecondary" />
          </View>
          <AppText variant="footnote" color="textSecondary" style={styles.metadataText}>
            {metadata}
          </AppText>
        </View>
      </View>
      {!!file.note && (
        <AppText variant="callout" color="textSecondary" style={styles.note}>
          {file.note}
        </AppText>
      )}
      <TitleSheet file={file} isOpen={isEditingTitle} onClose={() => setIsEditingTitle(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, paddingVertical: spacing.xs },
  metadataRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  metadata: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  metadataText: { flexShrink: 1 },
  note: { paddingTop: spacing.sm },
});
