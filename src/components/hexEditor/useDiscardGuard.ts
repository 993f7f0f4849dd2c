import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { confirmAction } from '@/src/components/overlays/confirmAction';

/** While hasEdits is true, asks before the screen closes, and in a browser before the page unloads. */
export function useDiscardGuard(hasEdits: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasEdits, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Discard your edits?',
      message: 'They have not been saved as a copy.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasEdits || Platform.OS !== 'web') return;
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasEdits]);
}
