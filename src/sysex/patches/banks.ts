import type { NameField, PatchKind } from '../descriptors/descriptor';
import {
  BANK_VOICE_COUNT,
  createDx7InitVoice,
  DX7_BANK_FORMAT_BYTE,
  DX7_PACKED_NAME,
  DX7_PACKED_VOICE,
  PACKED_VOICE_LENGTH,
} from '../formats/yamaha/dx7Voice';
import {
  createFourOpInitVoice,
  FOUR_OP_BANK_FORMAT_BYTE,
  FOUR_OP_PACKED_NAME,
  FOUR_OP_PACKED_VOICE,
} from '../formats/yamaha/fourOpVoice';
import { buildBulkMessage } from '../formats/yamaha/frame';
import { findStatusByte } from '../framing/statusBytes';
import type { Inspection } from '../inspection/inspection';
import type { BankFamily } from '../inspection/summary';
import { decodeName } from './names';
import { readSegments } from './patchData';

interface BankLayout {
  formatByte: number;
  kind: PatchKind;
  name: NameField;
  createInitVoice(): Uint8Array;
}

const BANK_LAYOUTS: Record<BankFamily, BankLayout> = {
  dx7: {
    formatByte: DX7_BANK_FORMAT_BYTE,
    kind: DX7_PACKED_VOICE,
    name: DX7_PACKED_NAME,
    createInitVoice: createDx7InitVoice,
  },
  'four-op': {
    formatByte: FOUR_OP_BANK_FORMAT_BYTE,
    kind: FOUR_OP_PACKED_VOICE,
    name: FOUR_OP_PACKED_NAME,
    createInitVoice: createFourOpInitVoice,
  },
};

export interface PackedVoice {
  family: BankFamily;
  /** The 128 bytes of a bank slot. Those of a voice from a bank are unchanged, unused bits included. */
  bytes: Uint8Array;
}

/** Returns null unless the patch is an intact DX7 or 4-operator voice whose values fit the bit fields of a bank. */
export function getPackedVoice(inspection: Inspection, patchIndex: number): PackedVoice | null {
  const { location, capabilities } = inspection.patches[patchIndex];
  const form = location.kind.fmVoice;
  if (!form || !capabilities.canCompare) return null;
  const data = readSegments(inspection.messages, location.segments);
  const bytes = form.pack(data);
  const storedValues = BANK_LAYOUTS[form.family].kind.fmVoice?.unpack(bytes);
  const isLossless = form.unpack(data).every((value, index) => value === storedValues?.[index]);
  return isLossless ? { family: form.family, bytes } : null;
}

/** Returns the packed INIT VOICE of a family. */
export function createInitVoice(family: BankFamily): Uint8Array {
  return BANK_LAYOUTS[family].createInitVoice();
}

export function readPackedVoiceName(family: BankFamily, packedVoice: Uint8Array): string {
  const field = BANK_LAYOUTS[family].name;
  return decodeName(packedVoice, field.offset, field);
}

/** Builds a bank message on channel 1 from 32 packed voices, which are copied unchanged. */
export function assembleBank(family: BankFamily, packedVoices: readonly Uint8Array[]): Uint8Array {
  if (packedVoices.length !== BANK_VOICE_COUNT) {
    throw new RangeError(
      `packedVoices must have ${BANK_VOICE_COUNT} elements, received ${packedVoices.length}`,
    );
  }
  const data = new Uint8Array(BANK_VOICE_COUNT * PACKED_VOICE_LENGTH);
  packedVoices.forEach((voice, slotIndex) => {
    if (voice.length !== PACKED_VOICE_LENGTH || findStatusByte(voice, 0, voice.length) < voice.length) {
      throw new RangeError(`packedVoices[${slotIndex}] must be ${PACKED_VOICE_LENGTH} bytes below 0x80`);
    }
    data.set(voice, slotIndex * PACKED_VOICE_LENGTH);
  });
  return buildBulkMessage(BANK_LAYOUTS[family].formatByte, data);
}
