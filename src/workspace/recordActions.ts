import { countMessageBytes } from '@/src/sysex/quantities';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { pacingProfileSchema } from '@/src/transfer/types';
import type { ContentReference, NewMessage, SendSet, SendSetItem, Snapshot } from './entities';
import { normalizeName } from './entryFields';
import { bankDraftSchema, preferencesSchema, sendSetSchema } from './schemas';
import { loadOwnerMessages } from './storage/visitContent';
import type { NewSendSetItem, RecordActions } from './Workspace';
import type { WorkspaceCore } from './WorkspaceCore';

export function buildSnapshot(
  { id, name, createdAt }: Pick<Snapshot, 'id' | 'name' | 'createdAt'>,
  messages: readonly NewMessage[],
  reference: ContentReference,
): Snapshot {
  const byteCount = countMessageBytes(messages);
  return { id, name: normalizeName(name), createdAt, messageCount: messages.length, byteCount, ...reference };
}

// Each record passes its schema before it enters the state: the next launch would reset a document that fails it.
export function createRecordActions(core: WorkspaceCore): RecordActions {
  const buildSendSet = (fields: SendSet): SendSet =>
    sendSetSchema.parse({ ...fields, name: normalizeName(fields.name) });

  const buildItem = (item: NewSendSetItem): SendSetItem => ({
    id: core.createId(),
    entryId: item.entryId,
    destinationId: item.destinationId ?? null,
    deviceChannel: item.deviceChannel ?? null,
    programChange: item.programChange ?? null,
  });

  const actions: RecordActions = {
    async createSendSet({ name, items = [], defaultDestinationId = null }) {
      const sendSet = buildSendSet({
        id: core.createId(),
        name,
        items: items.map(buildItem),
        defaultDestinationId,
      });
      await core.updateData(({ sendSets }) => ({ sendSets: [...sendSets, sendSet] }));
      return sendSet;
    },

    updateSendSet: (setId, changes) =>
      core.updateData(({ sendSets }) => ({
        sendSets: sendSets.map((sendSet) =>
          sendSet.id === setId
            ? buildSendSet({
                ...sendSet,
                ...(typeof changes === 'function' ? changes(sendSet) : changes),
                id: setId,
              })
            : sendSet,
        ),
      })),

    addSendSetItems: (setId, newItems) =>
      actions.updateSendSet(setId, ({ items }) => ({ items: items.concat(newItems.map(buildItem)) })),

    deleteSendSet: (setId) =>
      core.updateData(({ sendSets }) => ({ sendSets: sendSets.filter(({ id }) => id !== setId) })),

    saveProfile: (profile) =>
      core.updateData(({ profiles }) => {
        const profilesByName = new Map(profiles.map((stored) => [stored.destinationName, stored]));
        profilesByName.set(profile.destinationName, pacingProfileSchema.parse(profile));
        return { profiles: [...profilesByName.values()] };
      }),

    deleteProfile: (destinationName) =>
      core.updateData(({ profiles }) => ({
        profiles: profiles.filter((profile) => profile.destinationName !== destinationName),
      })),

    async createSnapshot(name, messages, task = BLOCKING_TASK) {
      const snapshot = await core.withContent(async () => {
        const records = await core.content.addMessages(messages, task);
        const reference = await core.content.addMessageList(
          { messages: records, originalFile: null },
          messages,
        );
        const built = buildSnapshot(
          { id: core.createId(), name, createdAt: core.getTimestamp() },
          messages,
          reference,
        );
        core.setState({ snapshots: [built, ...core.getState().snapshots] });
        return built;
      });
      await core.saveState();
      return snapshot;
    },

    renameSnapshot: (snapshotId, name) =>
      core.updateData(({ snapshots }) => ({
        snapshots: snapshots.map((snapshot) =>
          snapshot.id === snapshotId ? { ...snapshot, name: normalizeName(name) } : snapshot,
        ),
      })),

    deleteSnapshot: (snapshotId) =>
      core.updateData(({ snapshots }) => ({ snapshots: snapshots.filter(({ id }) => id !== snapshotId) })),

    async loadSnapshotMessages(snapshotId, task = BLOCKING_TASK) {
      const snapshot = core.getState().snapshots.find(({ id }) => id === snapshotId);
      if (!snapshot) throw new Error(`No snapshot has snapshotId=${snapshotId}`);
      return core.withContent(() => loadOwnerMessages(core.content, snapshot, task));
    },

    saveBankDraft: (draft) => core.updateData(() => ({ bankDraft: draft && bankDraftSchema.parse(draft) })),

    updatePreferences: (changes) =>
      core.updateData(({ preferences }) => ({
        preferences: preferencesSchema.parse({
          ...preferences,
          ...(typeof changes === 'function' ? changes(preferences) : changes),
        }),
      })),
  };
  return actions;
}
