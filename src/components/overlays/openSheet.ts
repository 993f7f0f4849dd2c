import { router } from 'expo-router';
import { Platform } from 'react-native';
import { addSheet, type SheetOptions } from '@/src/context/sheets';

/** UIKit ignores a picker, share sheet or alert that is presented while a sheet is still closing. */
const IOS_DISMISSAL_DURATION_MS = 500;

/** Opens a form sheet, and resolves to the value passed to close(), or to undefined when it is dismissed. */
export async function openSheet<T>(options: SheetOptions<T>): Promise<T | undefined> {
  const { id, result } = addSheet(options);
  if (Platform.OS !== 'web')
    router.push({ pathname: '/sheet', params: { id, layout: options.layout ?? 'form' } });
  const value = await result;
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  return value;
}
