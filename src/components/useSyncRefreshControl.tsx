import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';

/** Returns an element, because Android's scroll view clones its `refreshControl` to wrap itself in it. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { engine } = useWorkspace();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFiles() {
    setIsRefreshing(true);
    await engine.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshFiles()}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textSecondary}
    />
  );
}
