import type { ReactElement } from 'react';
import { LoadedContent } from '@/src/components/common/LoadedContent';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { useEntryContent } from '@/src/components/entry/useEntryContent';
import { useEntry } from '@/src/context/workspace';
import { PatchView } from './PatchView';

export function PatchScreen({ entryId, patchIndex }: { entryId: string; patchIndex: number }): ReactElement {
  const entry = useEntry(entryId);
  const content = useEntryContent(entryId);

  if (!entry) return <MissingScreen subject="patch" />;
  if (content.status !== 'ready') {
    return (
      <Screen title="Patch" scroll={false}>
        <LoadedContent subject="patch" content={content} />
      </Screen>
    );
  }
  const { inspection } = content.value;
  if (!inspection.patches[patchIndex]) return <MissingScreen subject="patch" />;
  return <PatchView entry={entry} inspection={inspection} patchIndex={patchIndex} />;
}
