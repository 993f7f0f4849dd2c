import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/src/components/common/Badge';
import { Banner } from '@/src/components/common/Banner';
import type { ButtonAction } from '@/src/components/common/Button';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import type { Inspection, MessageWarning } from '@/src/sysex/inspection/inspection';
import type { ChecksumResult, SysexSummary } from '@/src/sysex/inspection/summary';
import { formatCount, formatInteger, pluralizeNoun } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';
import { CHECKSUM_STATUSES, findMainWarning, RECOGNITION_LABELS } from './verificationStatus';

const CHECKSUM_VALUES: Record<ChecksumResult, string> = {
  valid: 'OK',
  invalid: 'BAD',
  none: 'NONE',
  unknown: '?',
};

const WARNING_TITLES: Record<MessageWarning['code'], string> = {
  framing: 'Partial or damaged',
  length: 'Length warning',
  'byte-count': 'Length warning',
  checksum: 'Bad checksum',
  'incomplete-dump': 'Incomplete dump',
};

interface InspectionOverviewProps {
  inspection: Inspection;
  summary: SysexSummary;
  problemActions?: ButtonAction[];
}

export function InspectionOverview({
  inspection,
  summary,
  problemActions,
}: InspectionOverviewProps): ReactElement {
  const [count, noun] =
    summary.patchCount > 0 ? [summary.patchCount, summary.patchNoun] : [summary.messageCount, 'message'];
  const warnings = inspection.messages.flatMap((message) => message.warnings);
  const mainWarning = findMainWarning(inspection);
  const location =
    mainWarning && inspection.messages.length > 1
      ? `Message ${formatInteger(mainWarning.messageIndex + 1)}: `
      : '';
  const moreWarnings =
    warnings.length > 1 ? ` The Inspector lists ${formatCount(warnings.length - 1, 'more problem')}.` : '';
  const unverifiedCount = inspection.messages.filter(
    ({ recognition }) => recognition === 'unverified',
  ).length;
  return (
    <>
      <ValueStrip
        values={[
          { label: 'Model', value: summary.model ?? 'Unknown' },
          { label: count === 1 ? noun : pluralizeNoun(noun), value: formatInteger(count) },
          { label: 'Bytes', value: formatInteger(summary.byteCount) },
          {
            label: 'Checksum',
            value: CHECKSUM_VALUES[summary.checksum],
            tone: CHECKSUM_STATUSES[summary.checksum].tone,
          },
        ]}
      />
      <View style={layoutStyles.wrapRow}>
        <Badge
          label={RECOGNITION_LABELS[summary.recognition]}
          tone={summary.recognition === 'published' ? 'success' : 'warning'}
        />
        {inspection.messages.some((message) => message.isVolcaCompatible) && <Badge label="volca fm · fm2" />}
        {summary.recognition !== 'unverified' && unverifiedCount > 0 && (
          <Badge label={formatCount(unverifiedCount, 'unverified message')} />
        )}
      </View>
      {mainWarning && (
        <Banner
          kind={mainWarning.code === 'framing' ? 'error' : 'warning'}
          title={WARNING_TITLES[mainWarning.code]}
          message={location + mainWarning.text + moreWarnings}
          actions={problemActions}
        />
      )}
    </>
  );
}
