import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router/react-navigation';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootToaster } from '@/components/Toaster';
import { PreferencesProvider, usePreferences } from '@/contexts/PreferencesContext';
import { createQueryClient } from '@/contexts/queryClient';
import { AppearanceProvider, useTheme } from '@/contexts/ThemeContext';

import { RootNavigator } from './RootNavigator';

export function RootLayout() {
  return (
    <PreferencesProvider>
      <LayoutWithPreferences />
    </PreferencesProvider>
  );
}

function LayoutWithPreferences() {
  const { appearance } = usePreferences().preferences;
  return (
    <AppearanceProvider appearance={appearance}>
      <ThemedLayout />
    </AppearanceProvider>
  );
}

function ThemedLayout() {
  const [queryClient] = useState(createQueryClient);
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ThemeProvider
        value={{
          ...baseTheme,
          colors: { ...baseTheme.colors, background: colors.background },
        }}
      >
        <QueryClientProvider client={queryClient}>
          <RootNavigator />
        </QueryClientProvider>
      </ThemeProvider>
      <RootToaster />
    </GestureHandlerRootView>
  );
}
