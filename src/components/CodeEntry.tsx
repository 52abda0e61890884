import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CodeRequest } from '@/hooks/useCodeSender';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { getErrorText, getFailureReason } from '@/inspection/AppError';
import type { FailureReason } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { navigateBack } from '@/services/navigation';
import { toast } from '@/services/toast';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { CodeInput } from './CodeInput';
import { LargeTitle } from './LargeTitle';
import { ResendButton } from './ResendButton';
import { Screen } from './Screen';

const CODE_DIGIT_COUNT = 6;
/** After any other failure the digits stay, so that the same code can be submitted again. */
const CODE_REFUSALS: FailureReason[] = ['invalid_code', 'too_many_attempts'];

interface CodeEntryProps extends CodeRequest {
  submitLabel: string;
  footnote?: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  /** Returns to the address, if that is not on the previous screen. */
  onBack?(): void;
}

/** The whole screen on which the user enters a code from an e-mail. */
export function CodeEntry({ email, resendTime, submitLabel, footnote, onSubmit, onResend, onBack }: CodeEntryProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const returnToAddress = onBack ?? navigateBack;
  useHardwareBack(returnToAddress);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorText(undefined);
  }

  const submission = useMutation({
    mutationFn: onSubmit,
    onError(error) {
      playHaptic('error');
      setErrorText(getErrorText(error));
      if (CODE_REFUSALS.includes(getFailureReason(error))) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      changeCode('');
      toast.success(t('signIn.code.resent'));
    },
    onError: (error) => setErrorText(getErrorText(error)),
  });

  function submitCode(enteredCode: string) {
    if (!submission.isPending) submission.mutate(enteredCode);
  }

  return (
    <Screen
      header={{ navigation: 'back', onNavigate: onBack }}
      footer={
        <Button
          label={submitLabel}
          isDisabled={code.length < CODE_DIGIT_COUNT}
          isLoading={submission.isPending}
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
        <Button variant="text" label={t('account.email.title')} onPress={returnToAddress} />
      </View>
      {!!footnote && (
        <AppText variant="footnote" color="textSecondary">
          {footnote}
        </AppText>
      )}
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
