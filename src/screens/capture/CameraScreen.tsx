import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { PressHandler } from '@/components/Touchable';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIsInFront } from '@/hooks/useIsInFront';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { findBaselineItem } from '@/inspection/checklist';
import type { InspectionFile, Item } from '@/inspection/types';
import type { CameraHandle } from '@/services/types';
import { spacing } from '@/theme';

import { CameraUnavailable } from './CameraUnavailable';
import { ShutterButton } from './ShutterButton';
import type { Shutter } from './useShutter';
import { Viewfinder, type CameraStatus } from './Viewfinder';

interface CameraScreenProps {
  file: InspectionFile;
  item: Item;
  cameraRef: Ref<CameraHandle>;
  shutter: Shutter;
  header: ReactNode;
  /** Along the bottom of the preview. The storage warning replaces it. */
  band: ReactNode;
  /** On either side of the shutter. */
  leading: ReactNode;
  trailing?: ReactNode;
  /** Below the shutter. */
  actions: ReactNode;
  onShutter: PressHandler;
}

/** The preview and the shutter, or the reason why the camera cannot be used. */
export function CameraScreen(props: CameraScreenProps) {
  const { file, item, cameraRef, shutter, header, band, leading, trailing, actions, onShutter } = props;
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const { permission, openSettings } = useCameraPermission();
  const isCameraActive = (useIsInFront() || shutter.isExposing) && permission === 'granted';
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  if (!isCameraActive && cameraStatus !== 'starting') setCameraStatus('starting');

  if (permission === 'denied' || cameraStatus === 'failed') {
    const isDenied = permission === 'denied';
    return (
      <CameraUnavailable
        fileId={file.id}
        header={header}
        cause={isDenied ? 'permissionDenied' : 'cameraError'}
        onResolve={isDenied ? openSettings : () => setCameraStatus('starting')}
      />
    );
  }

  const storageWarning = (
    <Notice
      tone="warning"
      title={t('capture.storageLow.title')}
      message={t('capture.storageLow.message')}
      style={styles.warning}
    />
  );
  return (
    <Screen layout="fill" customHeader={header}>
      <Viewfinder
        cameraRef={cameraRef}
        isActive={isCameraActive}
        isReady={cameraStatus === 'ready'}
        exposureCount={shutter.exposureCount}
        baseline={file.baseline}
        baselineItem={findBaselineItem(file, item)}
        band={shutter.isStorageLow ? storageWarning : band}
        onStatusChange={setCameraStatus}
      />
      <View style={[styles.controls, { paddingBottom: insets.bottom }]}>
        <View style={styles.shutterRow}>
          <View style={styles.leading}>{leading}</View>
          <ShutterButton isDisabled={cameraStatus !== 'ready' || shutter.isStorageLow} onPress={onShutter} />
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {actions}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  controls: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md, paddingTop: spacing.md },
  shutterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
