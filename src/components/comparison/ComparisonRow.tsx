import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardBand, CardBody, CardSegment } from '@/src/components/common/Card';
import { StatusLabel, type StatusLabelProps } from '@/src/components/common/StatusLabel';
import { formatInteger } from '@/src/sysex/quantities';
import type { MessageChange } from '@/src/workspace/comparison/compareMessages';

import { ByteRangeComparison, DEFAULT_MAX_BYTE_COUNT } from './ByteRangeComparison';
import { formatAffectedPatches, formatMessageFacts } from './changeLabels';
import type { ComparisonItem } from './comparisonItems';

const STATUS_BY_TYPE: Record<MessageChange['type'], StatusLabelProps> = {
  added: { label: 'Added', tone: 'success', icon: 'add' },
  removed: { label: 'Removed', tone: 'warning', icon: 'remove' },
  changed: { label: 'Changed', tone: 'secondary', icon: 'edit' },
};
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
          {patches !== '' && (change.type !== 'changed' || change.afterPatches.length > 1) && (
            <AppText variant="mono">{patches}</AppText>
          )}
        </CardBody>
      </CardSegment>
    </>
  );
}

function RangeRow({
  change,
  range,
  previousRange,
  isLast,
}: ComparisonItem & { type: 'range' }): ReactElement {
  const [maxByteCount, setMaxByteCount] = useRecyclingState(DEFAULT_MAX_BYTE_COUNT, [range]);
  const patches = formatAffectedPatches(range);
  const isFirstOfPatch =
    patches !== '' && (!previousRange || formatAffectedPatches(previousRange) !== patches);
  return (
    <CardSegment isLast={isLast}>
      <CardBody>
        {isFirstOfPatch && (
          <AppText variant="monoValue" tone="accent">
            {patches}
          </AppText>
        )}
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
    </CardSegment>
  );
}

export function ComparisonRow({ item }: { item: ComparisonItem }): ReactElement {
  return item.type === 'message' ? <MessageRow change={item.change} /> : <RangeRow {...item} />;
}
