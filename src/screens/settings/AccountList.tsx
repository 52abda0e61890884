import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/hooks/useAccount';

export function AccountList() {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const email = useUser()?.email ?? '';

  return (
    <ListGroup title={t('settings.account')}>
      <ListRow
        icon="mail-outline"
        title={email}
        aria-label={t('account.email.rowLabel', { email })}
        onPress={() => router.navigate('/change-email')}
      />
      {passkeys.isSupported() && (
        <ListRow icon="key-outline" title={t('account.passkeys.title')} onPress={() => router.navigate('/passkeys')} />
      )}
    </ListGroup>
  );
}
