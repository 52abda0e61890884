import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useGuardedPress } from '@/services/presentation/useGuardedPress';
import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// The fade remains with reduced motion, so the timing must run.
const PRESS_TIMING = { duration: motion.pressDurationMs, reduceMotion: ReduceMotion.Never };
const PRESSED_OPACITY = 0.7;

/** If it returns a promise, further presses are ignored until the promise settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  onPress: PressHandler;
  isDisabled?: boolean;
  /** `fade` suits a row whose container stays still. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  onPress,
  isDisabled = false,
  feedback = 'scale',
  style,
  ...pressableProps
}: TouchableProps) {
  const handlePress = useGuardedPress(onPress);
  const pressProgress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const pressedScale = feedback === 'scale' && !isMotionReduced ? motion.pressScale : 1;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
