import * as fc from 'fast-check';
import { joinMessages, parseHex } from '@/dev/fixtures/bytes';
import { formatHexBytes, formatHexOffset } from '@/src/sysex/hex';
import { readFileContent } from '../fileContent';
import { parsePastedBytes } from '../hexText/parsePastedBytes';

const GM_ON = 'F0 7E 7F 09 01 F7';

function readText(text) {
  return readFileContent(new Uint8Array(Buffer.from(text))).messages.map(({ bytes }) =>
    formatHexBytes(bytes),
  );
}

test.each([
  GM_ON,
  'f07e7f0901f7',
  '0xF0, 0x7E, 0x7f, 0x9, 1, 0XF7,',
  'F0h 7Eh 7FH 09h 01h 0F7h',
  '$F0 $7E $7F &H09 $01 $F7',
  "b'\\xf0\\x7e\\x7f\\x09\\x01\\xf7'",
  'F0:7E:7F-09-01|F7',
  'F0;7E;7F\r\n9;1;F7\r\n;;\r\n',
  '"F0","7E","7F"\t"09"\t"01"\t"F7"',
  '\ufeffF0\r\n7E\r7F\n\n09\u00a001 F7\r\n\x1a\0\0',
  `Reset, from F0 to F7\n====\nSend this: ${GM_ON}. Thanks!`,
  'F0 7E ; 10 dB\n7F // all devices\n# F0 00 F7\n09 /* sub-ID\n 02 */ 01 F7',
  'F0 7E 7F; device\n09; 2 bytes\n01 F7',
  'const uint8_t gmOn[6] = {\n  0xF0, 0x7E, 0x7F,\n  0x09, 0x01, 0xF7\n};',
  '[240, 126, 127, 9, 1, 247]',
  ' 00001A2B   1  --     F0  Buffer:     3 Bytes   System Exclusive\n SYSX: F0 7E 7F\n 00001A2C   1  --     F0  Buffer:     3 Bytes   SysEx End\n SYSX: 09 01 F7',
  `Offset(h) 00 01 02 03 04 05\n\n00000000  ${GM_ON}  ð~...÷`,
  `12:00:01.240\tFrom Port 1\tSysEx\t6 bytes\t${GM_ON}`,
  '12:00:01 F0 7E 7F\n12:00:02 09 01 F7',
  '[2026-01-07 12:00:01.240] F0 7E 7F\n\n[2026-01-07 12:00:01.250] 09 01 F7',
  '1: F0 7E\n2: 7F 09\n3: 01 F7',
  '1. F0 7E 7F\n2. 09 01 F7',
  'F0:7E\n7F:09:01 F7',
  '[F0] [7E] [7F]\n[09] [01] [F7]',
  ' 20:0   System exclusive           F0 7E 7F\n 20:0   System exclusive           09 01 F7',
  `## Reset\n**${GM_ON}**`,
])('reads %j', (text) => {
  expect(readText(text)).toEqual([GM_ON]);
});

test.each(['', 'Étude\r\n', 'リセット 上\r\n'])(
  'reads UTF-16 in both byte orders after the title %j',
  (title) => {
    const bytes = Buffer.from(`\ufeff${title}${GM_ON.replace(' ', '\u00a0')}\r\n`, 'utf16le');
    expect(readText(bytes)).toEqual([GM_ON]);
    expect(readText(bytes.swap16())).toEqual([GM_ON]);
  },
);

