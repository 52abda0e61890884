import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { playHaptic } from '@/services/haptics';
import { radii, sizes } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min = 0, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(nextValue: number) {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  }

  function renderButton(icon: 'add' | 'remove', buttonLabel: string, nextValue: number) {
    const isDisabled = nextValue < min || nextValue > max;
    return (
      <Touchable
        aria-label={buttonLabel}
        isDisabled={isDisabled}
        onPress={() => changeValue(nextValue)}
        style={styles.target}
      >
        <View style={[styles.circle, isDisabled && styles.disabledCircle]}>
          <Icon name={icon} size={18} />
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      {renderButton('remove', t('common.decrease', { label }), value - 1)}
      <AppText variant="headline" align="center" style={styles.value}>
        {value}
      </AppText>
      {renderButton('add', t('common.increase', { label }), value + 1)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative margin aligns the last circle, not its larger target, with the row's padding.
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSelected,
  },
  disabledCircle: { opacity: 0.35 },
  value: { minWidth: 22, fontVariant: ['tabular-nums'] },
}));
