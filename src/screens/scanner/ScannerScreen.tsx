import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { PressHandler } from '@/components/Touchable';
import { DarkThemeProvider } from '@/contexts/ThemeContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIsInFront } from '@/hooks/useIsInFront';
import { usePdfPicker } from '@/hooks/usePdfPicker';

import { ScannerCamera } from './ScannerCamera';

interface ScannerScreenProps {
  /** Adds a close button, for use outside the tabs. */
  onClose?: PressHandler;
}

export function ScannerScreen({ onClose }: ScannerScreenProps) {
  const { t } = useTranslation();
  const isInFront = useIsInFront();
  // A PDF needs no camera, so the prompt waits until the user chooses to scan.
  const { permission, requestPermission, openSettings } = useCameraPermission({ shouldPrompt: false });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { pickPdf, isPicking } = usePdfPicker((pdfId) =>
    router.push({ pathname: '/verify', params: { origin: 'scanner', pdfId } }),
  );

  function getUnavailableState(): ComponentProps<typeof EmptyState> | null {
    if (permission === 'undetermined') {
      return {
        icon: 'qr-code-outline',
        title: t('verify.verdicts.noInput.title'),
        message: t('verify.scanner.permissionNeeded'),
        action: { label: t('verify.scan'), onPress: requestPermission },
      };
    }
    if (permission === 'denied') {
      return {
        icon: 'camera-outline',
        title: t('capture.permissionDenied.title'),
        message: t('verify.scanner.permissionDenied'),
        action: { label: t('capture.permissionDenied.action'), onPress: openSettings },
      };
    }
    if (!hasCameraFailed) return null;
    return {
      icon: 'alert-circle-outline',
      title: t('capture.cameraError.title'),
      message: t('verify.scanner.cameraError'),
      action: { label: t('common.retry'), onPress: () => setHasCameraFailed(false) },
    };
  }

  const unavailableState = getUnavailableState();
  return (
    <DarkThemeProvider>
      {unavailableState ? (
        <Screen header={onClose && { navigation: 'close', onNavigate: onClose }}>
          <EmptyState {...unavailableState}>
            <Button
              variant="text"
              icon="document-text-outline"
              label={t('verify.checkPdf')}
              isLoading={isPicking}
              onPress={pickPdf}
            />
          </EmptyState>
          <AppText variant="footnote" color="textSecondary" align="center">
            {t('verify.pdfPrivacy')}
          </AppText>
        </Screen>
      ) : (
        <ScannerCamera
          isActive={permission === 'granted' && isInFront && !isPicking}
          isPickingPdf={isPicking}
          onPickPdf={pickPdf}
          onError={() => setHasCameraFailed(true)}
          onClose={onClose}
        />
      )}
    </DarkThemeProvider>
  );
}
