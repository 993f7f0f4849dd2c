import type {
  ChecksumAlgorithm,
  MessageType,
  PatchKind,
  SysexFormat,
} from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { buildMessage, extendHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  type RequestContext,
  type SimpleRequest,
} from '@/src/sysex/formats/simpleRequests';
import { createBankedFormatter, formatLetter, type SlotFormatter } from '@/src/sysex/formats/slotLabels';
import { sumDataBytes } from '@/src/sysex/inspection/checksums';

// Header: F0 40 <channel> <function> 00 <model> <area> <number>. Each record ends in its own checksum.

const PAYLOAD = { offset: 8 };
const DEVICE = { offset: 2, mask: 0x0f };
const NAME = createAsciiName(0, 10);
const FIRST_MULTI_NUMBER = 0x40;

const KAWAI_CHECKSUM: ChecksumAlgorithm = {
  label: 'Kawai',
  compute: (bytes, start, end) => (0xa5 + sumDataBytes(bytes, start, end)) & 0x7f,
};

type RecordRun = readonly [count: number, length: number];

/** Returns the length and the checksums of a message that consists of these runs of records. */
function describeRecords(...runs: readonly RecordRun[]): Pick<MessageType, 'lengths' | 'checksum'> {
  let offset = PAYLOAD.offset;
  const ranges = runs.flatMap(([count, length]) =>
    Array.from({ length: count }, () => {
      offset += length;
      return { start: offset - length, end: offset - 1 };
    }),
  );
  return { lengths: [offset + 1], checksum: { algorithm: KAWAI_CHECKSUM, ranges } };
}

interface KawaiModel extends RequestContext {
  modelId: string;
  /** Count of records in a block dump. */
  blockSize: number;
  /** The area byte of singles and multis on a card. */
  cardArea: number;
  hasEditBuffer: boolean;
}

interface RecordDefinition {
  noun: 'single' | 'multi';
  length: number;
  slotCount: number;
  formatSlot: SlotFormatter;
}

interface RecordMessages {
  kind: PatchKind;
  messageTypes: MessageType[];
  request: SimpleRequest;
}

function createRecordMessages(
  model: KawaiModel,
  { noun, length, slotCount, formatSlot }: RecordDefinition,
): RecordMessages {
  const { blockSize, hasEditBuffer } = model;
  const firstNumber = noun === 'multi' ? FIRST_MULTI_NUMBER : 0;
  const getHeader = (functionCode: string): string => `F0 40 0n ${functionCode} 00 ${model.modelId}`;
  const editBufferHeader = extendHeader(getHeader('23'), [0x00, firstNumber]);
  const kind: PatchKind = {
    noun,
    name: NAME,
    // The card's slots follow the internal ones.
    formatSlot: createBankedFormatter(
      slotCount,
      (area, number) => (area > 0 ? 'Card ' : '') + formatSlot(number),
    ),
    getSoundBytes: (data) => data.subarray(NAME.length, -1),
  };
  if (hasEditBuffer) {
    kind.buildEditBuffer = ({ data }) => [buildMessage(editBufferHeader, data)];
  } else {
    kind.buildSingle = ({ data, messages, slotIndex }) => [
      buildMessage(getHeader('20'), [messages[0][6], firstNumber + ((slotIndex ?? 0) % slotCount)], data),
    ];
  }
  const oneRecord = { ...describeRecords([1, length]), payload: PAYLOAD, records: [{ kind, length }] };
  const stored: MessageType = {
    ...oneRecord,
    header: getHeader('20'),
    matches: (bytes) =>
      (bytes[6] === 0 || bytes[6] === model.cardArea) && (bytes[7] & FIRST_MULTI_NUMBER) === firstNumber,
    label: `Stored ${noun}`,
    effect: 'stored',
    getSlotIndex: (bytes) => bytes[7] - firstNumber + (bytes[6] === 0 ? 0 : slotCount),
  };
  const block: MessageType = {
    ...stored,
    ...describeRecords([blockSize, length]),
    header: getHeader('21'),
    label: `${blockSize} ${noun}s`,
    records: [{ kind, length, count: blockSize }],
  };
  const current: MessageType = {
    ...oneRecord,
    header: editBufferHeader,
    label: `Current ${noun}`,
    effect: 'edit-buffer',
  };
  const request = createSimpleRequest(model, {
    id: noun,
    label: `Stored ${noun}`,
    header: getHeader('00'),
    slots: { label: noun === 'multi' ? 'Multi' : 'Single', count: slotCount, formatSlot },
    getAddress: (slotIndex) => [0x00, firstNumber + slotIndex],
    reply: stored,
  });
  const requestType = { ...request.messageType, matches: stored.matches };
  return { kind, request, messageTypes: [stored, block, ...(hasEditBuffer ? [current] : []), requestType] };
}

