import { useServices } from '@/src/context/services';
import { useEntry, useWorkspace } from '@/src/context/workspace';
import { type AsyncValue, useAsyncValue } from '@/src/hooks/useAsyncValue';
import { createTask } from '@/src/services/createTask';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { inspectInSlices } from '@/src/sysex/inspection/inspectMessages';
import { listRepairs } from '@/src/sysex/repair/repairs';
import type { Task } from '@/src/sysex/task';
import type { Message } from '@/src/workspace/entities';

export interface EntryContent {
  messages: Message[];
  inspection: Inspection;
  /** The label of the Repair action, or null when no repair is defined for these messages. */
  repairLabel: string | null;
}

async function analyzeMessages(messages: Message[], task: Task): Promise<EntryContent> {
  const inspection = await inspectInSlices(
    messages.map(({ bytes }) => bytes),
    task,
  );
  const repairableMessage = inspection.messages.find(
    ({ bytes, warnings }) => warnings.length > 0 && listRepairs([bytes]).length > 0,
  );
  if (!repairableMessage) return { messages, inspection, repairLabel: null };
  const repairLabel = repairableMessage.checksum === 'invalid' ? 'Repair checksum' : 'Repair';
  return { messages, inspection, repairLabel };
}

/** Loads an entry's messages and inspects them in time slices. */
export function useEntryContent(entryId: string): AsyncValue<EntryContent> {
  const { clock } = useServices();
  const workspace = useWorkspace();
  const contentHash = useEntry(entryId)?.contentHash;
  return useAsyncValue(`${entryId} ${contentHash}`, async () =>
    analyzeMessages(await workspace.loadMessages(entryId), createTask(clock)),
  );
}
