import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppThemeProvider, DarkThemeProvider } from '@/contexts/ThemeContext';
import type { TabDefinition } from '@/services/types';

import { TAB_BAR_INSET, TabBar } from './TabBar';
import { useNewFileHistoryFix } from './useNewFileHistoryFix';

export function PreviewTabs({ tabs }: { tabs: TabDefinition[] }) {
  const insets = useSafeAreaInsets();
  useNewFileHistoryFix();
  return (
    // As on iOS, a tab's bottom inset includes the floating bar.
    <SafeAreaInsetsContext value={{ ...insets, bottom: TAB_BAR_INSET }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => {
          const selectedTab = tabs.find((tab) => tab.routeName === state.routes[state.index]?.name);
          // Liquid Glass turns dark over the scanner's camera.
          const ThemeProvider = selectedTab?.icon === 'verify' ? DarkThemeProvider : AppThemeProvider;
          return (
            <ThemeProvider>
              <TabBar tabs={tabs} selectedTab={selectedTab} onSelect={(tab) => navigation.navigate(tab.routeName)} />
            </ThemeProvider>
          );
        }}
      >
        {tabs.map(({ routeName, label }) => (
          <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
