import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useSession, useSessionState } from '@/hooks/useSession';

import { StartFailedScreen } from '../fallbacks/StartFailedScreen';
import { useCoveringScreenOptions } from './useCoveringScreenOptions';

/** Capture and the screens that it opens: the Checklist, its Rooms and the photo viewer. */
const CAPTURE_PATH_PATTERN = /^\/files\/[^/]+\/(capture|checklist|rooms|photos\/[^/]+)$/;

void SplashScreen.preventAutoHideAsync();

export function RootNavigator() {
  const session = useSession();
  const { status } = useSessionState();
  const isCapturing = CAPTURE_PATH_PATTERN.test(usePathname());
  const coveringScreenOptions = useCoveringScreenOptions();
  const [isIconFontLoaded, iconFontError] = useFonts(Ionicons.font);
  const isReady = status !== 'loading' && (isIconFontLoaded || iconFontError !== null);

  useEffect(() => {
    void session.restore();
    // The keychain cannot be read while the phone is locked.
    const subscription = AppState.addEventListener('change', () => void session.restore());
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'unreadable') return <StartFailedScreen onRetry={session.restore} />;

  // A handover cannot wait for a sign-in, so an expired session lasts until the user leaves Capture.
  const isAccountOpen = status === 'signedIn' || (status === 'expired' && isCapturing);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isAccountOpen}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isAccountOpen}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Screen name="scan" options={coveringScreenOptions} />
      {/* iOS remounts a modal whose header appears later. */}
      <Stack.Screen name="verify" options={{ presentation: 'modal', headerShown: Platform.OS === 'ios' }} />
    </Stack>
  );
}
