import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

interface CodeInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  value: string;
  onChange(code: string): void;
  /** Called when an edit leaves all `digitCount` digits. */
  onComplete?(code: string): void;
  digitCount?: number;
  error?: string;
  autoFocus?: boolean;
}

export function CodeInput({
  ref,
  label,
  value,
  onChange,
  onComplete,
  digitCount = 6,
  error,
  autoFocus,
}: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, digitCount);
    if (code === value) return;
    onChange(code);
    if (code.length === digitCount) onComplete?.(code);
  }

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, index === activeIndex && styles.activeCell, !!error && styles.errorCell]}
            >
              {index === activeIndex && !value[index] ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="title">{value[index]}</AppText>
              )}
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
        <AppTextInput
          ref={ref}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error}
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.focusRing,
    borderColor: colors.transparent,
    borderRadius: radii.photo,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.textPrimary },
  errorCell: { backgroundColor: colors.errorSurface },
  caret: { width: 2, height: 26, backgroundColor: colors.textPrimary },
  // iOS sends no touches to a view whose opacity is below 0.01, and pasting needs them.
  input: { color: colors.transparent, opacity: 0.02 },
}));
