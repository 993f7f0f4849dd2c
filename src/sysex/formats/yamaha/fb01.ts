import { NIBBLE_CODEC } from '@/src/sysex/codecs/nibbles';
import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type { RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { formatHexByte } from '@/src/sysex/hex';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';
import {
  BANK_GAP,
  BLOCK_OVERHEAD,
  listBlockRanges,
  MESSAGE_GAP,
  YAMAHA_CHECKSUM,
  YAMAHA_FORMAT_DEFAULTS,
} from './frame';

const VOICES_PER_BANK = 48;
const VOICE_LENGTH = 64;
const VOICE_PACKET_LENGTH = VOICE_LENGTH * 2;
const VOICE_PACKET_STRIDE = VOICE_PACKET_LENGTH + BLOCK_OVERHEAD;
const TITLE_PACKET_LENGTH = 64;
/** The header of a voice for instrument 1, and the byte count of its packet. */
const SINGLE_VOICE_PREFIX = [0xf0, 0x43, 0x75, 0x00, 0x08, 0x00, 0x00, 0x01, 0x00];

const VOICE: PatchKind = {
  noun: 'voice',
  name: { offset: 0, length: 7, charset: ASCII_CHARSET },
  formatSlot: (slotIndex) =>
    `${Math.floor(slotIndex / VOICES_PER_BANK) + 1}/${(slotIndex % VOICES_PER_BANK) + 1}`,
  buildEditBuffer: ({ data }) => [
    Uint8Array.of(...SINGLE_VOICE_PREFIX, ...encodePayload(NIBBLE_CODEC, data), 0x00, 0xf7),
  ],
};

const CONFIGURATION: PatchKind = {
  noun: 'configuration',
  name: { offset: 0, length: 8, charset: ASCII_CHARSET },
};

/** Defines a bank: after the header come a title packet and one packet per voice. */
function defineBank(header: string, details: Partial<MessageType>): MessageType {
  const titleOffset = header.split(' ').length + 2;
  const firstVoiceOffset = titleOffset + TITLE_PACKET_LENGTH + BLOCK_OVERHEAD;
  const ranges = [
    ...listBlockRanges(titleOffset, 1, TITLE_PACKET_LENGTH),
    ...listBlockRanges(firstVoiceOffset, VOICES_PER_BANK, VOICE_PACKET_LENGTH),
  ];
  return {
    header,
    label: '48-voice bank',
    effect: 'stored',
    lengths: [ranges[VOICES_PER_BANK].end + 2],
    checksum: { algorithm: YAMAHA_CHECKSUM, ranges },
    payload: { offset: firstVoiceOffset, codec: NIBBLE_CODEC },
    records: [
      { kind: VOICE, length: VOICE_LENGTH, count: VOICES_PER_BANK, packetStride: VOICE_PACKET_STRIDE },
    ],
    notes: ['An FB-01 can miss a bank that arrives at full speed. If it does, use a slower pacing profile.'],
    gap: BANK_GAP,
    ...details,
  };
}

const BANK = defineBank('F0 43 75 0s 00 00 xx', { getSlotIndex: (bytes) => bytes[6] * VOICES_PER_BANK });

const SINGLE_PACKET = {
  effect: 'edit-buffer',
  byteCount: { offset: 7, overhead: 11 },
  checksum: { algorithm: YAMAHA_CHECKSUM, ranges: 9 },
} as const;

// Only the two banks in RAM are offered: the other five cannot be written.
const BANK_REQUEST: RequestPreset = {
  id: 'bank',
  label: '48-voice bank',
  channel: { label: 'System channel', count: 16, defaultChannel: 1 },
  slots: {
    label: 'Bank',
    count: 2,
    formatSlot: (slotIndex) => String(slotIndex + 1),
    patchesPerSlot: VOICES_PER_BANK,
  },
  gap: MESSAGE_GAP,
  buildSteps: ({ channel, slotIndex }) => [
    createRequestStep(
      [0xf0, 0x43, 0x75, channel - 1, 0x20, 0x00, slotIndex, 0xf7],
      `F0 43 75 0s 00 00 ${formatHexByte(slotIndex)}`,
    ),
  ],
  readsBack: BANK,
};

export const FB01_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-fb01',
  model: 'FB-01',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['mgadziko/FB01Editor', 'eclab/edisyn', 'rarepixel/dxconvert'],
  device: { offset: 3, mask: 0x0f },
  formatByteOffset: 4,
  messageTypes: [
    BANK,
    defineBank('F0 43 0s 0C', { device: YAMAHA_FORMAT_DEFAULTS.device, formatByteOffset: 3 }),
    {
      ...SINGLE_PACKET,
      header: 'F0 43 75 0s 08 00 00',
      label: 'Voice of instrument 1',
      lengths: [139],
      payload: { offset: 9, codec: NIBBLE_CODEC },
      records: [{ kind: VOICE, length: VOICE_LENGTH }],
    },
    {
      ...SINGLE_PACKET,
      header: 'F0 43 75 0s 00 01 00',
      label: 'Current configuration',
      lengths: [171],
      payload: { offset: 9 },
      records: [{ kind: CONFIGURATION, length: 160 }],
    },
    { header: 'F0 43 75 0s 20', label: 'Dump request', effect: 'request', lengths: [8] },
  ],
  instruments: [
    {
      id: 'yamaha-fb01',
      name: 'FB-01',
      setupSteps: [
        'Connect both MIDI IN and MIDI OUT, and choose the system channel of the FB-01 here.',
        'Before you send a bank to it, switch memory protect off.',
      ],
      requests: [BANK_REQUEST],
      backup: [BANK_REQUEST],
      backupOmits: 'configurations',
    },
  ],
};
