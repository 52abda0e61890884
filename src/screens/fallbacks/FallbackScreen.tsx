import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { spacing } from '@/theme';

/** Stands in for `Screen` where no navigator is mounted. */
export function FallbackScreen({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.gutter },
}));
