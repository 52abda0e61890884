import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { InlineIcon } from './Icon';

export function FieldError({ message, style }: { message: string; style?: StyleProp<ViewStyle> }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <InlineIcon name="alert-circle" size={18} color="error" />
      <AppText variant="footnote" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
});
