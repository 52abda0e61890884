import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccountSyncIndicator } from '@/components/AccountSyncIndicator';
import { TorchButton, useCameraZoom, ZoomButton } from '@/components/CameraControls';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles } from '@/hooks/createStyles';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Baseline, BaselineItem } from '@/inspection/types';
import type { CameraHandle, CameraPreviewProps } from '@/services/types';
import { spacing } from '@/theme';

import { BaselineControls, BaselineOverlay, useBaselinePhoto } from './BaselineReference';
import { ShutterFlash } from './ShutterFlash';

const ASPECT_RATIO = 3 / 4;

export type CameraStatus = 'starting' | 'ready' | 'failed';

function AwakePreview(props: CameraPreviewProps) {
  const { Preview } = useServices().camera;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Preview {...props} />;
}

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  /** False releases the camera and lets the screen sleep. */
  isActive: boolean;
  isReady: boolean;
  exposureCount: number;
  baseline: Baseline | null;
  baselineItem: BaselineItem | undefined;
  band: ReactNode;
  onStatusChange(status: CameraStatus): void;
}

/** Shows the whole 3:4 frame. On a short screen the frame narrows, and its controls keep the screen's width. */
export function Viewfinder(props: ViewfinderProps) {
  const { cameraRef, isActive, isReady, exposureCount, baseline, baselineItem, band, onStatusChange } = props;
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const fullHeight = useWindowDimensions().width / ASPECT_RATIO;
  const [height, setHeight] = useState(fullHeight);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { zoom, zoomFactor, selectNextZoom } = useCameraZoom();
  const [isOverlayOn, setIsOverlayOn] = useState(false);
  const baselinePhoto = useBaselinePhoto(baseline, baselineItem);

  return (
    <View
      style={[styles.viewfinder, { flexBasis: fullHeight }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.frame, { width: height * ASPECT_RATIO }]}>
        {isActive && (
          <AwakePreview
            ref={cameraRef}
            // A camera that is still starting ignores the torch.
            isTorchOn={isTorchOn && isReady}
            zoom={zoom}
            style={StyleSheet.absoluteFill}
            onReady={() => onStatusChange('ready')}
            onError={() => onStatusChange('failed')}
          />
        )}
        {baselinePhoto && isOverlayOn && <BaselineOverlay photo={baselinePhoto} />}
        <ShutterFlash exposureCount={exposureCount} />
      </View>
      <View style={styles.controls}>
        <View style={[styles.topRow, isNarrow && styles.narrowTopRow]}>
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          <AccountSyncIndicator variant="overlay" />
          <ZoomButton factor={zoomFactor} onPress={selectNextZoom} />
        </View>
        {baselinePhoto && (
          <BaselineControls
            photo={baselinePhoto}
            frameHeight={height}
            isOverlayOn={isOverlayOn}
            onToggleOverlay={() => setIsOverlayOn(!isOverlayOn)}
          />
        )}
        {band}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: { flexShrink: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colors.surface },
  frame: { flex: 1 },
  controls: { position: 'absolute', inset: 0 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 'auto',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  narrowTopRow: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
}));
