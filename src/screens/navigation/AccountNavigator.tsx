import { Stack } from 'expo-router';

import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { useSessionState } from '@/hooks/useSession';

import { useCoveringScreenOptions } from './useCoveringScreenOptions';

// These cover the screen and close with ✕. They stay cards, so that each can push and replace like any other route.
const FULL_SCREEN_ROUTES = new Set([
  'new-file',
  'files/[fileId]/acknowledge',
  'files/[fileId]/capture',
  'files/[fileId]/checklist',
  'files/[fileId]/photos/[photoId]',
  'files/[fileId]/report',
  'files/[fileId]/seal',
]);

export function AccountNavigator() {
  const { workspace } = useSessionState();
  const coveringScreenOptions = useCoveringScreenOptions();
  if (!workspace) return null;

  return (
    <WorkspaceProvider key={workspace.token} workspace={workspace}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(FULL_SCREEN_ROUTES.has(route.name) && coveringScreenOptions),
        })}
      />
    </WorkspaceProvider>
  );
}
