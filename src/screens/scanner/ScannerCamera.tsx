import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PressHandler } from '@/components/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles } from '@/hooks/createStyles';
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
  const styles = useStyles();
  const insets = useScreenInsets();
  const { handleScan, showRepeatedResult } = useCodeScan();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const factor = isZoomed ? 2 : 1;

  const torchButton = (
    <IconButton
      variant="overlay"
      icon="flashlight-outline"
      label={t('capture.torch')}
      isChecked={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen
      layout="fill"
      isFullBleed
      header={
        <ScreenHeader
          navigation="close"
          variant="overlay"
          onNavigate={onClose}
          leading={onClose ? undefined : torchButton}
          trailing={
            <>
              {onClose && torchButton}
              <PillButton
                variant="overlay"
                label={t('capture.zoomFactor', { factor })}
                aria-label={t('capture.zoom', { factor })}
                onPress={() => setIsZoomed(!isZoomed)}
              />
            </>
          }
        />
      }
    >
      {isActive && (
        <CodeScanner
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          zoom={isZoomed ? 1 / 3 : 0}
          onScan={handleScan}
          onError={onError}
        />
      )}
      <ScanFrame />
      <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.sm }]}>
        <View style={styles.hintBand}>
          <AppText role="heading" variant="calloutStrong" color="textOnOverlay" align="center">
            {t(showRepeatedResult ? 'verify.scanner.repeatedHint' : 'verify.scanner.hint')}
          </AppText>
        </View>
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

const useStyles = createStyles(({ colors }) => ({
  controls: { marginTop: 'auto', gap: spacing.lg },
  hintBand: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md, backgroundColor: colors.controlOverlay },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
}));
