import * as fc from 'fast-check';
import { getShortcutPath, resolveSystemUrl } from '../shortcutLinks';

const INTENT_DIRECTORY = 'file:///private/var/App/tmp/ShortcutImports/0B9A2C4E-1111-4222-8333-A1B2C3D4E5F6';

/** Decodes like expo-router: once in getStateFromPath, and again in useLocalSearchParams. */
function readUriParameter(path) {
  return decodeURIComponent(new URL(path, 'file:').searchParams.get('uri'));
}

it.each([
  ['sevenbit://entry/abc', '/entry/abc'],
  ['sevenbit:///entry/abc', '/entry/abc'],
  ['sevenbit://import', '/import'],
  ['sevenbit://review?setId=abc', '/review?setId=abc'],
  ['sevenbit://review/?confirm=1&setId=abc&destinationId=x#send', '/review?setId=abc'],
  ['sevenbit://', '/'],
  ['sevenbit:///', '/'],
  ['exp+sevenbit://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081', '/'],
])('resolves %s to %s', (url, expectedPath) => {
  expect(resolveSystemUrl(url)).toBe(expectedPath);
});

it.each([
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2FROM1A.syx',
  'content://provider/files/7?account=a&name=b+c',
  'file:///private/var/App/Documents/Inbox/100%25%20Pads%20%231.syx',
])('passes the opened file %s to Import unchanged', (fileUri) => {
  const path = resolveSystemUrl(fileUri);
  expect(path).toMatch(/^\/import\?/);
  expect(readUriParameter(path)).toBe(fileUri);
});

it('accepts the file that the import intent copied', () => {
  const fileUri = `${INTENT_DIRECTORY}/My%20bank.syx`;
  expect(readUriParameter(resolveSystemUrl(`sevenbit://import?uri=${encodeURIComponent(fileUri)}`))).toBe(
    fileUri,
  );
});

it.each([
  'file:///private/var/App/Documents/recovery.txt',
  'content://provider/files/7',
  `${INTENT_DIRECTORY}/../../../Documents/recovery.txt`,
  `${INTENT_DIRECTORY}/..%2F..%2F..%2FDocuments%2Frecovery.txt`,
])('drops the file %s from a link', (fileUri) => {
  const query = `?uri=${encodeURIComponent(fileUri)}`;
  expect(resolveSystemUrl(`sevenbit://import${query}`)).toBe('/import');
  expect(resolveSystemUrl(`sevenbit://(tabs)/(library)/import${query}`)).not.toContain('uri');
});

it('escapes ids, which a backup file can set to any text', () => {
  expect(getShortcutPath({ type: 'entry', id: '../a?b' })).toBe('/entry/..%2Fa%3Fb');
  expect(getShortcutPath({ type: 'sendSet', id: 'a&entryId=b' })).toBe('/review?setId=a%26entryId%3Db');
});

it('resolves any text to a path inside the app', () => {
  const property = fc.property(
    fc.constantFrom('', 'sevenbit://', 'sevenbit://review?setId='),
    fc.string(),
    (prefix, text) => {
      expect(resolveSystemUrl(prefix + text)).toMatch(/^\/(?!\/)/);
    },
  );
  fc.assert(property, { seed: 7 });
});
