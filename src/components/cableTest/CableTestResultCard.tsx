import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import type { ButtonAction } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { FactRow } from '@/src/components/common/FactRow';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useServices } from '@/src/context/services';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import {
  describeCableCheck,
  findSlowerPacing,
  type CableCheck,
  type CableTestResult,
} from '@/src/transfer/checks/cableTest';
import { resolvePacing } from '@/src/transfer/pacing';
import { describeSpeed } from '@/src/transfer/review/summaries';

const VERDICT_BANNERS = {
  passed: { kind: 'success', title: 'The cable passed' },
  failed: { kind: 'error', title: 'The cable failed' },
  'no-reply': { kind: 'error', title: 'Nothing came back' },
  incomplete: { kind: 'warning', title: 'The test did not finish' },
} as const;

const FAULT_LABELS = { lost: 'Lost byte', inserted: 'Extra byte', changed: 'Changed byte' };

function describeResult({ verdict, checks, pacing }: CableTestResult, supportsFragments: boolean): string {
  const failedCheck = checks.find((check) => check.status !== 'intact');
  if (!failedCheck) {
    return verdict === 'passed'
      ? 'Every message came back byte for byte.'
      : 'Run it again to try every size.';
  }
  if (verdict === 'no-reply') {
    return 'Check that the interface’s MIDI OUT is connected to its own MIDI IN, and that both ports below belong to it.';
  }
  let advice = 'A slower speed often helps.';
  if (!supportsFragments)
    advice = 'A browser can only lengthen the pauses. The phone app can also slow each message.';
  if (!findSlowerPacing(pacing)) advice = 'This was the slowest speed. Try another cable or interface.';
  return `${describeCableCheck(failedCheck)} ${advice}`;
}

function CheckStatus({ check }: { check: CableCheck }): ReactElement {
  if ('byteOffset' in check) {
    return (
      <StatusLabel
        tone="error"
        label={`${FAULT_LABELS[check.status]} at offset ${formatInteger(check.byteOffset)}`}
      />
    );
  }
  return check.status === 'intact' ? (
    <StatusLabel tone="success" label="Intact" />
  ) : (
    <StatusLabel tone="error" label="Did not come back" />
  );
}

export function CableTestResultCard({
  result,
  actions,
}: {
  result: CableTestResult;
  actions: ButtonAction[];
}): ReactElement {
  const { capabilities } = useServices().midi;
  return (
    <>
      <Banner
        {...VERDICT_BANNERS[result.verdict]}
        message={describeResult(result, capabilities.supportsFragments)}
        actions={actions}
      />
      {result.checks.length > 0 && (
        <Card title="Result" accessory={describeSpeed(resolvePacing(result.pacing, capabilities))}>
          {result.checks.map((check) => (
            <FactRow
              key={check.length}
              label={formatCount(check.length, 'byte')}
              value={<CheckStatus check={check} />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