function createKawaiFormat(
  name: string,
  { gap, modelId }: KawaiModel,
  records: readonly RecordMessages[],
  otherTypes: readonly MessageType[] = [],
): SysexFormat {
  const id = `kawai-${name.toLowerCase()}`;
  const requests = records.map(({ request }) => request);
  return {
    id,
    manufacturer: 'Kawai',
    model: name,
    recognition: 'published',
    isCheckedOnRealDump: true,
    sources: [`${name} MIDI implementation, through eclab/edisyn`, 'christofmuc/KnobKraft-orm'],
    gap,
    device: DEVICE,
    formatByteOffset: 3,
    messageTypes: [
      ...records.flatMap(({ messageTypes }) => messageTypes),
      ...otherTypes,
      createFallbackType(`F0 40 0n xx 00 ${modelId}`),
    ],
    instruments: [
      {
        id,
        name,
        setupSteps: [
          'Look up the instrument’s receive channel, and switch RCV EXCL on.',
          'Before you restore stored sounds, switch the internal memory protection off.',
        ],
        requests,
        backup: requests,
        backupOmits: otherTypes.length > 0 ? 'drums and effects' : undefined,
      },
    ],
  };
}

function createPanelFormatter(bankSize: number, prefix = ''): SlotFormatter {
  return createBankedFormatter(bankSize, (bank, number) => `${prefix}${formatLetter(bank)}-${number + 1}`);
}

const K1: KawaiModel = {
  modelId: '03',
  blockSize: 32,
  cardArea: 1,
  hasEditBuffer: false,
  gap: createSuggestedGap(80),
  device: DEVICE,
};

const K1_RECORDS = [
  createRecordMessages(K1, {
    noun: 'single',
    length: 88,
    slotCount: 64,
    formatSlot: createBankedFormatter(32, (half, number) =>
      createPanelFormatter(8, half === 0 ? 'I' : 'i')(number),
    ),
  }),
  createRecordMessages(K1, {
    noun: 'multi',
    length: 76,
    slotCount: 32,
    formatSlot: createPanelFormatter(8, 'M'),
  }),
];

const K4: KawaiModel = {
  modelId: '04',
  blockSize: 64,
  cardArea: 2,
  hasEditBuffer: true,
  gap: createSuggestedGap(100),
  device: DEVICE,
};
const K4_SINGLES = createRecordMessages(K4, {
  noun: 'single',
  length: 131,
  slotCount: 64,
  formatSlot: createPanelFormatter(16),
});
const K4_MULTIS = createRecordMessages(K4, {
  noun: 'multi',
  length: 77,
  slotCount: 64,
  formatSlot: createPanelFormatter(16, 'M'),
});

const K4_OTHER_TYPES: readonly MessageType[] = [
  {
    ...describeRecords([64, 131], [64, 77], [62, 11], [32, 35]),
    header: 'F0 40 0n 22 00 04',
    label: 'All singles, multis, drums and effects',
    effect: 'stored',
    getSlotIndex: (bytes) => (bytes[6] === 0 ? 0 : 64),
    payload: PAYLOAD,
    records: [
      { kind: K4_SINGLES.kind, length: 131, count: 64 },
      { kind: K4_MULTIS.kind, length: 77, count: 64, dataOffset: 64 * 131 },
    ],
  },
  { ...describeRecords([1, 35]), header: 'F0 40 0n 20 00 04 01', label: 'Stored effect', effect: 'stored' },
  { ...describeRecords([62, 11]), header: 'F0 40 0n 20 00 04 01 20', label: 'Drums', effect: 'stored' },
];

export const KAWAI_FORMATS: readonly SysexFormat[] = [
  createKawaiFormat('K1', K1, K1_RECORDS),
  createKawaiFormat('K4', K4, [K4_SINGLES, K4_MULTIS], K4_OTHER_TYPES),
];
