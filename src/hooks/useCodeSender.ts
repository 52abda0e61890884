import { useState } from 'react';

import type { Language } from '@/inspection/types';
import { getAppLanguage } from '@/lang';

const RESEND_DELAY_MS = 30_000;

export interface CodeRequest {
  email: string;
  /** In milliseconds since the epoch. */
  resendTime: number;
}

export interface CodeSender {
  codeRequest: CodeRequest | null;
  /** Sends nothing if `email` got a code within the resend delay, because the server allows few codes an hour. */
  requestCode(email: string): Promise<void>;
}

export function useCodeSender(sendCode: (email: string, language: Language) => Promise<unknown>): CodeSender {
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  async function requestCode(email: string) {
    if (codeRequest?.email === email && Date.now() < codeRequest.resendTime) return;
    await sendCode(email, getAppLanguage());
    setCodeRequest({ email, resendTime: Date.now() + RESEND_DELAY_MS });
  }

  return { codeRequest, requestCode };
}
