import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

/** For a screen that rises over the others and closes with ✕. iOS applies reduced motion to its own push only. */
export function useCoveringScreenOptions() {
  const isMotionReduced = useReducedMotion();
  return isMotionReduced
    ? ({ animation: 'fade', animationDuration: motion.reducedFadeDurationMs, gestureEnabled: false } as const)
    : ({ animation: 'slide_from_bottom', gestureEnabled: false } as const);
}
