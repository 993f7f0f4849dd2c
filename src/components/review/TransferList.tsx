import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardSegment } from '@/src/components/common/Card';
import { ScreenList } from '@/src/components/common/ScreenList';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { formatCount } from '@/src/sysex/quantities';
import { spacing } from '@/src/theme/layout';
import { describePacing } from '@/src/transfer/summaries';
import type { PortPacing } from '@/src/transfer/types';

import { listTransferRows, type TransferRow } from './transferRows';

interface TransferListItem {
  name: string;
  destinationId: string | null;
  pacing: PortPacing;
  steps: readonly unknown[];
}

interface TransferListProps<Item extends TransferListItem> {
  items: readonly Item[];
  header: ReactNode;
  footer?: ReactNode;
  /** Returns the CardBand of the card that item starts. */
  renderDestination(item: Item): ReactElement;
  /** An item of one step has no step row, so this also shows that step. */
  renderItem(item: Item, row: TransferRow): ReactNode;
  renderStep(step: Item['steps'][number], row: TransferRow): ReactNode;
}

/** The steps of a plan or a receipt in order, grouped by destination and item. */
export function TransferList<Item extends TransferListItem>({
  items,
  header,
  footer,
  renderDestination,
  renderItem,
  renderStep,
}: TransferListProps<Item>): ReactElement {
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);

  function renderToggle({ name, steps }: Item, itemIndex: number): ReactElement {
    const isExpanded = expandedIndexes.includes(itemIndex);
    const otherIndexes = expandedIndexes.filter((index) => index !== itemIndex);
    const label = `${isExpanded ? 'Hide' : 'Show'} ${formatCount(steps.length, 'message')}`;
    return (
      <Button
        variant="plain"
        icon={isExpanded ? 'chevronUp' : 'chevronDown'}
        label={label}
        accessibilityLabel={`${label} of ${name}`}
        onPress={() => setExpandedIndexes(isExpanded ? otherIndexes : [...otherIndexes, itemIndex])}
      />
    );
  }

  function renderContent(item: Item, row: TransferRow): ReactElement {
    if (row.type === 'toggle') return renderToggle(item, row.itemIndex);
    if (row.type === 'pacing') {
      return (
        <View style={styles.row}>
          <StatusLabel tone="secondary" icon="speed" label={describePacing(item.pacing)} />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {(row.type === 'step' || item.steps.length === 1) && (
          <AppText variant="monoDetail" tone="accent">
            {row.stepIndex + 1}
          </AppText>
        )}
        <View style={styles.text}>
          {row.type === 'step' ? renderStep(item.steps[row.indexInItem], row) : renderItem(item, row)}
        </View>
      </View>
    );
  }

  return (
    <ScreenList
      header={header}
      footer={footer}
      data={listTransferRows(items, expandedIndexes)}
      getItemType={(row) => row.type}
      keyExtractor={(row) => `${row.type} ${row.itemIndex} ${row.indexInItem}`}
      renderItem={({ item: row }) =>
        row.type === 'destination' ? (
          renderDestination(items[row.itemIndex])
        ) : (
          <CardSegment isLast={row.type === 'pacing'}>{renderContent(items[row.itemIndex], row)}</CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1, minWidth: 0, gap: spacing.tight },
});
