import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the top one and the app is not in the background. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  return isFocused && !isInBackground;
}
