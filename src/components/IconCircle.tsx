import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, type ColorToken } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorToken;
  backgroundColor?: ColorToken;
}

export function IconCircle({ icon, size = 88, color, backgroundColor = 'surfaceStrong' }: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
