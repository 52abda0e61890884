import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { spacing } from '@/theme';

export function TopicRow({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="headline">
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
