import * as fc from 'fast-check';
import { encodeText, joinMessages, parseHex } from '@/dev/fixtures/bytes';
import {
  buildChunk,
  buildMidiFile,
  buildSysexEvent,
  buildTempoEvent,
  buildTrack,
} from '@/dev/fixtures/midiFile';
import { formatHexBytes } from '@/src/sysex/hex';
import { writeMidiFile } from '../export/writeMidiFile';
import { readFileContent } from '../fileContent';

const [FIRST, SECOND, THIRD] = ['F0 7D 01 F7', 'F0 7D 02 F7', 'F0 7D 03 F7'];

const buildEvent = (deltaTicks, text) => buildSysexEvent(deltaTicks, parseHex(text));
const readMessages = (file) => readFileContent(file).messages.map(({ bytes }) => formatHexBytes(bytes));
const readPauses = (file) => readFileContent(file).messages.map(({ pauseAfterMs }) => pauseAfterMs);

test.each([
  ['split packets', [buildEvent(0, 'F0 7D'), buildEvent(5, 'F7 01'), buildEvent(5, 'F7 F7')], [FIRST]],
  [
    'escaped real-time bytes and an escaped message',
    [buildEvent(0, 'F7 F8'), buildEvent(0, `F7 ${FIRST}`)],
    [FIRST],
  ],
  ['several messages in one event', [buildEvent(0, `${FIRST} ${SECOND}`)], [FIRST, SECOND]],
  ['a payload that repeats F0', [buildEvent(0, `F0 ${FIRST}`)], [FIRST]],
  ['an unfinished message', [buildEvent(0, 'F0 7D 01'), buildEvent(0, SECOND)], ['F0 7D 01', SECOND]],
  ['F0 in a meta event', [[0, 0xff, 1, 3, 0xf0, 0x7d, 0xf7], buildEvent(0, FIRST)], [FIRST]],
  [
    'running status across SysEx',
    [[0, 0x90, 60, 64, 0, 62, 64], buildEvent(0, FIRST), [0, 60, 0, 0, 0xc0, 1, 0, 2], buildEvent(0, SECOND)],
    [FIRST, SECOND],
  ],
])('reads %s', (_, events, expectedMessages) => {
  expect(readMessages(buildMidiFile([buildTrack(...events)], { format: 0 }))).toEqual(expectedMessages);
});

test('merges format 1 tracks in time order, under the tempo of the first track', () => {
  const file = buildMidiFile([
    buildTrack(buildTempoEvent(1000, 1_000_000)),
    buildTrack(buildEvent(0, FIRST), buildEvent(2000, THIRD)),
    buildTrack(buildEvent(500, SECOND)),
  ]);
  expect(readMessages(file)).toEqual([FIRST, SECOND, THIRD]);
  expect(readPauses(file)).toEqual([500, 500 + 2000, null]);
});

test('plays format 2 tracks one after another, each at its own tempo', () => {
  const tracks = [
    buildTrack(buildTempoEvent(0, 1_000_000), buildEvent(900, FIRST)),
    buildTrack(buildEvent(100, SECOND)),
  ];
  const file = buildMidiFile(tracks, { format: 2 });
  expect([readMessages(file), readPauses(file)]).toEqual([
    [FIRST, SECOND],
    [100, null],
  ]);
});

test('measures a pause in SMPTE time, from the last packet of a message', () => {
  const track = buildTrack(buildEvent(0, 'F0 7D'), buildEvent(500, 'F7 01 F7'), buildEvent(6000, SECOND));
  // 25 frames per second and 80 ticks per frame.
  expect(readPauses(buildMidiFile([track], { division: 0xe750 }))).toEqual([3000, null]);
});

describe('containers and damage', () => {
  const tracks = [buildTrack(buildEvent(0, FIRST)), buildTrack([0, 0x90, 60, 64], buildEvent(1, SECOND))];
  const file = buildMidiFile(tracks);

  test.each([
    [
      'RMID',
      joinMessages([
        encodeText('RIFF\0\0\0\0RMIDdata'),
        [file.length, 0, 0, 0],
        file,
        encodeText('LIST\x04\0\0\0INFO'),
      ]),
    ],
    ['MacBinary', joinMessages([new Uint8Array(128), file, new Uint8Array(50)])],
    [
      'an unknown chunk',
      buildMidiFile([tracks[0], buildChunk('XFIH', buildEvent(0, THIRD)), tracks[1]], { trackCount: 2 }),
    ],
    ['a track length of zero', buildMidiFile([buildChunk('MTrk', tracks[0].slice(8), 0), tracks[1]])],
    [
      'a track length past the end',
      buildMidiFile([buildChunk('MTrk', tracks[0].slice(8), 0xffffffff), tracks[1]]),
    ],
  ])('%s gives the result of the clean file', (_, bytes) => {
    expect(readMessages(bytes)).toEqual([FIRST, SECOND]);
    expect(readFileContent(bytes).notes).toEqual([
      'Skipped 1 other MIDI event, such as notes and controllers.',
    ]);
  });

  test('a truncated track keeps its partial message and the original file', () => {
    const truncatedFile = file.subarray(0, -5);
    expect(readMessages(truncatedFile)).toEqual([FIRST, 'F0 7D 02']);
    expect(readFileContent(truncatedFile).notes.join()).toMatch(/damaged or cut short/);
    expect(readFileContent(truncatedFile).originalBytes).toBe(truncatedFile);
  });

  test('a declared length of 256 MB allocates nothing', () => {
    expect(
      readMessages(buildMidiFile([buildChunk('MTrk', [0, 0xf0, 0xff, 0xff, 0xff, 0x7f, 0x7d])])),
    ).toEqual(['F0 7D']);
  });

  test.each([
    ['no_sysex', buildMidiFile([buildTrack([0, 0x90, 60, 64])])],
    ['damaged_midi_file', file.subarray(0, 12)],
    ['damaged_midi_file', file.subarray(0, 23)],
  ])('a file without messages gives %s', (code, bytes) => {
    expect(() => readFileContent(bytes)).toThrow(expect.objectContaining({ code }));
  });
});

test('writes the layout of a format 0 file', () => {
  const file = writeMidiFile('A', [
    { bytes: parseHex(FIRST), pauseAfterMs: 199.2 },
    { bytes: parseHex(SECOND), pauseAfterMs: 0 },
  ]);
  const track = buildTrack(
    [0, 0xff, 3, 1, 0x41],
    buildTempoEvent(0, 500_000),
    buildEvent(0, FIRST),
    buildEvent(200, SECOND),
  );
  expect(file).toEqual(buildMidiFile([track], { format: 0 }));
});

test('a written file reads back with the same messages and pauses, partial messages included', () => {
  const message = fc.record({
    bytes: fc
      .tuple(fc.array(fc.nat(0x7f), { maxLength: 200, size: 'max' }), fc.constantFrom([0xf7], []))
      .map(([data, end]) => Uint8Array.from([0xf0, 0x7d, ...data, ...end])),
    pauseAfterMs: fc.nat(3_000_000),
  });
  fc.assert(
    fc.property(fc.array(message, { minLength: 1, maxLength: 5 }), (messages) => {
      const file = writeMidiFile('Näme', messages);
      expect(readMessages(file)).toEqual(messages.map(({ bytes }) => formatHexBytes(bytes)));
      expect(readPauses(file)).toEqual([
        ...messages.slice(0, -1).map(({ pauseAfterMs }) => pauseAfterMs),
        null,
      ]);
    }),
    { seed: 7, numRuns: 100 },
  );
});
