import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { maxFontScale, typography, type ColorToken, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? maxFontScale.title : maxFontScale.text}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
