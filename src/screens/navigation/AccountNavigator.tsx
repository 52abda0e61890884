import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { useSessionState } from '@/hooks/useSession';

import { useCoveringScreenOptions } from './useCoveringScreenOptions';

// These cover the screen and close with ✕. They stay cards, so that each can push and replace like any other route.
const COVERING_ROUTES_WITH_OWN_HEADER = new Set(['files/[fileId]/capture', 'files/[fileId]/photos/[photoId]']);
const COVERING_ROUTES_WITH_NATIVE_HEADER = new Set([
  'new-file',
  'files/[fileId]/acknowledge',
  'files/[fileId]/checklist',
  'files/[fileId]/report',
  'files/[fileId]/seal',
]);

export function AccountNavigator() {
  const { workspace } = useSessionState();
  const coveringScreenOptions = useCoveringScreenOptions();
  if (!workspace) return null;

  function getScreenOptions(routeName: string) {
    if (COVERING_ROUTES_WITH_OWN_HEADER.has(routeName)) return coveringScreenOptions;
    if (!COVERING_ROUTES_WITH_NATIVE_HEADER.has(routeName)) return {};
    // On iOS the header belongs to the stack, and only the system's push moves it together with the screen.
    return Platform.OS === 'ios' ? { gestureEnabled: false } : coveringScreenOptions;
  }

  return (
    <WorkspaceProvider key={workspace.token} workspace={workspace}>
      <Stack screenOptions={({ route }) => ({ headerShown: false, ...getScreenOptions(route.name) })} />
    </WorkspaceProvider>
  );
}
