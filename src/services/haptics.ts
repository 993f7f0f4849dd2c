import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const PATTERNS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  confirm: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(pattern: keyof typeof PATTERNS): void {
  // A device without a vibration motor rejects; the action that asked for feedback is unaffected.
  if (Platform.OS !== 'web') PATTERNS[pattern]().catch(() => undefined);
}
