import { visitDumps } from '@/src/sysex/inspection/dumps';
import { areSoundsEqual, computeFingerprint, readSound, type Sound } from '@/src/sysex/patches/sounds';
import { createSubtask, type Task } from '@/src/sysex/task';
import type { Entry } from '@/src/workspace/entities';
import type { Workspace } from '@/src/workspace/Workspace';
import { getContentKey, NO_SOUND, type SoundIndex, type SoundTable } from './soundIndex';

type MessageSource = Pick<Workspace, 'visitEntryMessages'>;

/** The distinct sounds of some entries. A local id is an index of `sounds`. */
interface SoundBatch {
  sounds: Sound[];
  fingerprints: number[];
  localIdsByFingerprint: Map<number, number[]>;
  localIdsByContent: Map<string, number[]>;
}

/** Calls visit on each patch of the entries. It also yields inside an entry, which can hold thousands of banks. */
async function visitSounds(
  source: MessageSource,
  entryIds: readonly string[],
  visit: (sound: Sound | null, entry: Entry, patchIndex: number) => void,
  task: Task,
): Promise<void> {
  let visitedCount = 0;
  await source.visitEntryMessages(
    entryIds,
    async (entry, messages) => {
      let patchIndex = 0;
      await visitDumps(
        messages.map(({ bytes }) => bytes),
        (dump, recognizedMessages) => {
          for (const location of dump.patches)
            visit(readSound(recognizedMessages, location), entry, patchIndex++);
        },
        createSubtask(task, visitedCount / entryIds.length, ++visitedCount / entryIds.length),
      );
    },
    { reportProgress: () => task.reportProgress(visitedCount, entryIds.length) },
  );
}

function findLocalId(batch: SoundBatch, sound: Sound, fingerprint: number): number | undefined {
  return batch.localIdsByFingerprint
    .get(fingerprint)
    ?.find((localId) => areSoundsEqual(batch.sounds[localId], sound));
}

function internSound(batch: SoundBatch, sound: Sound): number {
  const fingerprint = computeFingerprint(sound);
  const knownId = findLocalId(batch, sound, fingerprint);
  if (knownId !== undefined) return knownId;
  const localId = batch.sounds.push(sound) - 1;
  batch.fingerprints.push(fingerprint);
  batch.localIdsByFingerprint.set(
    fingerprint,
    batch.localIdsByFingerprint.get(fingerprint)?.concat(localId) ?? [localId],
  );
  return localId;
}

async function readSoundBatch(
  source: MessageSource,
  entries: readonly Entry[],
  task: Task,
): Promise<SoundBatch> {
  const batch: SoundBatch = {
    sounds: [],
    fingerprints: [],
    localIdsByFingerprint: new Map(),
    localIdsByContent: new Map(),
  };
  let localIds: number[] = [];
  await visitSounds(
    source,
    entries.map(({ id }) => id),
    (sound, entry, patchIndex) => {
      if (patchIndex === 0) batch.localIdsByContent.set(getContentKey(entry), (localIds = []));
      localIds.push(sound ? internSound(batch, sound) : NO_SOUND);
    },
    task,
  );
  return batch;
}

/** Selects one entry for each indexed sound whose fingerprint occurs in batch. */
async function findCandidateEntryIds(index: SoundIndex, batch: SoundBatch, task: Task): Promise<string[]> {
  const entryIds = new Set<string>();
  const isVisited = new Uint8Array(index.fingerprints.length);
  for (const [contentKey, [entry]] of index.entriesByContent) {
    index.soundIdsByContent.get(contentKey)?.forEach((soundId) => {
      if (soundId === NO_SOUND || isVisited[soundId]) return;
      isVisited[soundId] = 1;
      if (batch.localIdsByFingerprint.has(index.fingerprints[soundId])) entryIds.add(entry.id);
    });
    const pause = task.reportProgress(0, 1);
    if (pause) await pause;
  }
  return [...entryIds];
}

/**
 * Returns the table of index with the patches of newEntries added. Of the entries already indexed, only
 * those needed to confirm a fingerprint match are read.
 */
export async function extendSoundTable(
  index: SoundIndex,
  newEntries: readonly Entry[],
  source: MessageSource,
  task: Task,
): Promise<SoundTable> {
  const readFraction = index.fingerprints.length === 0 ? 1 : 0.7;
  const batch = await readSoundBatch(source, newEntries, createSubtask(task, 0, readFraction));
  const confirmationTask = createSubtask(task, readFraction, 1);
  const candidateIds = await findCandidateEntryIds(index, batch, confirmationTask);
  const soundIdByLocalId = new Int32Array(batch.sounds.length).fill(NO_SOUND);
  await visitSounds(
    source,
    candidateIds,
    (sound, entry, patchIndex) => {
      const soundId = index.soundIdsByContent.get(getContentKey(entry))?.[patchIndex];
      if (!sound || soundId === undefined) return;
      const localId = findLocalId(batch, sound, index.fingerprints[soundId]);
      if (localId !== undefined) soundIdByLocalId[localId] = soundId;
    },
    confirmationTask,
  );

  const fingerprints = index.fingerprints.slice();
  batch.fingerprints.forEach((fingerprint, localId) => {
    if (soundIdByLocalId[localId] === NO_SOUND)
      soundIdByLocalId[localId] = fingerprints.push(fingerprint) - 1;
  });
  const soundIdsByContent = new Map(index.soundIdsByContent);
  for (const [contentKey, localIds] of batch.localIdsByContent) {
    soundIdsByContent.set(
      contentKey,
      localIds.map((localId) => (localId === NO_SOUND ? NO_SOUND : soundIdByLocalId[localId])),
    );
  }
  return { soundIdsByContent, fingerprints };
}
