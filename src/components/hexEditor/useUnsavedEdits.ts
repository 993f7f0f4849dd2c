import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useGoBack } from '@/src/components/navigation/useGoBack';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { showToast } from '@/src/context/toast';
import { setUnloadGuard } from '@/src/services/unloadGuard';
import type { EditorState } from '@/src/sysex/editor/editorState';

const IS_BROWSER = Platform.OS === 'web';
const draftsByEntryId = new Map<string, EditorState>();

function setDraft(entryId: string, draft: EditorState | null): void {
  if (draft) draftsByEntryId.set(entryId, draft);
  else draftsByEntryId.delete(entryId);
  setUnloadGuard('hex-edits', draftsByEntryId.size > 0);
}

export function getDraft(entryId: string): EditorState | undefined {
  return draftsByEntryId.get(entryId);
}

function offerDraft(entryId: string): void {
  if (!draftsByEntryId.has(entryId)) return;
  showToast({
    message: 'Your edits are not saved yet.',
    action: { label: 'Keep editing', onPress: () => router.push(`/hex/${entryId}`) },
  });
}

async function confirmDiscard(entryId: string): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: 'Discard your edits?',
    message: 'They have not been saved as a copy.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
  if (isConfirmed) setDraft(entryId, null);
  return isConfirmed;
}

/**
 * Asks before draft is discarded, and returns the function that closes the editor. A browser's Back button
 * cannot be intercepted, so there the draft stays in memory and the editor resumes it.
 */
export function useUnsavedEdits(entryId: string, draft: EditorState | null): () => Promise<void> {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const hasDraft = draft !== null;

  useEffect(() => setDraft(entryId, draft), [entryId, draft]);
  useEffect(() => () => offerDraft(entryId), [entryId]);
  usePreventRemove(hasDraft && !IS_BROWSER, async ({ data }) => {
    if (await confirmDiscard(entryId)) navigation.dispatch(data.action);
  });

  return async () => {
    if (!hasDraft || !IS_BROWSER || (await confirmDiscard(entryId))) goBack();
  };
}
