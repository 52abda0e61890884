import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccountSyncIndicator } from '@/components/AccountSyncIndicator';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles } from '@/hooks/createStyles';
import type { Baseline, BaselineItem } from '@/inspection/types';
import type { CameraHandle, CameraPreviewProps } from '@/services/types';
import { spacing } from '@/theme';

import { BaselineControls, BaselineOverlay, useBaselinePhoto } from './BaselineReference';
import { ShutterFlash } from './ShutterFlash';

const ASPECT_RATIO = 3 / 4;
// The camera takes a fraction of a maximum that it does not report: as an exponent on iOS, as a factor on Android.
// These values give about 1×, 2× and 4× on a typical phone.
const ZOOM_LEVELS = Platform.select({ ios: [0, 0.15, 0.3], default: [0, 0.25, 0.5] });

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
  const { t } = useTranslation();
  const styles = useStyles();
  const fullHeight = useWindowDimensions().width / ASPECT_RATIO;
  const [height, setHeight] = useState(fullHeight);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  const [isOverlayOn, setIsOverlayOn] = useState(false);
  const baselinePhoto = useBaselinePhoto(baseline, baselineItem);
  const factor = 2 ** zoomIndex;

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
            zoom={ZOOM_LEVELS[zoomIndex] ?? 0}
            style={StyleSheet.absoluteFill}
            onReady={() => onStatusChange('ready')}
            onError={() => onStatusChange('failed')}
          />
        )}
        {baselinePhoto && isOverlayOn && <BaselineOverlay photo={baselinePhoto} />}
        <ShutterFlash exposureCount={exposureCount} />
      </View>
      <View style={styles.controls}>
        <View style={styles.topRow}>
          <IconButton
            variant="overlay"
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t('capture.torch')}
            isChecked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <AccountSyncIndicator variant="overlay" />
          <PillButton
            variant="overlay"
            label={t('capture.zoomFactor', { factor })}
            aria-label={t('capture.zoom', { factor })}
            style={styles.zoom}
            onPress={() => setZoomIndex((zoomIndex + 1) % ZOOM_LEVELS.length)}
          />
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
  viewfinder: { flexShrink: 1, alignItems: 'center', overflow: 'hidden' },
  frame: { flex: 1, backgroundColor: colors.surface },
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
  zoom: { flexShrink: 0 },
}));
