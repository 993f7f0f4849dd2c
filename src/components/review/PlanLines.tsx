import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import type { EffectKind } from '@/src/sysex/descriptors/descriptor';
import { countMessageBytes, formatByteCount, joinDetails } from '@/src/sysex/quantities';
import type { DraftStep } from '@/src/transfer/review/draft';
import { describeGaps, summarizeEffects, type EffectSummary } from '@/src/transfer/review/summaries';

const LASTING_EFFECTS: readonly EffectKind[] = ['stored', 'settings', 'unknown'];
const SHORT_HASH_LENGTH = 8;

function EffectLine({ kind, description }: EffectSummary): ReactElement {
  return (
    <AppText variant="detail" tone={LASTING_EFFECTS.includes(kind) ? 'warning' : 'secondary'}>
      {description}
    </AppText>
  );
}

/** sha is undefined until it is computed. */
export function PlanStepLines({ step, sha }: { step: DraftStep; sha: string | undefined }): ReactElement {
  const effects = [step.effect.description, step.change, step.reply && 'waits for the reply'];
  const facts = [sha?.slice(0, SHORT_HASH_LENGTH), formatByteCount(step.bytes.length), describeGaps([step])];
  return (
    <>
      <EffectLine kind={step.effect.kind} description={joinDetails(effects)} />
      <AppText variant="monoDetail">{joinDetails(facts)}</AppText>
    </>
  );
}

export function PlanSummaryLines({ steps }: { steps: readonly DraftStep[] }): ReactElement {
  return (
    <>
      {summarizeEffects(steps.map((step) => step.effect)).map(({ kind, description }) => (
        <EffectLine key={description} kind={kind} description={description} />
      ))}
      <AppText variant="monoDetail">
        {formatByteCount(countMessageBytes(steps))} · {describeGaps(steps)}
      </AppText>
    </>
  );
}
