import { Alert } from 'react-native';
import type { Confirmation } from './Confirmation';

/** Asks a yes-or-no question in the system dialog, and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false), userInterfaceStyle: 'dark' },
    );
  });
}
