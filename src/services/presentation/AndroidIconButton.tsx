import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet } from 'react-native';

const BUTTON_SIZE = 48;

interface AndroidIconButtonProps {
  icon: keyof typeof Ionicons.glyphMap;
  label: string;
  color: string;
  isDisabled?: boolean;
  onPress(): unknown;
}

/** Has Material's size and the system's ripple. */
export function AndroidIconButton({ icon, label, color, isDisabled, onPress }: AndroidIconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      android_ripple={{ borderless: true, radius: BUTTON_SIZE / 2 }}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Ionicons aria-hidden name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.38 },
});
