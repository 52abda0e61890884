import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { maxFontScale, type ColorToken } from '@/theme';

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

/** An icon in a line of text, which grows with that text. */
export function InlineIcon({ size, ...iconProps }: IconProps & { size: number }) {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.min(fontScale, maxFontScale.text)} {...iconProps} />;
}
