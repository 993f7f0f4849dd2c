import { useGoBack } from '@/src/components/navigation/useGoBack';

export const REVIEW_TITLE = 'Review transfer';

export function useCloseAction(): { label: string; icon: 'close'; onPress(): void } {
  return { label: 'Close', icon: 'close', onPress: useGoBack() };
}
