import * as fc from 'fast-check';
import {
  corruptChecksum,
  createRandomIntegers,
  encodeText,
  joinMessages,
  parseHex,
  replaceByte,
} from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice, buildDx7VoiceData, buildPackedDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import { getFramingProblem } from '@/src/sysex/framing/framingProblem';
import { readFileContent } from '../fileContent';

const BANK = buildDx7Bank();
const VOICE = buildDx7Voice();
const UNKNOWN_MESSAGE = parseHex('F0 7D 01 02 03 F7');
const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };

const readMessages = (bytes) => readFileContent(bytes).messages.map((message) => message.bytes);

function createNoise(length, seed) {
  const getRandomInteger = createRandomIntegers(seed);
  return Uint8Array.from({ length }, () => getRandomInteger(0xff));
}

describe('intact data in a container', () => {
  test('a clean file has no notes and no original', () => {
    const content = readFileContent(joinMessages([VOICE, UNKNOWN_MESSAGE]));
    expect(content).toMatchObject({ notes: [], isReframed: false, originalBytes: null });
    expect(content.messages.map(({ bytes }) => bytes)).toEqual([VOICE, UNKNOWN_MESSAGE]);
  });

  test('wrapper, channel and padding bytes are skipped and counted', () => {
    const content = readFileContent(
      joinMessages([new Uint8Array(128), VOICE, [0xc0, 5], UNKNOWN_MESSAGE, [0x1a]]),
    );
    expect(content.messages.map(({ bytes }) => bytes)).toEqual([VOICE, UNKNOWN_MESSAGE]);
    expect(content.notes).toEqual([
      'Skipped 128 bytes before the SysEx.',
      'Skipped 2 bytes between messages.',
      'Skipped 1 byte after the SysEx.',
    ]);
  });

  test.each([
    ['an F0 in a binary header', [0, 4, 0x41, 0xa3, 0xf0, 0x12, ...new Uint8Array(122)]],
    ['a long text header', encodeText('Saved by a librarian. '.repeat(40))],
  ])('%s is not a message', (_, header) => {
    expect(readMessages(joinMessages([header, UNKNOWN_MESSAGE]))).toEqual([UNKNOWN_MESSAGE]);
  });

  test('a real-time byte is removed at any offset, and the original is kept', () => {
    for (let offset = 1; offset < VOICE.length; offset++) {
      const file = joinMessages([VOICE.subarray(0, offset), [0xf8], VOICE.subarray(offset)]);
      const { messages, originalBytes } = readFileContent(file);
      expect(messages.map(({ bytes }) => bytes)).toEqual([VOICE]);
      expect(originalBytes).toBe(file);
    }
  });

  test('a dump is found in a large binary file, without its chance matches', () => {
    expect(readMessages(joinMessages([createNoise(60_000, 1), BANK, createNoise(60_000, 2)]))).toEqual([
      BANK,
    ]);
  });
});

describe('DX7 data with a missing or unusable frame', () => {
  const voiceOptions = Array.from({ length: 32 }, (_, seed) => ({ seed }));
  const sparseVoice = buildPackedDx7Voice().map((byte, offset) => (offset < 34 ? 0 : byte));

  test.each([
    ['a headerless bank', BANK.slice(6, -2), [BANK]],
    [
      '32 headerless unpacked voices',
      Uint8Array.from(voiceOptions.flatMap(buildDx7VoiceData)),
      voiceOptions.map(buildDx7Voice),
    ],
    ['a MIDI file length after F0', joinMessages([[0xf0, 0x81, 0x22], VOICE.subarray(1)]), [VOICE]],
  ])('%s is reframed', (_, file, expectedMessages) => {
    const content = readFileContent(file);
    expect(content.messages.map(({ bytes }) => bytes)).toEqual(expectedMessages);
    expect([content.isReframed, content.originalBytes === file, content.notes.length]).toEqual([
      true,
      true,
      1,
    ]);
  });

  test('bit 7 is cleared on each of the 128 checksum values, F0, F7 and real-time values included', () => {
    const voices = new Map(
      Array.from({ length: 1500 }, (_, seed) => buildDx7Voice({ seed })).map((voice) => [voice[161], voice]),
    );
    expect(voices.size).toBe(128);
    for (const [checksum, voice] of voices) {
      expect(readMessages(joinMessages([replaceByte(voice, 161, checksum | 0x80), VOICE]))).toEqual([
        voice,
        VOICE,
      ]);
    }
  });

  test('packed voices that do not fill a bank become single voices', () => {
    const messages = readMessages(joinMessages(Array(35).fill(sparseVoice)));
    expect(messages.map((bytes) => bytes.length)).toEqual([4104, 163, 163, 163]);
  });
});

