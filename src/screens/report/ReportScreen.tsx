import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { getErrorText, getFailureReason } from '@/inspection/AppError';
import type { InspectionFile } from '@/inspection/types';
import { returnToFile } from '@/services/navigation';

import { ReportViewer } from './ReportViewer';

export function ReportScreen({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const { downloads, engine } = useWorkspace();
  const isOffline = useIsOffline();
  const report = useQuery({
    queryKey: ['report', file.id],
    queryFn: () => downloads.fetchReport(file.id),
    // Becoming enabled repeats a failed download, so it runs again when the connection returns.
    enabled: ({ state }) => file.seal !== null && !(isOffline && state.status === 'error'),
    gcTime: 0,
  });

  if (report.data) return <ReportViewer file={file} path={report.data} />;

  function retryDownload() {
    void engine.syncNow();
    return report.refetch();
  }

  function renderState() {
    if (!file.seal) {
      return (
        <EmptyState
          icon="document-text-outline"
          title={t('report.notSealed.title')}
          message={t('report.notSealed.message')}
          action={{ label: t('common.showFile'), onPress: () => returnToFile(file.id) }}
        />
      );
    }
    if (!report.isError) return <LoadingState message={t('report.preparing')} />;
    if (getFailureReason(report.error) === 'offline') {
      return (
        <ErrorState
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={t('report.offline.message')}
          onRetry={retryDownload}
        />
      );
    }
    return <ErrorState title={t('report.failedTitle')} message={getErrorText(report.error)} onRetry={retryDownload} />;
  }

  return (
    <Screen header={{ navigation: 'close', title: file.title, subtitle: t('report.export.pdf.title') }}>
      {renderState()}
    </Screen>
  );
}
