import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createRecoveryFileStore } from '../recoveryFileStore';
import { recordSheetDismissal } from '../sheetDismissal';
import { systemFiles } from '../systemFiles';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const MESSAGE = Uint8Array.of(0xf0, 0x7e, 0x7f, 0x09, 0x01, 0xf7);

function writeMessageFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(MESSAGE);
  return file;
}

async function shareChunks(name: string, chunks: Uint8Array[]) {
  await systemFiles.shareFile({
    name,
    mimeType: 'audio/midi',
    writeContent: (writeChunk) => chunks.forEach(writeChunk),
  });
  return jest.mocked(shareAsync).mock.lastCall?.[0] as string;
}

beforeEach(() => jest.clearAllMocks());

it('reads a picked file in ranges, under its display name', async () => {
  const assets = [{ uri: writeMessageFile('DocumentPicker/1.syx').uri, name: 'GM on.syx', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const [file] = await systemFiles.pickFiles({ multiple: true });
  expect(file).toMatchObject({ name: 'GM on.syx', byteCount: 6 });
  expect(await file.readBytes(4, 100)).toEqual(Uint8Array.of(0x01, 0xf7));
  expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(0x7e, 0x7f));
});

it('returns no file when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await systemFiles.pickFiles({ multiple: false })).toEqual([]);
});

it.each([
  ['Application/1A-2B/Documents/Inbox/Flöte 1.syx', false],
  ['Provider/Documents/Inbox/Flöte 1.syx', true],
])('opens %s and keeps the source: %s', async (path, isKept) => {
  const source = writeMessageFile(path);
  const file = await systemFiles.openFile(source.uri);
  expect(file.name).toBe('Flöte 1.syx');
  expect(await file.readBytes(0, file.byteCount)).toEqual(MESSAGE);
  expect(source.exists).toBe(isKept);
});

it('rejects a URI without a file', async () => {
  await expect(systemFiles.openFile(new File(Paths.cache, 'absent.syx').uri)).rejects.toThrow('absent.syx');
});

it('shares all chunks, and nothing of an earlier file with the same name', async () => {
  await shareChunks('Bank.mid', [MESSAGE, MESSAGE]);
  const uri = await shareChunks('Bank.mid', [MESSAGE.subarray(0, 2), MESSAGE.subarray(2)]);
  expect(await new File(uri).bytes()).toEqual(MESSAGE);
  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'audio/midi', dialogTitle: 'Bank.mid' });
});

it('escapes each character of a shared name that RFC 2396 forbids in a path', async () => {
  const name = 'ROM1A [live] {v2} ^`é.mid';
  const uri = await shareChunks(name, [MESSAGE]);
  expect(uri).toMatch(/^[\w\-.!~*'():@&=+$,;/%]+$/);
  expect(new File(uri).name).toBe(name);
});

it('opens no share sheet when the content fails', async () => {
  const writeContent = () => Promise.reject(new Error('Cancelled'));
  await expect(systemFiles.shareFile({ name: 'a.zip', mimeType: '', writeContent })).rejects.toThrow(
    'Cancelled',
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

it('delays the share sheet on iOS until a form sheet has closed', async () => {
  jest.useFakeTimers();
  recordSheetDismissal();
  void shareChunks('Bank.mid', [MESSAGE]);
  await jest.advanceTimersByTimeAsync(100);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

it('writes, lists and reads recovery files', async () => {
  const store = createRecoveryFileStore('test');
  expect(await store.listFiles()).toEqual([]);
  await store.writeFile('entries.json', '{"ü"');
  expect(await store.listFiles()).toEqual([{ name: 'entries.json', byteCount: 5 }]);
  expect(await store.readFile('entries.json')).toBe('{"ü"');
});
