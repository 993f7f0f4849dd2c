import { gzipSync } from 'node:zlib';
import { setBackupVersion } from '@/dev/fixtures/backupVersion';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { exportBackupBytes } from '@/dev/fixtures/workspace';
import { createCountingCrypto } from '@/dev/nodeCrypto';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import {
  buildNoiseEntries,
  dumpWorkspace,
  openPopulatedWorkspace,
  previewBackupBytes,
  restartWorkspace,
} from './support';

let text: string;
let intact: Awaited<ReturnType<typeof dumpWorkspace>>;

beforeAll(async () => {
  const { workspace } = await openPopulatedWorkspace({ crypto: createCountingCrypto() });
  text = Buffer.from(await exportBackupBytes(workspace)).toString();
  intact = await dumpWorkspace(workspace);
});

async function restoreBackup(content: Uint8Array | string) {
  const preview = await previewBackupBytes(content);
  const { workspace, storage } = await openMemoryWorkspace();
  await workspace.replaceWithBackup(preview);
  const restarted = (await restartWorkspace(storage)).workspace;
  expect(restarted.store.getState().recoveryNotice).toBeNull();
  return { preview, restored: await dumpWorkspace(restarted) };
}

test('a change of any one byte gives the checksum warning', async () => {
  const { workspace } = await openMemoryWorkspace();
  await workspace.addEntries(buildNoiseEntries(1));
  const bytes = await exportBackupBytes(workspace);
  const otherResults: string[] = [];
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset++) {
    for (const value of [bytes[byteOffset] ^ 2, 0x0a, 0x20]) {
      if (value === bytes[byteOffset]) continue;
      const result = await previewBackupBytes(bytes.with(byteOffset, value)).then(
        ({ isChecksumValid }) => (isChecksumValid ? 'valid' : 'warning'),
        (error) => error.code,
      );
      if (result !== 'warning') otherResults.push(`${result} at ${byteOffset}`);
    }
  }
  expect(otherResults).toEqual([]);
});

test('a corrupted version digit is listed, and everything is restored', async () => {
  const { preview, restored } = await restoreBackup(text.replace('"version":1', '"version":3'));
  expect(preview).toMatchObject({ isChecksumValid: false, problems: [{ kind: 'changed_version' }] });
  expect(restored).toEqual(intact);
});

test('merging a damaged backup twice adds its recovered entry once', async () => {
  const preview = await previewBackupBytes(text.replace('"name":"Rack capture"', '"name"?"Rack capture"'));
  const { workspace } = await openMemoryWorkspace();
  expect(await workspace.mergeBackup(preview)).toEqual({ addedEntryCount: 4 });
  expect(await workspace.mergeBackup(preview)).toEqual({ addedEntryCount: 0 });
});

test('derived fields of another recogniser cost nothing, and stars follow their patches', async () => {
  const { restored } = await restoreBackup(
    text
      .replace('"favouritePatchIndexes":[0,31]', '"favouritePatchIndexes":[4,35]')
      .replace('"model":"DX7","recognition"', '"model":7,"certainty"'),
  );
  expect(text).toContain('"favouritePatchIndexes":[0,31]');
  expect(restored).toEqual(intact);
});

test('a changed message is listed and left out, and the other messages of its entry are restored', async () => {
  const [lostMessage, keptMessage] = intact.entries[1].messages;
  const lineNumber = text.split('\n').findIndex((line) => line.includes(lostMessage.bytes)) + 1;
  const { preview, restored } = await restoreBackup(
    text.replace(lostMessage.bytes, `9${lostMessage.bytes.slice(1)}`),
  );
  expect(preview.problems).toEqual([
    { kind: 'missing_messages', name: 'Rack capture', missingCount: 1, totalCount: 2 },
    { kind: 'unreadable_line', lineNumber },
  ]);
  expect(restored.entries[1].messages.map(({ bytes }) => bytes)).toEqual([keptMessage.bytes]);
  expect(restored.entries[1].importNotes).toEqual(['Damage destroyed 1 of its 2 messages.']);
  expect({ ...restored, entries: restored.entries.toSpliced(1, 1) }).toEqual({
    ...intact,
    entries: intact.entries.toSpliced(1, 1),
  });
});

