import { REVERSED_SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { ChecksumLayout, MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, DEFAULT_GAP, NUL_TERMINATED_CHARSET } from '@/src/sysex/formats/commonFields';
import { createSimpleRequest, DEVICE_NUMBER_FIELD } from '@/src/sysex/formats/simpleRequests';
import { formatOrdinal } from '@/src/sysex/formats/slotLabels';

const MODELS = [
  { id: 'elektron-digitone', name: 'Digitone', modelId: '0D' },
  { id: 'elektron-analog-rytm', name: 'Analog Rytm', modelId: '07' },
];

const DEVICE = { offset: 5, mask: 0x7f };
const CONTEXT = { gap: DEFAULT_GAP, device: DEVICE, channel: DEVICE_NUMBER_FIELD };
const PAYLOAD = { offset: 10, codec: REVERSED_SEVEN_IN_EIGHT_CODEC };
/** Two checksum bytes, two length bytes and F7. */
const TRAILER_LENGTH = 5;
const NAME = { offset: 12, length: 16, writableLength: 15, charset: NUL_TERMINATED_CHARSET };
const SOUND: PatchKind = { noun: 'sound', name: NAME };

const CHECKSUM: ChecksumLayout = {
  algorithm: {
    label: '14-bit sum',
    byteLength: 2,
    compute: (bytes, start, end) => bytes.subarray(start, end).reduce((sum, byte) => sum + byte, 0) & 0x3fff,
  },
  ranges: (bytes) => [{ start: PAYLOAD.offset, end: bytes.length - TRAILER_LENGTH }],
};

/** The length varies with the firmware, so it is checked against the message's own length field. */
function getSoundLength(bytes: Uint8Array): number {
  const dataLength = PAYLOAD.codec.getDataLength(bytes.length - PAYLOAD.offset - TRAILER_LENGTH);
  return Math.max(NAME.offset + NAME.length, dataLength);
}

export const ELEKTRON_FORMATS: readonly SysexFormat[] = MODELS.map(({ id, name, modelId }) => {
  const header = `F0 00 20 3C ${modelId} dd`;
  const sound: MessageType = {
    header: `${header} 53 01 01`,
    label: 'Stored sound',
    effect: 'stored',
    byteCount: { offset: (bytes) => bytes.length - 3, overhead: 10 },
    checksum: CHECKSUM,
    payload: PAYLOAD,
    getSlotIndex: (bytes) => bytes[9],
  };
  const request = createSimpleRequest(CONTEXT, {
    id: 'sound',
    label: 'Stored sound',
    header: `${header} 63 01 01`,
    slots: { label: 'Sound', count: 128, formatSlot: formatOrdinal },
    getSuffix: () => [0x00, 0x00, 0x00, 0x05],
    reply: sound,
  });
  return {
    id,
    manufacturer: 'Elektron',
    model: name,
    recognition: 'community',
    isCheckedOnRealDump: true,
    sources: ['christofmuc/KnobKraft-orm'],
    gap: DEFAULT_GAP,
    device: DEVICE,
    formatByteOffset: 6,
    messageTypes: [sound, request.messageType, createFallbackType(header)],
    dumpLayouts: [
      { label: 'Stored sound', patch: SOUND, parts: [{ types: [sound], dataLength: getSoundLength }] },
    ],
    instruments: [
      {
        id,
        name,
        setupSteps: ['Let the instrument receive and send MIDI on the cable that you connected.'],
        requests: [request],
      },
    ],
  };
});
