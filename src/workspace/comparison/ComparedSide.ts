import type { Dump, PatchLocation, RecognizedMessage } from '@/src/sysex/descriptors/descriptor';
import { getMessageLabel, visitDumps } from '@/src/sysex/inspection/dumps';
import { getFieldAt } from '@/src/sysex/inspection/fields';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { formatPatchSlot, getSegmentByteRange, readPatchName } from '@/src/sysex/patches/patchData';
import type { Task } from '@/src/sysex/task';
import type { Message } from '@/src/workspace/entities';

export type StoredMessage = Pick<Message, 'bytes' | 'sha256'>;

export interface ComparedPatch {
  index: number;
  slot: string;
  name: string | null;
}

export interface ComparedMessage extends StoredMessage {
  index: number;
  label: string;
  model: string | null;
}

interface DumpRecord {
  dump: Dump;
  firstPatchIndex: number;
}

/** One side of a comparison. It maps message bytes to patches and fields without inspecting unchanged dumps. */
export class ComparedSide {
  private readonly patchByIndex = new Map<number, ComparedPatch>();
  private lastInspection: { dump: Dump; inspection: Inspection } | null = null;

  private constructor(
    private readonly messages: readonly StoredMessage[],
    private readonly recognizedMessages: readonly RecognizedMessage[],
    private readonly dumpByMessageIndex: readonly DumpRecord[],
  ) {}

  static async create(messages: readonly StoredMessage[], task: Task): Promise<ComparedSide> {
    const dumpByMessageIndex: DumpRecord[] = [];
    let firstPatchIndex = 0;
    function addDump(dump: Dump): void {
      const record = { dump, firstPatchIndex };
      for (let count = 0; count < dump.messageCount; count++) dumpByMessageIndex.push(record);
      firstPatchIndex += dump.patches.length;
    }
    const messageBytes = messages.map(({ bytes }) => bytes);
    return new ComparedSide(messages, await visitDumps(messageBytes, addDump, task), dumpByMessageIndex);
  }

  describeMessage(index: number): ComparedMessage {
    const { bytes, sha256 } = this.messages[index];
    const message = this.recognizedMessages[index];
    const model = message.type?.model ?? message.format?.model ?? null;
    return { index, bytes, sha256, model, label: getMessageLabel(message) };
  }

  /** Lists the patches with data in `length` bytes from `offset`. A length of 0 is the position before `offset`. */
  listPatches(messageIndex: number, offset = 0, length = Infinity): ComparedPatch[] {
    const { dump, firstPatchIndex } = this.dumpByMessageIndex[messageIndex];
    const patches: ComparedPatch[] = [];
    dump.patches.forEach((location, index) => {
      const isOverlapping = location.segments.some((segment) => {
        if (segment.messageIndex !== messageIndex) return false;
        const { start, end } = getSegmentByteRange(segment);
        return start < offset + length && offset < end;
      });
      if (isOverlapping) patches.push(this.describePatch(location, firstPatchIndex + index));
    });
    return patches;
  }

  /** Names the fields of the first and last of `length` bytes: "OP6 EG rate 1 – OP6 EG rate 3". */
  getFieldName(messageIndex: number, offset: number, length: number): string | null {
    const { dump } = this.dumpByMessageIndex[messageIndex];
    if (this.lastInspection?.dump !== dump) {
      const dumpMessages = this.messages.slice(dump.startIndex, dump.startIndex + dump.messageCount);
      this.lastInspection = { dump, inspection: inspectMessages(dumpMessages.map(({ bytes }) => bytes)) };
    }
    const { inspection } = this.lastInspection;
    const [firstName, lastName] = [offset, offset + length - 1].map(
      (byteOffset) => getFieldAt(inspection, messageIndex - dump.startIndex, byteOffset)?.name,
    );
    if (firstName === undefined || lastName === undefined) return null;
    return firstName === lastName ? firstName : `${firstName} – ${lastName}`;
  }

  private describePatch(location: PatchLocation, index: number): ComparedPatch {
    let patch = this.patchByIndex.get(index);
    if (!patch) {
      patch = {
        index,
        slot: formatPatchSlot(location, index),
        name: readPatchName(this.recognizedMessages, location),
      };
      this.patchByIndex.set(index, patch);
    }
    return patch;
  }
}
