import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Screen } from '@/src/components/common/Screen';
import { ValueStrip, type StripValue } from '@/src/components/common/ValueStrip';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { useIsTransferRunning } from '@/src/context/transfer';
import { formatDuration, formatInteger } from '@/src/sysex/quantities';
import type { TransferDraft } from '@/src/transfer/review/draft';
import { NO_DESTINATION_TEXT } from '@/src/transfer/review/draftProblems';
import type { ReviewSession, ReviewState } from '@/src/transfer/review/reviewSession';
import { DestinationBand } from './DestinationBand';
import { ItemOptions } from './ItemOptions';
import { PlanStepLines, PlanSummaryLines } from './PlanLines';
import { ProblemBanner } from './ProblemBanner';
import { SysexWarning } from './SysexWarning';
import { TransferList } from './TransferList';
import { REVIEW_TITLE, useCloseAction } from './useCloseAction';

function listTotals({ items, stepCount, byteCount, durationMs }: TransferDraft): StripValue[] {
  const destinationCount = new Set(items.flatMap((item) => item.destinationId ?? [])).size;
  return [
    {
      label: destinationCount === 1 ? 'Destination' : 'Destinations',
      value: formatInteger(destinationCount),
    },
    { label: stepCount === 1 ? 'Message' : 'Messages', value: formatInteger(stepCount) },
    { label: 'Bytes', value: formatInteger(byteCount) },
    { label: 'Estimate', value: formatDuration(durationMs) },
  ];
}

interface PlanScreenProps extends Pick<ReviewState, 'plan' | 'messageShas' | 'buildProgress'> {
  session: ReviewSession;
  draft: TransferDraft;
  onConfirm(planId: string): void;
}

export function PlanScreen({
  session,
  draft,
  plan,
  messageShas,
  buildProgress,
  onConfirm,
}: PlanScreenProps): ReactElement {
  const closeAction = useCloseAction();
  const isOtherTransferRunning = useIsTransferRunning();
  // The destination's own row asks for that choice.
  const blockers = draft.blockers.filter((blocker) => blocker !== NO_DESTINATION_TEXT);
  const sysexWarning = <SysexWarning items={draft.items} />;
  // Below several items, the warning would be out of view while Confirm is not.
  const isWarningFirst = draft.items.length > 1 && blockers.length === 0;

  function replaceDestination(previousId: string | null, destinationId: string): void {
    const itemIndexes = draft.items.flatMap((item, index) =>
      item.destinationId === previousId ? [index] : [],
    );
    session.setDestination(itemIndexes, destinationId);
  }

  return (
    <Screen
      title={REVIEW_TITLE}
      leftAction={closeAction}
      scroll={false}
      footer={
        <Button
          grow
          variant="primary"
          label={
            buildProgress === null ? 'Confirm and send' : `Preparing… ${Math.floor(buildProgress * 100)}%`
          }
          disabled={!plan || isOtherTransferRunning}
          onPress={() => plan && onConfirm(plan.id)}
        />
      }
    >
      <TransferList
        items={draft.items}
        header={
          <>
            {draft.title !== draft.items[0]?.name && <AppText variant="heading">{draft.title}</AppText>}
            <ValueStrip values={listTotals(draft)} />
            <MidiAccessBanner />
            {isOtherTransferRunning && (
              <Banner
                kind="info"
                message="Another transfer is finishing. You can confirm this one when it ends."
              />
            )}
            <ProblemBanner kind="error" title="Sending is blocked" problems={blockers} />
            <ProblemBanner kind="warning" problems={draft.warnings} />
            {isWarningFirst && sysexWarning}
          </>
        }
        footer={!isWarningFirst && sysexWarning}
        renderDestination={(item) => (
          <DestinationBand item={item} onChange={(id) => replaceDestination(item.destinationId, id)} />
        )}
        renderSummary={(item) => <PlanSummaryLines steps={item.steps} />}
        renderOptions={(item, itemIndex) => (
          <ItemOptions item={item} onChange={(options) => session.setOptions(itemIndex, options)} />
        )}
        renderStep={(step, stepIndex) => <PlanStepLines step={step} sha={messageShas.at(stepIndex)} />}
      />
    </Screen>
  );
}
