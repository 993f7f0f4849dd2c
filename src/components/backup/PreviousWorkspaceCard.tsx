import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { Row } from '@/src/components/common/Row';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';

const FAILURE_MESSAGE =
  'That could not be saved, so nothing was changed. Check the free space and try again.';

export function PreviousWorkspaceCard(): ReactElement | null {
  const workspace = useWorkspace();
  const previous = useWorkspaceState(({ previousWorkspace }) => previousWorkspace);
  const runTask = useRunTask();
  if (!previous) return null;
  const entryCount = formatCount(previous.entryCount, 'entry');

  async function restorePrevious(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Restore the previous workspace?',
      message: `It has ${entryCount}. Your current workspace is set aside in its place, so you can switch back.`,
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    await runTask({ title: 'Restoring workspace', failureMessage: FAILURE_MESSAGE }, async () => {
      await workspace.restorePreviousWorkspace();
      showToast({ kind: 'success', message: 'Previous workspace restored.' });
    });
  }

  async function discardPrevious(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete the previous workspace?',
      message: `It has ${entryCount}. This cannot be undone. Your current workspace is not affected.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runTask(
      { title: 'Deleting workspace', failureMessage: FAILURE_MESSAGE },
      workspace.discardPreviousWorkspace,
    );
  }

  return (
    <Card title="Previous workspace" accessory={entryCount}>
      <Row
        icon="undo"
        title="Restore previous workspace"
        detail={`Set aside on ${formatDateTime(previous.replacedAt)}`}
        onPress={restorePrevious}
      />
      <Row
        icon="delete"
        tone="error"
        title="Delete previous workspace"
        detail="Frees the space that it uses"
        chevron={false}
        onPress={discardPrevious}
      />
    </Card>
  );
}
