import { BANK_VOICE_COUNT } from '@/src/sysex/formats/yamaha/dx7Voice';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import { getPackedVoice } from '@/src/sysex/patches/banks';
import { hasBadChecksum, hasDx7iiData } from '@/src/sysex/patches/patchContext';
import { formatCount } from '@/src/sysex/quantities';
import type { Task } from '@/src/sysex/task';
import { suggestCopyName } from '../createEntryCopy';
import type { BankDraft, BankDraftVoice, Entry } from '../entities';
import type { EntryActions } from '../Workspace';
import { createBankDraft, createDraftVoice } from './bankDraft';

type MessageSource = Pick<EntryActions, 'loadMessages'>;

export interface VoiceReference {
  entry: Entry;
  patchIndex: number;
}

export interface LoadedVoices {
  voices: BankDraftVoice[];
  /** For users: what was left out or is doubtful. Empty when every voice is an exact copy of verified data. */
  warning: string;
}

export interface LoadedDraft extends Pick<LoadedVoices, 'warning'> {
  draft: BankDraft;
}

interface CopiedVoice {
  /** Null when the voice is damaged or has a value that exceeds its packed bit field. */
  voice: BankDraftVoice | null;
  hasBadChecksum: boolean;
  hasDx7iiData: boolean;
}

function copyVoice(inspection: Inspection, patchIndex: number, sourceName: string | null): CopiedVoice {
  const patch = inspection.patches[patchIndex];
  const packedVoice = getPackedVoice(inspection, patchIndex);
  return {
    voice: packedVoice && createDraftVoice(packedVoice, sourceName),
    hasBadChecksum: hasBadChecksum(inspection, patch),
    hasDx7iiData: hasDx7iiData(inspection, patch),
  };
}

/** A saved bank has a valid checksum and only packed voices, so it cannot show these facts later. */
function formatWarning(copies: readonly CopiedVoice[]): string {
  const keptCopies = copies.filter(({ voice }) => voice !== null);
  const skippedCount = copies.length - keptCopies.length;
  return [
    skippedCount > 0 && `Left out ${formatCount(skippedCount, 'damaged voice')} that a bank cannot hold.`,
    keptCopies.some((copy) => copy.hasBadChecksum) &&
      'The source has a bad checksum, so a voice may be damaged.',
    keptCopies.some((copy) => copy.hasDx7iiData) && 'The extra DX7II settings are not copied.',
  ]
    .filter(Boolean)
    .join(' ');
}

async function inspectEntry(source: MessageSource, entry: Entry): Promise<Inspection> {
  return inspectMessages((await source.loadMessages(entry.id)).map((message) => message.bytes));
}

/** Copies voices out of their entries, in the order of `references`. Those that cannot be packed are skipped. */
export async function loadDraftVoices(
  source: MessageSource,
  references: readonly VoiceReference[],
  task: Task,
): Promise<LoadedVoices> {
  const inspections = new Map<string, Inspection>();
  const copies: CopiedVoice[] = [];
  for (const { entry, patchIndex } of references) {
    const inspection = inspections.get(entry.id) ?? (await inspectEntry(source, entry));
    inspections.set(entry.id, inspection);
    copies.push(copyVoice(inspection, patchIndex, entry.name));
    await task.reportProgress(copies.length, references.length);
  }
  return { voices: copies.flatMap(({ voice }) => voice ?? []), warning: formatWarning(copies) };
}

/** Returns one draft per bank of an entry, or per 32 single voices. The slot of a damaged voice stays empty. */
export async function loadEntryDrafts(source: MessageSource, entry: Entry): Promise<LoadedDraft[]> {
  const inspection = await inspectEntry(source, entry);
  const banks: { family: BankFamily; copies: CopiedVoice[] }[] = [];
  inspection.patches.forEach(({ location, slot }, patchIndex) => {
    const family = location.kind.fmVoice?.family;
    if (!family) return;
    const lastBank = banks[banks.length - 1];
    if (lastBank?.family !== family || lastBank.copies.length === BANK_VOICE_COUNT || slot === 0) {
      banks.push({ family, copies: [] });
    }
    // The draft's parent is the source, so only voices that are added later name theirs.
    banks[banks.length - 1].copies.push(copyVoice(inspection, patchIndex, null));
  });
  return banks
    .filter(({ copies }) => copies.some(({ voice }) => voice !== null))
    .map(({ family, copies }) => {
      const voices = copies.map(({ voice }) => voice);
      const name = suggestCopyName(entry.name, 'bank');
      return {
        draft: { ...createBankDraft(family, voices), name, parentId: entry.id },
        warning: formatWarning(copies),
      };
    });
}