describe('hex dumps', () => {
  const toCharacters = (row) => String.fromCharCode(...row).replace(/[^ -~]/g, '.');
  const groupWords = (row) => formatHexBytes(row).replace(/(..) (..)/g, '$1$2');
  const rowFormats = {
    xxd: (offset, row) =>
      `${formatHexOffset(offset, 8)}: ${groupWords(row).padEnd(39)}  ${toCharacters(row)}`,
    'hexdump -C': (offset, row) =>
      `${formatHexOffset(offset, 8)}  ${formatHexBytes(row.slice(0, 8))}  ${formatHexBytes(row.slice(8))}  |${toCharacters(row)}|`,
    'od -t x1': (offset, row) => `${offset.toString(8).padStart(7, '0')} ${formatHexBytes(row)}`,
    'a hex editor': (offset, row) =>
      `${formatHexOffset(offset, 8)}  ${formatHexBytes(row).padEnd(47)}  ${toCharacters(row)}`,
    'a MIDI monitor': (offset, row) =>
      `${formatHexOffset(offset, 2)}  ${formatHexBytes(row)}  |${toCharacters(row)}|`,
    'decimal offsets': (offset, row) => `${String(offset).padStart(4, '0')}: ${formatHexBytes(row)}`,
  };

  test.each(Object.entries(rowFormats))(
    'reads consecutive dumps by %s, whatever the character column holds',
    (_, formatRow) => {
      const data = fc.oneof(
        fc.array(fc.nat(0x7f), { minLength: 2, maxLength: 70, size: 'max' }),
        fc.array(fc.constantFrom(0x20, 0x30, 0x37, 0x46), { minLength: 2, maxLength: 70, size: 'max' }),
      );
      fc.assert(
        fc.property(fc.array(data, { minLength: 1, maxLength: 2 }), (dataLists) => {
          const messages = dataLists.map((values) => joinMessages([[0xf0, 0x7d], values, [0xf7]]));
          const rows = messages.flatMap((bytes) =>
            Array.from({ length: Math.ceil(bytes.length / 16) }, (_, index) =>
              formatRow(index * 16, bytes.slice(index * 16, index * 16 + 16)),
            ),
          );
          expect(readText(rows.join('\n'))).toEqual(messages.map((bytes) => formatHexBytes(bytes)));
        }),
        { seed: 7, numRuns: 50 },
      );
    },
  );

  test('expands the rows that "*" stands for', () => {
    const text = '0000  f0 7d 00 00\n0004  01 01 01 01\n*\n0010  f7\n0011\n';
    expect(readText(text)).toEqual([`F0 7D 00 00 ${'01 '.repeat(12)}F7`]);
  });
});

test.each([
  ['F0 7E\n7F O9 01 F7', 'Line 2: “O9” is inside a message'],
  ['F0 4G 10 F7', 'Line 1: “4G”'],
  ['F0 43 0n 09 F7', 'Line 1: “0n”'],
  ['F0 43 ... F7', 'Line 1: “...”'],
  ['F0 7E7 F09 01 F7', 'Line 1: “7E7”'],
  [`${GM_ON}\nFO 7E 7F 09 02 F7`, 'Line 2: a message ends here'],
  [`${GM_ON}\nF07E7F090F7`, 'Line 2: “F07E7F090F7”'],
  [`${GM_ON}\nF07E7FO901F7`, 'Line 2: “F07E7FO901F7”'],
  ['0xF0, 67, 16, 0xF7', '“67” could be decimal or hexadecimal'],
  ['F0 7E 09 01 7\nF F7', 'Line 2: “7” and “F” could be one byte or two'],
  ['0000: F0 7D 00 00\n0008: 01 F7', 'Line 2: the offset “0008”'],
  ['0000000 7ef0 097f f701', 'swaps each pair of bytes'],
  [' 7ef0 097f f701', 'swaps each pair of bytes'],
  ['index,value\n0,F0\n1,7D\n2,01\n3,F7', 'Line 3: “1” could be data, a line number or a time'],
  ['F0 7E 7F\n12:00:02 09 01 F7', 'Line 2: “12:00:02” could be data'],
  ['F0,#N/A,10,F7', 'Line 1: “#N/A”'],
  ['F0 43 ## 09 F7', 'Line 1: “##”'],
  ['F0.7E.7F.09.01.F7', 'Line 1: put spaces between the bytes'],
])('refuses %j and names the cause', (text, expectedReason) => {
  expect(() => readText(text)).toThrow(
    expect.objectContaining({ code: 'invalid_hex_text', reason: expect.stringContaining(expectedReason) }),
  );
});

test('pasted bytes need no frame, but no word among them is skipped', () => {
  expect(parsePastedBytes('43 00, 0x09').bytes).toEqual(parseHex('43 00 09'));
  expect(parsePastedBytes('0000 0102').bytes).toEqual(parseHex('00 00 01 02'));
  expect(parsePastedBytes('00  01  02').bytes).toEqual(parseHex('00 01 02'));
  expect(parsePastedBytes('43 4G 09').reason).toMatch(/“4G” is not a byte/);
  expect(parsePastedBytes(' ').bytes).toBeNull();
});
