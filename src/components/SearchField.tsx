import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { radii, sizes, spacing } from '@/theme';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  focusedField: { boxShadow: `inset 0 0 0 ${sizes.focusRing}px ${colors.textPrimary}` },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
