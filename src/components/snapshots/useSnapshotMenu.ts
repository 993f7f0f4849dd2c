import { router } from 'expo-router';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { openMenu } from '@/src/components/overlays/openMenu';
import { promptText } from '@/src/components/overlays/promptText';
import { useRunTask } from '@/src/context/foregroundTask';
import { useWorkspace } from '@/src/context/workspace';
import { createSubtask } from '@/src/sysex/task';
import { MAX_NAME_LENGTH, type Snapshot } from '@/src/workspace/entities';

export function useSnapshotMenu(): (snapshot: Snapshot) => Promise<void> {
  const workspace = useWorkspace();
  const runTask = useRunTask();

  async function renameSnapshot(snapshot: Snapshot): Promise<void> {
    const name = await promptText({
      title: 'Rename snapshot',
      label: 'Snapshot name',
      confirmLabel: 'Rename',
      initialValue: snapshot.name,
      maxLength: MAX_NAME_LENGTH,
    });
    if (name !== undefined) await workspace.renameSnapshot(snapshot.id, name);
  }

  async function copyToLibrary({ id, name }: Snapshot): Promise<void> {
    const entry = await runTask(
      { title: 'Copying to the library', failureMessage: 'The snapshot could not be copied.' },
      async (task) => {
        const messages = await workspace.loadSnapshotMessages(id, createSubtask(task, 0, 0.5));
        return workspace.addEntry({ name, origin: 'recovery', messages }, createSubtask(task, 0.5, 1));
      },
    );
    if (entry) router.push(getEntryHref(entry.id));
  }

  async function deleteSnapshot({ id, name }: Snapshot): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: 'Library entries stay as they are. Messages that only this snapshot holds are lost.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await workspace.deleteSnapshot(id);
  }

  return (snapshot) =>
    openMenu(snapshot.name, [
      { label: 'Rename', icon: 'edit', onPress: () => renameSnapshot(snapshot) },
      {
        label: 'Copy to library',
        detail: 'As a new entry, to inspect, export or send',
        icon: 'copy',
        onPress: () => copyToLibrary(snapshot),
      },
      { label: 'Delete', icon: 'delete', destructive: true, onPress: () => deleteSnapshot(snapshot) },
    ]);
}
