import { useState } from 'react';

import { usePickDestination } from '@/src/components/ports/usePickPort';
import { usePorts } from '@/src/context/ports';
import { useWorkspaceState } from '@/src/context/workspace';
import type { ChannelField, RequestPreset } from '@/src/sysex/instrumentDescriptor';
import type { Instrument } from '@/src/sysex/instruments';
import { findPresetChoice, getRememberedChannel, type RequestTarget } from '@/src/transfer/requestTargets';

export interface RequestTargetFields {
  destinationId: string | null;
  channelField: ChannelField | undefined;
  channel: number;
  setDestinationId(destinationId: string): void;
  setChannel(channel: number): void;
  /** Asks for a destination if there is none yet. Resolves to null when the user declines. */
  completeTarget(): Promise<RequestTarget | null>;
}

/** Holds the destination and channel of a request. Both start from what was last used for the instrument. */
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
  const destinationId =
    chosenDestinationId ??
    findPresetChoice(choices, preset)?.destinationId ??
    (destinations.length === 1 ? destinations[0].key : null);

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
