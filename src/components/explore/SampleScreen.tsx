import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { InspectionView } from '@/src/components/inspector/InspectionView';
import { useOpenReview } from '@/src/context/transfer';
import { buildSampleRequest, findSample, type Sample } from '@/src/data/samples/samples';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { SamplePatchScreen } from './SamplePatchScreen';
import { useCopyAction } from './useCopyAction';

function SampleView({ sample, patchIndex }: { sample: Sample; patchIndex: number }): ReactElement {
  const copyAction = useCopyAction(sample);
  const openReview = useOpenReview();
  const messages = sample.createMessages();
  const messageBytes = messages.map(({ bytes }) => bytes);
  const inspection = inspectMessages(messageBytes);
  if (inspection.patches[patchIndex])
    return <SamplePatchScreen sample={sample} inspection={inspection} patchIndex={patchIndex} />;

  const summary = summarizeMessages(messageBytes);
  const sendSample = (): void => openReview(buildSampleRequest(sample.name, messageBytes));
  const isIntact = sample.group === 'intact';
  return (
    <Screen
      title={sample.name}
      scroll={false}
      footer={
        <>
          <Button grow variant={isIntact ? 'secondary' : 'primary'} {...copyAction} />
          <Button grow variant={isIntact ? 'primary' : 'secondary'} label="Send…" onPress={sendSample} />
        </>
      }
    >
      <InspectionView
        messages={messages}
        summary={summary}
        onPressPatch={(index) =>
          router.push({ pathname: '/sample/[id]', params: { id: sample.id, patchIndex: index } })
        }
        header={
          <Card title="What to notice" accessory="Sample" padded>
            {sample.observations.map((observation) => (
              <AppText key={observation}>{observation}</AppText>
            ))}
          </Card>
        }
      />
    </Screen>
  );
}

/** Shows a sample, or only its patch at patchIndex when there is one. */
export function SampleScreen({
  sampleId,
  patchIndex,
}: {
  sampleId: string;
  patchIndex: number;
}): ReactElement {
  const sample = findSample(sampleId);
  return sample ? (
    <SampleView key={sample.id} sample={sample} patchIndex={patchIndex} />
  ) : (
    <MissingScreen
      subject="sample"
      action={{ label: 'Open samples', onPress: () => router.dismissTo('/samples') }}
    />
  );
}
