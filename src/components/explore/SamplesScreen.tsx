import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { SAMPLES, type Sample } from '@/src/data/samples/samples';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';

const GROUPS: readonly { group: Sample['group']; title: string }[] = [
  { group: 'intact', title: 'Ready to send' },
  { group: 'problem', title: 'When something is off' },
];

function SampleRow({ sample }: { sample: Sample }): ReactElement {
  return (
    <Row
      title={sample.name}
      detail={sample.label}
      onPress={() => router.push({ pathname: '/sample/[id]', params: { id: sample.id } })}
    >
      <SummaryLine summary={summarizeMessages(sample.createMessages().map(({ bytes }) => bytes))} />
    </Row>
  );
}

export function SamplesScreen(): ReactElement {
  return (
    <Screen title="Samples">
      <AppText tone="secondary">
        These sounds come with Sevenbit. They stay out of your library until you copy them.
      </AppText>
      {GROUPS.map(({ group, title }) => (
        <Card key={group} title={title}>
          {SAMPLES.filter((sample) => sample.group === group).map((sample) => (
            <SampleRow key={sample.id} sample={sample} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
