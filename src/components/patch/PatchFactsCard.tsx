import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { FactRow } from '@/src/components/common/FactRow';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { CHECKSUM_STATUSES, RECOGNITION_LABELS } from '@/src/components/inspector/verificationStatus';
import type { InspectedPatch, Inspection } from '@/src/sysex/inspection/inspection';
import { hasBadChecksum } from '@/src/sysex/patches/patchContext';

export function PatchFactsCard({
  inspection,
  patch,
}: {
  inspection: Inspection;
  patch: InspectedPatch;
}): ReactElement {
  const message = inspection.messages[patch.messageIndex];
  return (
    <Card title={`About this ${patch.noun}`}>
      <FactRow
        label="Instrument"
        value={[message.format?.manufacturer, patch.model].filter(Boolean).join(' ')}
      />
      {message.isVolcaCompatible && <FactRow label="Also plays on" value="volca fm · fm2" />}
      <FactRow label="Saved as" value={inspection.dumps[patch.dumpIndex].label} />
      {message.deviceChannel !== null && (
        <FactRow label="Device channel" value={String(message.deviceChannel)} />
      )}
      <FactRow label="Layout" value={RECOGNITION_LABELS[message.recognition]} />
      {patch.name !== null && patch.nameRecognition !== message.recognition && (
        <FactRow label="Name position" value={RECOGNITION_LABELS[patch.nameRecognition]} />
      )}
      <FactRow
        label="Checksum"
        value={
          <StatusLabel
            {...CHECKSUM_STATUSES[hasBadChecksum(inspection, patch) ? 'invalid' : message.checksum]}
          />
        }
      />
    </Card>
  );
}
