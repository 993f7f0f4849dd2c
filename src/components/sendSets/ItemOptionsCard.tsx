import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { Stepper } from '@/src/components/common/Stepper';
import { OptionalSetting } from '@/src/components/forms/OptionalSetting';
import { useServices } from '@/src/context/services';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { createTask } from '@/src/services/createTask';
import { inspectInSlices } from '@/src/sysex/inspection/inspectMessages';
import { describeAddressing, type Addressing } from '@/src/transfer/requests/addressing';
import { findSendChoice } from '@/src/transfer/review/sendChoices';
import type { SendSetItem } from '@/src/workspace/entities';

/** Undefined until the entry's messages have loaded. */
function useAddressing(entryId: string): Addressing | undefined {
  const { clock } = useServices();
  const workspace = useWorkspace();
  const addressing = useAsyncValue(entryId, async () => {
    const messages = await workspace.loadMessages(entryId);
    const messageBytes = messages.map(({ bytes }) => bytes);
    return describeAddressing(await inspectInSlices(messageBytes, createTask(clock)));
  });
  return addressing.status === 'ready' ? addressing.value : undefined;
}

interface ItemOptionsCardProps {
  item: SendSetItem;
  /** The item's own destination, or else the set's default. */
  destinationId: string | null;
  onChange(changes: Partial<SendSetItem>): void;
}

export function ItemOptionsCard({ item, destinationId, onChange }: ItemOptionsCardProps): ReactElement {
  const addressing = useAddressing(item.entryId);
  const sendChoices = useWorkspaceState((state) => state.preferences.sendChoices);
  const choice = addressing && findSendChoice(sendChoices, addressing.model, destinationId);
  const hasNoChannel = addressing?.channelCount === 0;
  const channel = item.deviceChannel ?? choice?.deviceChannel ?? addressing?.storedChannels.at(0) ?? 1;
  return (
    <Card title="Options">
      <OptionalSetting
        title="Set the device channel"
        detail={
          hasNoChannel
            ? 'This entry has no device channel.'
            : 'For an instrument that receives SysEx on another channel. The entry stays unchanged.'
        }
        value={item.deviceChannel}
        initialValue={channel}
        disabled={hasNoChannel && item.deviceChannel === null}
        onChange={(deviceChannel) => onChange({ deviceChannel })}
        renderFields={(value) => (
          <Stepper
            label="Device channel"
            value={value}
            minimum={1}
            maximum={addressing?.channelCount || 16}
            onChange={(deviceChannel) => onChange({ deviceChannel })}
          />
        )}
      />
      <OptionalSetting
        title="Follow with a program change"
        detail="Selects a sound once the entry has been sent."
        value={item.programChange}
        initialValue={{ channel: channel <= 16 ? channel : 1, program: 0 }}
        onChange={(programChange) => onChange({ programChange })}
        renderFields={(value) => (
          <>
            <Stepper
              label="MIDI channel"
              value={value.channel}
              minimum={1}
              maximum={16}
              onChange={(midiChannel) => onChange({ programChange: { ...value, channel: midiChannel } })}
            />
            <Stepper
              label="Program number"
              value={value.program}
              minimum={0}
              maximum={127}
              onChange={(program) => onChange({ programChange: { ...value, program } })}
            />
            <AppText variant="detail">Most instruments number this sound {value.program + 1}.</AppText>
          </>
        )}
      />
    </Card>
  );
}
