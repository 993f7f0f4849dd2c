import { RECOGNIZER_VERSION } from '@/src/sysex/inspection/summarizeMessages';
import type { Workspace } from '@/src/workspace/Workspace';
import { EMPTY_SOUND_TABLE, type SoundTable } from './soundIndex';

const CACHE_NAME = 'sounds';
/** Increase it when CachedTable or computeFingerprint changes. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_HEADER = `${CACHE_FORMAT_VERSION}/${RECOGNIZER_VERSION}\n`;

type CachedTable = [fingerprints: readonly number[], soundIdsByContent: [string, readonly number[]][]];

/** Resolves to an empty table when the cache is absent or of another version. */
export async function loadSoundTable(workspace: Pick<Workspace, 'loadCache'>): Promise<SoundTable> {
  const text = await workspace.loadCache(CACHE_NAME);
  if (!text?.startsWith(CACHE_HEADER)) return EMPTY_SOUND_TABLE;
  // loadCache verifies the text's digest, so it is exactly what saveSoundTable wrote.
  const [fingerprints, soundIdsByContent] = JSON.parse(text.slice(CACHE_HEADER.length)) as CachedTable;
  return { fingerprints, soundIdsByContent: new Map(soundIdsByContent) };
}

export function saveSoundTable(workspace: Pick<Workspace, 'saveCache'>, table: SoundTable): Promise<void> {
  const cachedTable: CachedTable = [table.fingerprints, [...table.soundIdsByContent]];
  return workspace.saveCache(CACHE_NAME, CACHE_HEADER + JSON.stringify(cachedTable));
}
