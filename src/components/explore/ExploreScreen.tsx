import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { Screen } from '@/src/components/common/Screen';
import { Illustration } from './illustrations/Illustration';
import { MessageAnatomy } from './illustrations/MessageAnatomy';
import { TopicCard, type Topic } from './TopicCard';

const TOPICS: readonly Topic[] = [
  { title: 'Samples', detail: 'Nine dumps to inspect, send and repair', icon: 'note', href: '/samples' },
  {
    title: 'Capture walkthrough',
    detail: 'Five steps from cables to a backup',
    icon: 'guide',
    href: '/walkthrough',
  },
  {
    title: 'Offline pipeline check',
    detail: 'Test the app with nothing connected',
    icon: 'success',
    href: '/pipeline-check',
  },
  {
    title: 'Supported instruments',
    detail: 'See what works with your synth',
    icon: 'instrument',
    href: '/instruments',
  },
];

export function ExploreScreen(): ReactElement {
  return (
    <Screen title="Explore">
      <Card title="What is SysEx?" padded>
        <Illustration description="A SysEx message starts with F0, names its maker and format, carries the sounds and ends with F7.">
          <MessageAnatomy />
        </Illustration>
        <AppText tone="secondary">
          It is how an instrument sends its sounds over MIDI. Keep the message, and you can send those sounds
          back whenever you like.
        </AppText>
      </Card>
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
