import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { PressHandler } from './Touchable';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  action?: { label: string; onPress: PressHandler; icon?: IconName };
}

export function EmptyState({ title, message, icon, illustration, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconCircle icon={icon} />)}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%' },
});
