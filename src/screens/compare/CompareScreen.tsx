import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useFile } from '@/hooks/useFile';
import type { Baseline, InspectionFile } from '@/inspection/types';
import { formatDate } from '@/lang/format';

import { ComparisonList } from './ComparisonList';

function BaselineComparison({ file, baseline }: { file: InspectionFile; baseline: Baseline }) {
  const { t } = useTranslation();
  const { data: earlierFile, isError, refetch } = useFile(baseline.fileId);
  const before = formatDate(earlierFile?.createdAt ?? baseline.serverTimestamp);
  const after = formatDate(file.createdAt);
  const dates = before === after ? after : t('compare.dates', { before, after });

  if (earlierFile === undefined) {
    return (
      <Screen header={{ navigation: 'back', title: t('compare.title') }}>
        {isError ? <ErrorState message={t('errors.readFailed')} onRetry={() => void refetch()} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <Screen layout="fill" header={{ navigation: 'back', title: t('compare.title'), subtitle: dates }}>
      <ComparisonList file={file} baseline={baseline} earlierFile={earlierFile} />
    </Screen>
  );
}

export function CompareScreen({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  if (file.baseline) return <BaselineComparison file={file} baseline={file.baseline} />;

  return (
    <Screen header={{ navigation: 'back', title: t('compare.title') }}>
      <EmptyState
        icon="git-compare-outline"
        title={t('compare.noBaseline.title')}
        message={t('compare.noBaseline.message')}
        action={{ label: t('common.showFiles'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
