import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { LoadedContent } from '@/src/components/common/LoadedContent';
import { InspectionList } from '@/src/components/inspector/InspectionList';
import { findMainWarning } from '@/src/components/inspector/verificationStatus';
import { getPatchHref } from '@/src/components/patch/patchLabels';
import type { AsyncValue } from '@/src/hooks/useAsyncValue';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import type { Entry } from '@/src/workspace/entities';
import { EntryNotes } from './EntryNotes';
import { openRepair } from './useEntryActions';
import type { EntryContent } from './useEntryContent';

function openFirstProblem(entryId: string, inspection: Inspection): void {
  const warning = findMainWarning(inspection);
  const params = { entryId, messageIndex: warning?.messageIndex, offset: warning?.byteOffset ?? 0 };
  router.push({ pathname: '/hex/[entryId]', params });
}

export function EntryView({
  entry,
  content,
}: {
  entry: Entry;
  content: AsyncValue<EntryContent>;
}): ReactElement {
  const openBankBuilder = (): void =>
    router.push({ pathname: '/bank-builder', params: { entryId: entry.id } });
  return (
    <LoadedContent subject="entry" content={content} errorFooter={<EntryNotes entry={entry} />}>
      {({ messages, inspection, repairLabel }) => (
        <InspectionList
          messages={messages}
          inspection={inspection}
          summary={entry.summary}
          header={
            entry.importNotes.length > 0 && <Banner kind="info" message={entry.importNotes.join(' ')} />
          }
          problemActions={[
            { label: 'Show bytes', onPress: () => openFirstProblem(entry.id, inspection) },
            ...(repairLabel ? [{ label: repairLabel, onPress: () => openRepair(entry.id) }] : []),
          ]}
          patchListAction={
            entry.summary.voiceRuns.length > 0
              ? { label: 'Open in bank builder', onPress: openBankBuilder }
              : undefined
          }
          notesSection={<EntryNotes entry={entry} />}
          favouritePatchIndexes={entry.favouritePatchIndexes}
          onPressPatch={(patchIndex) => router.push(getPatchHref(entry.id, patchIndex))}
        />
      )}
    </LoadedContent>
  );
}
