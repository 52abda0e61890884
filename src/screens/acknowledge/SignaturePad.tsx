import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { createStyles } from '@/hooks/createStyles';
import { extendStroke, SIGNATURE_BOX, startStroke, type Point } from '@/inspection/signature';
import { radii, sizes, spacing } from '@/theme';

import { SignatureDrawing } from './SignatureDrawing';

interface SignaturePadProps {
  path: string;
  onChange: Dispatch<SetStateAction<string>>;
  hasError: boolean;
}

export function SignaturePad({ path, onChange, hasError }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState<number>(SIGNATURE_BOX.width);

  const drawGesture = useMemo(() => {
    const scale = SIGNATURE_BOX.width / padWidth;
    const scaleToBox = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
    // Without a minimum distance, the gesture claims the touch before the scroll view can.
    return Gesture.Pan()
      .withTestId('signature')
      .minDistance(0)
      .maxPointers(1)
      .runOnJS(true)
      .onBegin((event) => onChange((currentPath) => startStroke(currentPath, scaleToBox(event))))
      .onUpdate((event) => onChange((currentPath) => extendStroke(currentPath, scaleToBox(event))));
  }, [onChange, padWidth]);

  return (
    <View style={[styles.frame, hasError && styles.errorFrame]}>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t('acknowledgement.signature.pad')}
          collapsable={false}
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          style={styles.pad}
        >
          <View style={styles.line}>
            <AppText variant="footnote" color="textSecondary" align="center">
              {t('acknowledgement.signature.prompt')}
            </AppText>
          </View>
          {path !== '' && <SignatureDrawing path={path} />}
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
  pad: { aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height, justifyContent: 'flex-end' },
  line: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    pointerEvents: 'none',
  },
}));
