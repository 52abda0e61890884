import { createContext, use, type PropsWithChildren } from 'react';

import { useCodeSender, type CodeSender } from '@/hooks/useCodeSender';
import { useSession } from '@/hooks/useSession';

const CodeRequestContext = createContext<CodeSender | null>(null);

/** Carries the address between the two sign-in screens, so that it never appears in a URL. */
export function CodeRequestProvider({ children }: PropsWithChildren) {
  const codeSender = useCodeSender(useSession().requestCode);
  return <CodeRequestContext value={codeSender}>{children}</CodeRequestContext>;
}

export function useCodeRequest(): CodeSender {
  const state = use(CodeRequestContext);
  if (!state) throw new Error('useCodeRequest was called outside CodeRequestProvider.');
  return state;
}
