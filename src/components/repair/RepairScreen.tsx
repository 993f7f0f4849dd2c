import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card, CardBand, CardBody, CardSegment } from '@/src/components/common/Card';
import { CheckRow, Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { TaskStatus } from '@/src/components/common/TaskStatus';
import type { LoadedEntryProps } from '@/src/components/entry/EntryMessagesLoader';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { useTaskValue } from '@/src/hooks/useTaskValue';
import { playHaptic } from '@/src/services/haptics';
import { formatInteger } from '@/src/sysex/quantities';
import { previewRepairs, type RepairPreview } from '@/src/sysex/repair/repairPreviews';
import { createEntryCopy, suggestCopyName } from '@/src/workspace/createEntryCopy';
import { NoRepairScreen } from './NoRepairScreen';
import { RepairChangeRow } from './RepairChangeRow';

const SAVE_LABELS = { title: 'Saving', failureMessage: 'The repaired copy could not be saved. Try again.' };

interface RepairViewProps extends LoadedEntryProps {
  /** Not empty. */
  repairs: readonly RepairPreview[];
}

function RepairView({ entry, messages, repairs }: RepairViewProps): ReactElement {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const [repairIndex, setRepairIndex] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const repair = repairs[repairIndex];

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
          <SummaryLine summary={repair.summary} />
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
              <RepairChangeRow change={item} inspection={repair.inspection} />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}

export function RepairScreen({ entry, messages }: LoadedEntryProps): ReactElement {
  const repairs = useTaskValue(messages, (task) =>
    previewRepairs(
      messages.map(({ bytes }) => bytes),
      task,
    ),
  );
  if (repairs.status !== 'ready') {
    return (
      <Screen title="Repair">
        <TaskStatus label="Looking for repairs" task={repairs} />
      </Screen>
    );
  }
  if (repairs.value.length === 0) return <NoRepairScreen entry={entry} />;
  return <RepairView entry={entry} messages={messages} repairs={repairs.value} />;
}
