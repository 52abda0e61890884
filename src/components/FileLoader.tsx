import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFile } from '@/hooks/useFile';
import type { InspectionFile } from '@/inspection/types';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface FileLoaderProps {
  fileId: string;
  children(file: InspectionFile): ReactNode;
}

/** Renders `children` with the current file, or the state that stands in for it: loading, unreadable or deleted. */
export function FileLoader({ fileId, children }: FileLoaderProps) {
  const { t } = useTranslation();
  const { data: file, isPending, isError, refetch } = useFile(fileId);
  if (file) return children(file);

  return (
    <Screen header={{ navigation: 'back' }}>
      {isPending && <LoadingState />}
      {isError && <ErrorState message={t('errors.readFailed')} onRetry={() => void refetch()} />}
      {!isPending && !isError && (
        <EmptyState
          icon="trash-outline"
          title={t('errors.fileGone.title')}
          message={t('errors.fileGone.message')}
          action={{ label: t('common.showFiles'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
