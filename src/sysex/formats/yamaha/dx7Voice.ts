import type { NameField, PatchKind } from '@/src/sysex/descriptors/descriptor';
import { encodeName } from '@/src/sysex/patches/names';
import { buildBulkMessage, DX_CHARSET } from './frame';
import { createParameterTable, listNumberedRows, repeatRows } from './parameterTable';

export const DX7_VOICE_FORMAT_BYTE = 0x00;
export const DX7_BANK_FORMAT_BYTE = 0x09;
export const PACKED_VOICE_LENGTH = 128;
export const BANK_VOICE_COUNT = 32;

const VCED_NAME: NameField = { offset: 145, length: 10, charset: DX_CHARSET };
export const DX7_PACKED_NAME: NameField = { ...VCED_NAME, offset: 118 };

export const DX7_PARAMETERS = createParameterTable([
  ...repeatRows(['OP6', 'OP5', 'OP4', 'OP3', 'OP2', 'OP1'], 17, [
    ...listNumberedRows('EG rate', 4, 99, 0),
    ...listNumberedRows('EG level', 4, 99, 4),
    ['break point', 99, 8],
    ['left depth', 99, 9],
    ['right depth', 99, 10],
    ['left curve', 3, 11, 0, 2],
    ['right curve', 3, 11, 2, 2],
    ['rate scaling', 7, 12, 0, 3],
    ['amplitude modulation sensitivity', 3, 13, 0, 2],
    ['velocity sensitivity', 7, 13, 2, 3],
    ['output level', 99, 14],
    ['frequency mode', 1, 15, 0, 1],
    ['coarse frequency', 31, 15, 1, 5],
    ['fine frequency', 99, 16],
    ['detune', 14, 12, 3, 4],
  ]),
  ...listNumberedRows('Pitch EG rate', 4, 99, 102),
  ...listNumberedRows('Pitch EG level', 4, 99, 106),
  ['Algorithm', 31, 110, 0, 5],
  ['Feedback', 7, 111, 0, 3],
  ['Oscillator key sync', 1, 111, 3, 1],
  ['LFO speed', 99, 112],
  ['LFO delay', 99, 113],
  ['LFO pitch depth', 99, 114],
  ['LFO amplitude depth', 99, 115],
  ['LFO key sync', 1, 116, 0, 1],
  ['LFO wave', 5, 116, 1, 3],
  ['Pitch modulation sensitivity', 7, 116, 4, 3],
  ['Transpose', 48, 117],
  ...listNumberedRows('Name character', 10, 127, 118),
]);

function packVoice(vced: Uint8Array): Uint8Array {
  return DX7_PARAMETERS.pack(vced, PACKED_VOICE_LENGTH);
}

/** VCED: 155 bytes, one per parameter. */
export const DX7_VOICE: PatchKind = {
  noun: 'voice',
  soundType: 'dx7-voice',
  name: VCED_NAME,
  getSoundBytes: (data) => data.slice(0, VCED_NAME.offset),
  getField: DX7_PARAMETERS.getField,
  fmVoice: { family: 'dx7', pack: packVoice, unpack: (data) => data.slice() },
};

/** VMEM: the 128 bytes of a bank slot. */
export const DX7_PACKED_VOICE: PatchKind = {
  noun: 'voice',
  soundType: 'dx7-voice',
  name: DX7_PACKED_NAME,
  getSoundBytes: (data) => DX7_PARAMETERS.unpack(data, VCED_NAME.offset),
  buildEditBuffer: ({ data }) => [buildBulkMessage(DX7_VOICE_FORMAT_BYTE, DX7_PARAMETERS.unpack(data))],
  getField: DX7_PARAMETERS.getPackedField,
  fmVoice: {
    family: 'dx7',
    pack: (data) => data.slice(0, PACKED_VOICE_LENGTH),
    unpack: DX7_PARAMETERS.unpack,
  },
};

export const INIT_VOICE_NAME = 'INIT VOICE';

/** Returns the packed voice that a DX7 creates with VOICE INIT: a sine wave from OP1. */
export function createDx7InitVoice(): Uint8Array {
  const envelope = [99, 99, 99, 99, 99, 99, 99, 0];
  const operators = [0, 0, 0, 0, 0, 99].flatMap((level) => [
    ...envelope,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    level,
    0,
    1,
    0,
    7,
  ]);
  const common = [99, 99, 99, 99, 50, 50, 50, 50, 0, 0, 1, 35, 0, 0, 0, 1, 0, 3, 24];
  return packVoice(Uint8Array.of(...operators, ...common, ...encodeName(VCED_NAME, INIT_VOICE_NAME)));
}
