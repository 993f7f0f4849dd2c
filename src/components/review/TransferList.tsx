import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { CardSegment } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { ScreenList } from '@/src/components/common/ScreenList';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import { formatCount } from '@/src/sysex/quantities';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { describePacing } from '@/src/transfer/review/summaries';
import type { PortPacing } from '@/src/transfer/types';
import { listTransferRows, type TransferRow } from './transferRows';

interface TransferListItem {
  name: string;
  model?: string | null;
  destinationId: string | null;
  pacing: PortPacing;
  skippedStepCount: number;
  steps: readonly { label: string }[];
}

interface TransferListProps<Item extends TransferListItem> {
  items: readonly Item[];
  header: ReactNode;
  footer?: ReactNode;
  /** Returns the CardBand of the card that item starts. */
  renderDestination(item: Item): ReactElement;
  /** Returns the lines that represent the steps of a collapsible item. */
  renderSummary(item: Item): ReactNode;
  /** Returns elements for the wrapping last line of an item. */
  renderOptions(item: Item, itemIndex: number): ReactNode;
  /** Returns the lines below a step's label. stepIndex is its index in the whole transfer. */
  renderStep(step: Item['steps'][number], stepIndex: number): ReactNode;
}

/** The steps of a plan or a receipt in order, grouped by destination and item. */
export function TransferList<Item extends TransferListItem>({
  items,
  header,
  footer,
  renderDestination,
  renderSummary,
  renderOptions,
  renderStep,
}: TransferListProps<Item>): ReactElement {
  const expandedIndexes = useToggledSet<number>();
  const digitCount = String(items.length).length;

  function renderToggle({ name, steps }: Item, itemIndex: number): ReactElement {
    const isExpanded = expandedIndexes.values.has(itemIndex);
    const label = formatCount(steps.length, 'message');
    return (
      <Chip
        trailingIcon={isExpanded ? 'chevronUp' : 'chevronDown'}
        label={label}
        accessibilityLabel={`${isExpanded ? 'Hide' : 'Show'} ${label} of ${name}`}
        onPress={() => expandedIndexes.toggleValue(itemIndex)}
      />
    );
  }

  function renderStepLines(
    { steps, skippedStepCount }: Item,
    { indexInItem, stepIndex }: TransferRow,
  ): ReactElement {
    return (
      <>
        <AppText>
          {skippedStepCount + steps.length > 1 && (
            <AppText variant="mono" tone="secondary">{`${skippedStepCount + indexInItem + 1} `}</AppText>
          )}
          {steps[indexInItem].label}
        </AppText>
        {renderStep(steps[indexInItem], stepIndex)}
      </>
    );
  }

  function renderItemLines(item: Item, row: TransferRow): ReactElement {
    return (
      <>
        <View style={layoutStyles.row}>
          <AppText variant="title" style={layoutStyles.grow}>
            {item.name}
          </AppText>
          {item.model ? <Badge label={item.model} /> : null}
        </View>
        {item.skippedStepCount > 0 && (
          <AppText variant="detail">
            Skips {formatCount(item.skippedStepCount, 'message')} already sent
          </AppText>
        )}
        {row.type === 'summary' && renderSummary(item)}
        {item.steps.length === 1 && renderStepLines(item, row)}
        <View style={styles.options}>
          {renderOptions(item, row.itemIndex)}
          {row.type === 'summary' && renderToggle(item, row.itemIndex)}
        </View>
      </>
    );
  }

  function renderRow(row: TransferRow): ReactElement {
    const item = items[row.itemIndex];
    if (row.type === 'destination') return renderDestination(item);
    if (row.type === 'pacing') {
      return (
        <CardSegment isLast>
          <View style={styles.row}>
            <StatusLabel tone="secondary" icon="speed" label={describePacing(item.pacing)} />
          </View>
        </CardSegment>
      );
    }
    const isStep = row.type === 'step';
    // Monospace padding gives every row the same indent at any font scale.
    const itemNumber = (isStep ? '' : String(row.itemIndex + 1)).padStart(digitCount, '\u00a0');
    return (
      <CardSegment>
        <View style={styles.row}>
          <AppText variant="mono" tone="accent">
            {itemNumber}
          </AppText>
          <View style={styles.text}>{isStep ? renderStepLines(item, row) : renderItemLines(item, row)}</View>
        </View>
      </CardSegment>
    );
  }

  return (
    <ScreenList
      header={header}
      footer={footer}
      data={listTransferRows(items, expandedIndexes.values)}
      getItemType={(row) => row.type}
      keyExtractor={(row) => `${row.type} ${row.itemIndex} ${row.indexInItem}`}
      renderItem={({ item: row }) => renderRow(row)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1, minWidth: 0, gap: 2 },
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
});