test('the messages of an unreadable entry record become one recovered entry', async () => {
  const { preview, restored } = await restoreBackup(
    text.replace('"name":"Rack capture"', '"name"?"Rack capture"'),
  );
  expect(preview.problems).toEqual([
    { kind: 'unreferenced_messages', messageCount: 2 },
    { kind: 'missing_entries', name: 'First half', missingCount: 1 },
    { kind: 'unreadable_line', lineNumber: 4 },
  ]);
  expect(restored.entries[3]).toMatchObject({
    contentHash: intact.entries[1].contentHash,
    tags: ['recovered'],
  });
});

test('damage that joins two message lines never gives an entry the bytes of another', async () => {
  const lineStarts = [...text.matchAll(/^\{"type":"message"/gm)].map(({ index }) => index);
  for (let offset = 0; offset < 160; offset += 4) {
    const { restored } = await restoreBackup(
      text.slice(0, lineStarts[0] + offset) + text.slice(lineStarts[1] + offset),
    );
    expect(restored.entries.map(({ name }) => name)).not.toContain('Friday bank');
  }
});

test('a truncated file restores the entries whose messages it still has', async () => {
  const { preview, restored } = await restoreBackup(
    text.slice(0, text.indexOf(intact.entries[2].messages[0].bytes)),
  );
  expect(preview.problems[0]).toEqual({ kind: 'missing_checksum' });
  expect(restored.entries).toEqual(intact.entries.slice(0, 2));
});

test('a file whose first sector is zeroed is still recognised', async () => {
  const { preview, restored } = await restoreBackup(Buffer.from(text).fill(0, 0, 512));
  expect(preview).toMatchObject({ header: null, isChecksumValid: false });
  expect(restored.entries.map(({ contentHash }) => contentHash).sort()).toEqual(
    intact.entries.map(({ contentHash }) => contentHash).sort(),
  );
});

test.each<[string, () => string]>([
  ['CRLF line endings', () => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', () => `\ufeff${text}`],
  ['CR line endings', () => text.replaceAll('\n', '\r')],
  ['indentation', () => JSON.stringify(JSON.parse(text), null, 2)],
  ['no whitespace', () => JSON.stringify(JSON.parse(text))],
  ['a final line feed', () => `${text}\n`],
  ['blank lines and trailing blanks', () => `\n${text.replaceAll('\n', ' \t\n\n')}`],
])('a file saved with %s equals the exported one', async (_, createText) => {
  const { preview, restored } = await restoreBackup(createText());
  expect(preview).toMatchObject({ isChecksumValid: true, problems: [] });
  expect(restored).toEqual(intact);
});

test('damage to the metadata of a message keeps its bytes', async () => {
  const { restored } = await restoreBackup(
    text.replace('"timeout"', '"timeouu"').replace('"pauseAfterMs":250', '"pause?fterMs":250'),
  );
  expect(restored.entries[3].messages).toEqual([
    { ...intact.entries[3].messages[0], termination: 'file', pauseAfterMs: null },
  ]);
});

test.each(['sort', 'reverse'] as const)(
  'after a %s of the keys, a file gives the warning and restores everything',
  async (method) => {
    const fields = Object.entries(JSON.parse(text))[method]();
    const { preview, restored } = await restoreBackup(JSON.stringify(Object.fromEntries(fields)));
    expect(preview.isChecksumValid).toBe(false);
    expect(restored).toEqual(intact);
  },
);

test.each<[string, string, () => Uint8Array | string]>([
  ['a newer version', 'newer_version', () => setBackupVersion(text, 2)],
  ['a newer version with another layout', 'newer_version', () => '{"format":"workspace","version":12}'],
  ['an empty file', 'not_backup', () => ''],
  ['other JSON', 'not_backup', () => '{"format":"report","version":7}'],
  ['a SysEx file', 'not_backup', () => buildDx7Bank()],
  ['a compressed backup', 'not_backup', () => gzipSync(text)],
])('%s is refused as %s', async (_, code, createContent) => {
  await expect(previewBackupBytes(createContent())).rejects.toMatchObject({ code });
});
