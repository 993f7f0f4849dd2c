import type { ReactElement, ReactNode } from 'react';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { ScreenList } from '@/src/components/common/ScreenList';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import type { Capture } from '@/src/midi/monitor/captures';
import { formatInteger } from '@/src/sysex/quantities';
import { CaptureMessageRow, CaptureRow } from './CaptureRows';
import type { CaptureSelection } from './useCaptureSelection';

type ListItem = 'band' | Capture | { capture: Capture; messageIndex: number };

function listItems(captures: readonly Capture[], expandedIds: ReadonlySet<number>): ListItem[] {
  const items: ListItem[] = captures.length > 0 ? ['band'] : [];
  for (let index = captures.length - 1; index >= 0; index--) {
    const capture = captures[index];
    items.push(capture);
    if (expandedIds.has(capture.id))
      capture.messages.forEach((_, messageIndex) => items.push({ capture, messageIndex }));
  }
  return items;
}

function getItemKey(item: ListItem): string {
  if (item === 'band') return item;
  return 'capture' in item ? `${item.capture.id}:${item.messageIndex}` : String(item.id);
}

function getItemType(item: ListItem): string {
  if (item === 'band') return item;
  return 'capture' in item ? 'message' : 'capture';
}

interface CaptureListProps {
  captures: readonly Capture[];
  selection: CaptureSelection;
  header: ReactNode;
}

/** The captures, newest first. */
export function CaptureList({ captures, selection, header }: CaptureListProps): ReactElement {
  const expandedIds = useToggledSet<number>();
  const items = listItems(captures, expandedIds.values);
  const isAllSelected = selection.captures.length === captures.length;

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item === 'band') {
      return (
        <CardBand
          title="Captured"
          accessory={`${formatInteger(selection.captures.length)} of ${formatInteger(captures.length)}`}
          action={{
            label: isAllSelected ? 'Select none' : 'Select all',
            onPress: () => selection.selectCaptures(isAllSelected ? [] : captures),
          }}
        />
      );
    }
    return (
      <CardSegment isLast={index === items.length - 1}>
        {'capture' in item ? (
          <CaptureMessageRow {...item} />
        ) : (
          <CaptureRow
            capture={item}
            isSelected={selection.ids.has(item.id)}
            isExpanded={expandedIds.values.has(item.id)}
            onToggleSelected={() => selection.toggleCapture(item)}
            onToggleExpanded={() => expandedIds.toggleValue(item.id)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <ScreenList
      header={header}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
    />
  );
}
