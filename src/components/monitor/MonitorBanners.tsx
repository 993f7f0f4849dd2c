import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/src/components/common/Banner';
import { formatTimeOfDay } from '@/src/components/common/dates';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { PostponedReviewBanner } from '@/src/components/review/PostponedReviewBanner';
import { useMonitor } from '@/src/context/monitor';
import { MAX_HISTORY_BYTES, MAX_HISTORY_MESSAGE_COUNT } from '@/src/midi/monitor/captureHistory';
import { MAX_CAPTURED_MESSAGE_BYTES } from '@/src/midi/SourceReader';
import { formatCount } from '@/src/sysex/quantities';
import { NoReplyBanner } from './NoReplyBanner';

const formatMebibytes = (byteCount: number): string => `${byteCount / 2 ** 20} MiB`;
const HISTORY_LIMIT = `${formatCount(MAX_HISTORY_MESSAGE_COUNT, 'message')} or ${formatMebibytes(MAX_HISTORY_BYTES)}`;

export function MonitorBanners(): ReactElement {
  const monitor = useMonitor();
  const { interruptedAt, oversizedSourceName, unansweredRequest } = useStore(monitor.store);
  const isFull = useStore(monitor.history.store, (state) => state.isFull);
  const refusedCount = useStore(monitor.history.store, (state) => state.refusedMessageCount);
  const refusedText = refusedCount > 0 ? ` Not kept so far: ${formatCount(refusedCount, 'message')}.` : '';
  return (
    <>
      <MidiAccessBanner />
      <PostponedReviewBanner />
      {isFull && (
        <Banner
          kind="error"
          title="Capture is paused"
          message={`The Monitor holds ${HISTORY_LIMIT}. Save what you need, then clear the list.${refusedText}`}
        />
      )}
      {oversizedSourceName !== null && (
        <Banner
          kind="error"
          title="A message was too long"
          message={`${oversizedSourceName} sent more than ${formatMebibytes(MAX_CAPTURED_MESSAGE_BYTES)} in one message, so it was not kept.`}
          actions={[{ label: 'Dismiss', onPress: () => monitor.setNotices({ oversizedSourceName: null }) }]}
        />
      )}
      {interruptedAt && (
        <Banner
          kind="warning"
          title="Listening stopped in the background"
          message={`Nothing was captured from ${formatTimeOfDay(interruptedAt)} until you came back. If a dump was under way, send it again.`}
          actions={[{ label: 'Dismiss', onPress: () => monitor.setNotices({ interruptedAt: null }) }]}
        />
      )}
      {unansweredRequest && (
        <NoReplyBanner
          request={unansweredRequest}
          onDismiss={() => monitor.setNotices({ unansweredRequest: null })}
        />
      )}
    </>
  );
}
