import type { Task } from '@/src/sysex/task';
import type { Entry } from '@/src/workspace/entities';
import { listEntryPatches, type EntryPatch } from '@/src/workspace/search/searchPatches';
import { getContentKey, NO_SOUND, type SoundIndex } from './soundIndex';

/** Keeps the search for a name short when one sound, such as an initial patch, has a name per slot. */
export const MAX_GROUP_NAME_COUNT = 100;

export interface SoundGroup {
  soundId: number;
  /** The first location under each of the sound's names, up to MAX_GROUP_NAME_COUNT. */
  namedLocations: EntryPatch[];
  locationCount: number;
}

/** Returns null while the entry is not indexed, and NO_SOUND for a patch that cannot be compared. */
export function getSoundId(index: SoundIndex, entry: Entry, patchIndex: number): number | null {
  const soundIds = index.soundIdsByContent.get(getContentKey(entry));
  return soundIds ? (soundIds[patchIndex] ?? NO_SOUND) : null;
}

/** Lists every patch that has the sound, starting with one under each name. It reads no message bytes. */
export function findSoundLocations(index: SoundIndex, soundId: number): EntryPatch[] {
  const locations: EntryPatch[] = [];
  if (soundId === NO_SOUND) return locations;
  index.soundIdsByContent.forEach((soundIds, contentKey) => {
    const entries = soundIds.indexOf(soundId) >= 0 && index.entriesByContent.get(contentKey);
    if (!entries) return;
    const patchIndexes = [...soundIds.keys()].filter((patchIndex) => soundIds[patchIndex] === soundId);
    const patches = listEntryPatches(entries[0], patchIndexes);
    for (const entry of entries) for (const patch of patches) locations.push({ ...patch, entry });
  });
  const names = new Set<string>();
  const namedLocations = locations.filter(({ name }) => !names.has(name) && names.add(name));
  return [...new Set([...namedLocations, ...locations])];
}

function addToGroups(groups: Map<number, SoundGroup>, soundIds: readonly number[], entry: Entry): void {
  let patches: EntryPatch[] | undefined;
  soundIds.forEach((soundId, patchIndex) => {
    const namedLocations = groups.get(soundId)?.namedLocations;
    if (!namedLocations) return;
    const patch = (patches ??= listEntryPatches(entry))[patchIndex];
    if (
      patch &&
      namedLocations.length < MAX_GROUP_NAME_COUNT &&
      !namedLocations.some(({ name }) => name === patch.name)
    ) {
      namedLocations.push(patch);
    }
  });
}

/** Groups the locations of the sounds that occur more than once, counting identical entries as one. */
async function groupRepeatedSounds(
  index: SoundIndex,
  onlyEntry: Entry | null,
  task: Task,
): Promise<SoundGroup[]> {
  const { soundIdsByContent, entriesByContent, fingerprints } = index;
  let visitedCount = 0;
  async function visitContent(
    visit: (soundIds: readonly number[], entries: readonly Entry[]) => void,
  ): Promise<void> {
    for (const [contentKey, entries] of entriesByContent) {
      visit(soundIdsByContent.get(contentKey) ?? [], entries);
      const pause = task.reportProgress(++visitedCount, 2 * entriesByContent.size);
      if (pause) await pause;
    }
  }

  const groups = new Map<number, SoundGroup>();
  const locationCounts = new Uint32Array(fingerprints.length);
  const isRepeated = new Uint8Array(fingerprints.length);
  await visitContent((soundIds, entries) => {
    soundIds.forEach((soundId) => {
      if (soundId === NO_SOUND) return;
      if (locationCounts[soundId] > 0) isRepeated[soundId] = 1;
      locationCounts[soundId] += entries.length;
    });
  });
  const entrySoundIds = onlyEntry && (soundIdsByContent.get(getContentKey(onlyEntry)) ?? []);
  for (const soundId of entrySoundIds ?? fingerprints.keys()) {
    if (isRepeated[soundId])
      groups.set(soundId, { soundId, namedLocations: [], locationCount: locationCounts[soundId] });
  }
  if (onlyEntry && entrySoundIds) addToGroups(groups, entrySoundIds, onlyEntry);
  await visitContent((soundIds, [entry]) => addToGroups(groups, soundIds, entry));
  return [...groups.values()];
}

/** Lists the sounds that the library holds under more than one name, those with the most names first. */
export async function findRenamedSounds(index: SoundIndex, task: Task): Promise<SoundGroup[]> {
  const groups = await groupRepeatedSounds(index, null, task);
  return groups
    .filter(({ namedLocations }) => namedLocations.length > 1)
    .sort(
      (first, second) =>
        second.namedLocations.length - first.namedLocations.length || first.soundId - second.soundId,
    );
}

/**
 * Lists, in slot order, the sounds of entry that also occur in another of its slots or in an entry that is
 * not identical to it. The first named location of each group is in entry.
 */
export function findRepeatedSounds(index: SoundIndex, entry: Entry, task: Task): Promise<SoundGroup[]> {
  return groupRepeatedSounds(index, entry, task);
}
