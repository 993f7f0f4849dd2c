export const LINK_PREFIX = 'sevenbit://';

/** A screen that a shortcut opens. None of them sends MIDI by itself. */
export type ShortcutTarget = { type: 'entry' | 'sendSet'; id: string } | { type: 'import' };

type ShortcutPath = '/import' | `/entry/${string}` | `/review?setId=${string}`;

/** Where ImportFileIntent, in plugins/appIntents/Intents.swift, copies the file that it receives. */
const INTENT_FILE_PATTERN = /^file:\/\/[^?#]*\/tmp\/ShortcutImports\/[0-9A-F-]{36}\/(?!.*%2F)[^/]+$/i;

export function getShortcutPath(target: ShortcutTarget): ShortcutPath {
  if (target.type === 'import') return '/import';
  const encodedId = encodeURIComponent(target.id);
  return target.type === 'entry' ? `/entry/${encodedId}` : `/review?setId=${encodedId}`;
}

/** The router decodes a parameter twice, and a `content:` URI is readable only with its escapes intact. */
function getImportPath(fileUri: string): string {
  return `/import?uri=${encodeURIComponent(encodeURIComponent(fileUri))}`;
}

/**
 * Converts a URL from the system to a route. Any app or web page can open a link, so a link keeps only the
 * parameters of a ShortcutTarget, and cannot name a file for the app to read.
 */
export function resolveSystemUrl(url: string): string {
  if (/^(file|content):/i.test(url)) return getImportPath(url);
  const [, pathname, query] = /^(?:[a-z][\w+.-]*:)?\/*([^?#]*)\??([^#]*)/i.exec(url) as RegExpExecArray;
  const parameters = new URLSearchParams(query);
  switch (pathname.replace(/\/$/, '')) {
    case 'expo-development-client':
      return '/';
    case 'import': {
      const fileUri = parameters.get('uri') ?? '';
      return INTENT_FILE_PATTERN.test(fileUri) ? getImportPath(fileUri) : '/import';
    }
    case 'review':
      return getShortcutPath({ type: 'sendSet', id: parameters.get('setId') ?? '' });
    default:
      return `/${pathname}`;
  }
}
