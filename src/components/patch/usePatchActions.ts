import { router } from 'expo-router';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { useExportEntries } from '@/src/components/export/useExportEntries';
import { pickOption } from '@/src/components/overlays/pickOption';
import { promptText } from '@/src/components/overlays/promptText';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { playHaptic } from '@/src/services/haptics';
import type { InspectedPatch, Inspection } from '@/src/sysex/inspection/inspection';
import { inspectInSlices } from '@/src/sysex/inspection/inspectMessages';
import {
  extractPatch,
  findPatchNameProblem,
  getMaxNameLength,
  renamePatch,
} from '@/src/sysex/patches/patchOperations';
import { createEntryCopy } from '@/src/workspace/createEntryCopy';
import type { Entry, Message, NewEntry } from '@/src/workspace/entities';
import { formatPatchTitle } from './patchLabels';
import { getUnavailableReason } from './unavailableReasons';

/** Without patchIndex, the action asks which patch. */
type PatchAction = (entry: Entry, patchIndex?: number) => Promise<void>;

interface PatchActions {
  extractPatch: PatchAction;
  renamePatch: PatchAction;
  exportPatch: PatchAction;
}

interface ChosenPatch {
  messages: Message[];
  inspection: Inspection;
  patch: InspectedPatch;
  patchIndex: number;
}

const VERBS = { canExtract: 'Extract', canRename: 'Rename' };

function getSinglePatchName(entry: Entry, { name, slotLabel }: InspectedPatch): string {
  return name?.trim() || `${slotLabel} of ${entry.name}`;
}

export function usePatchActions(): PatchActions {
  const { exportMessages } = useExportEntries();
  const workspace = useWorkspace();
  const runTask = useRunTask();

  async function choosePatch(
    entry: Entry,
    knownIndex: number | undefined,
    capability: keyof typeof VERBS,
  ): Promise<ChosenPatch | undefined> {
    const content = await runTask(
      { title: 'Reading the entry', failureMessage: 'The entry could not be read.' },
      async (task) => {
        const messages = await workspace.loadMessages(entry.id);
        const messageBytes = messages.map(({ bytes }) => bytes);
        return { messages, inspection: await inspectInSlices(messageBytes, task) };
      },
    );
    if (!content) return undefined;
    const { patches } = content.inspection;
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
    if (problem === undefined) return { ...content, patch, patchIndex };
    showToast({ kind: 'error', message: problem });
    return undefined;
  }

  async function saveCopy(newEntry: NewEntry): Promise<Entry | undefined> {
    const copy = await runTask(
      { title: 'Saving the copy', failureMessage: 'The copy could not be saved.' },
      (task) => workspace.addEntry(newEntry, task),
    );
    if (copy) playHaptic('success');
    return copy;
  }

  return {
    async extractPatch(entry, patchIndex) {
      const chosen = await choosePatch(entry, patchIndex, 'canExtract');
      if (!chosen) return;
      const copy = await saveCopy({
        name: getSinglePatchName(entry, chosen.patch),
        origin: 'edit',
        parentId: entry.id,
        tags: entry.tags,
        messages: extractPatch(chosen.inspection, chosen.patchIndex).map((bytes) => ({ bytes })),
      });
      if (!copy) return;
      showToast({
        kind: 'success',
        message: `“${copy.name}” saved as its own entry.`,
        action: {
          label: 'Open',
          onPress: () => router.push(getEntryHref(copy.id), { withAnchor: true }),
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
      const renamedMessages = renamePatch(chosen.inspection, chosen.patchIndex, name);
      const newEntry = createEntryCopy(entry, chosen.messages, renamedMessages, 'edit');
      const copy = await saveCopy(entry.summary.patchCount === 1 ? { ...newEntry, name } : newEntry);
      if (!copy) return;
      router.push(getEntryHref(copy.id));
      showToast({ kind: 'success', message: `Saved as “${copy.name}”.` });
    },

    async exportPatch(entry, patchIndex) {
      const chosen = await choosePatch(entry, patchIndex, 'canExtract');
      if (!chosen) return;
      await exportMessages(
        getSinglePatchName(entry, chosen.patch),
        extractPatch(chosen.inspection, chosen.patchIndex),
        'syx',
      );
    },
  };
}
