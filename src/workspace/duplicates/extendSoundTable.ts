import { areSoundsEqual, computeFingerprint, listSounds, type Sound } from '@/src/sysex/sounds';
import { createSubtask, type Task } from '@/src/sysex/task';
import type { Entry, Message } from '@/src/workspace/entities';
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

const listMessageSounds = (messages: Message[]): (Sound | null)[] =>
  listSounds(messages.map(({ bytes }) => bytes));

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
  await source.visitEntryMessages(
    entries.map(({ id }) => id),
    (entry, messages) => {
      const localIds = listMessageSounds(messages).map((sound) =>
        sound ? internSound(batch, sound) : NO_SOUND,
      );
      batch.localIdsByContent.set(getContentKey(entry), localIds);
    },
    task,
  );
  return batch;
}

/** Selects one patch for each indexed sound whose fingerprint occurs in batch. Returns patch indexes by entry id. */
async function findCandidatePatches(
  index: SoundIndex,
  batch: SoundBatch,
  task: Task,
): Promise<Map<string, number[]>> {
  const patchIndexesByEntryId = new Map<string, number[]>();
  const isVisited = new Uint8Array(index.fingerprints.length);
  for (const [contentKey, [entry]] of index.entriesByContent) {
    const patchIndexes: number[] = [];
    index.soundIdsByContent.get(contentKey)?.forEach((soundId, patchIndex) => {
      if (soundId === NO_SOUND || isVisited[soundId]) return;
      isVisited[soundId] = 1;
      if (batch.localIdsByFingerprint.has(index.fingerprints[soundId])) patchIndexes.push(patchIndex);
    });
    if (patchIndexes.length > 0) patchIndexesByEntryId.set(entry.id, patchIndexes);
    const pause = task.reportProgress(0, 1);
    if (pause) await pause;
  }
  return patchIndexesByEntryId;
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
  const candidates = await findCandidatePatches(index, batch, confirmationTask);
  const soundIdByLocalId = new Int32Array(batch.sounds.length).fill(NO_SOUND);
  await source.visitEntryMessages(
    [...candidates.keys()],
    (entry, messages) => {
      const sounds = listMessageSounds(messages);
      const soundIds = index.soundIdsByContent.get(getContentKey(entry)) ?? [];
      for (const patchIndex of candidates.get(entry.id) ?? []) {
        const sound = sounds[patchIndex];
        const localId = sound
          ? findLocalId(batch, sound, index.fingerprints[soundIds[patchIndex]])
          : undefined;
        if (localId !== undefined) soundIdByLocalId[localId] = soundIds[patchIndex];
      }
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
