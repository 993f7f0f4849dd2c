import { useState } from 'react';
import { usePickDestination } from '@/src/components/ports/usePickPort';
import { usePorts } from '@/src/context/ports';
import { useWorkspaceState } from '@/src/context/workspace';
import { getOnlyPortKey } from '@/src/midi/portKeys';
import type { ChannelField, RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import {
  findInstrumentByPortName,
  findPresetChoice,
  getRememberedChannel,
  type RequestTarget,
} from '@/src/transfer/requests/requestTargets';

export interface RequestTargetFields {
  destinationId: string | null;
  channelField: ChannelField | undefined;
  channel: number;
  setDestinationId(destinationId: string): void;
  setChannel(channel: number): void;
  /** Asks for a destination if there is none yet. Resolves to null when the user declines. */
  completeTarget(): Promise<RequestTarget | null>;
}

/** Holds the destination and channel of a request. They start from the port named after instrument, or the last choice. */
export function useRequestTarget(
  instrument: Instrument,
  preset: RequestPreset,
  initialDestinationId?: string,
): RequestTargetFields {
  const choices = useWorkspaceState((state) => state.preferences.sendChoices);
  const { destinations } = usePorts();
  const pickDestination = usePickDestination();
  const [chosenDestinationId, setDestinationId] = useState(initialDestinationId);
  const [chosenChannel, setChannel] = useState<number | null>(null);

  const channelField = preset.channel;
  const namedPorts = destinations.filter(({ name }) => findInstrumentByPortName(name) === instrument);
  const destinationId =
    chosenDestinationId ??
    getOnlyPortKey(namedPorts) ??
    findPresetChoice(choices, preset)?.destinationId ??
    getOnlyPortKey(destinations);

  function getChannel(portKey: string | null): number {
    return chosenChannel !== null && channelField && chosenChannel <= channelField.count
      ? chosenChannel
      : getRememberedChannel(choices, preset, portKey);
  }

  async function completeTarget(): Promise<RequestTarget | null> {
    const portKey = destinationId ?? (await pickDestination());
    if (!portKey) return null;
    setDestinationId(portKey);
    return { instrument, destinationId: portKey, channel: getChannel(portKey) };
  }

  return {
    destinationId,
    channelField,
    channel: getChannel(destinationId),
    setDestinationId,
    setChannel,
    completeTarget,
  };
}
