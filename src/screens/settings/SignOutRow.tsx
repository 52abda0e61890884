import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useUser } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';
import { getErrorText } from '@/inspection/AppError';
import { toast } from '@/services/toast';

export function SignOutRow() {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const email = useUser()?.email ?? '';
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmUnsentData(): Promise<boolean> {
    return workspace.services.presentation.confirm({
      title: t('settings.signOut.unsentTitle'),
      message: t('settings.signOut.unsentMessage', { email }),
      confirmLabel: t('settings.signOut.action'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function signOut() {
    try {
      if ((await workspace.hasUnsentData()) && !(await confirmUnsentData())) return;
      setIsSigningOut(true);
      await session.signOut(workspace);
    } catch (error) {
      setIsSigningOut(false);
      toast.error(getErrorText(error));
    }
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('settings.signOut.action')}
      trailing={isSigningOut && <Spinner color="textPrimary" />}
      hasChevron={false}
      onPress={signOut}
    />
  );
}
