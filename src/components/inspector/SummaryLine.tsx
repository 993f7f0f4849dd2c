import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import { formatCount } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';
import { getModelLabel } from '@/src/workspace/search/libraryFilters';
import { getVerificationStatus } from './verificationStatus';

/** The model badge, size and verification state of a list of messages. */
export function SummaryLine({ summary }: { summary: SysexSummary }): ReactElement {
  const { patchCount, patchNoun, messageCount } = summary;
  return (
    <View style={layoutStyles.wrapRow}>
      <Badge label={getModelLabel({ summary })} />
      <AppText variant="detail">
        {patchCount > 0 ? formatCount(patchCount, patchNoun) : formatCount(messageCount, 'message')}
      </AppText>
      <StatusLabel {...getVerificationStatus(summary)} />
    </View>
  );
}
