import { router } from 'expo-router';
import { Keyboard, Platform } from 'react-native';
import { addSheet, type SheetOptions } from '@/src/context/sheets';

/** Opens a form sheet, and resolves to the value passed to close(), or to undefined when it is dismissed. */
export function openSheet<T>(options: SheetOptions<T>): Promise<T | undefined> {
  const { id, result } = addSheet(options);
  if (Platform.OS !== 'web') {
    // A focused field on the screen below would keep the keyboard in front of the sheet.
    Keyboard.dismiss();
    router.push({ pathname: '/sheet', params: { id, layout: options.layout ?? 'form' } });
  }
  return result;
}
