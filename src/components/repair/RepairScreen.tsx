import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card, CardBand, CardBody, CardSegment } from '@/src/components/common/Card';
import { CheckRow, Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import type { LoadedEntryProps } from '@/src/components/entry/EntryMessagesLoader';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { playHaptic } from '@/src/services/haptics';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { formatInteger } from '@/src/sysex/quantities';
import { listRepairs } from '@/src/sysex/repair/repairs';
import { createEntryCopy, suggestCopyName } from '@/src/workspace/createEntryCopy';
import { NoRepairScreen } from './NoRepairScreen';
import { RepairChangeRow } from './RepairChangeRow';

const SAVE_LABELS = { title: 'Saving', failureMessage: 'The repaired copy could not be saved. Try again.' };

export function RepairScreen({ entry, messages }: LoadedEntryProps): ReactElement {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const [repairs] = useState(() => listRepairs(messages.map(({ bytes }) => bytes)));
  const [repairIndex, setRepairIndex] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  if (repairs.length === 0) return <NoRepairScreen entry={entry} />;

  const repair = repairs[repairIndex];
  const inspection = inspectMessages(repair.messages);

  async function saveCopy(): Promise<void> {
    setIsSaving(true);
    const copy = await runTask(SAVE_LABELS, (task) =>
      workspace.addEntry(createEntryCopy(entry, messages, repair.messages, 'repair'), task),
    );
    if (!copy) return setIsSaving(false);
    playHaptic('success');
    router.replace(getEntryHref(copy.id));
    showToast({ kind: 'success', message: 'Saved as a new entry.' });
  }

  const header = (
    <>
      <Card title={repairs.length > 1 ? 'Choose a repair' : 'What changes'}>
        {repairs.map(({ kind, title, descriptions }, index) =>
          repairs.length > 1 ? (
            <CheckRow
              key={kind}
              role="radio"
              title={title}
              detail={descriptions.join(' ')}
              checked={index === repairIndex}
              onChange={() => setRepairIndex(index)}
            />
          ) : (
            <Row key={kind} icon="repair" title={title} detail={descriptions.join(' ')} />
          ),
        )}
      </Card>
      {repair.cautions.length > 0 && <Banner kind="warning" message={repair.cautions.join(' ')} />}
      <Card title="New entry" accessory="The original is kept">
        <CardBody>
          <AppText variant="title">{suggestCopyName(entry.name, 'repair')}</AppText>
          <SummaryLine summary={summarizeMessages(repair.messages)} />
        </CardBody>
      </Card>
    </>
  );

  return (
    <Screen
      title="Repair"
      scroll={false}
      footer={
        <Button grow variant="primary" label="Save repaired copy" disabled={isSaving} onPress={saveCopy} />
      }
    >
      <ScreenList
        header={header}
        data={repair.changes}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && (
              <CardBand title="Changed bytes" accessory={formatInteger(repair.changes.length)} />
            )}
            <CardSegment isLast={index === repair.changes.length - 1}>
              <RepairChangeRow change={item} inspection={inspection} />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}
