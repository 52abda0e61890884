import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeContext';
import { useZoomGesture } from '@/hooks/useZoomGesture';
import type { Photo } from '@/inspection/types';
import { motion, radii, spacing } from '@/theme';

import { ProgressivePhoto } from './ProgressivePhoto';

const PAGE_TIMING = { duration: motion.fadeDurationMs };
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.2;
const EDGE_RESISTANCE = 0.3;

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  width: number;
  height: number;
  onIndexChange(index: number): void;
}

/** Mounts the current photo and its two neighbours. A drag pans a zoomed photo, and otherwise turns the page. */
export function PhotoPager({ photos, index, width, height, onIndexChange }: PhotoPagerProps) {
  const { colors } = useTheme();
  const position = useSharedValue(index);
  const zoom = useZoomGesture({ width, height, resetKey: photos[index]?.id });
  const { scale, panBy } = zoom;
  const stride = width + spacing.sm;
  const lastIndex = photos.length - 1;

  useEffect(() => position.set(withTiming(index, PAGE_TIMING)), [position, index]);

  const panGesture = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) return panBy(changeX, changeY);
      const isPastEdge = position.get() < 0 || position.get() > lastIndex;
      position.set(position.get() - (changeX / stride) * (isPastEdge ? EDGE_RESISTANCE : 1));
    })
    .onEnd(({ velocityX }, isCompleted) => {
      const isPaging = isCompleted && scale.get() === 1;
      const projectedIndex = isPaging ? Math.round(position.get() - (velocityX * FLICK_DURATION_S) / stride) : index;
      const nextIndex = Math.max(0, index - 1, Math.min(projectedIndex, index + 1, lastIndex));
      position.set(withTiming(nextIndex, PAGE_TIMING));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    });

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, panGesture)}>
      <Animated.View style={[styles.viewport, { width, height, backgroundColor: colors.surface }]}>
        {photos.slice(firstIndex, index + 2).map((photo, offset) => (
          <Page key={photo.id} index={firstIndex + offset} position={position} stride={stride}>
            <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
              <ProgressivePhoto photo={photo} contentFit="contain" style={StyleSheet.absoluteFill} />
            </Animated.View>
          </Page>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

interface PageProps extends PropsWithChildren {
  index: number;
  /** The pager's scroll position, in pages. */
  position: SharedValue<number>;
  stride: number;
}

function Page({ index, position, stride, children }: PageProps) {
  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * stride }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.page, pageStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  viewport: { borderRadius: radii.card, overflow: 'hidden' },
  // A touch must end on the viewport: a page can unmount under the finger.
  page: { overflow: 'hidden', pointerEvents: 'none' },
});
