import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/src/context/services';

const SAVE_DELAY_MS = 400;

interface AutosavedTextProps {
  value: string;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Returns TextInput props that save after a pause in typing, on blur, on unmount and on backgrounding. */
export function useAutosavedText(savedText: string, saveText: (text: string) => void): AutosavedTextProps {
  const { lifecycle } = useServices();
  const [draft, setDraft] = useState<string | null>(null);

  function saveDraft(): void {
    if (draft !== null && draft !== savedText) saveText(draft);
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => {
    const unsubscribe = lifecycle.onChange(() => saveLatestDraft());
    return () => {
      unsubscribe();
      saveLatestDraft();
    };
  }, [lifecycle]);

  return {
    value: draft ?? savedText,
    onChangeText: setDraft,
    onBlur() {
      saveDraft();
      setDraft(null);
    },
  };
}
