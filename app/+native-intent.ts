import { resolveSystemUrl } from '@/src/services/shortcuts/shortcutLinks';

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveSystemUrl(path);
}
