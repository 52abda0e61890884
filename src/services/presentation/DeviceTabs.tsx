import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabDefinition } from '../types';
import { TAB_ICONS } from './tabIcons';
import { useSystemTheme } from './useSystemTheme';

function renderIcon(icon: TabDefinition['icon']) {
  const { symbol, ionicon } = TAB_ICONS[icon];
  if (Platform.OS === 'ios') return <NativeTabs.Trigger.Icon sf={symbol} />;
  return (
    <NativeTabs.Trigger.Icon
      src={{
        default: <NativeTabs.Trigger.VectorIcon family={Ionicons} name={ionicon.default} />,
        selected: <NativeTabs.Trigger.VectorIcon family={Ionicons} name={ionicon.selected} />,
      }}
    />
  );
}

export function DeviceTabs({ tabs }: { tabs: TabDefinition[] }) {
  const { colors } = useSystemTheme();
  const insets = useSafeAreaInsets();

  return (
    // On Android, a tab's content ends above the bar. On iOS, each tab provides its own insets, which include the bar.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        backgroundColor={colors.surface}
        indicatorColor={colors.separator}
        rippleColor={colors.separator}
        tintColor={colors.textPrimary}
        iconColor={{ default: colors.textSecondary, selected: colors.textPrimary }}
        labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.textPrimary } }}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {tabs.map(({ routeName, label, icon }) => (
          <NativeTabs.Trigger
            key={routeName}
            name={routeName}
            // Each screen decides whether iOS insets its scroll view.
            disableAutomaticContentInsets={Platform.OS === 'ios'}
            contentStyle={{ backgroundColor: colors.background }}
          >
            {renderIcon(icon)}
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
