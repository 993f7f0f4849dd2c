import { create } from 'zustand';
import { announceMessage } from '@/src/services/announce';
import type { PendingUndo } from '@/src/workspace/Workspace';

interface Toast {
  message: string;
  kind?: 'success' | 'warning' | 'error';
  action?: { label: string; onPress(): void };
  /** Called when the toast expires, is dismissed or is replaced; after action.onPress if that was pressed. */
  onClose?(): void;
}

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 12_000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.onClose?.();
}

/** Shows a short message at the foot of the focused screen. An error stays until it is dismissed. */
export function showToast(toast: Toast): void {
  dismissToast();
  useToastStore.setState({ toast });
  announceMessage(toast.message);
  if (toast.kind !== 'error') {
    dismissTimer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
  }
}

export function pressToastAction(toast: Toast): void {
  toast.action?.onPress();
  if (useToastStore.getState().toast === toast) dismissToast();
}

/** Offers Undo for as long as the toast is visible. */
export function showUndoToast(message: string, pendingUndo: PendingUndo): void {
  showToast({ message, action: { label: 'Undo', onPress: pendingUndo.undo }, onClose: pendingUndo.release });
}
