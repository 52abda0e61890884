import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { PressHandler } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { returnToFile } from '@/services/navigation';

interface CameraUnavailableProps {
  fileId: string;
  header: ReactNode;
  cause: 'permissionDenied' | 'cameraError';
  onResolve: PressHandler;
}

export function CameraUnavailable({ fileId, header, cause, onResolve }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDenied = cause === 'permissionDenied';
  useAnnouncement(t(`capture.${cause}.title`));
  return (
    <Screen
      customHeader={header}
      contentStyle={styles.content}
      footer={
        <>
          <Button label={t(isDenied ? 'capture.permissionDenied.action' : 'common.retry')} onPress={onResolve} />
          <Button variant="secondary" label={t('capture.backToFile')} onPress={() => returnToFile(fileId)} />
        </>
      }
    >
      <EmptyState
        icon={isDenied ? 'camera-outline' : 'alert-circle-outline'}
        title={t(`capture.${cause}.title`)}
        message={t(`capture.${cause}.message`)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
}));
