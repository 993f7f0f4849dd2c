import { confirmAction } from '@/src/components/overlays/confirmAction';
import { promptText } from '@/src/components/overlays/promptText';
import { resetImportSession } from '@/src/context/importSession';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';

interface ImportActions {
  tagEntries(): Promise<void>;
  undoImport(): Promise<void>;
}

/** Returns the actions that apply to all entries of one import. */
export function useImportActions(entryIds: readonly string[]): ImportActions {
  const workspace = useWorkspace();
  const subject = formatCount(entryIds.length, 'entry');
  return {
    tagEntries: async () => {
      const text = await promptText({
        title: `Tag ${subject}`,
        label: 'Tags',
        hint: 'Separate tags with commas.',
        confirmLabel: 'Add tags',
      });
      if (text === undefined) return;
      await workspace.addTags(entryIds, text.split(','));
      showToast({ kind: 'success', message: `Tagged ${subject}.` });
    },
    undoImport: async () => {
      const isConfirmed = await confirmAction({
        title: 'Undo this import?',
        message: `This removes the ${subject} that it added, with any tags, notes and stars. Your files are not touched.`,
        confirmLabel: 'Undo import',
        destructive: true,
      });
      if (!isConfirmed) return;
      (await workspace.deleteEntries(entryIds)).release();
      resetImportSession('undone');
    },
  };
}
