import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { Screen } from '@/src/components/common/Screen';
import { MessageFacts } from '@/src/components/inspector/MessageFacts';
import { createCapturedMessage } from '@/src/midi/capturedMessage';
import { describeMessageProblem, type Capture } from '@/src/midi/monitor/captures';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { formatInteger } from '@/src/sysex/quantities';

export function CaptureMessageScreen({
  capture,
  messageIndex,
}: {
  capture: Capture;
  messageIndex: number;
}): ReactElement {
  const { messages } = capture;
  const message = messages[messageIndex];
  const inspectedMessage = inspectMessages(messages.map(({ bytes }) => bytes)).messages[messageIndex];
  const problem = describeMessageProblem(message, inspectedMessage);
  return (
    <Screen title={`Message ${formatInteger(messageIndex + 1)} of ${formatInteger(messages.length)}`}>
      {problem ? <Banner kind="warning" message={problem} /> : null}
      <Card title={inspectedMessage.label}>
        <MessageFacts message={inspectedMessage} metadata={createCapturedMessage(message)} />
      </Card>
    </Screen>
  );
}
