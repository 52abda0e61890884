import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { maxFontScale, typography } from '@/theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: 'body' | 'headline' | 'title';
}

/** A bare themed input. Its container draws the background and the focus ring. */
export function AppTextInput({ variant = 'body', style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();
  // A line height shifts the text of a single-line input on iOS.
  const { fontSize, fontWeight } = typography[variant];
  return (
    <TextInput
      cursorColor={colors.textPrimary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={variant === 'title' ? maxFontScale.title : maxFontScale.text}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { fontSize, fontWeight, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
