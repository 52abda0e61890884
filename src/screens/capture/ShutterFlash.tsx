import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { motion } from '@/theme';

/** Dims the preview each time `exposureCount` rises. */
export function ShutterFlash({ exposureCount }: { exposureCount: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (exposureCount === 0) return;
    const timing = { duration: motion.shutterDimDurationMs };
    opacity.set(withSequence(withTiming(1, timing), withTiming(0, timing)));
  }, [exposureCount, opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.controlOverlay }, flashStyle]} />;
}
