import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/CodeInput';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/hooks/useSession';
import { getErrorText, getFailureReason } from '@/inspection/AppError';
import type { FailureReason } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { useCodeRequest, type CodeRequest } from './CodeRequestContext';
import { ResendButton } from './ResendButton';

const CODE_DIGIT_COUNT = 6;
/** After any other failure the digits stay, so that the same code can be submitted again. */
const CODE_REFUSALS: FailureReason[] = ['invalid_code', 'too_many_attempts'];

export function CodeScreen() {
  const { codeRequest } = useCodeRequest();
  return codeRequest ? <CodeForm {...codeRequest} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email, resendTime }: CodeRequest) {
  const { t } = useTranslation();
  const session = useSession();
  const { requestCode } = useCodeRequest();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorText(undefined);
  }

  const signIn = useMutation({
    mutationFn: (enteredCode: string) => session.signInWithCode(email, enteredCode),
    onError(error) {
      playHaptic('error');
      setErrorText(getErrorText(error));
      if (CODE_REFUSALS.includes(getFailureReason(error))) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      changeCode('');
      toast.success(t('signIn.code.resent'));
    },
    onError: (error) => setErrorText(getErrorText(error)),
  });

  function submitCode(enteredCode: string) {
    if (!signIn.isPending) signIn.mutate(enteredCode);
  }

  return (
    <Screen
      header={<ScreenHeader navigation="back" />}
      footer={
        <Button
          label={t('signIn.code.submit')}
          isDisabled={code.length < CODE_DIGIT_COUNT}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <LargeTitle
        title={t('signIn.code.title')}
        subtitle={<Trans i18nKey="signIn.code.subtitle" components={{ email: <EmailText email={email} /> }} />}
      />
      <View style={styles.input}>
        <CodeInput
          autoFocus
          label={t('signIn.code.label')}
          digitCount={CODE_DIGIT_COUNT}
          value={code}
          error={errorText}
          onChange={changeCode}
          onComplete={submitCode}
        />
      </View>
      <View style={styles.actions}>
        <ResendButton
          key={resendTime}
          resendTime={resendTime}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="text" label={t('signIn.code.changeEmail')} onPress={navigateBack} />
      </View>
    </Screen>
  );
}

/** `Trans` would parse an interpolated address as markup. */
function EmailText({ email }: { email: string }) {
  return <AppText variant="headline">{email}</AppText>;
}

const styles = StyleSheet.create({
  input: { marginTop: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
