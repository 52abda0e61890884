import { use } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { IsInToolbarContext } from '@/services/presentation/ToolbarPill';
import { maxFontScale, typography, type ColorToken, type TextVariant } from '@/theme';

/** A native header has a fixed height, so its text shrinks instead of wrapping. */
const TOOLBAR_TEXT_PROPS: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScale.toolbar,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const isInToolbar = use(IsInToolbarContext);
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? maxFontScale.title : maxFontScale.text}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
      {...(isInToolbar && TOOLBAR_TEXT_PROPS)}
    />
  );
}
