import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { joinMessages, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { BLOCKING_TASK, TaskCancelledError } from '@/src/sysex/task';
import { createMemoryFile, createUnreadableFile } from '../fileAccess';
import { readImportFiles } from '../readImportFiles';
import { computeCrc32 } from '../zip/crc32';

const MEBIBYTE = 2 ** 20;
const BANK = buildDx7Bank();
const VOICE = buildDx7Voice();

const readFile = (name, bytes, task = BLOCKING_TASK) =>
  readImportFiles([createMemoryFile(name, bytes)], task);
const readErrors = async (zip) => (await readFile('a.zip', zip)).map(({ error }) => error);

/** Lets editRecord change the first central directory record, and repeats the directory copyCount times. */
function rewriteDirectory(zip, editRecord, copyCount = 1) {
  const bytes = Buffer.from(zip);
  const directoryOffset = bytes.readUInt32LE(bytes.length - 6);
  const directory = bytes.subarray(directoryOffset, -22);
  editRecord(directory);
  bytes.writeUInt32LE(directory.length * copyCount, bytes.length - 10);
  return joinMessages([
    bytes.subarray(0, directoryOffset),
    ...Array(copyCount).fill(directory),
    bytes.subarray(-22),
  ]);
}

test.each([
  ['after a bank select message', joinMessages([parseHex('F0 43 10 19 4D 00 F7'), BANK])],
  ['on channel 6', buildDx7Bank({ channel: 6 })],
])('a bank %s lists 32 names', async (_, bytes) => {
  const [{ summary }] = await readFile('bank.syx', bytes);
  expect(summary.patchNames.split('\n')).toEqual(
    Array.from({ length: 32 }, (_, index) => `VOICE ${String(index + 1).padStart(2, '0')}`),
  );
});

test('a zip with two banks, a text file and AppleDouble data yields two entries and lists the others', async () => {
  const zip = zipSync({
    'ROM/': new Uint8Array(0),
    'ROM/Flöte v1.02.SYX': BANK,
    'old\\headerless': BANK.slice(6, -2),
    'readme.txt': strToU8('Enjoy'),
    '__MACOSX/._a.syx': VOICE,
  });
  expect(await readFile('banks.zip', zip)).toMatchObject([
    { error: null, name: 'Flöte v1.02', path: 'banks.zip/ROM/Flöte v1.02.SYX', isReframed: false },
    { error: null, name: 'headerless', path: 'banks.zip/old/headerless', isReframed: true },
    { error: 'no_sysex', fileName: 'readme.txt' },
    { error: 'system_file', fileName: '._a.syx' },
  ]);
});

test('a member name that Windows wrote in code page 437 keeps its accents', async () => {
  const zip = rewriteDirectory(zipSync({ 'Flote.syx': VOICE }), (record) => record.writeUInt8(0x94, 48));
  expect(await readFile('a.zip', zip)).toMatchObject([{ name: 'Flöte' }]);
});

test('files from a directory keep their path, also when skipped or zipped', async () => {
  const files = Object.entries({
    'a.syx': VOICE,
    'b.txt': strToU8('Enjoy'),
    'c.zip': zipSync({ d: VOICE }),
  }).map(([name, bytes]) => ({ ...createMemoryFile(name, bytes), path: `Tour/${name}` }));
  const results = await readImportFiles(files, BLOCKING_TASK);
  expect(results.map(({ path }) => path)).toEqual(['Tour/a.syx', 'Tour/b.txt', 'Tour/c.zip/d']);
});

test('content decides the type, never the extension', async () => {
  expect(await readFile('bank.zip', BANK)).toMatchObject([{ error: null, path: null }]);
  expect(await readFile('bank.syx', zipSync({ 'a.txt': BANK }))).toMatchObject([
    { error: null, path: 'bank.syx/a.txt' },
  ]);
});

test('a large member of a streamed zip is read exactly', async () => {
  const banks = joinMessages(Array.from({ length: 12 }, (_, seed) => buildDx7Bank({ seed })));
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const member = new ZipDeflate('banks.syx');
  zip.add(member);
  member.push(banks, true);
  zip.end();
  const [{ messages }] = await readFile('a.zip', joinMessages(chunks));
  expect(Buffer.compare(joinMessages(messages.map(({ bytes }) => bytes)), banks)).toBe(0);
});

test('repeated members keep their own names, and an equal CRC does not hide damage', async () => {
  const zip = zipSync({ 'a.syx': VOICE, 'x/b.syx': VOICE, 'c.syx': VOICE }, { level: 0 });
  zip[Buffer.from(zip).lastIndexOf('VOICE')] ^= 1;
  expect(await readFile('z.zip', zip)).toMatchObject([
    { name: 'a', path: 'z.zip/a.syx' },
    { name: 'b', path: 'z.zip/x/b.syx', messages: [{ bytes: VOICE }] },
    { error: 'damaged_zip' },
  ]);
});

test('computeCrc32 gives the standard check value', () => {
  expect(computeCrc32(strToU8('6789'), computeCrc32(strToU8('12345')))).toBe(0xcbf43926);
});

test.each([
  ['damaged_zip', (record) => record.writeUInt32LE(1, 16)],
  ['damaged_zip', (record) => record.writeUInt32LE(20, 20)],
  ['damaged_zip', (record) => record.writeUInt32LE(1, 42)],
  ['encrypted_zip', (record) => record.writeUInt16LE(1, 8)],
  ['unsupported_type', (record) => record.writeUInt16LE(6, 10)],
  ['file_too_large', (record) => record.writeUInt32LE(32 * MEBIBYTE + 1, 24)],
])('a member with the error %s does not stop the zip', async (expectedError, editRecord) => {
  expect(await readErrors(rewriteDirectory(zipSync({ a: VOICE, b: VOICE }), editRecord))).toEqual([
    expectedError,
    null,
  ]);
});

test('a truncated zip, an empty zip and unreadable files each name their cause', async () => {
  const files = [
    createMemoryFile('cut.zip', zipSync({ a: VOICE }).subarray(0, -10)),
    createMemoryFile('empty.zip', zipSync({})),
    createUnreadableFile('absent.syx'),
    { ...createMemoryFile('short.syx', VOICE), byteCount: 200 },
    createMemoryFile('voice.syx', VOICE),
  ];
  const results = await readImportFiles(files, BLOCKING_TASK);
  expect(results.map(({ error }) => error)).toEqual([
    'damaged_zip',
    'empty_file',
    'unreadable',
    'unreadable',
    null,
  ]);
});

describe('limits', () => {
  test('a file over 32 MiB is refused after reading only its signature', async () => {
    const readBytes = jest.fn(async (_, byteCount) => new Uint8Array(byteCount));
    const [result] = await readImportFiles(
      [{ name: 'a', byteCount: 32 * MEBIBYTE + 1, readBytes }],
      BLOCKING_TASK,
    );
    expect(result.reason).toMatch('32 MiB');
    expect(readBytes.mock.calls).toEqual([[0, 8]]);
  });

  test('zips are read two deep', async () => {
    const zip = [1, 2, 3].reduce(
      (inner) => zipSync({ 'a.syx': VOICE, 'inner.zip': inner }),
      zipSync({ 'a.syx': VOICE }),
    );
    expect(await readErrors(zip)).toEqual([null, null, null, 'zip_too_deep']);
  });

  test('members of nested zips count towards 50,000, and the whole zip is refused', async () => {
    const inner = rewriteDirectory(zipSync({ a: VOICE }), () => undefined, 49_999);
    expect(await readErrors(zipSync({ 'a.syx': VOICE, inner }, { level: 0 }))).toEqual(['too_many_members']);
  });

  test('a declared size over 256 MiB is refused', async () => {
    const zip = rewriteDirectory(
      zipSync({ a: VOICE }),
      (record) => record.writeUInt32LE(32 * MEBIBYTE, 24),
      9,
    );
    expect(await readErrors(zip)).toEqual(['zip_too_large']);
  });
});

test('progress rises within a zip, and cancellation stops it', async () => {
  const fractions = [];
  const task = {
    reportProgress(completedCount, totalCount) {
      if (fractions.push(completedCount / totalCount) === 3) throw new TaskCancelledError();
    },
  };
  await expect(readFile('a.zip', zipSync({ a: VOICE, b: VOICE, c: VOICE, d: VOICE }), task)).rejects.toThrow(
    TaskCancelledError,
  );
  expect(fractions).toEqual([0, 0.25, 0.5]);
});

test('one large file is read in many steps, and no step boundary splits a damaged message', async () => {
  const damagedBank = BANK.map((byte, offset) => (offset === 4000 ? 0xf7 : byte));
  const fractions = [];
  const task = { reportProgress: (fraction) => void fractions.push(fraction) };
  const [{ summary }] = await readFile('a.syx', joinMessages(Array(200).fill(damagedBank)), task);
  expect(summary).toMatchObject({ messageCount: 200, byteCount: 200 * 4104, patchCount: 6400 });
  const increments = [...fractions.slice(1), 1].map((fraction, index) => fraction - fractions[index]);
  expect(Math.min(...increments)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...increments)).toBeLessThan(0.05);
});
