import { router } from 'expo-router';
import { openSheet } from '@/src/components/overlays/openSheet';
import { promptText } from '@/src/components/overlays/promptText';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import { createSubtask } from '@/src/sysex/task';
import { ComparedSide } from '@/src/workspace/comparison/ComparedSide';
import { createEntrySnapshot } from '@/src/workspace/comparison/sources';
import { MAX_NAME_LENGTH, type Entry, type NewMessage, type Snapshot } from '@/src/workspace/entities';
import { SnapshotMessagesForm, type SnapshotSelection } from './SnapshotMessagesForm';

type SnapshotContent = { entryIds: readonly string[] } | { messages: readonly NewMessage[]; name?: string };

const SHEET_TITLE = 'New snapshot';
const TASK_LABELS = { title: 'Saving the snapshot', failureMessage: 'The snapshot could not be saved.' };

function promptSnapshotName(initialValue: string): Promise<string | undefined> {
  return promptText({
    title: SHEET_TITLE,
    label: 'Snapshot name',
    confirmLabel: 'Save snapshot',
    hint: 'A snapshot keeps these bytes as they are now, to compare later.',
    maxLength: MAX_NAME_LENGTH,
    initialValue,
  });
}

/** Returns a function that asks for a name and saves a snapshot. It resolves to undefined if none was saved. */
export function useCreateSnapshot(): (content: SnapshotContent) => Promise<Snapshot | undefined> {
  const workspace = useWorkspace();
  const runTask = useRunTask();

  async function saveSelectedMessages(entry: Entry): Promise<Snapshot | undefined> {
    const loaded = await runTask({ ...TASK_LABELS, title: 'Reading the messages' }, async (task) => {
      const messages = await workspace.loadMessages(entry.id, createSubtask(task, 0, 0.5));
      return { messages, side: await ComparedSide.create(messages, createSubtask(task, 0.5, 1)) };
    });
    if (!loaded) return undefined;
    const selection = await openSheet<SnapshotSelection>({
      title: SHEET_TITLE,
      layout: 'list',
      renderContent: (close) => (
        <SnapshotMessagesForm initialName={entry.name} {...loaded} onSubmit={close} />
      ),
    });
    if (!selection) return undefined;
    return runTask(TASK_LABELS, (task) => workspace.createSnapshot(selection.name, selection.messages, task));
  }

  async function saveSnapshot(content: SnapshotContent): Promise<Snapshot | undefined> {
    if ('messages' in content) {
      const name = await promptSnapshotName(content.name ?? formatCount(content.messages.length, 'message'));
      if (name === undefined) return undefined;
      return runTask(TASK_LABELS, (task) => workspace.createSnapshot(name, content.messages, task));
    }
    const { entryIds } = content;
    const onlyEntry =
      entryIds.length === 1 ? workspace.store.getState().entriesById.get(entryIds[0]) : undefined;
    if (onlyEntry && onlyEntry.summary.messageCount > 1) return saveSelectedMessages(onlyEntry);
    const name = await promptSnapshotName(onlyEntry?.name ?? formatCount(entryIds.length, 'entry'));
    if (name === undefined) return undefined;
    return runTask(TASK_LABELS, (task) => createEntrySnapshot(workspace, name, entryIds, task));
  }

  return async (content) => {
    const snapshot = await saveSnapshot(content);
    if (snapshot) {
      showToast({
        kind: 'success',
        message: `Snapshot “${snapshot.name}” saved.`,
        action: { label: 'Snapshots', onPress: () => router.push('/snapshots', { withAnchor: true }) },
      });
    }
    return snapshot;
  };
}
