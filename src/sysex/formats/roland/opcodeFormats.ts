import type { MessageType, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createWriteLayout, DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { formatGroupedOctalSlot } from '@/src/sysex/formats/slotLabels';

// The formats before 1987: F0 41 <opcode> <channel> ... F7, with no checksum and no dump request.

export const OPCODE_FORMAT_FIELDS = {
  manufacturer: 'Roland',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['christofmuc/KnobKraft-orm', 'shingo45endo/midiana'],
  gap: DEFAULT_GAP,
  device: { offset: 3, mask: 0x0f },
  formatByteOffset: 2,
} as const;

const JUNO_106_PATCH: MessageType = {
  header: 'F0 41 30 0n',
  // Byte 4 is the slot that the patch came from. It does not address that slot.
  label: (bytes) => (bytes[4] < 0x80 ? `Patch from ${formatGroupedOctalSlot(bytes[4])}` : 'Patch'),
  effect: 'edit-buffer',
  lengths: [24],
  payload: { offset: 5 },
  records: [{ kind: { noun: 'patch' }, length: 18 }],
};

const JUNO_106_FORMAT: SysexFormat = {
  ...OPCODE_FORMAT_FIELDS,
  id: 'roland-juno106',
  model: 'Juno-106',
  messageTypes: [JUNO_106_PATCH, { ...JUNO_106_PATCH, header: 'F0 41 31 0n', label: 'Manual mode patch' }],
  instruments: [
    {
      id: 'roland-juno106',
      name: 'Juno-106',
      panelSteps: [
        'Set the MIDI function switch to the position that includes system exclusive.',
        'Select a patch. The Juno sends each patch that you select.',
      ],
    },
  ],
};

const JX8P_TONE: MessageType = {
  header: 'F0 41 35 0n 21 20 01',
  label: 'Current tone',
  effect: 'edit-buffer',
  lengths: [67],
  payload: { offset: 7 },
  records: [{ kind: { noun: 'tone', name: createAsciiName(0, 10) }, length: 59 }],
};

const JX8P_WRITE_COMMAND: MessageType = {
  header: 'F0 41 34 0n 21 20 01 00 pp 02',
  label: 'Write command',
  effect: 'stored',
  lengths: [11],
  getSlotIndex: (bytes) => bytes[8],
};

const JX8P_FORMAT: SysexFormat = {
  ...OPCODE_FORMAT_FIELDS,
  id: 'roland-jx8p',
  model: 'JX-8P',
  messageTypes: [JX8P_TONE, JX8P_WRITE_COMMAND],
  dumpLayouts: [createWriteLayout('Tone', JX8P_TONE, JX8P_WRITE_COMMAND)],
  instruments: [
    {
      id: 'roland-jx8p',
      name: 'JX-8P',
      panelSteps: [
        'In the MIDI settings, switch System Exclusive on.',
        'Select a tone. The JX-8P sends each tone that you select.',
      ],
    },
  ],
};

const JX10_FORMAT: SysexFormat = {
  ...OPCODE_FORMAT_FIELDS,
  id: 'roland-jx10',
  model: 'JX-10',
  messageTypes: [
    { header: 'F0 41 37 0n 24 30', label: 'Stored patch', effect: 'stored', lengths: [106] },
    { header: 'F0 41 37 0n 24 20', label: 'Stored tone', effect: 'stored', lengths: [69] },
  ],
  instruments: [{ id: 'roland-jx10', name: 'JX-10 and MKS-70' }],
};

export const ROLAND_OPCODE_FORMATS: readonly SysexFormat[] = [JUNO_106_FORMAT, JX8P_FORMAT, JX10_FORMAT];
