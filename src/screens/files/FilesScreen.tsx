import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountSyncIndicator } from '@/components/AccountSyncIndicator';
import { CreditBalance } from '@/components/CreditBalance';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useExportSheet } from '@/components/useExportSheet';
import { useSyncRefreshControl } from '@/components/useSyncRefreshControl';
import { useCredits } from '@/hooks/useAccount';
import { useFiles } from '@/hooks/useFiles';
import { getAvailableCredits } from '@/inspection/status';

import { FileList } from './FileList';
import { NoFilesState } from './NoFilesState';

function openNewFile() {
  router.navigate('/new-file');
}

export function FilesScreen() {
  const { t } = useTranslation();
  const { data: files, isError, refetch } = useFiles();
  const creditCount = getAvailableCredits(useCredits()).length;
  const { openExportSheet, sheet: exportSheet } = useExportSheet();
  const refreshControl = useSyncRefreshControl();

  const header = (
    <ScreenHeader
      leading={<AccountSyncIndicator />}
      trailing={
        <>
          <CreditBalance creditCount={creditCount} onPress={() => router.navigate('/credits')} />
          <IconButton variant="primary" icon="add" label={t('newFile.title')} onPress={openNewFile} />
        </>
      }
    />
  );

  if (files?.length) {
    return (
      <Screen layout="fill" header={header}>
        <FileList files={files} onExport={openExportSheet} />
        {exportSheet}
      </Screen>
    );
  }
  return (
    <Screen header={header} refreshControl={refreshControl}>
      <LargeTitle title={t('files.title')} />
      {isError ? (
        <ErrorState message={t('errors.readFailed')} onRetry={() => void refetch()} />
      ) : (
        files && <NoFilesState onCreate={openNewFile} />
      )}
    </Screen>
  );
}
