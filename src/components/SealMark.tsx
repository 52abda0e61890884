import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme';

const OUTLINE_PATH =
  'M50 1C55.58 1.02 57.10 5.16 61.70 6.34C66.27 7.62 69.66 4.79 74.50 7.56C79.32 10.37 78.57 14.72 81.96 18.04C85.28 21.43 89.63 20.68 92.44 25.50C95.21 30.34 92.38 33.73 93.66 38.30C94.84 42.90 98.98 44.42 99 50C98.98 55.58 94.84 57.10 93.66 61.70C92.38 66.27 95.21 69.66 92.44 74.50C89.63 79.32 85.28 78.57 81.96 81.96C78.57 85.28 79.32 89.63 74.50 92.44C69.66 95.21 66.27 92.38 61.70 93.66C57.10 94.84 55.58 98.98 50 99C44.42 98.98 42.90 94.84 38.30 93.66C33.73 92.38 30.34 95.21 25.50 92.44C20.68 89.63 21.43 85.28 18.04 81.96C14.72 78.57 10.37 79.32 7.56 74.50C4.79 69.66 7.62 66.27 6.34 61.70C5.16 57.10 1.02 55.58 1 50C1.02 44.42 5.16 42.90 6.34 38.30C7.62 33.73 4.79 30.34 7.56 25.50C10.37 20.68 14.72 21.43 18.04 18.04C21.43 14.72 20.68 10.37 25.50 7.56C30.34 4.79 33.73 7.62 38.30 6.34C42.90 5.16 44.42 1.02 50 1Z';

const FULL_RIDGE = {
  path: 'M-4.5 6V-6a9 9 0 0 1 18 0V6a18 18 0 0 1-29.6 13.8M-21.7 11.3A18 18 0 0 1-22.5 6V-6a27 27 0 0 1 20-26.1',
  strokeWidth: 4.7,
  scale: 0.98,
};
const SIMPLIFIED_RIDGE = { path: 'M-4.5 6V-6a9 9 0 0 1 18 0V6a18 18 0 0 1-16 17.9', strokeWidth: 5.4, scale: 1.25 };
const SIMPLIFIED_MAX_SIZE = 28;
const HALO_WIDTH = 4;

interface SealMarkProps {
  size: number;
  /** `success` means sealed; `textPrimary` means a credit or a placeholder. */
  color?: ColorToken;
  ridgeColor?: ColorToken;
  /** Outlines the mark in the background colour, to set it off from a photo. */
  hasHalo?: boolean;
}

export function SealMark({ size, color = 'success', ridgeColor = 'background', hasHalo = false }: SealMarkProps) {
  const { colors } = useTheme();
  const ridge = size <= SIMPLIFIED_MAX_SIZE ? SIMPLIFIED_RIDGE : FULL_RIDGE;
  const haloWidth = hasHalo ? HALO_WIDTH : 0;
  const haloUnits = (haloWidth / size) * 100;
  const viewBoxSize = 100 + 2 * haloUnits;

  return (
    <View aria-hidden>
      <Svg
        width={size + 2 * haloWidth}
        height={size + 2 * haloWidth}
        viewBox={`${-haloUnits} ${-haloUnits} ${viewBoxSize} ${viewBoxSize}`}
      >
        {hasHalo && <Path d={OUTLINE_PATH} stroke={colors.background} strokeWidth={2 * haloUnits} fill="none" />}
        <Path d={OUTLINE_PATH} fill={colors[color]} />
        <G
          fill="none"
          stroke={colors[ridgeColor]}
          strokeLinecap="round"
          strokeWidth={ridge.strokeWidth}
          transform={`translate(50 50) rotate(28) scale(${ridge.scale})`}
        >
          <Path d={ridge.path} />
          <Path d={ridge.path} transform="rotate(180)" />
        </G>
      </Svg>
    </View>
  );
}
