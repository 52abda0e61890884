import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/CodeEntry';
import { useSession } from '@/hooks/useSession';

import { useCodeRequest } from './CodeRequestContext';

export function CodeScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { codeRequest, requestCode } = useCodeRequest();
  if (!codeRequest) return <Redirect href="/sign-in" />;

  return (
    <CodeEntry
      {...codeRequest}
      submitLabel={t('signIn.code.submit')}
      onSubmit={(code) => session.signInWithCode(codeRequest.email, code)}
      onResend={() => requestCode(codeRequest.email)}
    />
  );
}
