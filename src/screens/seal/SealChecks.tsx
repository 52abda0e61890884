import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { StateIcon } from '@/components/StateIcon';
import { getFileProgress, hasUploadFailed, isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { returnToFile } from '@/services/navigation';
import { sizes } from '@/theme';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'value' | 'onPress'> {
  state: ComponentProps<typeof StateIcon>['state'];
}

function CheckRow({ state, ...rowProps }: CheckRowProps) {
  return <ListRow titleVariant="callout" leading={<StateIcon state={state} />} style={styles.row} {...rowProps} />;
}

function getMissingDetails({ assetDescription, parties }: InspectionFile) {
  if (assetDescription) return parties.length > 0 ? null : 'parties';
  return parties.length > 0 ? 'asset' : 'assetAndParties';
}

interface SealChecksProps {
  file: InspectionFile;
  /** The credits that fit the file's type. */
  creditCount: number;
  /** The acknowledgements that were given for other content. */
  outdatedCount: number;
}

/** The conditions of a seal. Each unmet one opens the screen on which it can be met. */
export function SealChecks({ file, creditCount, outdatedCount }: SealChecksProps) {
  const { t } = useTranslation();
  const { photoCount, verifiedPhotoCount, queuedPhotoCount, failedPhotoCount, todoItemCount } = getFileProgress(file);
  const failedPhoto = file.photos.find(hasUploadFailed);
  const missingDetails = getMissingDetails(file);
  const filePath = `/files/${file.id}`;

  return (
    <ListGroup>
      {photoCount === 0 && (
        <CheckRow
          state="warning"
          title={t('seal.checks.noPhotos')}
          onPress={() => router.navigate(`${filePath}/capture`)}
        />
      )}
      {failedPhoto && (
        <CheckRow
          state="error"
          title={t('seal.checks.failedPhotos', { count: failedPhotoCount })}
          onPress={() => router.navigate(`${filePath}/photos/${failedPhoto.id}`)}
        />
      )}
      {queuedPhotoCount > 0 && (
        <CheckRow
          state="pending"
          title={t('seal.checks.queuedPhotos', { count: queuedPhotoCount })}
          onPress={() => returnToFile(file.id)}
        />
      )}
      {photoCount > 0 && verifiedPhotoCount === photoCount && (
        <CheckRow state="done" title={t('seal.checks.photos')} value={t('seal.checks.all', { total: photoCount })} />
      )}
      {todoItemCount > 0 ? (
        <CheckRow
          state="warning"
          title={t('seal.checks.todoItems', { count: todoItemCount })}
          onPress={() => router.navigate(`${filePath}/checklist`)}
        />
      ) : (
        <CheckRow
          state="done"
          title={t('seal.checks.items')}
          value={t('seal.checks.all', { total: file.items.length })}
        />
      )}
      {outdatedCount > 0 && (
        <CheckRow
          state="error"
          title={t('seal.checks.outdated', { count: outdatedCount })}
          onPress={() => router.navigate(`${filePath}/acknowledge`)}
        />
      )}
      <CheckRow
        state={creditCount > 0 ? 'done' : 'warning'}
        title={t(`seal.checks.credit.${file.type}`)}
        value={creditCount > 0 ? t('seal.checks.available', { count: creditCount }) : t('seal.checks.needed')}
      />
      {missingDetails && (
        <ListRow
          titleVariant="callout"
          title={t(`seal.checks.missing.${file.type}.${missingDetails}`)}
          value={t('common.optional')}
          leading={<Icon name="add-circle-outline" size={24} color="textSecondary" />}
          isDisabled={!isEditable(file)}
          onPress={() => router.navigate(`${filePath}/details`)}
          style={styles.row}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
