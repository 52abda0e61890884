import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { PressHandler } from './Touchable';

const SHORT_ICON_SIZE = 56;

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  action?: { label: string; onPress: PressHandler; icon?: IconName };
}

export function EmptyState({ title, message, icon, illustration, action, children }: EmptyStateProps) {
  const isShort = useIsShortScreen();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {illustration ?? (icon && <IconCircle icon={icon} size={isShort ? SHORT_ICON_SIZE : undefined} />)}
      <View style={styles.text}>
        <AppText role="heading" aria-level={1} variant={isShort ? 'subtitle' : 'title'} align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant={isShort ? 'callout' : 'body'} color="textSecondary" align="center">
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
  shortContainer: { gap: spacing.md, paddingVertical: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%' },
});
