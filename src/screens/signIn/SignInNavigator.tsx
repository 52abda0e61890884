import { Stack } from 'expo-router';

import { CodeRequestProvider } from './CodeRequestContext';

export function SignInNavigator() {
  return (
    <CodeRequestProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </CodeRequestProvider>
  );
}
