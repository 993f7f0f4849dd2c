import type { ReactElement } from 'react';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { formatInteger } from '@/src/sysex/quantities';

interface RecordCounts {
  entryCount: number;
  sendSetCount: number;
  snapshotCount: number;
  receiptCount: number;
}

export function RecordCountStrip(counts: RecordCounts): ReactElement {
  return (
    <ValueStrip
      values={[
        { label: 'Entries', value: formatInteger(counts.entryCount) },
        { label: 'Send sets', value: formatInteger(counts.sendSetCount) },
        { label: 'Snapshots', value: formatInteger(counts.snapshotCount) },
        { label: 'Receipts', value: formatInteger(counts.receiptCount) },
      ]}
    />
  );
}
