import { router } from 'expo-router';

import { useSessionState } from './useSession';

/** For a screen that needs no account. Opened by a link, it has no history, and closes to Files or to Sign-in. */
export function useClosePublicScreen(): () => void {
  const { status } = useSessionState();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(status === 'signedIn' ? '/' : '/sign-in');
  };
}
