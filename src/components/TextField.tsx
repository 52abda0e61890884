import { use, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { ListGroupContext } from './ListGroup';

export interface TextFieldHandle {
  focus(): void;
}

export interface TextFieldProps extends Omit<AppTextInputProps, 'ref' | 'style'> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  value: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  /** A unit after the value. */
  suffix?: string;
  error?: string;
}

export function TextField({ ref, label, hasCounter, suffix, error, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const isInGroup = use(ListGroupContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View>
      {/* Extends the input's touch target over the label. Screen readers use the input itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[styles.field, !isInGroup && styles.card]}
      >
        <View aria-hidden style={styles.row}>
          <AppText
            variant="footnote"
            color={isFocused && isInGroup ? 'textPrimary' : 'textSecondary'}
            style={styles.fill}
          >
            {label}
          </AppText>
          {hasCounter && (
            <AppText variant="footnote" color="textSecondary">
              {inputProps.value.length}/{inputProps.maxLength}
            </AppText>
          )}
        </View>
        <View style={styles.row}>
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={!!error}
            // Neither phone reads `aria-invalid`.
            accessibilityHint={error}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.fill, styles.input, inputProps.multiline && styles.multilineInput]}
            {...inputProps}
          />
          {!!suffix && <AppText color="textSecondary">{suffix}</AppText>}
        </View>
        {!isInGroup && (isFocused || !!error) && (
          <View style={[StyleSheet.absoluteFill, styles.ring, !!error && styles.errorRing]} />
        )}
      </Pressable>
      {!!error && <FieldError message={error} style={isInGroup ? styles.groupError : styles.error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { paddingHorizontal: spacing.lg, paddingVertical: 9 },
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  input: { minHeight: 24 },
  multilineInput: { maxHeight: 140, textAlignVertical: 'top' },
  ring: {
    borderWidth: sizes.focusRing,
    borderColor: colors.textPrimary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  errorRing: { borderColor: colors.error },
  error: { paddingHorizontal: spacing.lg, paddingTop: 6 },
  groupError: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
