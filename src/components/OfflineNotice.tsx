import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/WorkspaceContext';

import { Notice } from './Notice';

/** For a change to the account, which cannot wait in a queue. */
export function OfflineNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const { engine } = useWorkspace();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={message}
      actions={[{ label: t('common.retry'), onPress: () => engine.syncNow() }]}
    />
  );
}
