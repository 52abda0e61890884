import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSession } from '@/hooks/useSession';
import { getErrorText } from '@/inspection/AppError';
import { playHaptic } from '@/services/haptics';
import { toast } from '@/services/toast';

export function PasskeySignInButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const signIn = useMutation({
    mutationFn: useSession().signInWithPasskey,
    onError(error) {
      playHaptic('error');
      toast.error(getErrorText(error));
    },
  });

  return (
    <Button
      variant="secondary"
      icon="key-outline"
      label={t('account.passkeys.signIn')}
      isDisabled={isDisabled}
      isLoading={signIn.isPending}
      onPress={() => signIn.mutate()}
    />
  );
}
