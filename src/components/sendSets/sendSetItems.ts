import {
  type ConnectedPort,
  getResolutionLabel,
  type PortResolution,
  resolveDestination,
} from '@/src/midi/portKeys';
import { joinDetails } from '@/src/sysex/quantities';
import type { Entry, SendSet, SendSetItem } from '@/src/workspace/entities';

/** An item with its entry and destination looked up. */
export interface ResolvedItem {
  item: SendSetItem;
  /** Undefined after the entry was deleted. */
  entry: Entry | undefined;
  name: string;
  /** Null when neither the item nor its set has one. */
  destination: PortResolution | null;
  /** Why the item would block Review, for users. */
  problem: string | null;
}

function describeProblem(entry: Entry | undefined, destination: PortResolution | null): string | null {
  if (!entry) return 'Entry no longer in the library';
  if (entry.summary.partialCount > 0) return 'Has a damaged message that cannot be sent';
  if (!destination) return 'No destination yet';
  if (destination.status === 'ambiguous')
    return `Choose ${destination.name} again: identical ports share its name`;
  return destination.status === 'disconnected' ? `${destination.name} is not connected` : null;
}

export function resolveItems(
  { items, defaultDestinationId }: Pick<SendSet, 'items' | 'defaultDestinationId'>,
  entriesById: ReadonlyMap<string, Entry>,
  destinations: readonly ConnectedPort[],
): ResolvedItem[] {
  const resolutionsByKey = new Map<string, PortResolution>();
  function resolveKey(key: string): PortResolution {
    const resolution = resolutionsByKey.get(key) ?? resolveDestination(key, destinations);
    resolutionsByKey.set(key, resolution);
    return resolution;
  }
  return items.map((item) => {
    const entry = entriesById.get(item.entryId);
    const key = item.destinationId ?? defaultDestinationId;
    const destination = key === null ? null : resolveKey(key);
    return {
      item,
      entry,
      name: entry?.name ?? 'Deleted entry',
      destination,
      problem: describeProblem(entry, destination),
    };
  });
}

export function describeDestination({ item, destination }: ResolvedItem): string {
  if (item.destinationId === null || !destination) return 'Default destination';
  return getResolutionLabel(destination);
}

export function describeRouting(resolvedItem: ResolvedItem): string {
  const { deviceChannel, programChange } = resolvedItem.item;
  return joinDetails([
    !resolvedItem.problem && describeDestination(resolvedItem),
    deviceChannel !== null && `channel ${deviceChannel}`,
    programChange && `then program ${programChange.program}`,
  ]);
}

export function omitItem(items: readonly SendSetItem[], itemId: string): SendSetItem[] {
  return items.filter(({ id }) => id !== itemId);
}

/** Returns items with item at targetIndex, whether or not it was among them. */
export function insertItem(
  items: readonly SendSetItem[],
  item: SendSetItem,
  targetIndex: number,
): SendSetItem[] {
  const otherItems = omitItem(items, item.id);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}
