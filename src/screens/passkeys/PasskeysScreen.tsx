import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LargeTitle } from '@/components/LargeTitle';
import { ListGroup } from '@/components/ListGroup';
import { LoadingState } from '@/components/LoadingState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { usePasskeyCreation, usePasskeys } from '@/hooks/usePasskeys';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { getErrorText, getFailureReason } from '@/inspection/AppError';

import { PasskeyRow } from './PasskeyRow';

export function PasskeysScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: passkeys, error, refetch } = usePasskeys();
  const creation = usePasskeyCreation();

  useEffect(() => {
    if (!isOffline) void refetch({ cancelRefetch: false });
  }, [isOffline, refetch]);

  function renderContent() {
    if (!passkeys && error) {
      const isOfflineError = getFailureReason(error) === 'offline';
      return (
        <ErrorState
          icon={isOfflineError ? 'cloud-offline-outline' : undefined}
          title={t('account.passkeys.notLoaded')}
          message={getErrorText(error)}
          onRetry={() => refetch()}
        />
      );
    }
    if (!passkeys) return <LoadingState />;
    if (passkeys.length === 0) {
      return (
        <EmptyState
          icon="key-outline"
          title={t('account.passkeys.empty.title')}
          message={t('account.passkeys.empty.message')}
        />
      );
    }
    return (
      <>
        <ListGroup>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} isDisabled={isOffline} />
          ))}
        </ListGroup>
        <AppText variant="footnote" color="textSecondary">
          {t('account.passkeys.footnote')}
        </AppText>
      </>
    );
  }

  return (
    <Screen
      header={{ navigation: 'back' }}
      footer={
        passkeys && (
          <Button
            icon="add"
            label={t('account.passkeys.add')}
            isDisabled={isOffline}
            isLoading={creation.isPending}
            onPress={() => creation.mutate()}
          />
        )
      }
    >
      <LargeTitle title={t('account.passkeys.title')} subtitle={t('account.passkeys.subtitle')} />
      {isOffline && passkeys && <OfflineNotice message={t('account.passkeys.offline')} />}
      {renderContent()}
    </Screen>
  );
}
