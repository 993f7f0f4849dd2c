import type { Gap, MessageType, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { COUNTED_CHECKSUM, YAMAHA_FORMAT_DEFAULTS } from './frame';

export const XG_BULK_GAP: Gap = { ms: 120, source: 'suggested' };
const XG_PARAMETER_GAP: Gap = { ms: 10, source: 'suggested' };

/** `F0 43 0n model bh bl ah am al data cs F7`; the count is the length of the data. */
export const XG_FRAME = {
  byteCount: { offset: 4, overhead: 11 },
  checksum: COUNTED_CHECKSUM,
  payload: { offset: 9 },
};

/** Models whose frame and checksum are those of XG, and whose addresses are not decoded. */
const RELATED_MODELS = [
  ['4B', 'CS1x'],
  ['57', 'VL70-m'],
  ['5D', 'PLG-SG'],
  ['62', 'PLG-DX'],
];

const RELATED_TYPES = RELATED_MODELS.flatMap(([modelId, model]): MessageType[] => {
  const shared = { model, effect: 'unknown', recognition: 'community' } as const;
  return [
    { ...shared, ...XG_FRAME, header: `F0 43 0n ${modelId}`, label: 'Bulk dump' },
    { ...shared, header: `F0 43 1n ${modelId}`, label: 'Parameter change', gap: XG_PARAMETER_GAP },
  ];
});

export const XG_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-xg',
  model: 'XG',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Yamaha MU50, QY100 and N1X MIDI data formats', 'shingo45endo/midiana'],
  gap: XG_BULK_GAP,
  messageTypes: [
    { ...XG_FRAME, header: 'F0 43 0n 4C', label: 'Bulk dump', effect: 'settings' },
    { header: 'F0 43 1n 4C', label: 'Parameter change', effect: 'settings', gap: XG_PARAMETER_GAP },
    {
      header: 'F0 43 1n 4C 00 00 7E',
      label: 'XG System On',
      effect: 'settings',
      lengths: [9],
      notes: ['Resets all parts and effects.'],
      gap: { ms: 50, source: 'documented' },
    },
    {
      header: 'F0 43 1n 27 30 00 00',
      label: 'Master tuning',
      effect: 'settings',
      lengths: [11],
      gap: XG_PARAMETER_GAP,
    },
    { header: 'F0 43 2n 4C', label: 'Dump request', effect: 'request', lengths: [8] },
    { header: 'F0 43 3n 4C', label: 'Parameter request', effect: 'request', lengths: [8] },
    ...RELATED_TYPES,
  ],
};
