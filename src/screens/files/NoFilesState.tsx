import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { PhotoStack } from '@/components/PhotoStack';
import { SealMark } from '@/components/SealMark';
import { refreshDatabaseQueries } from '@/contexts/queryClient';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useHasPulledFiles } from '@/hooks/useFiles';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useIsOffline } from '@/hooks/useSyncStatus';

const MARK_SIZE = 56;

interface NoFilesStateProps {
  onCreate(): void;
}

/** An empty list means "no files" only once the server has been asked. */
export function NoFilesState({ onCreate }: NoFilesStateProps) {
  const { t } = useTranslation();
  const hasPulledFiles = useHasPulledFiles();
  const isIllustrated = !useIsShortScreen();
  if (!hasPulledFiles) return <FirstPullState onCreate={onCreate} />;

  return (
    <EmptyState
      illustration={
        isIllustrated && (
          <PhotoStack
            maxWidth={300}
            markSize={MARK_SIZE}
            mark={<SealMark size={MARK_SIZE} color="textPrimary" hasHalo />}
          >
            <Icon name="car-outline" size={32} color="textSecondary" />
            <Icon name="home-outline" size={48} color="textSecondary" />
            <Icon name="speedometer-outline" size={32} color="textSecondary" />
          </PhotoStack>
        )
      }
      title={t('files.empty.title')}
      message={t('files.empty.message')}
      action={{ label: t('newFile.title'), icon: 'add', onPress: onCreate }}
    />
  );
}

function FirstPullState({ onCreate }: NoFilesStateProps) {
  const { t } = useTranslation();
  const { engine } = useWorkspace();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { isFetching, refetch } = useQuery({
    queryKey: ['firstPull'],
    async queryFn() {
      await engine.syncNow();
      // A successful pull must reach the screen first, or the failure state would flash.
      await refreshDatabaseQueries(queryClient);
      return null;
    },
  });
  if (isFetching && !isOffline) return <LoadingState message={t('files.loading')} />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t(isOffline ? 'common.offlineTitle' : 'files.notLoaded.title')}
      message={t('files.notLoaded.message')}
      action={{ label: t('newFile.title'), icon: 'add', onPress: onCreate }}
    >
      <Button variant="text" label={t('common.retry')} isLoading={isFetching} onPress={() => void refetch()} />
    </EmptyState>
  );
}
