import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { promptText } from '@/src/components/overlays/promptText';
import { useCreateSnapshot } from '@/src/components/snapshots/useCreateSnapshot';
import { useRunTask } from '@/src/context/foregroundTask';
import { useMonitor } from '@/src/context/monitor';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { createCapturedMessage } from '@/src/midi/capturedMessage';
import { getSelectionTitle, type Capture } from '@/src/midi/monitor/captures';
import { MAX_NAME_LENGTH, type NewMessage } from '@/src/workspace/entities';

const TASK_LABELS = { title: 'Saving the capture', failureMessage: 'The capture could not be saved.' };

function listNewMessages(captures: readonly Capture[]): NewMessage[] {
  return captures.flatMap(({ messages }) => messages.map(createCapturedMessage));
}

interface CaptureActionsProps {
  captures: readonly Capture[];
  onSaved?(): void;
}

/** The footer buttons that keep captures, as one snapshot or as one library entry. */
export function CaptureActions({ captures, onSaved }: CaptureActionsProps): ReactElement {
  const { history } = useMonitor();
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const createSnapshot = useCreateSnapshot();

  async function saveEntry(): Promise<void> {
    const name = await promptText({
      title: 'Save as entry',
      label: 'Name',
      confirmLabel: 'Save',
      initialValue: getSelectionTitle(captures),
      maxLength: MAX_NAME_LENGTH,
      hint: captures.some(({ problem }) => problem)
        ? 'Part of this arrived damaged or incomplete. It is saved exactly as it arrived, and flagged.'
        : undefined,
    });
    if (name === undefined) return;
    // A bank may have continued to arrive while the name was typed.
    const ids = new Set(captures.map(({ id }) => id));
    const currentCaptures = history.store.getState().captures.filter(({ id }) => ids.has(id));
    const entry = await runTask(TASK_LABELS, (task) =>
      workspace.addEntry({ name, origin: 'capture', messages: listNewMessages(currentCaptures) }, task),
    );
    if (!entry) return;
    history.markSaved(currentCaptures);
    onSaved?.();
    showToast({
      kind: 'success',
      message: `“${entry.name}” is in your library.`,
      action: {
        label: 'Open',
        onPress: () => router.push(getEntryHref(entry.id), { withAnchor: true }),
      },
    });
  }

  const isDisabled = captures.length === 0;
  return (
    <>
      <Button
        grow
        label="Snapshot"
        disabled={isDisabled}
        onPress={() =>
          createSnapshot({ messages: listNewMessages(captures), name: getSelectionTitle(captures) })
        }
      />
      <Button grow variant="primary" label="Save as entry" disabled={isDisabled} onPress={saveEntry} />
    </>
  );
}
