import { Stack } from 'expo-router';

import { SF_SYMBOLS } from './symbols';
import { ToolbarPill } from './ToolbarPill';
import type { ToolbarsProps } from './toolbarProps';

/** `Stack.Toolbar` turns its direct children into bar button items, so they cannot be wrapped in components. */
export function IosToolbars(props: ToolbarsProps) {
  const { navigationButton, leading, trailing, button, menu, pillMaxWidth } = props;
  return (
    <>
      <Stack.Toolbar placement="left">
        {navigationButton && (
          <Stack.Toolbar.Button
            icon={navigationButton.type === 'back' ? 'chevron.backward' : 'xmark'}
            accessibilityLabel={navigationButton.label}
            onPress={navigationButton.onPress}
          />
        )}
        {leading && (
          <Stack.Toolbar.View>
            <ToolbarPill maxWidth={pillMaxWidth}>{leading}</ToolbarPill>
          </Stack.Toolbar.View>
        )}
      </Stack.Toolbar>
      <Stack.Toolbar placement="right">
        {trailing && (
          <Stack.Toolbar.View>
            <ToolbarPill maxWidth={pillMaxWidth}>{trailing}</ToolbarPill>
          </Stack.Toolbar.View>
        )}
        {button && (
          <Stack.Toolbar.Button
            separateBackground
            icon={SF_SYMBOLS[button.icon]}
            accessibilityLabel={button.label}
            disabled={button.isDisabled}
            onPress={button.onPress}
          />
        )}
        {menu && (
          <Stack.Toolbar.Menu icon="ellipsis" accessibilityLabel={menu.label}>
            {menu.actions.map((action) => (
              <Stack.Toolbar.MenuAction
                key={action.label}
                icon={SF_SYMBOLS[action.icon]}
                subtitle={action.description}
                destructive={action.isDestructive}
                disabled={action.isDisabled}
                onPress={action.onPress}
              >
                {action.label}
              </Stack.Toolbar.MenuAction>
            ))}
          </Stack.Toolbar.Menu>
        )}
      </Stack.Toolbar>
    </>
  );
}
