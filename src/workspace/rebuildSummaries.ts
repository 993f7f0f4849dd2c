import { toByteArray } from 'base64-js';

import { RECOGNIZER_VERSION, summarizeMessages } from '@/src/sysex/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/summary';
import type { Task } from '@/src/sysex/task';

import type { Entry } from './entities';
import { applyEntryChanges } from './entryFields';
import { splitIntoBatches } from './storage/batches';
import { visitContent } from './storage/visitContent';
import type { WorkspaceCore } from './WorkspaceCore';

/** Each batch is committed, so that a rebuild resumes after a restart. */
const ENTRIES_PER_COMMIT = 2000;
const ENTRIES_PER_YIELD = 16;

/** Newly recognised patches shift the indexes of the others, so each star follows its patch's name. */
function applySummary(entry: Entry, summary: SysexSummary): Entry {
  const listIndexes = ({ patchNames }: SysexSummary, name: string): number[] =>
    patchNames.split('\n').flatMap((candidate, index) => (candidate === name ? index : []));
  const movedIndexes = entry.favouritePatchIndexes.map((patchIndex) => {
    const name = entry.summary.patchNames.split('\n')[patchIndex];
    return listIndexes(summary, name)[listIndexes(entry.summary, name).indexOf(patchIndex)] ?? patchIndex;
  });
  const favouritePatchIndexes = movedIndexes.filter((patchIndex) => patchIndex < summary.patchCount);
  return {
    ...applyEntryChanges(entry, { favouritePatchIndexes }, entry.updatedAt),
    summary,
    recognizerVersion: RECOGNIZER_VERSION,
  };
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
    const summariesById = new Map<string, SysexSummary>();
    await core.withContent(() =>
      visitContent(
        core.content,
        batch,
        ({ id }, { base64Texts }) => {
          summariesById.set(id, summarizeMessages(base64Texts.map(toByteArray)));
        },
        task,
      ),
    );
    if (summariesById.size === 0) continue;
    await core.updateData(({ entries }) => ({
      entries: entries.map((entry) => {
        const summary = entry.recognizerVersion !== RECOGNIZER_VERSION && summariesById.get(entry.id);
        return summary ? applySummary(entry, summary) : entry;
      }),
    }));
  }
}

export function startSummaryRebuild(core: WorkspaceCore): void {
  // After a failed read the stored summaries stay in use, and the next launch tries again.
  rebuildSummaries(core).catch(() => undefined);
}
