import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { createStyles } from '@/hooks/createStyles';
import { DRAWING_BOX, extendStroke, startStroke, type Point } from '@/inspection/signature';
import { maxFontScale, radii, sizes, spacing } from '@/theme';

import { SignatureDrawing } from './SignatureDrawing';

const MAX_HEIGHT_RATIO = 0.32;

interface SignaturePadProps {
  path: string;
  onChange: Dispatch<SetStateAction<string>>;
  hasError: boolean;
}

export function SignaturePad({ path, onChange, hasError }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [padWidth, setPadWidth] = useState<number>(DRAWING_BOX.width);
  const scale = DRAWING_BOX.width / padWidth;
  const height = Math.min(maxHeight, DRAWING_BOX.height / scale);

  const drawGesture = useMemo(() => {
    const scaleToBox = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
    // Without a minimum distance, the gesture claims the touch before the scroll view can.
    return Gesture.Pan()
      .withTestId('signature')
      .minDistance(0)
      .maxPointers(1)
      .runOnJS(true)
      .onBegin((event) => onChange((currentPath) => startStroke(currentPath, scaleToBox(event))))
      .onUpdate((event) => onChange((currentPath) => extendStroke(currentPath, scaleToBox(event))));
  }, [onChange, scale]);

  return (
    <View style={[styles.frame, hasError && styles.errorFrame]}>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t('acknowledgement.signature.pad')}
          accessibilityHint={t('acknowledgement.signature.padHint')}
          collapsable={false}
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          style={[styles.pad, { height }]}
        >
          <View style={styles.line}>
            <AppText variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={maxFontScale.title}>
              {t('acknowledgement.signature.prompt')}
            </AppText>
          </View>
          {path !== '' && <SignatureDrawing path={path} boxHeight={height * scale} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderWidth: sizes.focusRing,
    borderColor: colors.textPrimary,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  errorFrame: { borderColor: colors.error },
  pad: { justifyContent: 'flex-end' },
  line: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    pointerEvents: 'none',
  },
}));
