import { useEffect, useEffectEvent, useState } from 'react';

export type AsyncValue<T> =
  { status: 'loading' } | { status: 'ready'; value: T } | { status: 'error'; error: unknown; retry(): void };

const LOADING = { status: 'loading' } as const;

/** Calls loadValue on mount and whenever key changes. A result for an earlier key is never returned. */
export function useAsyncValue<T>(key: unknown, loadValue: () => Promise<T>): AsyncValue<T> {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{ key: unknown; attempt: number; result: AsyncValue<T> } | null>(
    null,
  );
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: AsyncValue<T>): void => {
      if (isCurrent) setSettled({ key, attempt, result });
    };
    startLoading().then(
      (value) => storeResult({ status: 'ready', value }),
      (error: unknown) => storeResult({ status: 'error', error, retry: () => setAttempt(attempt + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, attempt]);

  return settled && settled.key === key && settled.attempt === attempt ? settled.result : LOADING;
}
