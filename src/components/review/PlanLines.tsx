import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import type { EffectKind } from '@/src/sysex/descriptor';
import { countMessageBytes, formatByteCount, formatCount } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';
import type { DraftItem, DraftStep } from '@/src/transfer/draft';
import { describeGaps, summarizeEffects, type EffectSummary } from '@/src/transfer/summaries';

const LASTING_EFFECTS: readonly EffectKind[] = ['stored', 'settings', 'unknown'];
const SHORT_HASH_LENGTH = 8;

function EffectLine({ kind, description }: EffectSummary): ReactElement {
  return (
    <AppText variant="detail" tone={LASTING_EFFECTS.includes(kind) ? 'warning' : 'secondary'}>
      {description}
    </AppText>
  );
}

/** sha is undefined until the plan is frozen. */
export function PlanStepLines({ step, sha }: { step: DraftStep; sha: string | undefined }): ReactElement {
  const effects = [step.effect.description, step.change, step.reply && 'waits for the reply'];
  const facts = [sha?.slice(0, SHORT_HASH_LENGTH), formatByteCount(step.bytes.length), describeGaps([step])];
  return (
    <>
      <AppText>{step.label}</AppText>
      <EffectLine kind={step.effect.kind} description={effects.filter(Boolean).join(' · ')} />
      <AppText variant="monoDetail">{facts.filter(Boolean).join(' · ')}</AppText>
    </>
  );
}

export function PlanItemLines({
  item,
  firstSha,
}: {
  item: DraftItem;
  firstSha: string | undefined;
}): ReactElement {
  const { name, model, steps, skippedStepCount } = item;
  const byteCount = countMessageBytes(steps);
  return (
    <>
      <View style={layoutStyles.row}>
        <AppText variant="title" style={layoutStyles.grow}>
          {name}
        </AppText>
        {model !== null && <Badge label={model} />}
      </View>
      {skippedStepCount > 0 && (
        <AppText variant="detail">Skips {formatCount(skippedStepCount, 'message')} already sent</AppText>
      )}
      {steps.length === 1 && <PlanStepLines step={steps[0]} sha={firstSha} />}
      {steps.length > 1 && (
        <>
          {summarizeEffects(steps.map((step) => step.effect)).map(({ kind, description }) => (
            <EffectLine key={description} kind={kind} description={description} />
          ))}
          <AppText variant="monoDetail">
            {formatByteCount(byteCount)} · {describeGaps(steps)}
          </AppText>
        </>
      )}
    </>
  );
}
