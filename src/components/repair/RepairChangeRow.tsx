import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { CardBody } from '@/src/components/common/Card';
import { Icon } from '@/src/components/common/Icon';
import { formatPatchTitle } from '@/src/components/patch/patchLabels';
import { formatByteOffset, formatHexByte } from '@/src/sysex/hex';
import { getFieldAt } from '@/src/sysex/inspection/fields';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { formatInteger, joinDetails } from '@/src/sysex/quantities';
import type { ByteChange } from '@/src/sysex/repair/repairs';
import { layoutStyles } from '@/src/theme/layout';

interface RepairChangeRowProps {
  change: ByteChange;
  /** The inspection of the repaired messages. */
  inspection: Inspection;
}

export function RepairChangeRow({ change, inspection }: RepairChangeRowProps): ReactElement {
  const { messageIndex, byteOffset, before, after } = change;
  const field = getFieldAt(inspection, messageIndex, byteOffset);
  const patch = inspection.patches[field?.patchIndex ?? -1];
  const location = [
    inspection.messages.length > 1 && `Message ${formatInteger(messageIndex + 1)}`,
    `Byte ${formatByteOffset(byteOffset)}`,
    patch && formatPatchTitle(patch.slotLabel, patch.name),
  ];
  const beforeText = before === null ? 'none' : formatHexByte(before);
  return (
    <CardBody>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.grow}>
          <AppText variant="title">{field?.name ?? 'Data'}</AppText>
          <AppText variant="detail">{joinDetails(location)}</AppText>
        </View>
        <View
          accessible
          role="group"
          aria-label={`From ${beforeText} to ${formatHexByte(after)}`}
          style={layoutStyles.row}
        >
          <AppText variant="monoValue" tone="secondary">
            {beforeText}
          </AppText>
          <Icon name="arrowRight" tone="secondary" size={16} />
          <AppText variant="monoValue" tone="accent">
            {formatHexByte(after)}
          </AppText>
        </View>
      </View>
    </CardBody>
  );
}
