import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccountSyncIndicator } from '@/components/AccountSyncIndicator';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { findNextTodoItem } from '@/inspection/checklist';
import { getFileProgress, isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { joinDetails } from '@/lang/format';
import type { HeaderProps, MenuProps } from '@/services/types';
import { sizes, spacing } from '@/theme';

import { DraftRecord } from '../fileRecord/DraftRecord';
import { FileHeading } from './FileHeading';
import { ChangeRefusalNotice, NotSealedNotice, RecoveryNotice, UploadFailureNotices } from './FileNotices';
import { PhotoGrid } from './PhotoGrid';

/** What the gutters and the three buttons take of the header's width. */
const HEADER_CONTROLS_WIDTH = 2 * spacing.gutter + 3 * (sizes.touchTarget + spacing.sm);

interface DraftDetailProps {
  file: InspectionFile;
  menu: MenuProps;
  onDelete(): Promise<unknown>;
}

export function DraftDetail({ file, menu, onDelete }: DraftDetailProps) {
  const { t } = useTranslation();
  const { photoCount, verifiedPhotoCount, queuedPhotoCount, failedPhotoCount, todoItemCount } = getFileProgress(file);
  const indicatorWidth = useWindowDimensions().width - HEADER_CONTROLS_WIDTH;
  const nextItem = findNextTodoItem(file.items);
  const openCapture = () => router.navigate(`/files/${file.id}/capture${nextItem ? `?itemId=${nextItem.id}` : ''}`);

  const header: HeaderProps = {
    navigation: 'back',
    trailing: (
      <View style={{ maxWidth: indicatorWidth }}>
        <AccountSyncIndicator isCompact />
      </View>
    ),
    button: {
      icon: 'camera-outline',
      label: t('fileDetail.takePhotos'),
      isDisabled: !isEditable(file),
      onPress: openCapture,
    },
    menu,
  };

  const footer =
    photoCount === 0 ? (
      <Button icon="camera-outline" label={t('fileDetail.empty.action')} onPress={openCapture} />
    ) : (
      <>
        <AppText variant="footnote" color="textSecondary" align="center">
          {joinDetails([
            t('fileDetail.summary.verified', { verifiedCount: verifiedPhotoCount, photoCount }),
            queuedPhotoCount > 0 && t('common.sync.pending', { count: queuedPhotoCount }),
            failedPhotoCount > 0 && t('fileDetail.summary.failed', { count: failedPhotoCount }),
          ])}
        </AppText>
        <Button label={t('seal.title')} onPress={() => router.navigate(`/files/${file.id}/seal`)} />
      </>
    );

  const summary = (
    <View style={styles.summary}>
      <FileHeading file={file} />
      <RecoveryNotice file={file} onDelete={onDelete} />
      <ChangeRefusalNotice file={file} />
      <UploadFailureNotices file={file} />
      <NotSealedNotice file={file} />
      {nextItem && photoCount > 0 && (
        <ListGroup>
          <ListRow
            icon="camera-outline"
            title={t('checklist.continueWith', { label: nextItem.label })}
            subtitle={t('fileDetail.nextItem.remaining', { zone: nextItem.zone, count: todoItemCount })}
            onPress={openCapture}
          />
        </ListGroup>
      )}
      <DraftRecord file={file} />
      {photoCount === 0 && (
        <EmptyState icon="images-outline" title={t('files.noPhotos')} message={t('fileDetail.empty.message')} />
      )}
    </View>
  );

  return (
    <Screen layout="fill" header={header} footer={footer}>
      <PhotoGrid file={file} header={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
