import type { NameField, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import {
  BANK_GAP,
  buildBulkMessage,
  defineBulkRequest,
  defineBulkType,
  DX_CHARSET,
  YAMAHA_FORMAT_DEFAULTS,
} from './frame';
import { createParameterTable, listNumberedRows, repeatRows } from './parameterTable';

const PCED_TAG = '8976PE';
const PMEM_TAG = '8976PM';
const PCED_NAME: NameField = { offset: 100, length: 10, charset: DX_CHARSET };
const INSTRUMENTS = Array.from({ length: 8 }, (_, index) => `Instrument ${index + 1}`);

const PARAMETERS = createParameterTable([
  ...repeatRows(INSTRUMENTS, 8, [
    ['note count', 8, 0, 0, 4],
    ['voice number high bit', 1, 0, 4, 1],
    ['voice number', 127, 1],
    ['channel', 16, 2, 0, 5],
    ['lowest key', 127, 3],
    ['highest key', 127, 4],
    ['detune', 14, 5, 0, 4],
    ['note shift', 48, 6, 0, 6],
    ['volume', 99, 7],
    ['output', 3, 0, 5, 2],
    ['LFO select', 3, 2, 5, 2],
    ['microtuning enable', 1, 6, 6, 1],
  ]),
  ['Microtuning table', 12, 64, 0, 4],
  ['Assign mode', 1, 65, 0, 1],
  ['Effect', 3, 65, 1, 2],
  ['Microtuning key', 11, 65, 3, 4],
  ...listNumberedRows('Name character', 10, 127, 66),
]);

const PERFORMANCE: PatchKind = {
  noun: 'performance',
  name: PCED_NAME,
  getSoundBytes: (data) => data.slice(0, PCED_NAME.offset),
  getField: PARAMETERS.getField,
};

const PACKED_PERFORMANCE: PatchKind = {
  noun: 'performance',
  name: { ...PCED_NAME, offset: 66 },
  getSoundBytes: (data) => PARAMETERS.unpack(data, PCED_NAME.offset),
  buildEditBuffer: ({ data }) => [buildBulkMessage(PCED_TAG, PARAMETERS.unpack(data))],
  getField: PARAMETERS.getPackedField,
};

const PCED = defineBulkType(PCED_TAG, 128, {
  label: 'Single performance',
  effect: 'edit-buffer',
  records: [{ kind: PERFORMANCE, length: PARAMETERS.length }],
  notes: ['A performance holds voice numbers, not the voices themselves.'],
  gap: { ms: 200, source: 'suggested' },
});

// The message has 32 records, of which the instrument uses 24.
const PMEM = defineBulkType(PMEM_TAG, 2450, {
  label: '24-performance bank',
  effect: 'stored',
  records: [{ kind: PACKED_PERFORMANCE, length: 76, count: 24 }],
  notes: PCED.notes,
  gap: BANK_GAP,
});

const SETTINGS_DUMPS = [
  { id: 'system', tag: '8976S0', length: 45, label: 'System settings' },
  { id: 'program-table', tag: '8976S1', length: 274, label: 'Program change table' },
  { id: 'effects', tag: '8976S2', length: 73, label: 'Effect settings' },
  { id: 'octave-tuning', tag: 'MCRTE0', length: 42, label: 'Octave microtuning' },
  { id: 'keyboard-tuning', tag: 'MCRTE1', length: 274, label: 'Full-keyboard microtuning' },
].map(({ id, tag, length, label }) => {
  const type = defineBulkType(tag, length, { label, effect: 'settings' });
  return { type, request: defineBulkRequest(tag, [type], { id, label }) };
});

export const PERFORMANCE_BANK_REQUEST = defineBulkRequest(PMEM_TAG, [PMEM], {
  id: 'performances',
  label: '24 performances',
  readsBack: PMEM,
});

export const TX81Z_PERFORMANCE_REQUESTS = [
  defineBulkRequest(PCED_TAG, [PCED], { id: 'performance', label: 'Current performance', readsBack: PCED }),
  PERFORMANCE_BANK_REQUEST,
  ...SETTINGS_DUMPS.map(({ request }) => request),
];

export const TX81Z_PERFORMANCE_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-tx81z-performance',
  model: 'TX81Z',
  recognition: 'published',
  isCheckedOnRealDump: false,
  sources: ['Yamaha TX81Z manual', 'mgregory22/tx81z-programmer'],
  messageTypes: [PCED, PMEM, ...SETTINGS_DUMPS.map(({ type }) => type)],
  instruments: [],
};
