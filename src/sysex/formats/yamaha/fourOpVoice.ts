import type { NameField, PatchKind } from '@/src/sysex/descriptors/descriptor';
import { encodeName } from '@/src/sysex/patches/names';
import { INIT_VOICE_NAME, PACKED_VOICE_LENGTH } from './dx7Voice';
import { buildBulkMessage, DX_CHARSET } from './frame';
import { createParameterTable, listNumberedRows, repeatRows } from './parameterTable';

export const FOUR_OP_VOICE_FORMAT_BYTE = 0x03;
export const FOUR_OP_BANK_FORMAT_BYTE = 0x04;
export const ACED_TAG = '8976AE';
export const ACED2_TAG = '8023AE';
export const VCED_LENGTH = 93;
export const ACED_LENGTH = 23;
/** The leading bytes of ACED2: aftertouch pitch, amplitude, pitch bias and EG bias. */
export const AFTERTOUCH_LENGTH = 4;

const ACED2_LENGTH = 10;
const PACKED_AFTERTOUCH_OFFSET = 84;
/** No model uses the bytes of a bank slot from this offset on. */
const PACKED_UNUSED_OFFSET = 101;
const MAX_AFTERTOUCH = [99, 99, 100, 99];
const NEUTRAL_AFTERTOUCH = [0, 0, 50, 0];
const OPERATORS = ['OP4', 'OP2', 'OP3', 'OP1'];
const VCED_NAME: NameField = { offset: 77, length: 10, charset: DX_CHARSET };
export const FOUR_OP_PACKED_NAME: NameField = { ...VCED_NAME, offset: 57 };

/** VCED followed by ACED. */
const PARAMETERS = createParameterTable([
  ...repeatRows(OPERATORS, 10, [
    ['attack rate', 31, 0, 0, 5],
    ['decay 1 rate', 31, 1, 0, 5],
    ['decay 2 rate', 31, 2, 0, 5],
    ['release rate', 15, 3, 0, 4],
    ['decay 1 level', 15, 4, 0, 4],
    ['level scaling', 99, 5],
    ['rate scaling', 3, 9, 3, 2],
    ['EG bias sensitivity', 7, 6, 3, 3],
    ['amplitude modulation enable', 1, 6, 6, 1],
    ['velocity sensitivity', 7, 6, 0, 3],
    ['output level', 99, 7],
    ['coarse frequency', 63, 8, 0, 6],
    ['detune', 6, 9, 0, 3],
  ]),
  ['Algorithm', 7, 40, 0, 3],
  ['Feedback', 7, 40, 3, 3],
  ['LFO speed', 99, 41],
  ['LFO delay', 99, 42],
  ['LFO pitch depth', 99, 43],
  ['LFO amplitude depth', 99, 44],
  ['LFO sync', 1, 40, 6, 1],
  ['LFO wave', 3, 45, 0, 2],
  ['Pitch modulation sensitivity', 7, 45, 4, 3],
  ['Amplitude modulation sensitivity', 3, 45, 2, 2],
  ['Transpose', 48, 46, 0, 6],
  ['Mono', 1, 48, 3, 1],
  ['Pitch bend range', 12, 47, 0, 4],
  ['Portamento mode', 1, 48, 0, 1],
  ['Portamento time', 99, 49],
  ['Foot volume', 99, 50],
  ['Sustain switch', 1, 48, 2, 1],
  ['Portamento switch', 1, 48, 1, 1],
  ['Chorus', 1, 48, 4, 1],
  ['Wheel pitch', 99, 51],
  ['Wheel amplitude', 99, 52],
  ['Breath pitch', 99, 53],
  ['Breath amplitude', 99, 54],
  ['Breath pitch bias', 99, 55],
  ['Breath EG bias', 99, 56],
  ...listNumberedRows('Name character', 10, 127, 57),
  ...listNumberedRows('Pitch EG rate', 3, 99, 67),
  ...listNumberedRows('Pitch EG level', 3, 99, 70),
  ...repeatRows(OPERATORS, 2, [
    ['fixed frequency', 1, 73, 3, 1],
    ['fixed range', 7, 73, 0, 3],
    ['fine frequency', 15, 74, 0, 4],
    ['waveform', 7, 74, 4, 3],
    ['EG shift', 3, 73, 4, 2],
  ]),
  ['Reverb rate', 7, 81, 0, 3],
  ['Foot pitch', 99, 82],
  ['Foot amplitude', 99, 83],
]);

