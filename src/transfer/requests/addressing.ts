import type { InspectedMessage, Inspection } from '@/src/sysex/inspection/inspection';

const FIRST_UNIVERSAL_ID = 0x7d;

/** The instrument that a list of messages is meant for. */
export interface Addressing {
  /** Models that share a format share this name, and with it their remembered choices. */
  model: string | null;
  /** The messages to which a device channel applies. */
  messages: readonly InspectedMessage[];
  /** 0 when the device channel cannot be chosen. */
  channelCount: number;
  /** The distinct device channels of messages. */
  storedChannels: readonly number[];
}

/** Returns the message that identifies the instrument. A file may also hold others, such as a General MIDI reset. */
function findPrimaryMessage({ patches, messages }: Inspection): InspectedMessage | undefined {
  if (patches.length > 0) return messages[patches[0].messageIndex];
  const recognized = messages.filter((message) => message.format);
  return recognized.find((message) => message.bytes[1] < FIRST_UNIVERSAL_ID) ?? recognized.at(0);
}

export function describeAddressing(inspection: Inspection): Addressing {
  const primaryMessage = findPrimaryMessage(inspection);
  const messages = inspection.messages.filter(
    (message) => message.deviceChannelCount > 0 && message.manufacturerId === primaryMessage?.manufacturerId,
  );
  const channelCounts = new Set(messages.map((message) => message.deviceChannelCount));
  return {
    model: primaryMessage?.format?.model ?? null,
    messages,
    channelCount: channelCounts.size > 0 ? Math.min(...channelCounts) : 0,
    storedChannels: [...new Set(messages.flatMap((message) => message.deviceChannel ?? []))],
  };
}
