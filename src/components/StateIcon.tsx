import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const STATE_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  warning: { name: 'alert-circle', color: 'warning' },
  error: { name: 'alert-circle', color: 'error' },
  skipped: { name: 'play-skip-forward-circle', color: 'warning' },
  todo: { name: 'ellipse-outline', color: 'textSecondary' },
  selected: { name: 'checkmark-circle', color: 'textPrimary' },
} as const satisfies Record<string, { name: IconName; color: ColorToken }>;

interface StateIconProps {
  state: keyof typeof STATE_ICONS | 'pending';
  size?: number;
}

export function StateIcon({ state, size = 24 }: StateIconProps) {
  return (
    <View style={[styles.box, { width: size, height: size }]}>
      {state === 'pending' ? <Spinner size={size * 0.8} /> : <Icon {...STATE_ICONS[state]} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
