import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { getFailureReason } from '@/inspection/AppError';
import { emailSchema } from '@/inspection/email';

import { useCodeRequest } from './CodeRequestContext';
import { PasskeySignInButton } from './PasskeySignInButton';
import { SignInHero } from './SignInHero';
import { useExpiredEmail } from './useExpiredEmail';
import { useIsServerUnreachable } from './useIsServerUnreachable';

const signInSchema = z.object({ email: emailSchema });

export function SignInScreen() {
  const { t } = useTranslation();
  const { requestCode } = useCodeRequest();
  const isOffline = useIsServerUnreachable();
  const expiredEmail = useExpiredEmail();
  const isLargeText = useIsLargeText();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const hasPasskeyButton = useServices().passkeys.isSupported() && !isKeyboardOpen;
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });

  useEffect(() => {
    if (expiredEmail) setValue('email', expiredEmail);
  }, [expiredEmail, setValue]);

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      router.navigate('/sign-in/code');
    } catch (error) {
      setError('email', { message: `errors.${getFailureReason(error)}` });
    }
  });

  const form = (
    <>
      <EmailField
        control={control}
        label={t('signIn.email')}
        onSubmitEditing={isOffline || formState.isSubmitting ? undefined : () => void submitForm()}
      />
      <Button
        label={t('signIn.sendCode')}
        isDisabled={isOffline}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      {hasPasskeyButton && <PasskeySignInButton isDisabled={isOffline} />}
      {!isKeyboardOpen && (
        <>
          <Button variant="text" label={t('signIn.verifyReport')} onPress={() => router.navigate('/scan')} />
          <AppText variant="footnote" color="textSecondary" align="center">
            {t('signIn.promise')}
          </AppText>
        </>
      )}
    </>
  );

  // With large text, a fixed form would leave no room for the notices, so it scrolls with them.
  return (
    <Screen hasFooterSeparator={false} footer={!isLargeText && form}>
      <SignInHero noticeCount={[expiredEmail, isOffline].filter(Boolean).length} hasPasskeyButton={hasPasskeyButton} />
      {!!expiredEmail && <Notice tone="info" title={t('signIn.expired.title')} message={t('signIn.expired.message')} />}
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={t('signIn.offline.message')}
        />
      )}
      {isLargeText && form}
    </Screen>
  );
}
