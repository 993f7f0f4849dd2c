import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { TaskStatus } from '@/src/components/common/TaskStatus';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { useRunTask } from '@/src/context/foregroundTask';
import { useServices } from '@/src/context/services';
import { useWorkspace } from '@/src/context/workspace';
import { useTaskValue } from '@/src/hooks/useTaskValue';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import { createSafeFileName } from '@/src/import/fileNames';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import { writeChangeReport, type ComparisonSource } from '@/src/workspace/comparison/changeReport';
import type { ComparedRange, Comparison } from '@/src/workspace/comparison/compareMessages';
import { compareSources } from '@/src/workspace/comparison/sources';
import { listComparisonItems } from './comparisonItems';
import { ComparisonRow } from './ComparisonRow';

function SourceRow({ side, source }: { side: string; source: ComparisonSource }): ReactElement {
  const detail = `${formatDateTime(source.createdAt)} · ${formatCount(source.messageCount, 'message')}`;
  return <Row title={source.name} detail={detail} value={side} />;
}

function ComparisonTotals({ summary, changes }: Comparison): ReactElement {
  return (
    <>
      <ValueStrip
        values={[
          { label: 'Changed', value: formatInteger(summary.changedCount) },
          { label: 'Added', value: formatInteger(summary.addedCount) },
          { label: 'Removed', value: formatInteger(summary.removedCount) },
          { label: 'Same', value: formatInteger(summary.unchangedCount) },
        ]}
      />
      {changes.length === 0 && (
        <Banner kind="success" title="No differences" message="Both hold the same messages, byte for byte." />
      )}
      {summary.rangeCount > 0 && (
        <AppText variant="detail">
          {formatCount(summary.rangeCount, 'changed range')} · {formatCount(summary.changedByteCount, 'byte')}
        </AppText>
      )}
    </>
  );
}

interface ComparisonViewProps {
  before: ComparisonSource;
  after: ComparisonSource;
  onSwap(): void;
}

/** Give it a key that changes with the sources, so that it never shows the result for other sources. */
export function ComparisonView({ before, after, onSwap }: ComparisonViewProps): ReactElement {
  const { files, clock } = useServices();
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const result = useTaskValue(null, (task) => compareSources(workspace, before, after, task));
  const comparison = result.status === 'ready' ? result.value : null;
  const expandedRanges = useToggledSet<ComparedRange>();
  const items = listComparisonItems(comparison?.changes ?? [], expandedRanges.values);

  async function shareReport(): Promise<void> {
    if (!comparison) return;
    const header = { createdAt: clock.getDate().toISOString(), before, after };
    await runTask(
      { title: 'Writing the report', failureMessage: 'The report could not be shared.' },
      (task) =>
        files.shareFile({
          name: createSafeFileName(`${after.name} changes`, '.json'),
          mimeType: 'application/json',
          writeContent: (writeChunk) => writeChangeReport(header, comparison, writeChunk, task),
        }),
    );
  }

  return (
    <Screen
      title="Compare"
      scroll={false}
      rightActions={[{ label: 'Swap before and after', icon: 'sort', onPress: onSwap }]}
      footer={
        <Button
          grow
          variant="primary"
          icon="share"
          label="Share JSON report"
          disabled={!comparison}
          onPress={shareReport}
        />
      }
    >
      <ScreenList
        header={
          <>
            <Card>
              <SourceRow side="Before" source={before} />
              <SourceRow side="After" source={after} />
            </Card>
            {result.status === 'ready' ? (
              <ComparisonTotals {...result.value} />
            ) : (
              <TaskStatus label="Comparing" task={result} />
            )}
          </>
        }
        data={items}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) => (
          <ComparisonRow
            item={item}
            isLast={(items[index + 1]?.type ?? 'message') === 'message'}
            onToggleGroup={expandedRanges.toggleValue}
          />
        )}
      />
    </Screen>
  );
}
