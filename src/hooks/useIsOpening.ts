import { useEffect, useState } from 'react';

const OPENING_DURATION_MS = 200;

/** True for the first frames after mount, in which work on content outside the viewport would delay the screen. */
export function useIsOpening(): boolean {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), OPENING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOpening;
}
