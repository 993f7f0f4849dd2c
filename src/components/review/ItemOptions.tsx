import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Chip } from '@/src/components/common/Chip';
import { pickOption, type Option } from '@/src/components/overlays/pickOption';
import type { DraftItem } from '@/src/transfer/review/draft';
import { describeOptions } from '@/src/transfer/review/summaries';
import type { SendOptions } from '@/src/transfer/types';

interface ItemOptionsProps {
  item: DraftItem;
  onChange(options: Partial<SendOptions>): void;
}

export function ItemOptions({ item, onChange }: ItemOptionsProps): ReactElement {
  const { options, optionSupport, storedChannels } = item;
  const storedChannelText = storedChannels.join(', ') || 'all';
  const canChooseChannel = optionSupport.deviceChannelCount > 0 && !options.forVolca;
  const fixedOptions = describeOptions({
    deviceChannel: canChooseChannel ? null : options.deviceChannel,
    toEditBuffer: options.toEditBuffer && !optionSupport.toEditBuffer,
    forVolca: false,
  });

  async function chooseChannel(): Promise<void> {
    const channels = Array.from({ length: optionSupport.deviceChannelCount }, (_, index) => index + 1);
    const choices: Option<number | null>[] = [
      { value: null, label: 'As stored', detail: `Channel ${storedChannelText}` },
      ...channels.map((channel) => ({ value: channel, label: `Channel ${channel}` })),
    ];
    const deviceChannel = await pickOption({
      title: 'Device channel',
      options: choices,
      selectedValue: options.deviceChannel,
    });
    if (deviceChannel !== undefined) onChange({ deviceChannel });
  }

  function renderCheckbox(name: 'toEditBuffer' | 'forVolca', label: string): ReactElement | false {
    return (
      optionSupport[name] && (
        <Chip
          role="checkbox"
          label={label}
          icon={options[name] ? 'checkboxOn' : 'checkboxOff'}
          selected={options[name]}
          onPress={() => onChange({ [name]: !options[name] })}
        />
      )
    );
  }

  return (
    <>
      {fixedOptions.length > 0 && <AppText variant="detail">{fixedOptions.join(' · ')}</AppText>}
      {canChooseChannel && (
        <Chip
          label={`Device channel ${options.deviceChannel ?? storedChannelText}`}
          trailingIcon="chevronDown"
          selected={options.deviceChannel !== null}
          onPress={chooseChannel}
        />
      )}
      {renderCheckbox('toEditBuffer', 'Edit buffer only')}
      {renderCheckbox('forVolca', 'For volca fm')}
    </>
  );
}
