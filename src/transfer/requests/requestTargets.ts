import type { RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { listInstruments, type Instrument } from '@/src/sysex/instruments/instruments';
import { getItemModel } from '../review/itemContent';
import { buildPresetSteps, type ReviewItem, type ReviewStep } from '../review/reviewRequest';
import { findSendChoice } from '../review/sendChoices';
import type { SendChoice } from '../types';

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

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** Returns the instrument that a port is named after, as USB instruments are. The longest name wins. */
export function findInstrumentByPortName(portName: string): Instrument | null {
  const words = splitWords(portName);
  // Spacing varies: "DeepMind12", "Prophet 6", "TX-81Z".
  const wordRuns = new Set(
    words.flatMap((_, start) =>
      words.slice(start).map((_, index) => words.slice(start, start + index + 1).join('')),
    ),
  );
  let match: Instrument | null = null;
  let matchLength = 0;
  for (const instrument of listInstrumentModels()) {
    const name = splitWords(instrument.name.split(/,| and /)[0]).join('');
    if (name.length > matchLength && wordRuns.has(name)) [match, matchLength] = [instrument, name.length];
  }
  return match;
}

/** Some requests, such as Yamaha's universal bulk request, name only a manufacturer. Their instrument decides. */
function getPresetModel(preset: RequestPreset): string | undefined {
  const steps = buildPresetSteps(preset, { channel: 1, slotIndex: 0 });
  const requestModel = getItemModel({ name: preset.label, steps });
  const instruments = listInstruments();
  const instrument =
    instruments.find(({ format }) => format.model === requestModel) ??
    instruments.find(({ requests }) => requests.includes(preset));
  return instrument?.format.model;
}

/** Returns the latest destination and channel that Review remembers for the model that preset addresses. */
export function findPresetChoice(
  choices: readonly SendChoice[],
  preset: RequestPreset,
  destinationId?: string | null,
): SendChoice | undefined {
  return findSendChoice(choices, getPresetModel(preset) ?? null, destinationId);
}

/** Returns the channel last used for the preset's model on destinationId, in sends or requests, or its default. */
export function getRememberedChannel(
  choices: readonly SendChoice[],
  preset: RequestPreset,
  destinationId: string | null,
): number {
  if (!preset.channel) return 1;
  const channel = findPresetChoice(choices, preset, destinationId)?.deviceChannel;
  return channel && channel <= preset.channel.count ? channel : preset.channel.defaultChannel;
}

export function buildRequestItem(
  { destinationId, channel }: RequestTarget,
  preset: RequestPreset,
  name: string,
  steps: readonly ReviewStep[],
): ReviewItem {
  return {
    name,
    model: getPresetModel(preset),
    steps,
    destinationId,
    hasFixedBytes: true,
    options: preset.channel && { deviceChannel: channel },
  };
}
