import { createSubtask, type Task } from '@/src/sysex/task';
import type { Entry, Message, Snapshot } from '@/src/workspace/entities';
import type { Workspace } from '@/src/workspace/Workspace';
import type { ComparisonSource } from './changeReport';
import { compareMessages, type Comparison } from './compareMessages';

export function getSnapshotSource({
  id,
  name,
  createdAt,
  messageCount,
  byteCount,
}: Snapshot): ComparisonSource {
  return { type: 'snapshot', id, name, createdAt, messageCount, byteCount };
}

export function getEntrySource({ id, name, createdAt, summary }: Entry): ComparisonSource {
  return {
    type: 'entry',
    id,
    name,
    createdAt,
    messageCount: summary.messageCount,
    byteCount: summary.byteCount,
  };
}

export async function compareSources(
  workspace: Workspace,
  before: ComparisonSource,
  after: ComparisonSource,
  task: Task,
): Promise<Comparison> {
  const loadMessages = ({ type, id }: ComparisonSource, subtask: Task): Promise<Message[]> =>
    type === 'snapshot' ? workspace.loadSnapshotMessages(id, subtask) : workspace.loadMessages(id, subtask);
  const beforeMessages = await loadMessages(before, createSubtask(task, 0, 0.25));
  const afterMessages = await loadMessages(after, createSubtask(task, 0.25, 0.5));
  return compareMessages(beforeMessages, afterMessages, createSubtask(task, 0.5, 1));
}

/** Creates a snapshot of all messages of the entries, in the order of entryIds. Rejects if one is unreadable. */
export async function createEntrySnapshot(
  workspace: Workspace,
  name: string,
  entryIds: readonly string[],
  task: Task,
): Promise<Snapshot> {
  const messagesByEntryId = new Map<string, Message[]>();
  const unreadableIds = await workspace.visitEntryMessages(
    entryIds,
    (entry, messages) => void messagesByEntryId.set(entry.id, messages),
    createSubtask(task, 0, 0.5),
  );
  if (unreadableIds.length > 0) throw new Error(`The messages of entry ${unreadableIds[0]} are unreadable`);
  const messages = entryIds.flatMap((entryId) => messagesByEntryId.get(entryId) ?? []);
  return workspace.createSnapshot(name, messages, createSubtask(task, 0.5, 1));
}
