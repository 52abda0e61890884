import * as Haptics from 'expo-haptics';

const HAPTICS = {
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  stamp: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  // The call rejects on a device without a haptic engine, which must not fail the user's action.
  HAPTICS[name]().catch(() => undefined);
}
