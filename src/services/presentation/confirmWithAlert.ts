import { Alert } from 'react-native';

import type { ConfirmationOptions } from '../types';

export function confirmWithAlert(options: ConfirmationOptions): Promise<boolean> {
  const { alternative } = options;
  return new Promise((resolve) => {
    function chooseAlternative() {
      resolve(false);
      alternative?.onPress();
    }

    Alert.alert(
      options.title,
      options.message,
      [
        ...(alternative ? [{ text: alternative.label, onPress: chooseAlternative }] : []),
        { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: options.confirmLabel,
          style: options.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
