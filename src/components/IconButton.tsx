import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ControlBackground, getControlForeground, type ControlVariant } from './ControlBackground';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  variant?: ControlVariant;
  /** Makes the button a switch, which is drawn as `primary` while it is on. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, variant = 'surface', isChecked, ...touchableProps }: IconButtonProps) {
  const { isDisabled } = touchableProps;
  const shownVariant = isChecked ? 'primary' : variant;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      {...touchableProps}
    >
      <ControlBackground variant={shownVariant} isDisabled={isDisabled}>
        <View style={isDisabled && variant !== 'overlay' && styles.disabledIcon}>
          <Icon name={icon} color={getControlForeground(shownVariant, isDisabled)} />
        </View>
      </ControlBackground>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The disabled colour alone equals that of an enabled `plain` button.
  disabledIcon: { opacity: 0.4 },
});
