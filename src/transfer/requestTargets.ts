import type { ChannelField, RequestPreset } from '@/src/sysex/instrumentDescriptor';
import { listInstruments, type Instrument } from '@/src/sysex/instruments';

import type { ReviewItem, ReviewStep } from './reviewRequest';
import { findSendChoice } from './sendChoices';
import type { SendChoice } from './types';

/** The instrument to which requests go. */
export interface RequestTarget {
  instrument: Instrument;
  /** A port key. */
  destinationId: string;
  /** 1-based. */
  channel: number;
}

export const UNIVERSAL_INSTRUMENT_ID = 'universal';

/** Lists the instruments that are real models, by manufacturer. */
export function listInstrumentModels(): Instrument[] {
  return listInstruments()
    .filter(({ id }) => id !== UNIVERSAL_INSTRUMENT_ID)
    .sort((first, second) => first.manufacturer.localeCompare(second.manufacturer));
}

/** Returns the instrument that a model badge identifies, or null when several share it. */
export function findInstrumentByModel(model: string | null | undefined): Instrument | null {
  const candidates = listInstruments().filter(({ format }) => format.model === model);
  return candidates.length === 1 ? candidates[0] : (candidates.find(({ name }) => name === model) ?? null);
}

/** Returns the channel last used for instrument on destinationId, in sends or requests, or the field's default. */
export function getRememberedChannel(
  choices: readonly SendChoice[],
  instrument: Instrument,
  destinationId: string | null,
  field: ChannelField | undefined,
): number {
  if (!field) return 1;
  const channel = findSendChoice(choices, instrument.format.model, destinationId)?.deviceChannel;
  return channel && channel <= field.count ? channel : field.defaultChannel;
}

export function buildRequestItem(
  { instrument, destinationId, channel }: RequestTarget,
  preset: RequestPreset,
  name: string,
  steps: readonly ReviewStep[],
): ReviewItem {
  const options = preset.channel ? { deviceChannel: channel } : undefined;
  return { name, steps, destinationId, model: instrument.format.model, hasFixedBytes: true, options };
}
