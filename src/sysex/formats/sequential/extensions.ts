import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName } from '@/src/sysex/formats/commonFields';
import { replaceHeader } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest } from '@/src/sysex/formats/simpleRequests';
import { createBankedFormatter, padNumber } from '@/src/sysex/formats/slotLabels';
import { SEQUENTIAL_GAP, type ModelExtension } from './protocol';

const TETRA_VOICE_LENGTH = 256;

function formatComboSlot(slotIndex: number): string {
  return `C-${padNumber(slotIndex + 1, 3)}`;
}

/** Four voices, each with its own name. The first voice names the combo. */
const TETRA_COMBO: PatchKind = {
  noun: 'combo',
  name: createAsciiName(184, 16),
  formatSlot: formatComboSlot,
  getSoundBytes(data) {
    const soundBytes = data.slice();
    for (let offset = 184; offset < data.length; offset += TETRA_VOICE_LENGTH)
      soundBytes.fill(0, offset, offset + 16);
    return soundBytes;
  },
  buildEditBuffer: ({ messages }) => [replaceHeader(messages[0], 5, CURRENT_COMBO.header)],
};

const COMBO_RECORDS = [{ kind: TETRA_COMBO, length: 4 * TETRA_VOICE_LENGTH }];

const STORED_COMBO: MessageType = {
  header: 'F0 01 26 22',
  label: 'Stored combo',
  effect: 'stored',
  lengths: [1177],
  payload: { offset: 5, codec: SEVEN_IN_EIGHT_CODEC },
  records: COMBO_RECORDS,
  getSlotIndex: (bytes) => bytes[4],
};

const CURRENT_COMBO: MessageType = {
  header: 'F0 01 26 37',
  label: 'Current combo',
  effect: 'edit-buffer',
  lengths: [1176],
  payload: { offset: 4, codec: SEVEN_IN_EIGHT_CODEC },
  records: COMBO_RECORDS,
};

const CONTEXT = { gap: SEQUENTIAL_GAP };

const STORED_COMBO_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'combo',
  label: 'Stored combo',
  header: 'F0 01 26 21',
  slots: { label: 'Combo', count: 128, formatSlot: formatComboSlot },
  reply: STORED_COMBO,
});

const CURRENT_COMBO_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'current-combo',
  label: 'Current combo',
  header: 'F0 01 26 38',
  reply: CURRENT_COMBO,
});

/** The length of the name field is unconfirmed, so the name is read and never written. */
const OB_X8_COMBINATION: PatchKind = {
  noun: 'combination',
  name: { ...createAsciiName(3, 20), writableLength: 0 },
  formatSlot: createBankedFormatter(128, (bank, number) => `C${bank + 1}-${padNumber(number + 1, 3)}`),
};

function createObX8CombinationType(modelId: string): MessageType {
  return {
    header: `F0 10 ${modelId} 07`,
    label: 'Stored split or double',
    effect: 'stored',
    payload: { offset: 6, codec: SEVEN_IN_EIGHT_CODEC },
    records: (bytes) => [
      { kind: OB_X8_COMBINATION, length: Math.max(23, SEVEN_IN_EIGHT_CODEC.getDataLength(bytes.length - 7)) },
    ],
    getSlotIndex: (bytes) => bytes[4] * 128 + bytes[5],
  };
}

/** By SequentialModel.id. */
export const MODEL_EXTENSIONS = new Map<string, ModelExtension>([
  [
    'tetra',
    {
      messageTypes: [STORED_COMBO, CURRENT_COMBO],
      requests: [CURRENT_COMBO_REQUEST, STORED_COMBO_REQUEST],
      backup: [STORED_COMBO_REQUEST],
    },
  ],
  ['mopho-x4', { backupOmits: 'banks after bank 4' }],
  ['prophet-x', { backupOmits: 'samples and banks after F4' }],
  ['ob-x8', { messageTypes: ['58', '59'].map(createObX8CombinationType), backupOmits: 'splits and doubles' }],
]);
