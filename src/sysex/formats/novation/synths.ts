import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType, DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { extendHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  listRequestTypes,
  type SimpleRequest,
} from '@/src/sysex/formats/simpleRequests';
import { createLetterBankFormatter, splitSlotIndex } from '@/src/sysex/formats/slotLabels';

/** A model whose command byte follows its header: 00 for the edit buffer, 01 for a stored slot. */
interface NovationModel {
  id: string;
  name: string;
  instrumentName?: string;
  header: string;
  /** Omitted when unconfirmed. */
  messageLength?: number;
  payloadOffset: number;
  /** Offset in the payload. */
  nameOffset: number;
  /** Offset of the program number. With `hasBanks`, the bank (1-4) precedes it. */
  programOffset: number;
  hasBanks: boolean;
  /** The message bytes that are zero in the edit-buffer form. */
  addressOffsets: readonly number[];
  /** The bytes after the header that request the current patch. Omitted when no request is known. */
  currentRequest?: string;
  backupOmits?: string;
}

const PEAK_LAYOUT = {
  payloadOffset: 16,
  nameOffset: 0,
  programOffset: 13,
  hasBanks: true,
  addressOffsets: [8, 9, 10, 11, 12, 13],
};

const MODELS: readonly NovationModel[] = [
  {
    id: 'novation-bass-station-2',
    name: 'Bass Station II',
    header: 'F0 00 20 29 00 33 00',
    messageLength: 154,
    payloadOffset: 9,
    nameOffset: 128,
    programOffset: 8,
    hasBanks: false,
    addressOffsets: [7, 8],
    currentRequest: '40',
  },
  {
    id: 'novation-ultranova',
    name: 'UltraNova',
    instrumentName: 'UltraNova and MiniNova',
    header: 'F0 00 20 29 03 01 7F',
    messageLength: 526,
    payloadOffset: 15,
    nameOffset: 0,
    programOffset: 12,
    hasBanks: true,
    addressOffsets: [7, 8, 11, 12],
    currentRequest: '40 21 00 00 00 00',
  },
  {
    id: 'novation-peak',
    name: 'Peak',
    header: 'F0 00 20 29 01 10 00 7E',
    messageLength: 527,
    ...PEAK_LAYOUT,
  },
  {
    id: 'novation-summit',
    name: 'Summit',
    header: 'F0 00 20 29 01 11 01 33',
    ...PEAK_LAYOUT,
    currentRequest: '40 00 00 00 00 00',
    backupOmits: 'multi patches',
  },
];

const NAME_LENGTH = 16;
const formatBankedSlot = createLetterBankFormatter(0);

function createRequests(model: NovationModel, current: MessageType, stored: MessageType): SimpleRequest[] {
  const { header, currentRequest, hasBanks } = model;
  if (!currentRequest) return [];
  const context = { gap: DEFAULT_GAP };
  const storedRequest = { id: 'patch', label: 'Stored patch', reply: stored };
  return [
    createSimpleRequest(context, {
      id: 'current',
      label: 'Current patch',
      header: `${header} ${currentRequest}`,
      reply: current,
    }),
    createSimpleRequest(
      context,
      hasBanks
        ? {
            ...storedRequest,
            header: `${header} 41 00 00 00`,
            slots: { label: 'Patch', count: 512, formatSlot: formatBankedSlot },
            getAddress: (slotIndex) => splitSlotIndex(slotIndex + 128, 128),
            getReplyHeaders: (address) => [extendHeader(`${stored.header} xx xx xx`, address)],
          }
        : {
            ...storedRequest,
            header: `${header} 41`,
            slots: { label: 'Patch', count: 128, formatSlot: String },
          },
    ),
  ];
}

function createNovationFormat(model: NovationModel): SysexFormat {
  const { id, name, header, messageLength, payloadOffset, programOffset, hasBanks } = model;
  const kind: PatchKind = {
    noun: 'patch',
    name: createAsciiName(model.nameOffset, NAME_LENGTH),
    formatSlot: hasBanks ? formatBankedSlot : String,
    buildEditBuffer: ({ messages }) => [
      messages[0].map((byte, byteOffset) => (model.addressOffsets.includes(byteOffset) ? 0 : byte)),
    ],
  };
  const current: MessageType = {
    header: `${header} 00`,
    label: 'Current patch',
    effect: 'edit-buffer',
    lengths: messageLength ? [messageLength] : [],
    payload: { offset: payloadOffset },
    records: (bytes) => [
      { kind, length: Math.max(NAME_LENGTH, (messageLength ?? bytes.length) - payloadOffset - 1) },
    ],
  };
  const stored: MessageType = {
    ...current,
    header: `${header} 01`,
    label: 'Stored patch',
    effect: 'stored',
    getSlotIndex(bytes) {
      // Bank 0 occurs in files and names none of the four banks.
      const bank = hasBanks ? bytes[programOffset - 1] : 1;
      return bank > 0 ? (bank - 1) * 128 + bytes[programOffset] : null;
    },
  };
  const requests = createRequests(model, current, stored);
  return {
    id,
    manufacturer: 'Novation',
    model: name,
    recognition: 'community',
    isCheckedOnRealDump: messageLength !== undefined,
    sources: ['christofmuc/KnobKraft-orm'],
    gap: DEFAULT_GAP,
    formatByteOffset: model.addressOffsets[0],
    messageTypes: [current, stored, ...listRequestTypes(requests), createFallbackType(header)],
    patchKinds: [kind],
    instruments: [
      {
        id,
        name: model.instrumentName ?? name,
        ...(requests.length > 0 && {
          setupSteps: ['Connect by USB, or with MIDI cables in both directions.'],
          requests,
          backup: requests.filter((request) => request.slots),
          backupOmits: model.backupOmits,
        }),
      },
    ],
  };
}

export const NOVATION_SYNTH_FORMATS: readonly SysexFormat[] = MODELS.map(createNovationFormat);
