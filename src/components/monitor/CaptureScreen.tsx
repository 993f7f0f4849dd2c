import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/src/components/common/AppText';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { InspectionView } from '@/src/components/inspector/InspectionView';
import { useMonitor } from '@/src/context/monitor';
import { createCapturedMessage } from '@/src/midi/capturedMessage';
import { getCaptureTitle, type Capture } from '@/src/midi/monitor/captures';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { CaptureActions } from './CaptureActions';
import { CaptureMessageScreen } from './CaptureMessageScreen';
import { formatArrival } from './CaptureRows';

function WholeCaptureScreen({ capture }: { capture: Capture }): ReactElement {
  const { messages, problem } = capture;
  return (
    <Screen title={getCaptureTitle(capture)} scroll={false} footer={<CaptureActions captures={[capture]} />}>
      <InspectionView
        messages={messages.map(createCapturedMessage)}
        summary={summarizeMessages(messages.map(({ bytes }) => bytes))}
        header={
          <>
            <AppText variant="monoDetail">{formatArrival(messages)}</AppText>
            {problem ? <StatusLabel tone="warning" label={problem} /> : null}
          </>
        }
      />
    </Screen>
  );
}

/** Inspects a capture, or only its message at messageIndex when there is one. */
export function CaptureScreen({
  captureId,
  messageIndex,
}: {
  captureId: number;
  messageIndex: number;
}): ReactElement {
  const capture = useStore(useMonitor().history.store, ({ captures }) =>
    captures.find(({ id }) => id === captureId),
  );
  if (capture?.messages[messageIndex])
    return <CaptureMessageScreen capture={capture} messageIndex={messageIndex} />;
  if (capture) return <WholeCaptureScreen capture={capture} />;
  return (
    <Screen title="Not found">
      <EmptyState
        icon="monitor"
        title="This capture is gone"
        message="Captures last until you clear them or close Sevenbit. The ones you saved are in the library."
        actions={[{ label: 'Open the Monitor', onPress: () => router.dismissTo('/monitor') }]}
      />
    </Screen>
  );
}
