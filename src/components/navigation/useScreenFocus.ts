import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

function isDisplayed(element: Element | null): boolean {
  return element !== null && element !== document.body && element.getClientRects().length > 0;
}

/**
 * Browser only. When navigation hides the focused element, moves the keyboard focus to the control that last had
 * it on this screen, or else to the view with the returned ref.
 */
export function useScreenFocus(): RefObject<View | null> {
  const isFocused = useIsFocused();
  const defaultTargetRef = useRef<View>(null);
  const lastControlRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    const frameId = requestAnimationFrame(() => {
      if (isDisplayed(document.activeElement)) return;
      if (isDisplayed(lastControlRef.current)) lastControlRef.current?.focus({ preventScroll: true });
      else defaultTargetRef.current?.focus();
    });
    const recordControl = (event: FocusEvent): void => {
      const control = event.target as HTMLElement;
      // Focusing a text field would open the on-screen keyboard.
      if (control.matches(':is(main, header) :not(input, textarea)')) lastControlRef.current = control;
    };
    document.addEventListener('focusin', recordControl);
    return () => {
      cancelAnimationFrame(frameId);
      document.removeEventListener('focusin', recordControl);
    };
  }, [isFocused]);

  return defaultTargetRef;
}
