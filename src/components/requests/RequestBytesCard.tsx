import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { Card, CardBody } from '@/src/components/common/Card';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { formatHexBytes } from '@/src/sysex/hex';
import { layoutStyles } from '@/src/theme/layout';
import { buildItemContent, NO_TRANSFORMATIONS } from '@/src/transfer/review/itemContent';
import type { ReviewStep } from '@/src/transfer/review/reviewRequest';

export function RequestBytesCard({ steps }: { steps: readonly ReviewStep[] }): ReactElement {
  const content = buildItemContent({ name: 'Request', steps, hasFixedBytes: true }, NO_TRANSFORMATIONS);
  return (
    <Card title="Bytes">
      {content.steps.map((step, index) => (
        <CardBody key={index}>
          <AppText variant="mono" selectable>
            {formatHexBytes(step.bytes)}
          </AppText>
          <View style={layoutStyles.wrapRow}>
            <AppText variant="detail">{`Then a gap of ${step.formatGap.ms} ms`}</AppText>
            <Badge
              label={step.formatGap.source}
              tone={step.formatGap.source === 'documented' ? 'success' : 'text'}
            />
          </View>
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
