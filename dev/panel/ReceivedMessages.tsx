import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { formatHexBytes } from '@/src/sysex/hex';
import { formatByteCount, formatCount } from '@/src/sysex/quantities';
import type { FakeMidiDevice } from '../FakeMidiDevice';
import { usePolledValue } from './usePolledValue';

const VISIBLE_MESSAGE_COUNT = 8;
const VISIBLE_BYTE_COUNT = 32;

function formatMessage(bytes: Uint8Array): string {
  if (bytes.length <= VISIBLE_BYTE_COUNT) return formatHexBytes(bytes);
  return `${formatHexBytes(bytes.subarray(0, VISIBLE_BYTE_COUNT - 4))} … ${formatHexBytes(bytes.subarray(-4))}`;
}

/** The latest messages that reached the hardware, newest first. */
export function ReceivedMessages({ device }: { device: FakeMidiDevice }): ReactElement {
  const messageCount = usePolledValue(() => device.wireMessages.length);
  const messages = device.wireMessages
    .slice(Math.max(0, messageCount - VISIBLE_MESSAGE_COUNT), messageCount)
    .reverse();
  return (
    <Card title="Received" accessory={formatCount(messageCount, 'message')} padded>
      {messages.length === 0 && <AppText variant="detail">Nothing has been sent to this device.</AppText>}
      {messages.map(({ bytes }, index) => (
        <AppText key={messageCount - index} variant="monoDetail" selectable>
          {`#${messageCount - index} · ${formatByteCount(bytes.length)}\n${formatMessage(bytes)}`}
        </AppText>
      ))}
    </Card>
  );
}
