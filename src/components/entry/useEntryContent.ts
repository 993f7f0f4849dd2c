import { useEntryMessages } from '@/src/context/workspace';
import type { AsyncValue } from '@/src/hooks/useAsyncValue';
import type { Inspection } from '@/src/sysex/inspection';
import { inspectMessages } from '@/src/sysex/inspectMessages';
import { listRepairs } from '@/src/sysex/repairs';
import type { Message } from '@/src/workspace/entities';

export interface EntryContent {
  messages: Message[];
  inspection: Inspection;
  /** The label of the Repair action, or null when no repair is defined for these messages. */
  repairLabel: string | null;
}

function analyzeMessages(messages: Message[]): EntryContent {
  const messageBytes = messages.map(({ bytes }) => bytes);
  const inspection = inspectMessages(messageBytes);
  const warningCodes = new Set(
    inspection.messages.flatMap(({ warnings }) => warnings.map(({ code }) => code)),
  );
  const canRepair = warningCodes.size > 0 && listRepairs(messageBytes).length > 0;
  const repairLabel = warningCodes.has('checksum') ? 'Repair checksum' : 'Repair';
  return { messages, inspection, repairLabel: canRepair ? repairLabel : null };
}

export function useEntryContent(entryId: string): AsyncValue<EntryContent> {
  const messages = useEntryMessages(entryId);
  return messages.status === 'ready' ? { status: 'ready', value: analyzeMessages(messages.value) } : messages;
}
