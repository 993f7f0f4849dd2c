import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import type { ChangedRange } from '@/src/sysex/diff/editScript';
import { formatHexBytes } from '@/src/sysex/hex';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { describeRange } from './changeLabels';

const CONTEXT_BYTE_COUNT = 1;

interface ByteColumnProps {
  label: string;
  bytes: Uint8Array;
  offset: number;
  length: number;
  maxByteCount: number;
}

function ByteColumn({ label, bytes, offset, length, maxByteCount }: ByteColumnProps): ReactElement {
  const endOffset = offset + length;
  const changedText = formatHexBytes(bytes.subarray(offset, endOffset), maxByteCount);
  const leadingText = formatHexBytes(bytes.subarray(Math.max(0, offset - CONTEXT_BYTE_COUNT), offset));
  const trailingText = formatHexBytes(bytes.subarray(endOffset, endOffset + CONTEXT_BYTE_COUNT));
  return (
    <View accessible role="group" aria-label={`${label}: ${changedText || 'no bytes'}`} style={styles.column}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="monoDetail">
        {leadingText && `${leadingText} `}
        <Text style={styles.changedBytes}>{changedText || '––'}</Text>
        {trailingText && ` ${trailingText}`}
      </AppText>
    </View>
  );
}

interface ByteRangeComparisonProps {
  before: Uint8Array;
  after: Uint8Array;
  range: ChangedRange;
  maxByteCount: number;
}

/** Shows one changed range of two messages side by side, between its unchanged neighbours. */
export function ByteRangeComparison({
  before,
  after,
  range,
  maxByteCount,
}: ByteRangeComparisonProps): ReactElement {
  return (
    <View style={styles.comparison}>
      <AppText variant="detail">{describeRange(range)}</AppText>
      <View style={styles.columns}>
        <ByteColumn
          label="Before"
          bytes={before}
          offset={range.beforeOffset}
          length={range.beforeLength}
          maxByteCount={maxByteCount}
        />
        <ByteColumn
          label="After"
          bytes={after}
          offset={range.afterOffset}
          length={range.afterLength}
          maxByteCount={maxByteCount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.small },
  columns: { flexDirection: 'row', gap: spacing.small },
  column: {
    flex: 1,
    gap: spacing.tight,
    padding: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.bar,
  },
  changedBytes: { color: colors.accent, backgroundColor: colors.accentSurface },
});
