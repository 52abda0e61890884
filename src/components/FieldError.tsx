import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message, style }: { message: string; style?: StyleProp<ViewStyle> }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="footnote" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
