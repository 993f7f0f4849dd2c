import { receiveSystemUrl } from '@/src/services/shortcuts/launchLinks';

export function redirectSystemPath(link: { path: string; initial: boolean }): string | Promise<string> {
  return receiveSystemUrl(link.path, link.initial);
}
