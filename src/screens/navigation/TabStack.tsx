import { Stack } from 'expo-router';

/** Gives a tab a native header of its own. */
export function TabStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
