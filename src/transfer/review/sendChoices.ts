import type { SendChoice } from '../types';
import type { DraftItem } from './draft';

const MAX_SEND_CHOICE_COUNT = 200;

export function getChoiceKey(destinationId: string | null, model: string | null): string {
  return JSON.stringify([destinationId, model]);
}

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

/**
 * Returns choices with the destinations of a confirmed transfer first. Options are recorded only for the items in
 * chosenItems, and not when items for one destination and model disagree: those address different instruments.
 */
export function recordSendChoices(
  choices: readonly SendChoice[],
  items: readonly DraftItem[],
  chosenItems: ReadonlySet<DraftItem>,
): SendChoice[] {
  const groups = new Map<string, DraftItem[]>();
  for (const item of items) {
    const key = getChoiceKey(item.destinationId, item.model);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }

  let result = choices;
  for (const group of groups.values()) {
    const [{ destinationId, model, options }] = group;
    if (destinationId === null) continue;
    const isUniform = group.every(
      (item) =>
        item.options.deviceChannel === options.deviceChannel && item.options.forVolca === options.forVolca,
    );
    const previous = findSendChoice(result, model, destinationId);
    const { deviceChannel = null, forVolca = false } =
      isUniform && group.some((item) => chosenItems.has(item)) ? options : (previous ?? {});
    result = [
      { destinationId, model, deviceChannel, forVolca },
      ...result.filter((choice) => choice !== previous),
    ];
  }
  return result.slice(0, MAX_SEND_CHOICE_COUNT);
}
