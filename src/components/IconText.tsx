import { StyleSheet, View } from 'react-native';

import { spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { InlineIcon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorToken;
}

/** A list item whose bullet is an icon. */
export function IconText({ icon, text, color }: IconTextProps) {
  return (
    <View style={styles.row}>
      <InlineIcon name={icon} size={20} color={color} />
      <AppText variant="callout" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  text: { flex: 1, paddingRight: spacing.xs },
});
