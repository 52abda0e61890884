import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  /** Without it, the ring is hidden from screen readers. */
  label?: string;
}

export function ProgressRing({
  progress,
  size = 36,
  color = 'info',
  trackColor = 'separator',
  label,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const fraction = Math.min(Math.max(progress, 0), 1);
  const strokeWidth = Math.max(2.5, size / 12);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - fraction)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
