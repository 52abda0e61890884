import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  /** A string, or text with nested `AppText`. */
  subtitle?: ReactNode;
}

export function LargeTitle({ title, subtitle }: LargeTitleProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {!!subtitle && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
