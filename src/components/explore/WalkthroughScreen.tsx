import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { Screen } from '@/src/components/common/Screen';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { WALKTHROUGH_STEPS } from '@/src/data/walkthrough';
import { announceMessage } from '@/src/services/announce';
import { Illustration } from './illustrations/Illustration';
import { StepDrawing } from './illustrations/StepDrawing';

const STEP_COUNT = WALKTHROUGH_STEPS.length;
/** Fits the tallest drawing, so that the text starts at the same height on every step. */
const ILLUSTRATION_HEIGHT = 172;

function showStep(stepIndex: number): void {
  const { id, title } = WALKTHROUGH_STEPS[stepIndex];
  router.setParams({ step: id });
  announceMessage(`Step ${stepIndex + 1}: ${title}`);
}

/** Shows the first step when `stepId` matches none. */
export function WalkthroughScreen({ stepId }: { stepId?: string }): ReactElement {
  const stepIndex = Math.max(
    0,
    WALKTHROUGH_STEPS.findIndex(({ id }) => id === stepId),
  );
  const step = WALKTHROUGH_STEPS[stepIndex];
  return (
    <Screen
      title="Capture walkthrough"
      scroll={false}
      footer={
        <>
          <Button grow label="Previous" disabled={stepIndex === 0} onPress={() => showStep(stepIndex - 1)} />
          {stepIndex < STEP_COUNT - 1 ? (
            <Button grow variant="primary" label="Next" onPress={() => showStep(stepIndex + 1)} />
          ) : (
            <Button
              grow
              variant="primary"
              label="Open the Monitor"
              onPress={() => router.navigate('/monitor')}
            />
          )}
        </>
      }
    >
      <ScreenScroll key={step.id}>
        <ProgressBar label="Walkthrough progress" fraction={(stepIndex + 1) / STEP_COUNT} />
        <Card title={`Step ${stepIndex + 1} of ${STEP_COUNT}`} padded>
          <Illustration description={step.figureDescription} minHeight={ILLUSTRATION_HEIGHT}>
            <StepDrawing stepId={step.id} />
          </Illustration>
          <AppText variant="heading" role="heading" aria-level={3}>
            {step.title}
          </AppText>
          {step.paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
        <Banner kind="info" {...step.troubleshooting} />
      </ScreenScroll>
    </Screen>
  );
}
