import { SUM_CHECKSUM } from '@/src/sysex/codecs/sumChecksum';
import type { ChecksumLayout, MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType } from '@/src/sysex/formats/commonFields';
import { buildMessage, extendHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  DEVICE_NUMBER_STEP,
  listRequestTypes,
} from '@/src/sysex/formats/simpleRequests';
import { createLetterBankFormatter, splitSlotIndex } from '@/src/sysex/formats/slotLabels';
import { WALDORF_CONTEXT, WALDORF_FIELDS } from './waldorfCommon';

// The Blofeld and the Microwave II address a sound by bank and program, and the edit buffer by a special bank.

/** The sum leaves out bank and program, although the Microwave II document includes them. */
const CHECKSUM: ChecksumLayout = { algorithm: { ...SUM_CHECKSUM, wildcardValue: 0x7f }, ranges: 7 };
const PAYLOAD = { offset: 7 };
const formatSlot = createLetterBankFormatter(1);

interface SoundModel extends Pick<SysexFormat, 'id' | 'model' | 'isCheckedOnRealDump' | 'sources'> {
  header: string;
  soundLength: number;
  nameOffset: number;
  bankCount: number;
  editBufferBank: number;
  /** The bank byte of a message that holds the sounds of all banks. */
  allSoundsBank?: number;
  hasRequestChecksum: boolean;
  multi: { length: number; nameOffset: number };
  otherTypes?: readonly MessageType[];
}

const MODELS: readonly SoundModel[] = [
  {
    id: 'waldorf-blofeld',
    model: 'Blofeld',
    isCheckedOnRealDump: true,
    sources: ['Blofeld SysEx specification, through christofmuc/KnobKraft-orm', 'eclab/edisyn'],
    header: 'F0 3E 13 dd',
    soundLength: 383,
    nameOffset: 363,
    bankCount: 8,
    editBufferBank: 0x7f,
    hasRequestChecksum: false,
    multi: { length: 416, nameOffset: 0 },
    otherTypes: [
      { header: 'F0 3E 13 dd 12', label: 'Wave', effect: 'stored', lengths: [410], checksum: CHECKSUM },
    ],
  },
  {
    id: 'waldorf-microwave-2',
    model: 'Microwave II/XT',
    isCheckedOnRealDump: false,
    sources: ['Microwave II SysEx specification, through eclab/edisyn'],
    header: 'F0 3E 0E dd',
    soundLength: 256,
    nameOffset: 240,
    bankCount: 2,
    editBufferBank: 0x20,
    allSoundsBank: 0x10,
    hasRequestChecksum: true,
    multi: { length: 256, nameOffset: 16 },
  },
];

function createSoundFormat({
  header,
  soundLength,
  nameOffset,
  bankCount,
  editBufferBank,
  allSoundsBank,
  hasRequestChecksum,
  multi,
  otherTypes = [],
  ...fields
}: SoundModel): SysexFormat {
  const editBufferHeader = extendHeader(header, [0x10, editBufferBank]);
  const kind: PatchKind = {
    noun: 'sound',
    name: createAsciiName(nameOffset, 16),
    formatSlot,
    buildEditBuffer: ({ data }) => [buildMessage(`${editBufferHeader} 00`, data, [0x00])],
  };
  const currentSound: MessageType = {
    header: editBufferHeader,
    label: 'Current sound',
    effect: 'edit-buffer',
    lengths: [soundLength + 9],
    checksum: CHECKSUM,
    payload: PAYLOAD,
    records: [{ kind, length: soundLength }],
  };
  const storedSound: MessageType = {
    ...currentSound,
    header: `${header} 10`,
    label: (bytes) => (bytes[5] < bankCount ? 'Stored sound' : 'Sound'),
    effect: (bytes) => (bytes[5] < bankCount ? 'stored' : 'unknown'),
    getSlotIndex: (bytes) => (bytes[5] < bankCount ? bytes[5] * 128 + bytes[6] : null),
  };
  const multiType: MessageType = {
    ...currentSound,
    header: `${header} 11`,
    label: 'Multi',
    effect: (bytes) => (bytes[5] === editBufferBank ? 'edit-buffer' : 'stored'),
    lengths: [multi.length + 9],
    records: [{ kind: { noun: 'multi', name: createAsciiName(multi.nameOffset, 16) }, length: multi.length }],
    getSlotIndex: (bytes) => (bytes[5] === 0x00 ? bytes[6] : null),
  };
  const dumpTypes = [storedSound, currentSound, multiType, ...otherTypes];
  if (allSoundsBank !== undefined) {
    dumpTypes.push({
      ...currentSound,
      header: extendHeader(header, [0x10, allSoundsBank]),
      label: 'All sounds',
      effect: 'stored',
      lengths: [bankCount * 128 * soundLength + 9],
      records: [{ kind, length: soundLength, count: bankCount * 128 }],
    });
  }
  const soundRequest = createSimpleRequest(WALDORF_CONTEXT, {
    id: 'sound',
    label: 'Stored sound',
    header: `${header} 00`,
    slots: { label: 'Sound', count: bankCount * 128, formatSlot },
    getAddress: (slotIndex) => splitSlotIndex(slotIndex, 128),
    getSuffix: ([bank, program]) => (hasRequestChecksum ? [(bank + program) & 0x7f] : []),
    reply: storedSound,
  });
  const currentRequest = createSimpleRequest(WALDORF_CONTEXT, {
    id: 'current',
    label: 'Current sound',
    header: extendHeader(header, [0x00, editBufferBank, 0x00]),
    getSuffix: () => (hasRequestChecksum ? [editBufferBank] : []),
    reply: currentSound,
  });
  const requests = [currentRequest, soundRequest];
  return {
    ...WALDORF_FIELDS,
    ...fields,
    recognition: 'published',
    messageTypes: [...dumpTypes, ...listRequestTypes(requests), createFallbackType(header)],
    instruments: [
      {
        id: fields.id,
        name: fields.model,
        setupSteps: [DEVICE_NUMBER_STEP],
        requests,
        backup: [soundRequest],
        backupOmits: 'multis and wavetables',
      },
    ],
  };
}

export const WALDORF_SOUND_FORMATS: readonly SysexFormat[] = MODELS.map(createSoundFormat);