describe('doubtful data', () => {
  test.each([
    ['a wrong checksum', [corruptChecksum(VOICE)]],
    ['a wrong checksum with bit 7', [replaceByte(VOICE, 161, (VOICE[161] ^ 1) | 0x80)]],
    ['a missing F7', [VOICE.slice(0, -1)]],
    ['a missing F7 and a corrupt byte that looks real-time', [replaceByte(VOICE, 40, 0xfe).slice(0, -1)]],
    ['a trailing fragment', [VOICE, parseHex('F0 43 00')]],
    ['a high byte in an unknown format', [parseHex('F0 7D 01 90 3C 40 F7')]],
    ['a truncated bank, then a voice that ends where the bank would', [BANK.slice(0, 4104 - 163), VOICE]],
  ])('%s is stored as found', (_, messages) => {
    expect(readMessages(joinMessages(messages))).toEqual(messages);
  });

  test('any one data byte above 7F in a message of the expected length is stored as found', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 6, max: 160 }),
        fc.constantFrom(0x80, 0xc3, 0xf0, 0xf7, 0xf8, 0xff),
        (offset, value) => {
          const damagedVoice = replaceByte(VOICE, offset, value);
          expect(readMessages(joinMessages([damagedVoice, VOICE]))).toEqual([damagedVoice, VOICE]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('a corrupt F0 before the letter C, which is also the Yamaha ID, does not split the message', () => {
    const damagedVoice = replaceByte(buildDx7Voice({ name: 'A CLAV' }), 152, 0xf0);
    expect(readMessages(damagedVoice)).toEqual([damagedVoice]);
  });

  test('isWellFramed agrees with the framing check', () => {
    const token = fc.constantFrom(
      [0xf0, 0x7d],
      [0xf7],
      [0xf8],
      [0x90],
      [1, 2, 3],
      VOICE,
      VOICE.subarray(0, 160),
    );
    fc.assert(
      fc.property(fc.array(token), (tokens) => {
        const { messages } = readFileContent(joinMessages([VOICE, ...tokens]));
        expect(messages.map(({ isWellFramed }) => isWellFramed)).toEqual(
          messages.map(({ bytes }) => !getFramingProblem(bytes)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('files that yield no entry', () => {
  test.each([
    ['an empty file', [], 'empty_file'],
    ['4,096 bytes of text', encodeText('Electric piano. '.repeat(256)), 'no_sysex'],
    [
      'text that starts with an emoji, whose first byte is F0',
      new TextEncoder().encode('🎹 sounds'),
      'no_sysex',
    ],
    ['a headerless 4-op bank', buildFourOpBank().slice(6, -2), 'no_sysex'],
    [
      'a program whose tables resemble a DX7 header',
      joinMessages([createNoise(9000, 1), [0xf0, 0x43, 4], new Uint8Array(99), createNoise(9000, 2)]),
      'no_sysex',
    ],
    [
      'a small program whose line table holds F0 and F7',
      joinMessages([encodeText('\x01\x02module'), parseHex('F0 03 01 01 01 F7 0A 0E 72 04 00 00 00')]),
      'no_sysex',
    ],
    ['AppleDouble metadata', [0, 5, 0x16, 7, ...UNKNOWN_MESSAGE], 'system_file'],
    ['a RAR archive', [...encodeText('Rar!\x1a\x07'), ...VOICE], 'unsupported_type'],
    ['a backup', encodeText('{"format":"workspace","version":1'), 'unsupported_type'],
    [
      '100,001 messages',
      new Uint8Array(300_003).map((_, offset) => [0xf0, 0x7d, 0xf7][offset % 3]),
      'too_many_messages',
    ],
  ])('%s', (_, bytes, code) => {
    expect(() => readFileContent(Uint8Array.from(bytes))).toThrow(expect.objectContaining({ code }));
  });

  test.each([300, 4096, 20_000])('random files of %i bytes', (length) => {
    for (let seed = 0; seed < 20; seed++) {
      expect(() => readFileContent(createNoise(length, seed))).toThrow(
        expect.objectContaining({ code: 'no_sysex' }),
      );
    }
  });
});
