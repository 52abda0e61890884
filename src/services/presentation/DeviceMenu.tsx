import { MenuView, type MenuAction as NativeMenuAction, type MenuComponentRef } from '@expo/ui/community/menu';
import { useRef } from 'react';

import type { MenuAction, MenuProps } from '../types';
import { AndroidIconButton } from './AndroidIconButton';
import { getMenuActionTitle } from './getMenuActionTitle';
import { useSystemTheme } from './useSystemTheme';

function toNativeAction(action: MenuAction): NativeMenuAction {
  const { label, isDestructive, isDisabled } = action;
  return {
    id: label,
    title: getMenuActionTitle(action),
    // Android keeps a destructive action red while it is disabled.
    attributes: { destructive: isDestructive && !isDisabled, disabled: isDisabled },
  };
}

/** A Material dropdown menu, which has no title. iOS has DeviceMenu.ios.tsx. */
export function DeviceMenu({ label, actions, tintColor }: MenuProps & { tintColor?: string }) {
  const { colors, colorScheme } = useSystemTheme();
  const menuRef = useRef<MenuComponentRef>(null);

  return (
    <MenuView
      ref={menuRef}
      colorScheme={colorScheme}
      actions={actions.map(toNativeAction)}
      onPressAction={({ nativeEvent }) => actions.find((action) => action.label === nativeEvent.event)?.onPress()}
    >
      <AndroidIconButton
        icon="ellipsis-vertical"
        label={label}
        color={tintColor ?? colors.textSecondary}
        onPress={() => menuRef.current?.show()}
      />
    </MenuView>
  );
}
