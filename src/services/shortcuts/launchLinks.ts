import { getLinkingURL } from 'expo-linking';
import { resolveSystemUrl } from './shortcutLinks';

/** Leaves the router time to subscribe to link events. */
const MISSED_LINK_DELAY_MS = 300;

const receivedUrls = new Set<string>();
const pendingCallbacks: (() => void)[] = [];
let isNavigatorMounted = false;

/** Returns the route for url. The router drops a link event while no navigator is mounted, so that one waits. */
export function receiveSystemUrl(url: string, isInitial: boolean): string | Promise<string> {
  receivedUrls.add(url);
  const route = resolveSystemUrl(url);
  if (isInitial || isNavigatorMounted) return route;
  return new Promise((resolve) => pendingCallbacks.push(() => resolve(route)));
}

/**
 * Records that the navigator is mounted, until the returned function is called. openRoute gets a link that the
 * router missed: one that arrived during its first render, as an App Intent's can, or an Android launch URL
 * that took longer than its 150 ms timeout.
 */
export function registerNavigator(openRoute: (route: string) => void): () => void {
  isNavigatorMounted = true;
  for (const callback of pendingCallbacks.splice(0)) callback();
  const timer = setTimeout(() => {
    const url = getLinkingURL();
    if (!url || receivedUrls.has(url)) return;
    receivedUrls.add(url);
    openRoute(resolveSystemUrl(url));
  }, MISSED_LINK_DELAY_MS);
  return () => {
    isNavigatorMounted = false;
    clearTimeout(timer);
  };
}
