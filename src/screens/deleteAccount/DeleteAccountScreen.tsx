import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { LargeTitle } from '@/components/LargeTitle';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useSession } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { getErrorText } from '@/inspection/AppError';
import { playHaptic } from '@/services/haptics';
import { toast } from '@/services/toast';

import { LossList } from './LossList';

const CONFIRMATION_WORD = 'DELETE';

const deletionSchema = z.object({ confirmation: z.string().trim().toUpperCase().pipe(z.literal(CONFIRMATION_WORD)) });

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const {
    control,
    formState: { isValid },
  } = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { confirmation: '' } });

  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(workspace),
    onMutate: () => Keyboard.dismiss(),
    onSuccess: () => toast.success(t('settings.deleteAccount.deleted')),
    onError: () => playHaptic('error'),
  });

  return (
    <Screen
      header={{ navigation: 'back' }}
      footer={
        <>
          <FormTextField
            control={control}
            name="confirmation"
            label={t('settings.deleteAccount.confirmationLabel', { word: CONFIRMATION_WORD })}
            placeholder={CONFIRMATION_WORD}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.title')}
            isDisabled={!isValid || isOffline}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <LargeTitle title={t('settings.deleteAccount.title')} subtitle={t('settings.deleteAccount.subtitle')} />
      {isOffline && <OfflineNotice message={t('settings.deleteAccount.offline.message')} />}
      {deletion.isError && !isOffline && (
        <Notice tone="error" title={t('settings.deleteAccount.failed')} message={getErrorText(deletion.error)} />
      )}
      <LossList />
    </Screen>
  );
}
