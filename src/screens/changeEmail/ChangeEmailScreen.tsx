import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import * as api from '@/api/generated/sdk.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeEntry } from '@/components/CodeEntry';
import { EmailField } from '@/components/EmailField';
import { LargeTitle } from '@/components/LargeTitle';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useUser } from '@/hooks/useAccount';
import { useCodeSender } from '@/hooks/useCodeSender';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useSession } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { getFailureReason } from '@/inspection/AppError';
import { emailSchema } from '@/inspection/email';
import { getAppLanguage } from '@/lang';
import { playHaptic } from '@/services/haptics';
import { navigateBack } from '@/services/navigation';
import { toast } from '@/services/toast';

function createFormSchema(currentEmail: string) {
  return z.object({ email: emailSchema.refine((email) => email !== currentEmail, 'account.email.unchanged') });
}

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const currentEmail = useUser()?.email ?? '';
  const [step, setStep] = useState<'address' | 'code'>('address');
  const { codeRequest, requestCode } = useCodeSender((email, language) =>
    api.requestEmailChangeCode({ client: workspace.client, body: { email, language } }),
  );
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFormSchema(currentEmail)),
    defaultValues: { email: '' },
  });
  const allowLeaving = useLeaveConfirmation(formState.isDirty, {
    title: t('account.email.discard.title'),
    message: t('account.email.discard.message', { email: currentEmail }),
    confirmLabel: t('common.leave'),
    cancelLabel: t('common.stay'),
  });

  const submitAddress = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      setStep('code');
    } catch (error) {
      setError('email', { message: `errors.${getFailureReason(error)}` });
    }
  });

  async function submitCode(email: string, code: string) {
    await session.changeEmail(workspace, { email, code, language: getAppLanguage() });
    playHaptic('success');
    toast.success(t('account.email.changed'));
    allowLeaving();
    navigateBack();
  }

  if (step === 'code' && codeRequest) {
    return (
      <CodeEntry
        {...codeRequest}
        submitLabel={t('account.email.confirm')}
        footnote={t('account.email.codeFootnote')}
        onSubmit={(code) => submitCode(codeRequest.email, code)}
        onResend={() => requestCode(codeRequest.email)}
        onBack={() => setStep('address')}
      />
    );
  }

  return (
    <Screen
      header={{ navigation: 'back' }}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isDisabled={isOffline}
          isLoading={formState.isSubmitting}
          onPress={submitAddress}
        />
      }
    >
      <LargeTitle title={t('account.email.title')} subtitle={t('account.email.subtitle', { email: currentEmail })} />
      {isOffline && <OfflineNotice message={t('account.email.offline')} />}
      <EmailField
        autoFocus
        control={control}
        label={t('account.email.label')}
        onSubmitEditing={isOffline || formState.isSubmitting ? undefined : () => void submitAddress()}
      />
      <AppText variant="footnote" color="textSecondary">
        {t('account.email.footnote')}
      </AppText>
    </Screen>
  );
}
