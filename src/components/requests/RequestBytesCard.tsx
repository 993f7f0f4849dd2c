import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { Card, CardBody } from '@/src/components/common/Card';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { formatHexBytes } from '@/src/sysex/hex';
import { layoutStyles } from '@/src/theme/layout';
import type { ReviewStep } from '@/src/transfer/reviewRequest';

const PROGRAM_CHANGE_STATUS = 0xc0;

export function RequestBytesCard({ steps }: { steps: readonly ReviewStep[] }): ReactElement {
  return (
    <Card title="Bytes">
      {steps.map((step, index) => (
        <CardBody key={index}>
          <AppText variant="mono" selectable>
            {formatHexBytes(
              step.kind === 'sysex' ? step.bytes : [PROGRAM_CHANGE_STATUS + step.channel - 1, step.program],
            )}
          </AppText>
          {step.gap && (
            <View style={layoutStyles.wrapRow}>
              <AppText variant="detail">{`Then a gap of ${step.gap.ms} ms`}</AppText>
              <Badge label={step.gap.source} tone={step.gap.source === 'documented' ? 'success' : 'text'} />
            </View>
          )}
          {step.kind === 'program-change' && (
            <StatusLabel
              tone="warning"
              label="This Program Change discards an unsaved edit on the instrument."
            />
          )}
        </CardBody>
      ))}
    </Card>
  );
}
