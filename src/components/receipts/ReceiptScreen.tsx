import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button, type ButtonAction } from '@/src/components/common/Button';
import { CardBand } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { Screen } from '@/src/components/common/Screen';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import type { HeaderAction } from '@/src/components/navigation/headerActions';
import { TransferList } from '@/src/components/review/TransferList';
import { formatByteCount, formatDuration } from '@/src/sysex/quantities';
import {
  findResumeStepIndex,
  groupReceiptSteps,
  type ReceiptItemWithSteps,
} from '@/src/transfer/receiptSteps';
import { describeGaps, describeOptions } from '@/src/transfer/review/summaries';
import type { Receipt, ReceiptStep } from '@/src/transfer/types';
import { ReadBackCard } from './ReadBackCard';
import {
  describeSentCount,
  getItemStatus,
  getStepStatus,
  OUTCOME_LABELS,
  RECEIPT_DISCLAIMER,
} from './receiptLabels';

function StepLines({ step }: { step: ReceiptStep }): ReactElement {
  return (
    <>
      <StatusLabel {...getStepStatus(step)} />
      <AppText variant="monoDetail">
        {formatByteCount(step.length)} · {describeGaps([step])}
      </AppText>
      <AppText variant="monoDetail" selectable>
        {step.sha}
      </AppText>
    </>
  );
}

function SummaryLines({ item }: { item: ReceiptItemWithSteps }): ReactElement {
  return (
    <>
      <StatusLabel {...getItemStatus(item.steps)} />
      <AppText variant="monoDetail">{describeGaps(item.steps)}</AppText>
    </>
  );
}

function OptionsLine({ item }: { item: ReceiptItemWithSteps }): ReactElement | null {
  const options = describeOptions(item.options);
  return options.length > 0 ? <AppText variant="detail">{options.join(' · ')}</AppText> : null;
}

export interface ReceiptScreenActions {
  leftAction?: HeaderAction;
  /** Leaves Review, when the receipt is shown there. */
  doneAction?: ButtonAction;
}

export function ReceiptScreen({
  receipt,
  leftAction,
  doneAction,
}: ReceiptScreenActions & { receipt: Receipt }): ReactElement {
  const { label, tone } = OUTCOME_LABELS[receipt.outcome];
  const canResume = findResumeStepIndex(receipt) !== null;
  const durationMs = Math.max(0, Date.parse(receipt.endedAt) - Date.parse(receipt.startedAt));
  return (
    <Screen
      title="Receipt"
      leftAction={leftAction}
      scroll={false}
      footer={
        (doneAction || canResume) && (
          <>
            {doneAction && <Button grow variant={canResume ? 'secondary' : 'primary'} {...doneAction} />}
            {canResume && (
              <Button
                grow
                variant="primary"
                label="Review the rest"
                onPress={() => router.navigate({ pathname: '/review', params: { receiptId: receipt.id } })}
              />
            )}
          </>
        )
      }
    >
      <TransferList
        items={groupReceiptSteps(receipt)}
        header={
          <>
            <View>
              <AppText variant="heading">{receipt.title}</AppText>
              <AppText variant="detail">
                {formatDateTime(receipt.startedAt)}
                {receipt.acceptedStepCount !== null && ` · ${formatDuration(durationMs)}`}
              </AppText>
            </View>
            <Banner
              kind={tone}
              title={label}
              message={`${describeSentCount(receipt)}. ${receipt.error ?? ''}`.trim()}
            />
            <AppText variant="detail">{RECEIPT_DISCLAIMER}</AppText>
            <ReadBackCard receipt={receipt} />
          </>
        }
        renderDestination={(item) => <CardBand title={`To ${item.steps[0].destinationName}`} />}
        renderSummary={(item) => <SummaryLines item={item} />}
        renderOptions={(item) => <OptionsLine item={item} />}
        renderStep={(step) => <StepLines step={step} />}
      />
    </Screen>
  );
}
