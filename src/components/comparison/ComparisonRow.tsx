import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardBand, CardBody, CardSegment } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { StatusLabel, type StatusLabelProps } from '@/src/components/common/StatusLabel';
import { countChangedBytes } from '@/src/sysex/diff/changedRanges';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import type { ComparedRange, MessageChange } from '@/src/workspace/comparison/compareMessages';
import { ByteRangeComparison } from './ByteRangeComparison';
import { formatAffectedPatches, formatMessageFacts } from './changeLabels';
import type { ComparisonItem } from './comparisonItems';

const STATUS_BY_TYPE: Record<MessageChange['type'], StatusLabelProps> = {
  added: { label: 'Added', tone: 'success', icon: 'add' },
  removed: { label: 'Removed', tone: 'warning', icon: 'remove' },
  changed: { label: 'Changed', tone: 'secondary', icon: 'edit' },
};
const DEFAULT_MAX_BYTE_COUNT = 36;
const SHOW_MORE_BYTE_COUNT = 512;

function MessageRow({ change }: { change: MessageChange }): ReactElement {
  const messages = [change.before, change.after].filter((message) => message !== null);
  const joinDistinct = (texts: string[]): string => [...new Set(texts)].join(' → ');
  const patches = formatAffectedPatches(change);
  return (
    <>
      <CardBand
        title={`Message ${joinDistinct(messages.map(({ index }) => formatInteger(index + 1)))}`}
        accessory={<StatusLabel {...STATUS_BY_TYPE[change.type]} />}
      />
      <CardSegment isLast={change.ranges.length === 0}>
        <CardBody>
          <AppText variant="detail">{joinDistinct(messages.map(formatMessageFacts))}</AppText>
          {patches !== '' && change.type !== 'changed' && <AppText variant="mono">{patches}</AppText>}
        </CardBody>
      </CardSegment>
    </>
  );
}

function PatchRow({
  group,
  isExpanded,
  onToggle,
}: ComparisonItem & { type: 'patch'; onToggle(): void }): ReactElement {
  const title = (
    <AppText variant="monoValue" tone="accent">
      {formatAffectedPatches(group)}
    </AppText>
  );
  if (isExpanded === undefined) return <Row title={title} />;
  const detail = `${formatCount(countChangedBytes(group.ranges), 'byte')} in ${formatCount(group.ranges.length, 'range')}`;
  return <Row title={title} detail={detail} expanded={isExpanded} onPress={onToggle} />;
}

function RangeRow({ change, range }: ComparisonItem & { type: 'range' }): ReactElement {
  const [maxByteCount, setMaxByteCount] = useRecyclingState(DEFAULT_MAX_BYTE_COUNT, [range]);
  return (
    <CardBody>
      {range.field !== null && <AppText variant="control">{range.field}</AppText>}
      {change.before && change.after && (
        <ByteRangeComparison
          before={change.before.bytes}
          after={change.after.bytes}
          range={range}
          maxByteCount={maxByteCount}
        />
      )}
      {Math.max(range.beforeLength, range.afterLength) > maxByteCount && (
        <Button
          variant="plain"
          label="Show more bytes"
          onPress={() => setMaxByteCount(maxByteCount + SHOW_MORE_BYTE_COUNT)}
        />
      )}
    </CardBody>
  );
}

interface ComparisonRowProps {
  item: ComparisonItem;
  /** Whether item ends the card of its message. */
  isLast: boolean;
  onToggleGroup(firstRange: ComparedRange): void;
}

export function ComparisonRow({ item, isLast, onToggleGroup }: ComparisonRowProps): ReactElement {
  if (item.type === 'message') return <MessageRow change={item.change} />;
  return (
    <CardSegment isLast={isLast}>
      {item.type === 'patch' ? (
        <PatchRow {...item} onToggle={() => onToggleGroup(item.group.ranges[0])} />
      ) : (
        <RangeRow {...item} />
      )}
    </CardSegment>
  );
}
