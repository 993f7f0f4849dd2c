import type { RecognizedMessage } from '../descriptors/descriptor';
import { SYSEX_END } from '../framing/statusBytes';
import { formatCount } from '../quantities';
import { recognizeMessage } from '../registry';
import { isStepEnd, mapInSteps, runSteps, scaleSteps, type Steps } from '../steps';
import { hasVolcaOperatorMask } from '../transformations/volca';
import { repairMessage, type FixKind } from './messageRepair';

export interface ByteChange {
  messageIndex: number;
  /** Offset in the repaired message. */
  byteOffset: number;
  /** Null for an inserted byte. */
  before: number | null;
  after: number;
}

export interface Repair {
  /** `frame` changes no sound data. `high-bits` also clears bit 7 of data bytes. */
  kind: 'frame' | 'high-bits';
  /** For users, like `descriptions` and `cautions`. */
  title: string;
  /** One sentence for each kind of fix. */
  descriptions: string[];
  cautions: string[];
  changes: ByteChange[];
  /** All messages of the repaired entry. */
  messages: Uint8Array[];
}

const FIX_TEXTS: Record<FixKind, { title: string; action: string; caution?: string }> = {
  'high-bits': {
    title: 'Clear bit 7',
    action: 'Clears bit 7 of the data bytes above 7F',
    caution: 'These bytes may be damaged. The copy can be sent, but the sound may differ from the original.',
  },
  'missing-f7': { title: 'Add the missing F7', action: 'Adds the closing F7' },
  'missing-checksum': {
    title: 'Insert the missing checksum',
    action: 'Inserts the missing checksum byte',
    caution: 'Check the last patch name: a character that is missing from it looks like the same fault.',
  },
  'byte-count': { title: 'Correct the byte count', action: 'Corrects the byte count' },
  checksum: {
    title: 'Repair checksum',
    action: 'Recalculates the checksum',
    caution: 'A new checksum makes the instrument accept the data. It cannot restore a damaged value.',
  },
};

const VOLCA_CAUTION =
  'A voice that ends in 3F may be intact and made for a volca fm, where a real checksum can mute operators.';

/** Bytes are inserted only at the end of a message, or just before its F7. */
function appendChanges(
  changes: ByteChange[],
  messageIndex: number,
  original: Uint8Array,
  repaired: Uint8Array,
): void {
  const sharedEndLength = original[original.length - 1] === SYSEX_END ? 1 : 0;
  for (let byteOffset = 0; byteOffset < repaired.length - sharedEndLength; byteOffset++) {
    const before = byteOffset < original.length - sharedEndLength ? original[byteOffset] : null;
    const after = repaired[byteOffset];
    if (before !== after) changes.push({ messageIndex, byteOffset, before, after });
  }
}

function* buildRepair(originals: readonly RecognizedMessage[], kind: Repair['kind']): Steps<Repair | null> {
  const messageCounts = new Map<FixKind, number>();
  const cautions = new Set<string>();
  const changes: ByteChange[] = [];
  const messages = originals.map(({ bytes }) => bytes);
  for (const [messageIndex, original] of originals.entries()) {
    if (isStepEnd(messageIndex)) yield messageIndex / originals.length;
    const repaired = repairMessage(original, kind === 'high-bits');
    if (!repaired) continue;
    for (const fix of repaired.fixes) {
      messageCounts.set(fix, (messageCounts.get(fix) ?? 0) + 1);
      const caution =
        fix === 'checksum' && hasVolcaOperatorMask(original) ? VOLCA_CAUTION : FIX_TEXTS[fix].caution;
      if (caution) cautions.add(caution);
    }
    appendChanges(changes, messageIndex, original.bytes, repaired.bytes);
    messages[messageIndex] = repaired.bytes;
  }
  const fixes = [...messageCounts.keys()];
  if (fixes.length === 0 || (kind === 'high-bits' && !messageCounts.has('high-bits'))) return null;
  const mainFix = (['high-bits', 'checksum'] as const).find((fix) => messageCounts.has(fix)) ?? fixes[0];
  const descriptions = [...messageCounts].map(([fix, count]) =>
    originals.length > 1
      ? `${FIX_TEXTS[fix].action} in ${formatCount(count, 'message')}.`
      : `${FIX_TEXTS[fix].action}.`,
  );
  return { kind, title: FIX_TEXTS[mainFix].title, descriptions, cautions: [...cautions], changes, messages };
}

/** Like listRepairs, for a caller that pauses between steps. */
export function* listRepairsInSteps(messageBytes: readonly Uint8Array[]): Steps<Repair[]> {
  const messages = yield* scaleSteps(mapInSteps(messageBytes, recognizeMessage), 0, 0);
  const hasInvalidFraming = messages.some((message) => !message.isWellFramed);
  const repairs = [
    yield* scaleSteps(buildRepair(messages, 'frame'), 0, hasInvalidFraming ? 0.5 : 1),
    hasInvalidFraming ? yield* scaleSteps(buildRepair(messages, 'high-bits'), 0.5, 1) : null,
  ];
  return repairs.filter((repair) => repair !== null);
}

/** Lists the repairs that apply to an entry: at most one of each kind. The given messages are not modified. */
export function listRepairs(messageBytes: readonly Uint8Array[]): Repair[] {
  return runSteps(listRepairsInSteps(messageBytes));
}
