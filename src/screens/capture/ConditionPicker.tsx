import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CONDITION_BADGES } from '@/components/ConditionBadge';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { createStyles } from '@/hooks/createStyles';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Condition } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { maxFontScale, radii, sizes, spacing } from '@/theme';

const CONDITIONS: Condition[] = ['good', 'worn', 'damaged'];

interface ConditionPickerProps {
  /** `chips` is the low row that fits on the camera preview. */
  variant: 'cards' | 'chips';
  value: Condition | null;
  /** Pressing the selected condition clears it. */
  onChange(condition: Condition | null): unknown;
}

export function ConditionPicker({ variant, value, onChange }: ConditionPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const isCard = variant === 'cards';

  function renderOption(condition: Condition) {
    const { tone, icon } = CONDITION_BADGES[condition];
    const isSelected = condition === value;
    const color = isSelected ? tone : 'textPrimary';
    const outlineIcon: IconName = `${icon}-outline`;
    const label = t(`common.condition.${condition}`);
    return (
      <Touchable
        key={condition}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => {
          playHaptic('selection');
          return onChange(isSelected ? null : condition);
        }}
        style={isCard ? styles.cardTarget : styles.chipTarget}
      >
        <View
          style={[
            styles.option,
            isCard ? styles.card : styles.chip,
            isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Surface`] },
          ]}
        >
          <Icon name={isSelected ? icon : outlineIcon} size={isCard ? 24 : 18} color={color} />
          <AppText
            variant={isNarrow ? 'footnoteStrong' : 'calloutStrong'}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.title}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('capture.condition')} style={styles.row}>
      {CONDITIONS.map(renderOption)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  cardTarget: { flex: 1 },
  chipTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: 5 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: sizes.focusRing,
    borderColor: colors.transparent,
  },
  card: { minHeight: 72, borderRadius: radii.photo, backgroundColor: colors.surface },
  chip: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surfaceStrong },
  label: { flexShrink: 1 },
}));
