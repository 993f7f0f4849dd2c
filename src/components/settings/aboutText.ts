import type { IconName } from '@/src/theme/icons';

interface AboutSection {
  title: string;
  facts: { icon: IconName; title: string; detail: string }[];
}

export const ABOUT_SECTIONS: AboutSection[] = [
  {
    title: 'Sevenbit',
    facts: [
      {
        icon: 'library',
        title: 'A SysEx librarian',
        detail: 'Keep, search, inspect and send the sounds of your MIDI instruments, without a network.',
      },
    ],
  },
  {
    title: 'Privacy',
    facts: [
      {
        icon: 'lock',
        title: 'Everything stays on this device',
        detail: 'Data leaves it only when you choose a MIDI connection or share a file.',
      },
      {
        icon: 'check',
        title: 'No account and no tracking',
        detail: 'There is no subscription, advertising or upload service.',
      },
    ],
  },
  {
    title: 'Sending SysEx',
    facts: [
      {
        icon: 'warning',
        title: 'SysEx can change sounds and settings',
        detail:
          'Back up an instrument before you send to it. Sevenbit does not certify firmware, and never restores hardware automatically.',
      },
      {
        icon: 'send',
        title: 'You confirm every transfer',
        detail:
          'MIDI works only while Sevenbit is on screen. A transfer that was interrupted never resumes by itself.',
      },
      {
        icon: 'receipt',
        title: 'A receipt is not proof of storage',
        detail: 'It records what the operating system accepted, not what the instrument received or stored.',
      },
    ],
  },
  {
    title: 'Credits',
    facts: [
      {
        icon: 'guide',
        title: 'Formats',
        detail:
          'Recognition follows published MIDI specifications; layouts documented only by the community are labelled. Instrument names are trademarks of their makers, who do not endorse Sevenbit.',
      },
      {
        icon: 'edit',
        title: 'Type and icons',
        detail:
          'JetBrains Mono, under the SIL Open Font License 1.1. Material Symbols, under the Apache License 2.0.',
      },
    ],
  },
];
