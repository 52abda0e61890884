import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextBand, TorchButton, useCameraZoom, ZoomButton } from '@/components/CameraControls';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PressHandler } from '@/components/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { spacing } from '@/theme';

import { ScanFrame } from './ScanFrame';
import { useCodeScan } from './useCodeScan';

interface ScannerCameraProps {
  /** False releases the camera. */
  isActive: boolean;
  isPickingPdf: boolean;
  onPickPdf: PressHandler;
  onError(): void;
  onClose?: PressHandler;
}

export function ScannerCamera({ isActive, isPickingPdf, onPickPdf, onError, onClose }: ScannerCameraProps) {
  const { CodeScanner } = useServices().camera;
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const isShort = useIsShortScreen();
  const { handleScan, showRepeatedResult } = useCodeScan();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { zoom, zoomFactor, selectNextZoom } = useCameraZoom();
  // A camera that is still starting ignores the torch, so the switch resets when the camera is released.
  if (!isActive && isTorchOn) setIsTorchOn(false);

  const torchButton = <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />;

  return (
    <Screen
      layout="fill"
      isFullBleed
      customHeader={
        <ScreenHeader
          navigation="close"
          variant="overlay"
          onNavigate={onClose}
          leading={onClose ? undefined : torchButton}
          trailing={
            <>
              {onClose && torchButton}
              <ZoomButton factor={zoomFactor} onPress={selectNextZoom} />
            </>
          }
        />
      }
    >
      {isActive && (
        <CodeScanner
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          zoom={zoom}
          onScan={handleScan}
          onError={onError}
        />
      )}
      {/* On a short screen, the second button pushes the hint into the frame. */}
      {!(showRepeatedResult && isShort) && <ScanFrame />}
      <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}>
        <TextBand text={t(showRepeatedResult ? 'verify.scanner.repeatedHint' : 'verify.scanner.hint')} />
        <View style={styles.actions}>
          {showRepeatedResult && (
            <PillButton variant="primary" label={t('verify.scanner.showResult')} onPress={showRepeatedResult} />
          )}
          <PillButton
            variant="overlay"
            icon="document-text-outline"
            label={t('verify.checkPdf')}
            isDisabled={isPickingPdf}
            onPress={onPickPdf}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: 'auto', gap: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
