import { createContext, use, useState, type PropsWithChildren } from 'react';

import { useSession } from '@/hooks/useSession';
import { getAppLanguage } from '@/lang';

const RESEND_DELAY_MS = 30_000;

export interface CodeRequest {
  email: string;
  /** In milliseconds since the epoch. */
  resendTime: number;
}

interface CodeRequestState {
  codeRequest: CodeRequest | null;
  /** Sends nothing if `email` got a code within the resend delay, because the server allows few codes an hour. */
  requestCode(email: string): Promise<void>;
}

const CodeRequestContext = createContext<CodeRequestState | null>(null);

/** Carries the address between the two sign-in screens, so that it never appears in a URL. */
export function CodeRequestProvider({ children }: PropsWithChildren) {
  const session = useSession();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  async function requestCode(email: string) {
    if (codeRequest?.email === email && Date.now() < codeRequest.resendTime) return;
    await session.requestCode(email, getAppLanguage());
    setCodeRequest({ email, resendTime: Date.now() + RESEND_DELAY_MS });
  }

  return <CodeRequestContext value={{ codeRequest, requestCode }}>{children}</CodeRequestContext>;
}

export function useCodeRequest(): CodeRequestState {
  const state = use(CodeRequestContext);
  if (!state) throw new Error('useCodeRequest was called outside CodeRequestProvider.');
  return state;
}
