import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { TAB_ICONS } from '@/services/presentation/tabIcons';
import type { TabDefinition } from '@/services/types';
import { radii, spacing } from '@/theme';

const BAR_HEIGHT = 64;
const BAR_BOTTOM = 26;

export const TAB_BAR_INSET = BAR_HEIGHT + BAR_BOTTOM;

interface TabBarProps {
  tabs: TabDefinition[];
  selectedTab: TabDefinition | undefined;
  onSelect(tab: TabDefinition): void;
}

export function TabBar({ tabs, selectedTab, onSelect }: TabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.container}>
      <View role="tablist" style={styles.bar}>
        {tabs.map((tab) => {
          const isSelected = tab === selectedTab;
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <Touchable
              key={tab.routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[tab.icon].ionicon[isSelected ? 'selected' : 'default']} size={24} color={color} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={1}>
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  container: { position: 'absolute', bottom: BAR_BOTTOM, alignSelf: 'center' },
  bar: {
    width: 284,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.full,
    backgroundColor: colorScheme === 'dark' ? colors.surfaceStrong : colors.background,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.full },
  selectedTab: { backgroundColor: colorScheme === 'dark' ? colors.surfaceSelected : colors.surfaceStrong },
}));
