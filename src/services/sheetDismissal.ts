import { Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 500;

let pendingDismissal = Promise.resolve();

export function recordSheetDismissal(): void {
  if (Platform.OS !== 'ios') return;
  pendingDismissal = new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/** UIKit ignores a document picker or share sheet that is presented while a form sheet is still closing. */
export function waitForSheetDismissal(): Promise<void> {
  return pendingDismissal;
}
