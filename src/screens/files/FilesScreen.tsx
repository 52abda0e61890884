import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountSyncIndicator } from '@/components/AccountSyncIndicator';
import { CreditBalance } from '@/components/CreditBalance';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { useExportSheet } from '@/components/useExportSheet';
import { useCredits } from '@/hooks/useAccount';
import { useFiles, useHasPulledFiles } from '@/hooks/useFiles';
import { getAvailableCredits } from '@/inspection/status';
import type { FileListEntry } from '@/inspection/types';
import type { HeaderProps } from '@/services/types';

import { FileList } from './FileList';
import { NoFilesState } from './NoFilesState';

const NO_FILES: FileListEntry[] = [];

function openNewFile() {
  router.navigate('/new-file');
}

export function FilesScreen() {
  const { t } = useTranslation();
  const { data: files, isError, refetch } = useFiles();
  const creditCount = getAvailableCredits(useCredits()).length;
  const hasPulledFiles = useHasPulledFiles();
  const { openExportSheet, sheet: exportSheet } = useExportSheet();

  const header: HeaderProps = {
    largeTitle: t('files.title'),
    // Before the first pull, "Synced" and "0 credits" would be untrue.
    leading: hasPulledFiles || files?.length ? <AccountSyncIndicator /> : undefined,
    trailing: hasPulledFiles ? (
      <CreditBalance creditCount={creditCount} onPress={() => router.navigate('/credits')} />
    ) : undefined,
    button: { icon: 'add', label: t('newFile.title'), isProminent: true, onPress: openNewFile },
  };

  const emptyState = isError ? (
    <ErrorState message={t('errors.readFailed')} onRetry={() => void refetch()} />
  ) : (
    files && <NoFilesState onCreate={openNewFile} />
  );

  // One list shows every state, because iOS binds the large title to the scroll view that it finds first.
  return (
    <Screen layout="fill" header={header}>
      <FileList files={files ?? NO_FILES} emptyState={emptyState} onExport={openExportSheet} />
      {exportSheet}
    </Screen>
  );
}
