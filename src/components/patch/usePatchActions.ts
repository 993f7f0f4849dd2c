import { router } from 'expo-router';

import { useExportEntries } from '@/src/components/export/useExportEntries';
import { pickOption } from '@/src/components/overlays/pickOption';
import { promptText } from '@/src/components/overlays/promptText';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { playHaptic } from '@/src/services/haptics';
import type { InspectedPatch, Inspection } from '@/src/sysex/inspection';
import { inspectMessages } from '@/src/sysex/inspectMessages';
import {
  extractPatch,
  findPatchNameProblem,
  getMaxNameLength,
  renamePatch,
} from '@/src/sysex/patchOperations';
import type { Entry } from '@/src/workspace/entities';

import { formatPatchTitle } from './patchLabels';
import { getExtractedEntryName, getRenamedEntryName } from './derivedNames';
import { getUnavailableReason } from './unavailableReasons';

/** Without patchIndex, the action asks which patch. */
type PatchAction = (entry: Entry, patchIndex?: number) => Promise<void>;

interface PatchActions {
  extractPatch: PatchAction;
  renamePatch: PatchAction;
  exportPatch: PatchAction;
}

interface ChosenPatch {
  inspection: Inspection;
  patch: InspectedPatch;
  patchIndex: number;
}

const VERBS = { canExtract: 'Extract', canRename: 'Rename' };

export function usePatchActions(): PatchActions {
  const { exportMessages } = useExportEntries();
  const workspace = useWorkspace();
  const runTask = useRunTask();

  async function choosePatch(
    entry: Entry,
    knownIndex: number | undefined,
    capability: keyof typeof VERBS,
  ): Promise<ChosenPatch | undefined> {
    const inspection = await runTask(
      { title: 'Reading the entry', failureMessage: 'The entry could not be read.' },
      async () => inspectMessages((await workspace.loadMessages(entry.id)).map(({ bytes }) => bytes)),
    );
    if (!inspection) return undefined;
    const { patches } = inspection;
    let patchIndex = knownIndex ?? 0;
    if (
      knownIndex === undefined &&
      patches.length > 1 &&
      patches.some(({ capabilities }) => capabilities[capability])
    ) {
      const pickedIndex = await pickOption({
        title: `${VERBS[capability]} which ${entry.summary.patchNoun}?`,
        options: patches.map((patch, value) => ({
          value,
          label: formatPatchTitle(patch.slotLabel, patch.name),
          detail: getUnavailableReason(patch, capability),
        })),
      });
      if (pickedIndex === undefined) return undefined;
      patchIndex = pickedIndex;
    }
    const patch = patches[patchIndex];
    const problem = patch
      ? getUnavailableReason(patch, capability)
      : 'Sevenbit recognises no patch in this entry.';
    if (problem === undefined) return { inspection, patch, patchIndex };
    showToast({ kind: 'error', message: problem });
    return undefined;
  }

  async function saveCopy(parent: Entry, name: string, messages: Uint8Array[]): Promise<Entry | undefined> {
    const copy = await runTask(
      { title: 'Saving the copy', failureMessage: 'The copy could not be saved.' },
      async (task) => {
        const parentMessages = await workspace.loadMessages(parent.id);
        // A copy with all of its parent's messages keeps their pauses, which pace a transfer.
        const metadata = parentMessages.length === messages.length ? parentMessages : [];
        const newMessages = messages.map((bytes, index) => ({
          bytes,
          pauseAfterMs: metadata[index]?.pauseAfterMs ?? null,
        }));
        return workspace.addEntry(
          { name, origin: 'edit', parentId: parent.id, tags: parent.tags, messages: newMessages },
          task,
        );
      },
    );
    if (copy) playHaptic('success');
    return copy;
  }

  return {
    async extractPatch(entry, patchIndex) {
      const chosen = await choosePatch(entry, patchIndex, 'canExtract');
      if (!chosen) return;
      const copy = await saveCopy(
        entry,
        getExtractedEntryName(entry, chosen.patch),
        extractPatch(chosen.inspection, chosen.patchIndex),
      );
      if (!copy) return;
      showToast({
        kind: 'success',
        message: `“${copy.name}” saved as its own entry.`,
        action: {
          label: 'Open',
          onPress: () =>
            router.push({ pathname: '/entry/[id]', params: { id: copy.id } }, { withAnchor: true }),
        },
      });
    },

    async renamePatch(entry, patchIndex) {
      const chosen = await choosePatch(entry, patchIndex, 'canRename');
      if (!chosen) return;
      const { patch } = chosen;
      const name = await promptText({
        title: `Rename ${patch.noun}`,
        label: 'New name',
        confirmLabel: 'Save copy',
        hint: `Up to ${getMaxNameLength(patch)} characters. The name goes into a copy of “${entry.name}”; the original stays as it is.`,
        initialValue: patch.name ?? '',
        mono: true,
        validate: (text) => findPatchNameProblem(patch, text),
      });
      if (name === undefined) return;
      if (name === patch.name) return showToast({ message: 'The name is the same, so no copy was made.' });
      const copy = await saveCopy(
        entry,
        getRenamedEntryName(entry, name),
        renamePatch(chosen.inspection, chosen.patchIndex, name),
      );
      if (!copy) return;
      router.push({ pathname: '/entry/[id]', params: { id: copy.id } });
      showToast({ kind: 'success', message: `Saved as “${copy.name}”.` });
    },

    async exportPatch(entry, patchIndex) {
      const chosen = await choosePatch(entry, patchIndex, 'canExtract');
      if (!chosen) return;
      await exportMessages(
        getExtractedEntryName(entry, chosen.patch),
        extractPatch(chosen.inspection, chosen.patchIndex),
        'syx',
      );
    },
  };
}
