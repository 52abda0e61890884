import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
