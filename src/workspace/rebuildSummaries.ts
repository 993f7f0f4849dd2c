import { toByteArray } from 'base64-js';
import { RECOGNIZER_VERSION, summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import type { Task } from '@/src/sysex/task';
import type { Entry } from './entities';
import { applyEntryChanges } from './entryFields';
import { getPatchKeys, remapPatchIndexes } from './favouritePatches';
import { splitIntoBatches } from './storage/batches';
import { visitContent } from './storage/visitContent';
import type { WorkspaceCore } from './WorkspaceCore';

/** Each batch is committed, so that a rebuild resumes after a restart. */
const ENTRIES_PER_COMMIT = 2000;
const ENTRIES_PER_YIELD = 16;

function applySummary(entry: Entry, summary: SysexSummary): Entry {
  const patchKeys = getPatchKeys(entry.summary, entry.favouritePatchIndexes);
  const favouritePatchIndexes = remapPatchIndexes(summary, entry.favouritePatchIndexes, patchKeys);
  return {
    ...applyEntryChanges(entry, { favouritePatchIndexes }, entry.updatedAt),
    summary,
    recognizerVersion: RECOGNIZER_VERSION,
  };
}

/** After a replacement of the workspace, an id alone can name other messages. */
function getEntryKey({ id, contentHash }: Entry): string {
  return `${id} ${contentHash}`;
}

/** Recomputes the summaries that another RECOGNIZER_VERSION produced, while the workspace stays usable. */
async function rebuildSummaries(core: WorkspaceCore): Promise<void> {
  const task: Task = {
    reportProgress: (completedCount) =>
      completedCount % ENTRIES_PER_YIELD === 0 ? core.dependencies.clock.yieldToEventLoop() : undefined,
  };
  const staleEntries = core
    .getState()
    .entries.filter((entry) => entry.recognizerVersion !== RECOGNIZER_VERSION);
  for (const batch of splitIntoBatches(staleEntries, { maxSize: ENTRIES_PER_COMMIT, getSize: () => 1 })) {
    const summaries = new Map<string, SysexSummary>();
    await core.withContent(() =>
      visitContent(
        core.content,
        batch,
        (entry, { base64Texts }) => {
          summaries.set(getEntryKey(entry), summarizeMessages(base64Texts.map(toByteArray)));
        },
        task,
      ),
    );
    if (summaries.size === 0) continue;
    await core.updateData(({ entries }) => ({
      entries: entries.map((entry) => {
        const summary = entry.recognizerVersion !== RECOGNIZER_VERSION && summaries.get(getEntryKey(entry));
        return summary ? applySummary(entry, summary) : entry;
      }),
    }));
  }
}

export function startSummaryRebuild(core: WorkspaceCore): void {
  // After a failed read the stored summaries stay in use, and the next launch tries again.
  rebuildSummaries(core).catch(() => undefined);
}
