import type { ReviewLibrary } from '@/src/transfer/review/libraryRequests';
import type { ReviewSettings } from '@/src/transfer/review/reviewSession';
import type { Workspace } from './Workspace';

export function createReviewLibrary(workspace: Workspace): ReviewLibrary {
  const { store } = workspace;
  return {
    getEntry: (entryId) => store.getState().entriesById.get(entryId),
    getSendSet: (setId) => store.getState().sendSets.find(({ id }) => id === setId),
    loadMessages: (entryId) => workspace.loadMessages(entryId),
    loadReceipt: (receiptId) => workspace.loadReceipt(receiptId),
  };
}

export function createReviewSettings(workspace: Workspace): ReviewSettings {
  const { store } = workspace;
  return {
    getProfiles: () => store.getState().profiles,
    onProfilesChange: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.profiles !== previousState.profiles) listener();
      }),
    getSendChoices: () => store.getState().preferences.sendChoices,
    saveSendChoices: (sendChoices) => void workspace.updatePreferences({ sendChoices }),
  };
}
