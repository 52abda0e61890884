import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;
const ZOOM_TIMING = { duration: motion.fadeDurationMs };

/** Keeps a view of length `length`, zoomed by `scale`, covering its viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

interface ZoomOptions {
  width: number;
  height: number;
  /** The zoom is reset when this changes. */
  resetKey: unknown;
}

/** Pinch and double tap, each around the touched point. */
export function useZoomGesture({ width, height, resetKey }: ZoomOptions) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [resetKey, scale, offsetX, offsetY]);

  function zoomTo(nextScale: number, focalX: number, focalY: number, isAnimated: boolean) {
    'worklet';
    const ratio = nextScale / scale.get();
    const nextX = clampOffset(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio), width, nextScale);
    const nextY = clampOffset(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio), height, nextScale);
    scale.set(isAnimated ? withTiming(nextScale, ZOOM_TIMING) : nextScale);
    offsetX.set(isAnimated ? withTiming(nextX, ZOOM_TIMING) : nextX);
    offsetY.set(isAnimated ? withTiming(nextY, ZOOM_TIMING) : nextY);
  }

  function panBy(changeX: number, changeY: number) {
    'worklet';
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoomTo(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE), focalX, focalY, false);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ x, y }) => zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y, true)),
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return { gesture, style, scale, panBy };
}
