import type { DraftItem } from './draft';
import type { SendChoice } from './types';

const MAX_SEND_CHOICE_COUNT = 200;

/** Returns the latest choice for model on destinationId, or on any destination when that is omitted. */
export function findSendChoice(
  choices: readonly SendChoice[],
  model: string | null,
  destinationId?: string | null,
): SendChoice | undefined {
  return choices.find(
    (choice) =>
      choice.model === model && (destinationId === undefined || choice.destinationId === destinationId),
  );
}

/** Returns the destination last used for model or, without one, for anything. It may be disconnected. */
export function findLastDestinationId(choices: readonly SendChoice[], model: string | null): string | null {
  return (findSendChoice(choices, model) ?? choices.at(0))?.destinationId ?? null;
}

/**
 * Returns choices with the destinations of a confirmed transfer first. Options are recorded only for the items in
 * chosenItems, and not when items for one destination and model disagree: those address different instruments.
 */
export function recordSendChoices(
  choices: readonly SendChoice[],
  items: readonly DraftItem[],
  chosenItems: readonly DraftItem[],
): SendChoice[] {
  let result = [...choices];
  for (const item of items) {
    const { destinationId, model } = item;
    if (destinationId === null) continue;
    const hasConflict = items.some(
      (other) =>
        other.destinationId === destinationId &&
        other.model === model &&
        (other.options.deviceChannel !== item.options.deviceChannel ||
          other.options.forVolca !== item.options.forVolca),
    );
    const previous = findSendChoice(result, model, destinationId);
    const options = chosenItems.includes(item) && !hasConflict ? item.options : previous;
    result = [
      {
        destinationId,
        model,
        deviceChannel: options?.deviceChannel ?? null,
        forVolca: options?.forVolca ?? false,
      },
      ...result.filter((choice) => choice !== previous),
    ];
  }
  return result.slice(0, MAX_SEND_CHOICE_COUNT);
}
