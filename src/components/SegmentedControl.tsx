import { View } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { playHaptic } from '@/services/haptics';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function selectValue(selectedValue: Value) {
    if (selectedValue === value) return;
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.stackedTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => selectValue(option.value)}
            style={[styles.target, !isLargeText && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="calloutStrong"
                color={isSelected && !isDisabled ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: sizes.touchTarget / 2, backgroundColor: colors.surface },
  stackedTrack: { flexDirection: 'column' },
  target: { minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  equalTarget: { flex: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2 - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
