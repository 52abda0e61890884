import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';

export function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
});
