import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AndroidIconButton } from './AndroidIconButton';
import { DeviceMenu } from './DeviceMenu';
import { ToolbarPill } from './ToolbarPill';
import type { ToolbarsProps } from './toolbarProps';

/** `Stack.Toolbar.Menu` is not used: on Android it takes the header's colour and draws disabled actions as enabled. */
export function AndroidToolbars(props: ToolbarsProps) {
  const { navigationButton, leading, trailing, button, menu, tintColor, pillMaxWidth } = props;
  return (
    <>
      {(navigationButton ?? leading) && (
        <Stack.Toolbar placement="left" asChild>
          {navigationButton && (
            <AndroidIconButton
              icon={navigationButton.type === 'back' ? 'arrow-back' : 'close'}
              label={navigationButton.label}
              color={tintColor}
              onPress={navigationButton.onPress}
            />
          )}
          {leading && <ToolbarPill maxWidth={pillMaxWidth}>{leading}</ToolbarPill>}
        </Stack.Toolbar>
      )}
      {(trailing ?? button ?? menu) && (
        <Stack.Toolbar placement="right" asChild>
          <View style={styles.row}>
            {trailing && <ToolbarPill maxWidth={pillMaxWidth}>{trailing}</ToolbarPill>}
            {button && <AndroidIconButton {...button} color={tintColor} />}
            {menu && <DeviceMenu {...menu} tintColor={tintColor} />}
          </View>
        </Stack.Toolbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
