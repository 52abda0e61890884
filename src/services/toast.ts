import { AccessibilityInfo, Platform } from 'react-native';
import { toast as sonnerToast } from 'sonner-native';

interface ToastOptions {
  description?: string;
  /** In milliseconds. */
  duration?: number;
}

function showToast(tone: 'error' | 'info' | 'success', title: string, options?: ToastOptions): void {
  sonnerToast[tone](title, options);
  // A toast is a live region, which only Android has.
  if (Platform.OS !== 'ios') return;
  const message = [title, options?.description].filter(Boolean).join('. ');
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export const toast = {
  error: (title: string, options?: ToastOptions) => showToast('error', title, options),
  info: (title: string) => showToast('info', title),
  success: (title: string) => showToast('success', title),
};
