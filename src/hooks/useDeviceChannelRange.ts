import { useWorkspace } from '@/src/context/workspace';
import { getDeviceChannel, getDeviceChannelCount } from '@/src/sysex/deviceChannel';
import { recognizeMessage } from '@/src/sysex/registry';
import type { Message } from '@/src/workspace/entities';

import { useAsyncValue } from './useAsyncValue';

interface DeviceChannelRange {
  /** 0 when no message has a device field. */
  channelCount: number;
  storedChannel: number | null;
}

function findChannelRange(messages: readonly Message[]): DeviceChannelRange {
  for (const { bytes } of messages) {
    const message = recognizeMessage(bytes);
    const channelCount = getDeviceChannelCount(message);
    if (channelCount > 0) return { channelCount, storedChannel: getDeviceChannel(message) };
  }
  return { channelCount: 0, storedChannel: null };
}

/** Describes the first device field among an entry's messages. Undefined until they have loaded. */
export function useDeviceChannelRange(entryId: string): DeviceChannelRange | undefined {
  const workspace = useWorkspace();
  const range = useAsyncValue(entryId, () => workspace.loadMessages(entryId).then(findChannelRange));
  return range.status === 'ready' ? range.value : undefined;
}
