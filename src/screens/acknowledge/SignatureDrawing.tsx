import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { SIGNATURE_BOX } from '@/inspection/signature';

/** Fills its parent, and lets touches through to it. `boxHeight` is in the units of `path`. */
export function SignatureDrawing({ path, boxHeight = SIGNATURE_BOX.height }: { path: string; boxHeight?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_BOX.width} ${boxHeight}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
