import { NIBBLE_CODEC } from '@/src/sysex/codecs/nibbles';
import type {
  ChecksumAlgorithm,
  MessageType,
  PatchKind,
  SysexFormat,
} from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { replaceHeader } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { padNumber } from '@/src/sysex/formats/slotLabels';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';

const HEADER = 'F0 10 06';
const EDIT_BUFFER_HEADER = `${HEADER} 0D 00`;
/** Writes are reported to fail at 250 ms. */
const CONTEXT = { gap: createSuggestedGap(300) };

const DECODED_SUM_CHECKSUM: ChecksumAlgorithm = {
  label: 'Sum of decoded bytes',
  compute(bytes, start, end) {
    let sum = 0;
    for (let offset = start; offset + 1 < end; offset += 2) sum += NIBBLE_CODEC.readByte(bytes, offset, 0);
    return sum & 0x7f;
  },
};

function formatSlot(slotIndex: number): string {
  return padNumber(slotIndex, 2);
}

const PATCH: PatchKind = {
  noun: 'patch',
  name: {
    offset: 0,
    length: 8,
    // Names occur in ASCII and in a 6-bit form whose codes below 32 stand for ASCII 64 to 95.
    charset: {
      glyphs: ASCII_CHARSET.glyphs.slice(0x40, 0x60) + ASCII_CHARSET.glyphs.slice(0x20),
      writableCodes: [0x20, 0x5f],
    },
  },
  formatSlot,
  buildEditBuffer: ({ messages }) => [replaceHeader(messages[0], 5, EDIT_BUFFER_HEADER)],
};

const PATCH_CONTENT = {
  lengths: [275],
  checksum: { algorithm: DECODED_SUM_CHECKSUM, ranges: 5 },
  payload: { offset: 5, codec: NIBBLE_CODEC },
  records: [{ kind: PATCH, length: 134 }],
};

const STORED_PATCH: MessageType = {
  ...PATCH_CONTENT,
  header: `${HEADER} 01`,
  label: 'Stored patch',
  effect: 'stored',
  getSlotIndex: (bytes) => bytes[4],
  notes: ['A Matrix-1000 stores this patch in the bank that is selected.'],
};

const PATCH_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'patch',
  label: 'Stored patch',
  header: `${HEADER} 04 01`,
  slots: { label: 'Patch', count: 100, formatSlot },
  reply: STORED_PATCH,
});

/** The reply has the form of a stored patch, so it does not read one back. */
const CURRENT_REQUEST = {
  ...createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current patch',
    header: `${HEADER} 04 04 00`,
    reply: STORED_PATCH,
    getReplyHeaders: () => [STORED_PATCH.header, EDIT_BUFFER_HEADER],
  }),
  readsBack: undefined,
};

export const MATRIX_FORMAT: SysexFormat = {
  id: 'oberheim-matrix',
  manufacturer: 'Oberheim',
  model: 'Matrix-6/1000',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Matrix MIDI specifications, through christofmuc/KnobKraft-orm', 'eclab/edisyn'],
  ...CONTEXT,
  formatByteOffset: 3,
  messageTypes: [
    STORED_PATCH,
    {
      ...PATCH_CONTENT,
      header: EDIT_BUFFER_HEADER,
      label: 'Current patch (Matrix-1000 only)',
      effect: 'edit-buffer',
    },
    { header: `${HEADER} 0A`, label: 'Bank selection', effect: 'settings', lengths: [6], selectsBank: true },
    ...listRequestTypes([CURRENT_REQUEST, PATCH_REQUEST]),
    createFallbackType(HEADER),
  ],
  instruments: [
    {
      id: 'oberheim-matrix-6',
      name: 'Matrix-6 and 6R',
      capabilities: { canConvertToEditBuffer: false },
      setupSteps: [
        'Let the instrument receive system exclusive messages.',
        'Before you restore stored sounds, switch Memory Protect off.',
      ],
      requests: [PATCH_REQUEST],
      backup: [PATCH_REQUEST],
    },
    {
      id: 'oberheim-matrix-1000',
      name: 'Matrix-1000',
      setupSteps: ['Select the bank on the instrument: requests and dumps apply to the selected bank.'],
      requests: [CURRENT_REQUEST, PATCH_REQUEST],
      backup: [PATCH_REQUEST],
      backupOmits: 'banks other than the selected one',
    },
  ],
};
