import type {
  ChecksumLayout,
  Gap,
  MessageType,
  PatchKind,
  SysexFormat,
} from '@/src/sysex/descriptors/descriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { findIdentityModel } from '@/src/sysex/formats/identityModels';
import { formatHexBytes } from '@/src/sysex/hex';
import { getManufacturerName } from '@/src/sysex/inspection/manufacturers';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';

const ALL_DEVICES = 0x7f;
const IDENTITY_REPLY_HEADER = 'F0 7E xx 06 02';
const DEFAULT_GAP: Gap = { ms: 50, source: 'suggested' };
const RESET_GAP: Gap = { ms: 50, source: 'documented' };

/** The XOR of everything after F0, device ID included. */
const TUNING_CHECKSUM: ChecksumLayout = {
  algorithm: {
    label: 'XOR',
    compute: (bytes, start, end) => bytes.subarray(start, end).reduce((checksum, byte) => checksum ^ byte, 0),
  },
  ranges: 1,
};

const TUNING: PatchKind = { noun: 'tuning', name: { offset: 0, length: 16, charset: ASCII_CHARSET } };
/** A name, then three bytes for each of 128 keys. */
const TUNING_LENGTH = 400;

function defineTuningDump(header: string, getSlotIndex: MessageType['getSlotIndex']): MessageType {
  const payloadOffset = header.split(' ').length;
  return {
    header,
    label: 'Tuning dump',
    effect: 'stored',
    lengths: [payloadOffset + TUNING_LENGTH + 2],
    checksum: TUNING_CHECKSUM,
    payload: { offset: payloadOffset },
    records: [{ kind: TUNING, length: TUNING_LENGTH }],
    getSlotIndex,
  };
}

function defineSetting(header: string, label: string, length?: number): MessageType {
  return { header, label, effect: 'settings', lengths: length === undefined ? [] : [length] };
}

function getIdentityLabel(bytes: Uint8Array): string {
  const model = findIdentityModel(bytes);
  return model ? `Identity reply from ${model}` : 'Identity reply';
}

function describeIdentity(bytes: Uint8Array): string[] {
  const familyOffset = bytes[5] === 0x00 ? 8 : 6;
  if (bytes.length < familyOffset + 6) return [];
  const formatField = (start: number, end: number): string =>
    formatHexBytes(bytes.subarray(start, Math.min(end, bytes.length - 1)));
  const manufacturerId = formatField(5, familyOffset);
  const manufacturer = getManufacturerName(manufacturerId) ?? `manufacturer ${manufacturerId}`;
  const family = formatField(familyOffset, familyOffset + 2);
  const member = formatField(familyOffset + 2, familyOffset + 4);
  const version = formatField(familyOffset + 4, familyOffset + 8);
  return [`Made by ${manufacturer}: family ${family}, member ${member}, version ${version}.`];
}

const UNIVERSAL_FORMAT: SysexFormat = {
  id: 'universal',
  manufacturer: 'MIDI Association',
  model: 'Universal',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['MIDI 1.0 Universal System Exclusive messages', 'MIDI Tuning Standard'],
  gap: DEFAULT_GAP,
  device: { offset: 2, mask: 0x7f, channelCount: ALL_DEVICES },
  formatByteOffset: 3,
  messageTypes: [
    { header: 'F0 7E xx 06 01', label: 'Identity request', effect: 'request', lengths: [6] },
    { header: IDENTITY_REPLY_HEADER, label: getIdentityLabel, effect: 'none', notes: describeIdentity },
    { ...defineSetting('F0 7E xx 09 01', 'General MIDI On', 6), gap: RESET_GAP },
    defineSetting('F0 7E xx 09 02', 'General MIDI Off', 6),
    defineSetting('F0 7E xx 09 03', 'General MIDI 2 On', 6),
    defineSetting('F0 7F xx 04 01', 'Master volume', 8),
    defineSetting('F0 7F xx 04 03', 'Master fine tuning', 8),
    defineSetting('F0 7F xx 04 04', 'Master coarse tuning', 8),
    { header: 'F0 7E xx 08 00', label: 'Tuning dump request', effect: 'request', lengths: [7] },
    { header: 'F0 7E xx 08 03', label: 'Tuning dump request', effect: 'request', lengths: [8] },
    {
      ...defineTuningDump('F0 7E xx 08 01 tt', (bytes) => bytes[5]),
      notes: [
        'Instruments may ignore the checksum of this message, because senders compute it in different ways.',
      ],
    },
    defineTuningDump('F0 7E xx 08 04 nn tt', (bytes) => bytes[5] * 128 + bytes[6]),
    { header: 'F0 7E xx 08 05', label: 'Scale tuning dump', effect: 'stored', checksum: TUNING_CHECKSUM },
    { header: 'F0 7E xx 08 06', label: 'Scale tuning dump', effect: 'stored', checksum: TUNING_CHECKSUM },
    defineSetting('F0 7F xx 08 02', 'Note tuning change'),
    ...['7E', '7F'].flatMap((id) => [
      defineSetting(`F0 ${id} xx 08 08`, 'Scale tuning change', 21),
      defineSetting(`F0 ${id} xx 08 09`, 'Scale tuning change', 33),
    ]),
  ],
  instruments: [
    {
      id: 'universal',
      name: 'Any instrument',
      setupSteps: [
        'Connect both MIDI IN and MIDI OUT.',
        'Some instruments, such as the reface DX, answer only their own device number.',
        'Older instruments, such as the DX7 and JV-1080, do not answer at all.',
      ],
      requests: [
        {
          id: 'identity',
          label: 'Identity request',
          gap: DEFAULT_GAP,
          buildSteps: () => [
            createRequestStep([0xf0, 0x7e, ALL_DEVICES, 0x06, 0x01, 0xf7], IDENTITY_REPLY_HEADER),
          ],
        },
        {
          id: 'device-identity',
          label: 'Identity of one device',
          channel: { label: 'Device number', count: ALL_DEVICES, defaultChannel: 1 },
          gap: DEFAULT_GAP,
          buildSteps: ({ channel }) => [
            createRequestStep([0xf0, 0x7e, channel - 1, 0x06, 0x01, 0xf7], IDENTITY_REPLY_HEADER),
          ],
        },
      ],
    },
  ],
};

export const UNIVERSAL_FORMATS: readonly SysexFormat[] = [UNIVERSAL_FORMAT];
