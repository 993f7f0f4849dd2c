import { getOnlyPortKey, getPortKeyName, type ConnectedPort } from '@/src/midi/portKeys';
import { findInstrumentByPortName } from '../requests/requestTargets';
import type { SendChoice } from '../types';
import { findSendChoice } from './sendChoices';

function isNamedAfterOtherModel(destinationId: string, model: string | null): boolean {
  const instrument = findInstrumentByPortName(getPortKeyName(destinationId));
  return model !== null && instrument !== null && instrument.format.model !== model;
}

/**
 * Returns the destination last used for model, or else the last one used at all unless it is named after another
 * model, or else the only connected one. The result may be disconnected.
 */
export function proposeDestinationId(
  model: string | null,
  choices: readonly SendChoice[],
  destinations: readonly ConnectedPort[],
): string | null {
  const modelChoice = findSendChoice(choices, model);
  if (modelChoice) return modelChoice.destinationId;
  const lastId = choices.at(0)?.destinationId;
  return lastId && !isNamedAfterOtherModel(lastId, model) ? lastId : getOnlyPortKey(destinations);
}
