import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useSessionState } from '@/hooks/useSession';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const startRoute = useSessionState().status === 'signedIn' ? '/' : '/sign-in';
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('errors.routeNotFound.title')}
        message={t('errors.routeNotFound.message')}
        action={{ label: t('errors.routeNotFound.action'), onPress: () => router.dismissTo(startRoute) }}
      />
    </Screen>
  );
}
