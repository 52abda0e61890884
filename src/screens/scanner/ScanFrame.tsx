import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { radii } from '@/theme';

const MAX_SIZE = 232;
const MAX_HEIGHT_RATIO = 0.32;
const CENTER_HEIGHT_RATIO = 0.42;
const RADIUS = radii.sheet;
const CORNER_LENGTH = 56;

/** Marks where to hold the code, and dims the rest of the camera's image. */
export function ScanFrame() {
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const size = Math.min(MAX_SIZE, height * MAX_HEIGHT_RATIO);
  const centerX = width / 2;
  const centerY = height * CENTER_HEIGHT_RATIO;
  const left = centerX - size / 2;
  const top = centerY - size / 2;
  const side = size - 2 * RADIUS;

  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  const cornerPath = `M${left} ${top + CORNER_LENGTH}V${top + RADIUS}${arc} ${RADIUS} -${RADIUS}H${left + CORNER_LENGTH}`;
  const openingPath = [
    `M${left + RADIUS} ${top}`,
    `h${side}${arc} ${RADIUS} ${RADIUS}`,
    `v${side}${arc} -${RADIUS} ${RADIUS}`,
    `h${-side}${arc} -${RADIUS} -${RADIUS}`,
    `v${-side}${arc} ${RADIUS} -${RADIUS}Z`,
  ].join('');

  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {height > 0 && (
        <Svg width={width} height={height}>
          <Path d={`M0 0H${width}V${height}H0Z${openingPath}`} fill={colors.backdrop} fillRule="evenodd" />
          {[0, 90, 180, 270].map((angle) => (
            <Path
              key={angle}
              d={cornerPath}
              fill="none"
              stroke={colors.textOnOverlay}
              strokeWidth={4}
              strokeLinecap="round"
              transform={`rotate(${angle} ${centerX} ${centerY})`}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
