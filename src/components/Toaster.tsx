import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster as SonnerToaster } from 'sonner-native';

import { useAppTheme } from '@/contexts/ThemeContext';
import { maxFontScale, motion, radii, typography, type StatusTone } from '@/theme';

import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';

const TOAST_ANIMATION = {
  enter: FadeInUp.duration(motion.fadeDurationMs),
  exit: FadeOutUp.duration(motion.fadeDurationMs),
};

function renderToneIcon(tone: StatusTone) {
  return <Icon name={TONE_ICONS[tone]} size={20} color={tone} />;
}

/** Mount it once, below `GestureHandlerRootView` and the safe area provider. */
export function Toaster() {
  const { colors, colorScheme } = useAppTheme();
  return (
    <SonnerToaster
      theme={colorScheme}
      position="top-center"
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
