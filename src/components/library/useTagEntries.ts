import { promptText } from '@/src/components/overlays/promptText';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';

export function parseTags(text: string): string[] {
  return text
    .split(',')
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/** Returns a function that asks for tags and adds them to entries. It resolves to whether it added any. */
export function useTagEntries(): (entryIds: readonly string[]) => Promise<boolean> {
  const workspace = useWorkspace();
  return async (entryIds) => {
    const subject = formatCount(entryIds.length, 'entry');
    const text = await promptText({
      title: `Tag ${subject}`,
      label: 'Tags',
      hint: 'Separate several tags with commas.',
      confirmLabel: 'Add tags',
      validate: (value) => (parseTags(value).length === 0 ? 'Type at least one tag.' : null),
    });
    if (text === undefined) return false;
    await workspace.addTags(entryIds, parseTags(text));
    showToast({ message: `Tagged ${subject}` });
    return true;
  };
}
