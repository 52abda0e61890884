import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/contexts/ThemeContext';
import type { SheetProps } from '@/services/types';
import { motion, radii, spacing } from '@/theme';

export function PreviewSheet({
  isOpen,
  isDismissible = true,
  onClose,
  onClosed,
  label,
  backgroundColor,
  children,
}: SheetProps) {
  const { colors } = useAppTheme();
  const [isMounted, setIsMounted] = useState(isOpen);
  const openProgress = useSharedValue(0);
  if (isOpen && !isMounted) setIsMounted(true);

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    onClosed?.();
  });

  useEffect(() => {
    if (!isMounted) return;
    if (isOpen) {
      openProgress.set(withSpring(1, { ...motion.sheetSpring, overshootClamping: true }));
      return;
    }
    openProgress.set(withTiming(0, { duration: motion.fadeDurationMs }));
    const timer = setTimeout(finishClosing, motion.fadeDurationMs);
    return () => clearTimeout(timer);
  }, [isMounted, isOpen, openProgress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - openProgress.get()) * 100}%` }] }));

  function dismissSheet() {
    if (isDismissible) onClose();
  }

  if (!isMounted) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={dismissSheet}>
      <View style={styles.container}>
        <Animated.View style={[styles.sheet, { backgroundColor, borderColor: colors.surfaceStrong }, sheetStyle]}>
          <View style={[styles.handle, { backgroundColor: colors.separator }]} />
          {children}
        </Animated.View>
        {/* It comes after the sheet so that the dialog's initial focus goes to the sheet. */}
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
          <Pressable accessible={false} tabIndex={-1} onPress={dismissSheet} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    zIndex: 1,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 36, height: 5, alignSelf: 'center', marginVertical: spacing.sm, borderRadius: radii.full },
});
