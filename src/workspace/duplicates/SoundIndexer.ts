import { createSubtask, type Task } from '@/src/sysex/task';
import type { Entry } from '@/src/workspace/entities';
import { splitIntoBatches } from '@/src/workspace/storage/batches';
import { SerialQueue } from '@/src/workspace/storage/SerialQueue';
import type { Workspace } from '@/src/workspace/Workspace';
import { extendSoundTable } from './extendSoundTable';
import { EMPTY_SOUND_TABLE, groupEntriesByContent, type SoundIndex, type SoundTable } from './soundIndex';
import { loadSoundTable, saveSoundTable } from './soundTableCache';

/** The distinct sounds of one batch are in memory together. */
const MAX_BATCH_BYTE_COUNT = 24 * 1024 * 1024;
/** The cache is rewritten whole, so a smaller addition is cheaper to index again at the next launch. */
const MIN_UNSAVED_FRACTION = 1 / 500;

/**
 * Drops the content that no entry has. Its bytes can no longer be read to confirm a match, so a sound of it
 * could get a second id, and the ids would disagree if the content came back.
 */
function pruneSoundTable(table: SoundTable, entriesByContent: SoundIndex['entriesByContent']): SoundTable {
  const soundIdsByContent = new Map<string, readonly number[]>();
  let patchCount = 0;
  table.soundIdsByContent.forEach((soundIds, contentKey) => {
    if (!entriesByContent.has(contentKey)) return;
    soundIdsByContent.set(contentKey, soundIds);
    patchCount += soundIds.length;
  });
  const isMostlyUnused = patchCount < table.fingerprints.length / 2;
  return isMostlyUnused ? EMPTY_SOUND_TABLE : { soundIdsByContent, fingerprints: table.fingerprints };
}

/** Keeps a SoundIndex in step with a workspace. The bytes of identical entries are read once. */
export class SoundIndexer {
  private readonly queue = new SerialQueue();
  private table: SoundTable | null = null;
  private unsavedContentCount = 0;

  constructor(private readonly workspace: Workspace) {}

  /** Resolves to the index of the entries that the workspace has when the update starts. */
  updateIndex(task: Task): Promise<SoundIndex> {
    return this.queue.enqueue(() => this.computeIndex(task));
  }

  private async computeIndex(task: Task): Promise<SoundIndex> {
    const previousTable = this.table ?? (await loadSoundTable(this.workspace));
    const { entries } = this.workspace.store.getState();
    const entriesByContent = groupEntriesByContent(entries);
    let table = (this.table = pruneSoundTable(previousTable, entriesByContent));

    const newEntries: Entry[] = [];
    entriesByContent.forEach(([entry], contentKey) => {
      if (entry.summary.patchCount > 0 && !table.soundIdsByContent.has(contentKey)) newEntries.push(entry);
    });
    const batches = splitIntoBatches(newEntries, {
      maxSize: MAX_BATCH_BYTE_COUNT,
      getSize: ({ summary }) => summary.byteCount,
    });
    for (const [batchIndex, batch] of batches.entries()) {
      const subtask = createSubtask(task, batchIndex / batches.length, (batchIndex + 1) / batches.length);
      this.table = await extendSoundTable(
        { ...table, entries, entriesByContent },
        batch,
        this.workspace,
        subtask,
      );
      this.unsavedContentCount += this.table.soundIdsByContent.size - table.soundIdsByContent.size;
      table = this.table;
    }

    if (this.unsavedContentCount > table.soundIdsByContent.size * MIN_UNSAVED_FRACTION) {
      this.unsavedContentCount = 0;
      await saveSoundTable(this.workspace, table);
    }
    return { ...table, entries, entriesByContent };
  }
}
