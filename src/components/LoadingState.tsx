import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View accessible role="progressbar" aria-label={message ?? t('common.loading')} style={styles.container}>
      <Spinner size={32} color="textPrimary" />
      {!!message && (
        <AppText variant="callout" color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
