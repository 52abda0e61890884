import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { maxFontScale, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';

// The camera takes a fraction of a maximum that it does not report: as an exponent on iOS, as a factor on Android.
// These values give about 1×, 2× and 4× on a typical phone.
const ZOOM_LEVELS = Platform.select({ ios: [0, 0.15, 0.3], default: [0, 0.25, 0.5] });

/** `zoom` is the camera's prop, and `zoomFactor` the magnification that the user sees. */
export function useCameraZoom() {
  const [zoomIndex, setZoomIndex] = useState(0);
  return {
    zoom: ZOOM_LEVELS[zoomIndex] ?? 0,
    zoomFactor: 2 ** zoomIndex,
    selectNextZoom: () => setZoomIndex((zoomIndex + 1) % ZOOM_LEVELS.length),
  };
}

export function ZoomButton({ factor, onPress }: { factor: number; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PillButton
      variant="overlay"
      label={t('capture.zoomFactor', { factor })}
      aria-label={t('capture.zoom', { factor })}
      style={styles.zoom}
      onPress={onPress}
    />
  );
}

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="overlay"
      icon={isOn ? 'flashlight' : 'flashlight-outline'}
      label={t('capture.torch')}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function Band({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.band}>{children}</View>;
}

export function TextBand({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Band>
      <AppText
        variant="callout"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale.title}
        style={styles.text}
      >
        {text}
      </AppText>
    </Band>
  );
}

const useStyles = createStyles(({ colors }) => ({
  zoom: { flexShrink: 0 },
  band: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.controlOverlay,
  },
  text: { paddingVertical: spacing.xs },
}));
