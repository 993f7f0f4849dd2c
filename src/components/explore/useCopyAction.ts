import { router } from 'expo-router';
import { useState } from 'react';
import type { ButtonAction } from '@/src/components/common/Button';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import type { Sample } from '@/src/data/samples/samples';
import { playHaptic } from '@/src/services/haptics';

/** Copies the sample to the library, or opens the copy that is already there. */
export function useCopyAction(sample: Sample): ButtonAction & { disabled?: boolean } {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const [isCopying, setIsCopying] = useState(false);
  const copyId = useWorkspaceState(
    ({ entries }) => entries.find(({ origin, name }) => origin === 'sample' && name === sample.name)?.id,
  );

  async function copySample(): Promise<void> {
    setIsCopying(true);
    const entry = await runTask(
      { title: 'Copying the sample', failureMessage: 'The sample could not be copied.' },
      (task) =>
        workspace.addEntry(
          { name: sample.name, origin: 'sample', tags: ['sample'], messages: sample.createMessages() },
          task,
        ),
    );
    setIsCopying(false);
    if (!entry) return;
    playHaptic('success');
    showToast({ kind: 'success', message: `“${entry.name}” is in your library.` });
  }

  if (!copyId) return { label: 'Copy to library', onPress: copySample, disabled: isCopying };
  return {
    label: 'Open my copy',
    onPress: () => router.push(getEntryHref(copyId), { withAnchor: true }),
  };
}
