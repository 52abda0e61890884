import { useEffect, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster as SonnerToaster } from 'sonner-native';
import { create } from 'zustand';

import { useAppTheme } from '@/contexts/ThemeContext';
import { maxFontScale, motion, radii, spacing, typography, type StatusTone } from '@/theme';

import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';

const TOAST_ANIMATION = {
  enter: FadeInUp.duration(motion.fadeDurationMs),
  exit: FadeOutUp.duration(motion.fadeDurationMs),
};

function renderToneIcon(tone: StatusTone) {
  return <Icon name={TONE_ICONS[tone]} size={20} color={tone} />;
}

/** The library's own overlay is modal, which hides the whole app from VoiceOver while a toast shows. */
function NonModalOverlay({ children }: PropsWithChildren) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

const useSheetToasterCount = create(() => 0);

/** Mount it once, below `GestureHandlerRootView` and the safe area provider. */
export function RootToaster() {
  return useSheetToasterCount() === 0 && <Toaster />;
}

/** Replaces `RootToaster` while it is mounted. An Android sheet is a window above the app's, toasts included. */
export function SheetToaster() {
  useEffect(() => {
    useSheetToasterCount.setState((count) => count + 1);
    return () => useSheetToasterCount.setState((count) => count - 1);
  }, []);
  return <Toaster offset={spacing.xs} />;
}

function Toaster({ offset }: { offset?: number }) {
  const { colors, colorScheme } = useAppTheme();
  return (
    <SonnerToaster
      theme={colorScheme}
      position="top-center"
      offset={offset}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      animation={TOAST_ANIMATION}
      maxFontSizeMultiplier={maxFontScale.text}
      icons={{
        info: renderToneIcon('info'),
        success: renderToneIcon('success'),
        warning: renderToneIcon('warning'),
        error: renderToneIcon('error'),
      }}
      toastOptions={{
        style: {
          backgroundColor: colorScheme === 'dark' ? colors.surfaceStrong : colors.background,
          borderColor: colors.separator,
          borderWidth: 1,
          borderRadius: radii.card,
        },
        titleStyle: { ...typography.calloutStrong, color: colors.textPrimary },
        descriptionStyle: { ...typography.footnote, color: colors.textSecondary },
      }}
    />
  );
}
