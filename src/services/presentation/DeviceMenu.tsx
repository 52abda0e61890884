import { MenuView, type MenuAction as NativeMenuAction, type MenuComponentRef } from '@expo/ui/community/menu';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

import type { MenuAction, MenuProps } from '../types';
import { AndroidIconButton } from './AndroidIconButton';
import { SF_SYMBOLS } from './symbols';
import { useSystemTheme } from './useSystemTheme';

function toNativeAction({ label, description, icon, isDestructive, isDisabled }: MenuAction): NativeMenuAction {
  return {
    id: label,
    title: description ? `${label}\n${description}` : label,
    image: SF_SYMBOLS[icon],
    // Android keeps a destructive action red while it is disabled.
    attributes: { destructive: isDestructive && !isDisabled, disabled: isDisabled },
  };
}

/** A SwiftUI menu or a Material dropdown menu. */
export function DeviceMenu({ label, title, actions, tintColor }: MenuProps & { tintColor?: string }) {
  const { colors, colorScheme } = useSystemTheme();
  const menuRef = useRef<MenuComponentRef>(null);
  const color = tintColor ?? colors.textSecondary;

  return (
    <MenuView
      ref={menuRef}
      title={title}
      colorScheme={colorScheme}
      actions={actions.map(toNativeAction)}
      onPressAction={({ nativeEvent }) => actions.find((action) => action.label === nativeEvent.event)?.onPress()}
    >
      {Platform.OS === 'android' ? (
        <AndroidIconButton
          icon="ellipsis-vertical"
          label={label}
          color={color}
          onPress={() => menuRef.current?.show()}
        />
      ) : (
        // SwiftUI handles the tap.
        <View accessible role="button" aria-label={label} style={styles.trigger}>
          <Ionicons name="ellipsis-horizontal" size={22} color={color} />
        </View>
      )}
    </MenuView>
  );
}

const styles = StyleSheet.create({
  trigger: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
