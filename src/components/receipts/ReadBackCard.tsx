import { useState, type ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { Row } from '@/src/components/common/Row';
import { StatusLabel, type StatusLabelProps } from '@/src/components/common/StatusLabel';
import { useServices } from '@/src/context/services';
import { getReviewLibrary, useOpenReview } from '@/src/context/transfer';
import { useWorkspace } from '@/src/context/workspace';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { createTask } from '@/src/services/createTask';
import { formatCount } from '@/src/sysex/quantities';
import { createReadBackRequest, loadReadBackScope, type ReadBackScope } from '@/src/transfer/checks/readBack';
import type { ReadBackResult, Receipt } from '@/src/transfer/types';

const COLLAPSED_PROBLEM_COUNT = 5;

const PROBLEM_TEXTS = {
  different: {
    label: 'different on the instrument',
    advice: 'Check that memory protection is off and the channel is right, then send again.',
  },
  damaged: {
    label: 'came back damaged',
    advice: 'The cable or interface may lose bytes. Run the cable test in Settings.',
  },
  'no-reply': {
    label: 'did not come back',
    advice:
      'Check the cable from the instrument’s MIDI OUT, its device channel and its SysEx setting. Some instruments, such as the original DX7, never reply.',
  },
} as const;

function getVerdict({ matchedCount, uncheckedCount, problems }: ReadBackResult): StatusLabelProps {
  const unchecked = uncheckedCount > 0 ? `, ${formatCount(uncheckedCount, 'was', 'were')} not checked` : '';
  const counts = `${formatCount(matchedCount, 'patch matches', 'patches match')} what was sent${unchecked}`;
  if (problems.length > 0) return { tone: 'error', label: `Not verified: ${counts}` };
  return unchecked
    ? { tone: 'warning', label: `Partly verified: ${counts}` }
    : { tone: 'success', label: `Verified: ${counts}` };
}

function ProblemGroup({
  status,
  result,
}: {
  status: keyof typeof PROBLEM_TEXTS;
  result: ReadBackResult;
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const labels = result.problems
    .filter((problem) => problem.status === status)
    .map((problem) => problem.label);
  if (labels.length === 0) return null;
  const visibleLabels = isExpanded ? labels : labels.slice(0, COLLAPSED_PROBLEM_COUNT);
  return (
    <>
      <AppText variant="title">
        {formatCount(labels.length, 'patch')} {PROBLEM_TEXTS[status].label}
      </AppText>
      <AppText variant="detail">{PROBLEM_TEXTS[status].advice}</AppText>
      <AppText variant="monoDetail" tone="text">
        {visibleLabels.join('\n')}
      </AppText>
      {visibleLabels.length < labels.length && (
        <Button
          variant="plain"
          label={`Show all ${formatCount(labels.length, 'patch')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

/** Offers read-back, and shows its latest result. It renders nothing when no sent patch can be requested. */
export function ReadBackCard({ receipt }: { receipt: Receipt }): ReactElement | null {
  const services = useServices();
  const workspace = useWorkspace();
  const openReview = useOpenReview();
  const loadedScope = useAsyncValue(receipt.id, () =>
    loadReadBackScope(getReviewLibrary(services), receipt, createTask(services.clock)),
  );
  const scope =
    loadedScope.status === 'ready' && loadedScope.value.targets.length > 0 ? loadedScope.value : null;
  const result = receipt.readBack;

  function reviewReadBack(readableScope: ReadBackScope): void {
    openReview({
      ...createReadBackRequest(
        receipt.title,
        readableScope,
        workspace.store.getState().preferences.sendChoices,
        (value) => workspace.saveReadBack(receipt.id, value),
      ),
      nextScreen: { href: `/receipt/${encodeURIComponent(receipt.id)}`, label: 'Show the result' },
    });
  }

  if (result) {
    return (
      <Card padded title="Read-back" accessory={formatDateTime(result.checkedAt)}>
        <StatusLabel {...getVerdict(result)} />
        <ProblemGroup status="different" result={result} />
        <ProblemGroup status="damaged" result={result} />
        <ProblemGroup status="no-reply" result={result} />
        {scope && <Button label="Read back again…" onPress={() => reviewReadBack(scope)} />}
      </Card>
    );
  }
  return (
    scope && (
      <Card>
        <Row
          icon="compare"
          title="Verify by reading back"
          accessibilityLabel="Verify by reading back"
          detail="Asks the instrument for the same sounds and compares them."
          onPress={() => reviewReadBack(scope)}
        />
      </Card>
    )
  );
}
