import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Discards the second click of a double click when the first one closed its screen or sheet. A browser has no
 * transition, so that click would press whichever control appeared under the pointer.
 */
export function useDoubleClickGuard(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    let firstControl: Element | null = null;
    const filterClick = (event: MouseEvent): void => {
      if (event.detail <= 1) {
        firstControl = (event.target as Element).closest('[tabindex]');
      } else if (firstControl?.getClientRects().length === 0) {
        event.preventDefault();
        event.stopPropagation();
      }
    };
    window.addEventListener('click', filterClick, { capture: true });
    return () => window.removeEventListener('click', filterClick, { capture: true });
  }, []);
}
