import type { DeviceField, MessageType } from '@/src/sysex/descriptors/descriptor';

/** The global MIDI channel is the low nibble of byte 2 in every Korg header. */
export const KORG_DEVICE: DeviceField = { offset: 2, mask: 0x0f };

export const KORG_CHANNEL_STEP = 'Choose the instrument’s global MIDI channel here: it answers on no other.';
export const KORG_SETUP_STEPS = [
  'In the instrument’s global or MIDI settings, enable system exclusive messages.',
  KORG_CHANNEL_STEP,
  'Before you restore stored sounds, switch memory protection off.',
];

/** Creates the types of the replies with which an instrument acknowledges or refuses a dump. */
export function createStatusTypes(header: string): MessageType[] {
  return [
    { header: `${header} 23`, label: 'Reply: data loaded', effect: 'none' },
    { header: `${header} 24`, label: 'Reply: load error', effect: 'none' },
    { header: `${header} 26`, label: 'Reply: format error', effect: 'none' },
  ];
}
