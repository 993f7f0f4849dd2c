import { NIBBLE_CODEC } from '@/src/sysex/codecs/nibbles';
import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import { SUM_CHECKSUM } from '@/src/sysex/codecs/sumChecksum';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, DEFAULT_GAP, NUL_TERMINATED_CHARSET } from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, type SimpleRequest } from '@/src/sysex/formats/simpleRequests';
import { createBankedFormatter, padNumber, splitSlotIndex } from '@/src/sysex/formats/slotLabels';
import { KORG_DEVICE, KORG_SETUP_STEPS } from './korgCommon';

const HEADER = 'F0 42 3g 28';
const CONTEXT = { gap: DEFAULT_GAP, device: KORG_DEVICE };
/** Every model has at least these. */
const RAM_BANK_COUNT = 2;
/** By bank byte. */
const BANK_NAMES = ['RAM1', 'RAM2', 'ROM', 'Card', 'RAM3'];

interface RecordDefinition {
  title: string;
  length: number;
  bankSize: number;
  functions: { single: string; bank: string; request: string };
}

const RECORD_DEFINITIONS: readonly RecordDefinition[] = [
  { title: 'Patch', length: 426, bankSize: 35, functions: { single: '40', bank: '4C', request: '10' } },
  { title: 'Performance', length: 181, bankSize: 50, functions: { single: '49', bank: '4D', request: '19' } },
];

function createRecordMessages({ title, length, bankSize, functions }: RecordDefinition): {
  messageTypes: MessageType[];
  request: SimpleRequest;
} {
  const noun = title.toLowerCase();
  const formatSlot = createBankedFormatter(
    bankSize,
    (bank, number) => `${BANK_NAMES[bank] ?? bank + 1}-${padNumber(number, 2)}`,
  );
  const kind: PatchKind = {
    noun,
    name: { offset: 0, length: 16, writableLength: 15, charset: NUL_TERMINATED_CHARSET },
    formatSlot,
    buildSingle: ({ data, slotIndex }) => [
      buildMessage(
        single.header,
        splitSlotIndex(slotIndex ?? 0, bankSize),
        encodePayload(NIBBLE_CODEC, data),
        [0x00],
      ),
    ],
  };
  const single: MessageType = {
    header: `${HEADER} ${functions.single}`,
    label: `Stored ${noun}`,
    effect: 'stored',
    lengths: [2 * length + 9],
    checksum: { algorithm: SUM_CHECKSUM, ranges: 7 },
    payload: { offset: 7, codec: NIBBLE_CODEC },
    records: [{ kind, length }],
    getSlotIndex: (bytes) => (bytes[6] < bankSize ? bytes[5] * bankSize + bytes[6] : null),
  };
  const bank: MessageType = {
    header: `${HEADER} ${functions.bank}`,
    label: `${bankSize}-${noun} bank`,
    effect: 'stored',
    lengths: [2 * length * bankSize + 8],
    checksum: { algorithm: SUM_CHECKSUM, ranges: 6 },
    payload: { offset: 6, codec: NIBBLE_CODEC },
    records: [{ kind, length, count: bankSize }],
    getSlotIndex: (bytes) => bytes[5] * bankSize,
  };
  const request = createSimpleRequest(CONTEXT, {
    id: noun,
    label: `Stored ${noun}`,
    header: `${HEADER} ${functions.request}`,
    slots: { label: title, count: RAM_BANK_COUNT * bankSize, formatSlot },
    getAddress: (slotIndex) => splitSlotIndex(slotIndex, bankSize),
    reply: single,
  });
  return { messageTypes: [single, bank, request.messageType], request };
}

const RECORD_MESSAGES = RECORD_DEFINITIONS.map(createRecordMessages);

export const WAVESTATION_FORMAT: SysexFormat = {
  id: 'korg-wavestation',
  manufacturer: 'Korg',
  model: 'Wavestation',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Wavestation MIDI implementation, through eclab/edisyn'],
  ...CONTEXT,
  formatByteOffset: 4,
  messageTypes: [
    ...RECORD_MESSAGES.flatMap(({ messageTypes }) => messageTypes),
    {
      header: `${HEADER} 54`,
      label: 'Wave sequences',
      effect: 'stored',
      lengths: [17576],
      checksum: { algorithm: SUM_CHECKSUM, ranges: 6 },
    },
    createFallbackType(HEADER),
  ],
  instruments: [
    {
      id: 'korg-wavestation',
      name: 'Wavestation',
      setupSteps: KORG_SETUP_STEPS,
      requests: RECORD_MESSAGES.map(({ request }) => request),
    },
  ],
};
