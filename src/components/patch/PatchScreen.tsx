import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/common/EmptyState';
import { LoadingState } from '@/src/components/common/LoadingState';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { useEntry, useWorkspace } from '@/src/context/workspace';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { inspectMessages } from '@/src/sysex/inspectMessages';

import { PatchView } from './PatchView';

export function PatchScreen({ entryId, patchIndex }: { entryId: string; patchIndex: number }): ReactElement {
  const workspace = useWorkspace();
  const entry = useEntry(entryId);
  const inspection = useAsyncValue(entry?.id, async () =>
    inspectMessages((await workspace.loadMessages(entryId)).map(({ bytes }) => bytes)),
  );

  if (!entry) return <MissingScreen subject="patch" />;
  if (inspection.status !== 'ready') {
    return (
      <Screen title="Patch">
        {inspection.status === 'loading' ? (
          <LoadingState label="Reading the patch" />
        ) : (
          <EmptyState
            icon="error"
            title="The patch could not be read"
            message="Try again, or restore its entry from a backup."
            actions={[{ label: 'Retry', onPress: inspection.retry }]}
          />
        )}
      </Screen>
    );
  }
  if (!inspection.value.patches[patchIndex]) return <MissingScreen subject="patch" />;
  return <PatchView entry={entry} inspection={inspection.value} patchIndex={patchIndex} />;
}
