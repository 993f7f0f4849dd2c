import { getPackedVoice } from '@/src/sysex/banks';
import { BANK_VOICE_COUNT } from '@/src/sysex/formats/yamaha/dx7Voice';
import type { Inspection } from '@/src/sysex/inspection';
import { inspectMessages } from '@/src/sysex/inspectMessages';
import type { BankFamily } from '@/src/sysex/summary';
import type { Task } from '@/src/sysex/task';

import type { BankDraft, BankDraftVoice, Entry } from '../entities';
import type { EntryActions } from '../Workspace';
import { createBankDraft, createDraftVoice } from './bankDraft';

type MessageSource = Pick<EntryActions, 'loadMessages'>;

export interface VoiceReference {
  entry: Entry;
  patchIndex: number;
}

export class UnpackableVoiceError extends Error {
  readonly voiceName: string;

  constructor(voiceName: string) {
    super(`Voice "${voiceName}" has a value that exceeds its packed bit field`);
    this.name = 'UnpackableVoiceError';
    this.voiceName = voiceName;
  }
}

async function inspectEntry(source: MessageSource, entry: Entry): Promise<Inspection> {
  return inspectMessages((await source.loadMessages(entry.id)).map((message) => message.bytes));
}

/** Copies voices out of their entries, in the order of `references`. Rejects with UnpackableVoiceError. */
export async function loadDraftVoices(
  source: MessageSource,
  references: readonly VoiceReference[],
  task: Task,
): Promise<BankDraftVoice[]> {
  const inspections = new Map<string, Inspection>();
  const voices: BankDraftVoice[] = [];
  for (const { entry, patchIndex } of references) {
    const inspection = inspections.get(entry.id) ?? (await inspectEntry(source, entry));
    inspections.set(entry.id, inspection);
    const packedVoice = getPackedVoice(inspection, patchIndex);
    if (!packedVoice) throw new UnpackableVoiceError(inspection.patches[patchIndex].name ?? '');
    voices.push(createDraftVoice(packedVoice, entry.name));
    await task.reportProgress(voices.length, references.length);
  }
  return voices;
}

/** Returns one draft per bank of an entry, or per 32 single voices. The slot of a damaged voice stays empty. */
export async function loadEntryDrafts(source: MessageSource, entry: Entry): Promise<BankDraft[]> {
  const inspection = await inspectEntry(source, entry);
  const banks: { family: BankFamily; voices: (BankDraftVoice | null)[] }[] = [];
  inspection.patches.forEach(({ location, slot }, patchIndex) => {
    const family = location.kind.fmVoice?.family;
    if (!family) return;
    const lastBank = banks[banks.length - 1];
    if (lastBank?.family !== family || lastBank.voices.length === BANK_VOICE_COUNT || slot === 0) {
      banks.push({ family, voices: [] });
    }
    const packedVoice = getPackedVoice(inspection, patchIndex);
    banks[banks.length - 1].voices.push(packedVoice && createDraftVoice(packedVoice, entry.name));
  });
  return banks
    .filter(({ voices }) => voices.some((voice) => voice !== null))
    .map(({ family, voices }) => ({
      ...createBankDraft(family, voices),
      name: `${entry.name} (rebuilt)`,
      parentId: entry.id,
    }));
}
