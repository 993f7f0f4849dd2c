import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { formatByteCount, formatCount, formatInteger, joinDetails } from '@/src/sysex/quantities';
import { type DisplayedMessage, MessageFacts } from './MessageFacts';
import { CHECKSUM_STATUSES } from './verificationStatus';

/** Consecutive single-message dumps share a card; a multi-message dump has its own. */
function getCardKey({ messages, dumps }: Inspection, messageIndex: number | undefined): number | undefined {
  if (messageIndex === undefined) return undefined;
  const { dumpIndex } = messages[messageIndex];
  return dumps[dumpIndex].messageCount > 1 ? dumpIndex : -1;
}

interface MessageItemProps {
  inspection: Inspection;
  metadata: DisplayedMessage;
  messageIndex: number;
  /** The messages listed before and after this one, which a filter can make non-adjacent. */
  previousIndex: number | undefined;
  nextIndex: number | undefined;
  isExpanded: boolean;
  onToggle(): void;
}

export function MessageItem({
  inspection,
  metadata,
  messageIndex,
  previousIndex,
  nextIndex,
  isExpanded,
  onToggle,
}: MessageItemProps): ReactElement {
  const message = inspection.messages[messageIndex];
  const dump = inspection.dumps[message.dumpIndex];
  const cardKey = getCardKey(inspection, messageIndex);
  const onlyPatch = message.patchIndexes.length === 1 ? inspection.patches[message.patchIndexes[0]] : null;
  const details = [
    `#${formatInteger(messageIndex + 1)}`,
    formatByteCount(message.bytes.length),
    onlyPatch?.name,
  ];
  return (
    <>
      {getCardKey(inspection, previousIndex) !== cardKey &&
        (dump.messageCount > 1 ? (
          <CardBand title={dump.label} accessory={formatCount(dump.messageCount, 'message')} />
        ) : (
          <CardBand title={inspection.messages.length === 1 ? 'Message' : 'Messages'} />
        ))}
      <CardSegment isLast={getCardKey(inspection, nextIndex) !== cardKey}>
        <Row title={message.label} expanded={isExpanded} onPress={onToggle}>
          <AppText variant="monoDetail">{joinDetails(details)}</AppText>
          {message.warnings.map(({ code, text }) => (
            <StatusLabel key={text} tone={code === 'framing' ? 'error' : 'warning'} label={text} />
          ))}
          {message.warnings.length === 0 && !isExpanded && (
            <StatusLabel {...CHECKSUM_STATUSES[message.checksum]} />
          )}
        </Row>
        {isExpanded && <MessageFacts message={message} metadata={metadata} />}
      </CardSegment>
    </>
  );
}
