import { router } from 'expo-router';
import { useState } from 'react';

import type { ButtonAction } from '@/src/components/common/Button';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useOpenReview } from '@/src/context/transfer';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import type { Sample } from '@/src/data/samples/samples';
import { playHaptic } from '@/src/services/haptics';
import { inspectMessages } from '@/src/sysex/inspectMessages';
import { convertToEditBuffer } from '@/src/sysex/patchOperations';
import type { NewMessage } from '@/src/workspace/entities';

interface SampleActions {
  /** Copies the sample to the library, or opens the copy that is already there. */
  libraryAction: ButtonAction & { disabled?: boolean };
  sendSample(): void;
  /** Reviews one patch in its edit-buffer form. */
  tryPatch(patchIndex: number): void;
}

export function useSampleActions(sample: Sample, messages: readonly NewMessage[]): SampleActions {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const openReview = useOpenReview();
  const [isCopying, setIsCopying] = useState(false);
  const copyId = useWorkspaceState(
    ({ entries }) => entries.find(({ origin, name }) => origin === 'sample' && name === sample.name)?.id,
  );
  const messageBytes = messages.map(({ bytes }) => bytes);

  async function copySample(): Promise<void> {
    setIsCopying(true);
    const entry = await runTask(
      { title: 'Copying the sample', failureMessage: 'The sample could not be copied.' },
      (task) => workspace.addEntry({ name: sample.name, origin: 'sample', tags: ['sample'], messages }, task),
    );
    setIsCopying(false);
    if (!entry) return;
    playHaptic('success');
    showToast({ kind: 'success', message: `“${entry.name}” is in your library.` });
  }

  function reviewMessages(name: string, reviewedBytes: readonly Uint8Array[]): void {
    openReview({
      title: `Sample: ${name}`,
      items: [{ name, steps: reviewedBytes.map((bytes) => ({ kind: 'sysex', bytes })) }],
    });
  }

  return {
    libraryAction: copyId
      ? {
          label: 'Open my copy',
          onPress: () =>
            router.push({ pathname: '/entry/[id]', params: { id: copyId } }, { withAnchor: true }),
        }
      : { label: 'Copy to library', onPress: copySample, disabled: isCopying },
    sendSample: () => reviewMessages(sample.name, messageBytes),
    tryPatch(patchIndex) {
      const inspection = inspectMessages(messageBytes);
      reviewMessages(
        inspection.patches[patchIndex].name ?? sample.name,
        convertToEditBuffer(inspection, patchIndex),
      );
    },
  };
}
