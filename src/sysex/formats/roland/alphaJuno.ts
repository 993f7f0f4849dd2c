import { NIBBLE_CODEC } from '@/src/sysex/codecs/nibbles';
import type {
  Dump,
  MessageType,
  NameCharset,
  PatchKind,
  PatchLocation,
  RecognizedMessage,
  SysexFormat,
} from '@/src/sysex/descriptors/descriptor';
import { formatOctalSlot } from '@/src/sysex/formats/slotLabels';
import { OPCODE_FORMAT_FIELDS } from './opcodeFormats';

const BANK_SIZE = 64;
const TONES_PER_MESSAGE = 4;
const PACKED_TONE_LENGTH = 32;
const SLOT_OFFSET = 8;
const BANK_PAYLOAD = { offset: 9, codec: NIBBLE_CODEC };

/** In a bank, the two high bits of each name byte hold parameters. */
const CHARSET: NameCharset = {
  glyphs: 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 -',
  codeMask: 0x3f,
};

/** Its mapping to the single-tone form is not confirmed, so it is not extracted. */
const PACKED_TONE: PatchKind = {
  noun: 'tone',
  soundType: 'roland-alpha-juno/packed-tone',
  name: { offset: 21, length: 10, charset: CHARSET },
  formatSlot: formatOctalSlot,
};

const BANK_MESSAGE: MessageType = {
  header: 'F0 41 37 0n 23 20 01 00',
  label: 'Four stored tones',
  effect: 'stored',
  lengths: [266],
  payload: BANK_PAYLOAD,
  records: [{ kind: PACKED_TONE, length: PACKED_TONE_LENGTH, count: TONES_PER_MESSAGE }],
  getSlotIndex: (bytes) => bytes[SLOT_OFFSET],
};

/** Groups consecutive bank messages with ascending slots. */
function groupBank(messages: readonly RecognizedMessage[], startIndex: number): Dump | null {
  const patches: PatchLocation[] = [];
  const missingBlocks: string[] = [];
  let nextSlotIndex = 0;
  const reportMissingSlots = (endSlotIndex: number): void => {
    if (endSlotIndex <= nextSlotIndex) return;
    missingBlocks.push(`tones ${formatOctalSlot(nextSlotIndex)}–${formatOctalSlot(endSlotIndex - 1)}`);
  };
  let messageIndex = startIndex;
  for (; messages[messageIndex]?.type === BANK_MESSAGE; messageIndex++) {
    const firstSlotIndex = messages[messageIndex].bytes[SLOT_OFFSET];
    if (!(firstSlotIndex >= nextSlotIndex && firstSlotIndex < BANK_SIZE)) break;
    reportMissingSlots(firstSlotIndex);
    for (let index = 0; index < TONES_PER_MESSAGE; index++) {
      const dataOffset = index * PACKED_TONE_LENGTH;
      const segment = { messageIndex, payload: BANK_PAYLOAD, dataOffset, length: PACKED_TONE_LENGTH };
      patches.push({ kind: PACKED_TONE, slotIndex: firstSlotIndex + index, segments: [segment] });
    }
    nextSlotIndex = firstSlotIndex + TONES_PER_MESSAGE;
  }
  if (messageIndex === startIndex) return null;
  reportMissingSlots(BANK_SIZE);
  return {
    label: '64-tone bank',
    startIndex,
    messageCount: messageIndex - startIndex,
    missingBlocks,
    patches,
  };
}

export const ALPHA_JUNO_FORMAT: SysexFormat = {
  ...OPCODE_FORMAT_FIELDS,
  id: 'roland-alpha-juno',
  model: 'Alpha Juno',
  messageTypes: [
    {
      header: 'F0 41 35 0n 23 20 01',
      label: 'Current tone',
      effect: 'edit-buffer',
      lengths: [54],
      payload: { offset: 7 },
      records: [{ kind: { noun: 'tone', name: { offset: 36, length: 10, charset: CHARSET } }, length: 46 }],
    },
    BANK_MESSAGE,
    { header: 'F0 41 37 0n 23', label: 'Other bank data', effect: 'stored' },
  ],
  groupDump: groupBank,
  instruments: [
    {
      id: 'roland-alpha-juno',
      name: 'Alpha Juno 1, 2 and MKS-50',
      panelSteps: [
        'In the MIDI settings, switch Exclusive on.',
        'Start a one-way bulk dump of the tones from the panel.',
      ],
    },
  ],
};
