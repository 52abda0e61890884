import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import type { ColorToken } from '@/theme';

import { ProgressRing } from './ProgressRing';

interface SpinnerProps {
  size?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export function Spinner({ size = 18, color, trackColor }: SpinnerProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[{ width: size, height: size }, !isMotionReduced && styles.rotation]}>
      <ProgressRing progress={0.65} size={size} color={color} trackColor={trackColor} />
    </Animated.View>
  );
}

const styles = css.create({
  rotation: {
    animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
    animationDuration: '1100ms',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
