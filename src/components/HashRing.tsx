import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { playHaptic } from '@/services/haptics';
import { motion } from '@/theme';

import { SealMark } from './SealMark';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Lengths are in a box of 100 by 100.
const RING_RADIUS = 46;
const MARK_WIDTH = 68;
const TICK_OUTER_RADIUS = 43;
const TICK_MIN_LENGTH = 0.5;
const TICK_LENGTH_PER_UNIT = 0.35;

function formatPoint(angle: number, radius: number): string {
  return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
}

/** Returns one path segment per hex digit, clockwise from the top. */
function buildTicks(hash: string): string[] {
  return [...hash].map((digit, index) => {
    const angle = (index / hash.length) * 2 * Math.PI;
    const innerRadius = TICK_OUTER_RADIUS - TICK_MIN_LENGTH - parseInt(digit, 16) * TICK_LENGTH_PER_UNIT;
    return `M${formatPoint(angle, TICK_OUTER_RADIUS)}L${formatPoint(angle, innerRadius)}`;
  });
}

interface HashRingProps {
  hash: string;
  size: number;
  /** On mount, stamps the mark and then draws the ticks, with their haptics. */
  isAnimated?: boolean;
}

export function HashRing({ hash, size, isAnimated = false }: HashRingProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const stampProgress = useSharedValue(isAnimated ? 0 : 1);
  const tickProgress = useSharedValue(isAnimated && !isMotionReduced ? 0 : 1);
  const ticks = buildTicks(hash);

  useEffect(() => {
    if (!isAnimated) return;
    const stampDuration = isMotionReduced ? motion.reducedFadeDurationMs : motion.stampDurationMs;
    stampProgress.set(
      withTiming(1, { duration: stampDuration, easing: Easing.in(Easing.quad), reduceMotion: ReduceMotion.Never }),
    );
    tickProgress.set(withDelay(stampDuration, withTiming(1, { duration: motion.ringDrawDurationMs })));
    const timers = [
      setTimeout(() => playHaptic('stamp'), stampDuration),
      setTimeout(() => playHaptic('success'), stampDuration + motion.ringDrawDurationMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isAnimated, isMotionReduced, stampProgress, tickProgress]);

  const markStyle = useAnimatedStyle(() => {
    const remaining = isMotionReduced ? 0 : 1 - stampProgress.get();
    return {
      opacity: stampProgress.get(),
      transform: [{ scale: 1 + 0.5 * remaining }, { rotate: `${-12 * remaining}deg` }],
    };
  });
  const tickProps = useAnimatedProps(() => ({
    d: `M0 0${ticks.slice(0, Math.round(tickProgress.get() * ticks.length)).join('')}`,
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.background} />
        <Circle cx={50} cy={50} r={RING_RADIUS} fill="none" stroke={colors.success} strokeWidth={1.3} />
        <AnimatedPath animatedProps={tickProps} stroke={colors.success} strokeWidth={1.1} strokeLinecap="round" />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, styles.mark, markStyle]}>
        <SealMark size={(size * MARK_WIDTH) / 100} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
