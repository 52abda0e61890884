import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { createStyles } from '@/hooks/createStyles';
import { radii } from '@/theme';

const MAX_SIZE = 232;
const MAX_WINDOW_HEIGHT_RATIO = 0.32;
const STROKE_WIDTH = 4;
const CORNER_LENGTH = 56;

/** Marks where to hold the code, and dims the rest of the camera's image. */
export function ScanFrame() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(windowHeight * MAX_WINDOW_HEIGHT_RATIO));
  const inset = STROKE_WIDTH / 2;
  const radius = radii.sheet - inset;
  const cornerPath = `M${inset} ${CORNER_LENGTH}V${radii.sheet}a${radius} ${radius} 0 0 1 ${radius}-${radius}H${CORNER_LENGTH}`;

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.centered}>
        {/* The dimmed area is this view's border, whose inner edge is the frame. */}
        <View
          style={[
            styles.mask,
            {
              width: size + 2 * windowHeight,
              height: size + 2 * windowHeight,
              borderWidth: windowHeight,
              borderRadius: windowHeight + radii.sheet,
            },
          ]}
        />
        <Svg width={size} height={size} fill="none" stroke={colors.textOnOverlay} strokeWidth={STROKE_WIDTH}>
          {[0, 90, 180, 270].map((angle) => (
            <Path
              key={angle}
              d={cornerPath}
              strokeLinecap="round"
              transform={`rotate(${angle} ${size / 2} ${size / 2})`}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  centered: { height: '88%', alignItems: 'center', justifyContent: 'center' },
  mask: { position: 'absolute', borderColor: colors.backdrop },
}));
