import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LargeTitle } from '@/components/LargeTitle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Screen } from '@/components/Screen';
import { useExportSheet } from '@/components/useExportSheet';
import { useCoverPhotos, useFiles } from '@/hooks/useFiles';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import type { FileListEntry } from '@/inspection/types';
import { formatDate } from '@/lang/format';
import { radii, spacing } from '@/theme';

interface SealedFileRowProps {
  file: FileListEntry;
  onExport(file: FileListEntry): void;
}

const SealedFileRow = memo(function SealedFileRow({ file, onExport }: SealedFileRowProps) {
  const { t } = useTranslation();
  const [coverPhoto] = useCoverPhotos(file.id);
  return (
    <ListGroup style={styles.row}>
      <ListRow
        leading={<PhotoThumbnail photo={coverPhoto} style={styles.thumbnail} />}
        title={file.title}
        subtitle={t('files.summary', { count: file.photoCount, date: formatDate(file.createdAt) })}
        trailing={<Icon name="download-outline" />}
        onPress={() => onExport(file)}
      />
    </ListGroup>
  );
});

export function SealedFilesScreen() {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const sealedFiles = useFiles().data?.filter((file) => file.status === 'sealed');
  const { openExportSheet, sheet } = useExportSheet();

  return (
    <Screen layout="fill" header={{ navigation: 'back' }}>
      <FlashList
        data={sealedFiles}
        keyExtractor={(file) => file.id}
        renderItem={({ item: file }) => <SealedFileRow file={file} onExport={openExportSheet} />}
        ListHeaderComponent={
          <LargeTitle title={t('settings.sealedFiles.title')} subtitle={t('settings.sealedFiles.subtitle')} />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          sealedFiles && (
            <EmptyState
              icon="albums-outline"
              title={t('settings.sealedFiles.empty')}
              action={{ label: t('common.showFiles'), onPress: () => router.dismissTo('/') }}
            />
          )
        }
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom }}
      />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xl },
  row: { marginBottom: spacing.sm },
  thumbnail: { width: 42, height: 56, marginVertical: spacing.sm, borderRadius: radii.thumbnail },
});
