import { Platform, Text, useWindowDimensions, View } from 'react-native';

import { maxFontScale, typography } from '@/theme';

import { useSystemTheme } from './useSystemTheme';

/** What iOS needs on each side of a centred title for a button and its margins. */
const SIDE_WIDTH = 72;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.toolbar };

/** react-native-screens has no subtitle option. */
export function TwoLineTitle({ title, subtitle }: { title: string; subtitle: string }) {
  const { colors } = useSystemTheme();
  const maxWidth = useWindowDimensions().width - 2 * SIDE_WIDTH;
  return (
    <View accessible role="heading" style={Platform.OS === 'ios' && { maxWidth, alignItems: 'center' }}>
      <Text {...TEXT_PROPS} style={[typography.headline, { color: colors.textPrimary }]}>
        {title}
      </Text>
      <Text {...TEXT_PROPS} style={[typography.footnote, { color: colors.textSecondary }]}>
        {subtitle}
      </Text>
    </View>
  );
}