/** Packs VCED, ACED and, when they follow, the aftertouch bytes of ACED2. */
function packVoice(values: Uint8Array): Uint8Array {
  const packed = PARAMETERS.pack(values, PACKED_VOICE_LENGTH);
  if (values.length > PARAMETERS.length) {
    const [pitch, amplitude, pitchBias, egBias] = values.subarray(PARAMETERS.length);
    // A bank stores the neutral pitch bias, 50, as 0.
    const rotatedBias = pitchBias >= 50 ? pitchBias - 50 : pitchBias + 51;
    packed.set([pitch, amplitude, rotatedBias, egBias], PACKED_AFTERTOUCH_OFFSET);
  }
  return packed;
}

/**
 * Returns the aftertouch bytes of ACED2, or null when they are neutral. A bank of an earlier model may hold
 * unrelated data there, which shows as a value out of range or as a non-zero unused byte.
 */
function unpackAftertouch(packed: Uint8Array): number[] | null {
  const values = packed.subarray(PACKED_AFTERTOUCH_OFFSET, PACKED_AFTERTOUCH_OFFSET + AFTERTOUCH_LENGTH);
  if (!values.some(Boolean) || packed.subarray(PACKED_UNUSED_OFFSET).some(Boolean)) return null;
  if (values.some((value, index) => value > MAX_AFTERTOUCH[index])) return null;
  const [pitch, amplitude, rotatedBias, egBias] = values;
  return [pitch, amplitude, rotatedBias > 50 ? rotatedBias - 51 : rotatedBias + 50, egBias];
}

/** Neutral aftertouch values are left out, so that a voice equals the same voice without ACED2. */
function getUnpackedSoundBytes(values: Uint8Array): Uint8Array {
  const isNeutral = values
    .subarray(PARAMETERS.length)
    .every((value, index) => value === NEUTRAL_AFTERTOUCH[index]);
  const sound = values.slice(0, isNeutral ? PARAMETERS.length : values.length);
  return sound.fill(0, VCED_NAME.offset, VCED_NAME.offset + VCED_NAME.length);
}

/** VCED, ACED and the optional aftertouch bytes, concatenated. */
export const FOUR_OP_VOICE: PatchKind = {
  noun: 'voice',
  soundType: 'four-op-voice',
  name: VCED_NAME,
  getSoundBytes: getUnpackedSoundBytes,
  getField: PARAMETERS.getField,
  fmVoice: { family: 'four-op', pack: packVoice, unpack: (data) => data.slice(0, PARAMETERS.length) },
};

/** VMEM: the 128 bytes of a bank slot. */
export const FOUR_OP_PACKED_VOICE: PatchKind = {
  noun: 'voice',
  soundType: 'four-op-voice',
  name: FOUR_OP_PACKED_NAME,
  getSoundBytes(data) {
    const values = PARAMETERS.unpack(data);
    const aftertouch = unpackAftertouch(data);
    return getUnpackedSoundBytes(aftertouch ? Uint8Array.of(...values, ...aftertouch) : values);
  },
  // A bank does not identify its model. A model ignores the additional data that it does not know.
  buildEditBuffer({ data }) {
    const values = PARAMETERS.unpack(data);
    const aftertouch = unpackAftertouch(data);
    const aced2 =
      aftertouch && Uint8Array.from({ length: ACED2_LENGTH }, (_, index) => aftertouch[index] ?? 0);
    return [
      ...(aced2 ? [buildBulkMessage(ACED2_TAG, aced2)] : []),
      buildBulkMessage(ACED_TAG, values.subarray(VCED_LENGTH)),
      buildBulkMessage(FOUR_OP_VOICE_FORMAT_BYTE, values.subarray(0, VCED_LENGTH)),
    ];
  },
  getField: PARAMETERS.getPackedField,
  fmVoice: { family: 'four-op', pack: (data) => data.slice(), unpack: PARAMETERS.unpack },
};

/** Returns the packed initial voice of a DX100: a sine wave from OP1. */
export function createFourOpInitVoice(): Uint8Array {
  const operators = [0, 0, 0, 90].flatMap((level) => [31, 31, 0, 15, 15, 0, 0, 0, 0, 0, level, 4, 3]);
  const common = [0, 0, 35, 0, 0, 0, 0, 2, 6, 0, 24, 0, 4, 0, 0, 99, 1, 0, 0, 50, 0, 0, 0, 50, 0];
  const pitchEnvelope = [99, 99, 99, 50, 50, 50];
  const values = new Uint8Array(PARAMETERS.length);
  values.set([...operators, ...common, ...encodeName(VCED_NAME, INIT_VOICE_NAME), ...pitchEnvelope]);
  return packVoice(values);
}
