import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { useServices } from '@/contexts/ServicesContext';
import { usePasskeyRemoval } from '@/hooks/usePasskeys';
import type { Passkey } from '@/inspection/types';
import { formatDate } from '@/lang/format';
import { sizes, spacing } from '@/theme';

export function PasskeyRow({ passkey, isDisabled }: { passkey: Passkey; isDisabled: boolean }) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const removal = usePasskeyRemoval();
  const name = passkey.providerName ?? t('account.passkeys.unnamed');
  const creationDate = formatDate(passkey.createdAt);
  const details = [
    t('account.passkeys.addedOn', { date: creationDate }),
    passkey.lastUsedAt && t('account.passkeys.lastUsedOn', { date: formatDate(passkey.lastUsedAt) }),
    !passkey.isBackedUp && t('account.passkeys.notBackedUp'),
  ];

  async function removePasskey() {
    const isConfirmed = await presentation.confirm({
      title: t('account.passkeys.removal.title'),
      message: t('account.passkeys.removal.message'),
      confirmLabel: t('common.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(passkey);
  }

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={details.filter(Boolean).join('\n')}
      style={styles.row}
      trailing={
        <View style={styles.action}>
          {removal.isPending ? (
            <Spinner color="textPrimary" />
          ) : (
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('account.passkeys.remove', { name, date: creationDate })}
              isDisabled={isDisabled}
              onPress={removePasskey}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
  action: { width: sizes.touchTarget, alignItems: 'center' },
});
