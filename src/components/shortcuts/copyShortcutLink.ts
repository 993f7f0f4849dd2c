import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { showToast } from '@/src/context/toast';
import { getShortcutPath, LINK_PREFIX, type ShortcutTarget } from '@/src/services/shortcuts/shortcutLinks';

/** Copies a link to target and shows a toast. A browser has its own library, so there the link is a web address. */
export async function copyShortcutLink(target: ShortcutTarget): Promise<void> {
  const prefix = Platform.OS === 'web' ? `${window.location.origin}/` : LINK_PREFIX;
  const link = prefix + getShortcutPath(target).slice(1);
  const isCopied = await setStringAsync(link).catch(() => false);
  if (!isCopied) showToast({ kind: 'error', message: `Couldn’t copy the link. It is ${link}` });
  else if (target.type === 'sendSet')
    showToast({ message: 'Link copied. It opens Review and never sends by itself.' });
  else showToast({ message: 'Link copied.' });
}
