import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { InspectionView } from '@/src/components/inspector/InspectionView';
import { findSample, type Sample } from '@/src/data/samples/samples';
import { summarizeMessages } from '@/src/sysex/summarizeMessages';

import { useSampleActions } from './useSampleActions';

function SampleView({ sample }: { sample: Sample }): ReactElement {
  const messages = sample.createMessages();
  const summary = summarizeMessages(messages.map(({ bytes }) => bytes));
  const { libraryAction, sendSample, tryPatch } = useSampleActions(sample, messages);
  const isSendable = summary.partialCount === 0;
  return (
    <Screen
      title={sample.name}
      scroll={false}
      footer={
        <>
          <Button grow variant={isSendable ? 'secondary' : 'primary'} {...libraryAction} />
          <Button grow variant={isSendable ? 'primary' : 'secondary'} label="Send…" onPress={sendSample} />
        </>
      }
    >
      <InspectionView
        messages={messages}
        summary={summary}
        onPressPatch={tryPatch}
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

export function SampleScreen({ sampleId }: { sampleId: string }): ReactElement {
  const sample = findSample(sampleId);
  return sample ? (
    <SampleView key={sample.id} sample={sample} />
  ) : (
    <MissingScreen
      subject="sample"
      action={{ label: 'Open samples', onPress: () => router.dismissTo('/samples') }}
    />
  );
}
