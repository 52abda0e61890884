import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import type { ColorToken } from '@/theme';

import { ProgressRing } from './ProgressRing';

const ROTATION = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: '1100ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} satisfies CSSAnimationProperties;

interface SpinnerProps {
  size?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export function Spinner({ size = 18, color, trackColor }: SpinnerProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[{ width: size, height: size }, !isMotionReduced && ROTATION]}>
      <ProgressRing progress={0.65} size={size} color={color} trackColor={trackColor} />
    </Animated.View>
  );
}
