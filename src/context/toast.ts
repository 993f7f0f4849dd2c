import { create } from 'zustand';
import { announceMessage } from '@/src/services/announce';

export interface Toast {
  message: string;
  kind?: 'success' | 'error';
  action?: { label: string; onPress(): void };
}

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 12_000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** Shows a short message at the foot of the focused screen. An error stays until it is dismissed. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast });
  announceMessage(toast.message);
  if (toast.kind !== 'error') {
    dismissTimer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
  }
}
