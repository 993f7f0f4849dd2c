export interface WalkthroughStep {
  id: 'connect' | 'prepare' | 'listen' | 'dump' | 'save';
  title: string;
  /** The text alternative of the illustration. */
  figureDescription: string;
  paragraphs: readonly string[];
  troubleshooting: { title: string; message: string };
}

export const WALKTHROUGH_STEPS: readonly WalkthroughStep[] = [
  {
    id: 'connect',
    title: 'Connect both cables',
    figureDescription:
      'The instrument’s MIDI Out goes to the interface’s In, and the interface’s Out to the instrument’s In.',
    paragraphs: [
      'Out always goes to In. One cable carries the instrument’s sounds to Sevenbit, and the other carries requests and sounds back.',
      'An instrument with a USB port needs only that one cable.',
    ],
    troubleshooting: {
      title: 'Interface with fixed cables?',
      message: 'Makers label the plugs in different ways. If nothing arrives, swap them.',
    },
  },
  {
    id: 'prepare',
    title: 'Switch SysEx on',
    figureDescription: 'An instrument’s display shows system exclusive switched on, and MIDI channel 1.',
    paragraphs: [
      'Sounds travel as system exclusive messages, SysEx for short. Many instruments have them switched off until you enable them in their MIDI settings.',
      'Note the MIDI channel or device ID too. The Monitor’s Request page lists the set-up steps for each model.',
    ],
    troubleshooting: {
      title: 'Notes arrive, but no dump?',
      message: 'Then the cable works. Either SysEx is off, or the request went to another channel.',
    },
  },
  {
    id: 'listen',
    title: 'Listen in the Monitor',
    figureDescription: 'A ticked source in the Monitor, with a green dot that shows notes arriving.',
    paragraphs: [
      'Open the Monitor tab and check that your interface is ticked. Play a key: the source shows that notes arrive.',
      'Keep Sevenbit on screen. It stops listening in the background.',
    ],
    troubleshooting: {
      title: 'No source in the list?',
      message: 'Open Connections in Settings. It shows what is connected and whether MIDI access is allowed.',
    },
  },
  {
    id: 'dump',
    title: 'Start the dump',
    figureDescription:
      'The bytes of a dump: F0 starts it, then come the maker, the format and the sounds, and F7 ends it.',
    paragraphs: [
      'Tap Request, choose your instrument and confirm in Review. “Back up an instrument” asks for every stored sound in turn.',
      'Some instruments, the original DX7 among them, answer no request. Start the dump on their panel instead.',
    ],
    troubleshooting: {
      title: 'It takes a while?',
      message:
        'A MIDI cable carries about 3,000 bytes a second. A DX7 bank takes just over a second, and a large modern synth several minutes.',
    },
  },
  {
    id: 'save',
    title: 'Check it, then save',
    figureDescription: 'Two captured banks: one is complete with a valid checksum, and one is partial.',
    paragraphs: [
      'Open the capture and look for your patch names. Then select it and tap “Save as entry”.',
      'A capture is in your library only once you have saved it.',
    ],
    troubleshooting: {
      title: 'Partial, or a bad checksum?',
      message:
        'Capture it again. Some interfaces lose bytes in long messages, and the cable test in Settings finds out whether yours does.',
    },
  },
];
