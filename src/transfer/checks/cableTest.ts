import type { Gap } from '@/src/sysex/descriptors/descriptor';
import { SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { formatHexByte } from '@/src/sysex/hex';
import type { MessageEffect } from '@/src/sysex/inspection/inspection';
import { formatInteger } from '@/src/sysex/quantities';
import { SLOW_PACING, STANDARD_PACING, type PacingSettings } from '../pacing';
import type { ReviewRequest, SysexReviewStep } from '../review/reviewRequest';

/** They bracket the buffer sizes of common interfaces; 4,104 is the length of a DX7 bank. */
const CABLE_TEST_LENGTHS: readonly number[] = [8, 32, 128, 256, 512, 1024, 4104, 8192];

const NON_COMMERCIAL_ID = 0x7d;
const TEST_GAP: Gap = { ms: 50, source: 'suggested' };
const TEST_EFFECT: MessageEffect = {
  kind: 'none',
  slotLabels: [],
  patchNoun: null,
  description: 'Test data, addressed to no manufacturer',
};
const RETEST_PACINGS: readonly PacingSettings[] = [
  SLOW_PACING,
  { gapMs: null, chunkBytes: 12, bytesPerSecond: 600 },
];

export type CableCheck = { length: number } & (
  | { status: 'intact' | 'no-reply' }
  | { status: 'lost' | 'inserted'; byteOffset: number; receivedLength: number }
  | { status: 'changed'; byteOffset: number; sentByte: number; receivedByte: number }
);

interface CableTestSetup {
  destinationId: string;
  sourceId: string;
  /** Undefined for a destination without a profile. */
  pacing: PacingSettings | undefined;
}

export interface CableTestResult extends CableTestSetup {
  /** `incomplete`: the transfer ended early, and every message until then was intact. */
  verdict: 'passed' | 'failed' | 'no-reply' | 'incomplete';
  checks: readonly CableCheck[];
}

/** Returns F0 7D, a pattern, and F7. Neighbouring bytes differ, so a lost byte shows at its own offset. */
export function buildTestStep(length: number): SysexReviewStep {
  const bytes = Uint8Array.from({ length }, (_, offset) => (offset * 37 + (offset >> 7)) & 0x7f);
  bytes.set([SYSEX_START, NON_COMMERCIAL_ID]);
  bytes[length - 1] = SYSEX_END;
  return { kind: 'sysex', bytes, label: 'Test message', effect: TEST_EFFECT, gap: TEST_GAP };
}

/** Finds the first byte at which received differs from sent. */
export function compareEcho(sent: Uint8Array, received: Uint8Array | undefined): CableCheck {
  const { length } = sent;
  if (!received) return { length, status: 'no-reply' };
  const byteOffset = sent.findIndex((byte, offset) => byte !== received[offset]);
  if (byteOffset < 0) return { length, status: 'intact' };
  if (received.length === length) {
    return {
      length,
      status: 'changed',
      byteOffset,
      sentByte: sent[byteOffset],
      receivedByte: received[byteOffset],
    };
  }
  return {
    length,
    status: received.length < length ? 'lost' : 'inserted',
    byteOffset,
    receivedLength: received.length,
  };
}

/** Describes a check for users. Offset 0 is F0. */
export function describeCableCheck(check: CableCheck): string {
  const subject = `The ${formatInteger(check.length)}-byte message`;
  switch (check.status) {
    case 'intact':
      return `${subject} came back intact.`;
    case 'no-reply':
      return `${subject} did not come back.`;
    case 'changed':
      return `${subject} changed at offset ${formatInteger(check.byteOffset)}: ${formatHexByte(check.sentByte)} came back as ${formatHexByte(check.receivedByte)}.`;
    default:
      return `${subject} ${check.status === 'lost' ? 'lost' : 'gained'} a byte at offset ${formatInteger(check.byteOffset)}: ${formatInteger(check.receivedLength)} bytes came back.`;
  }
}

/** Returns the next slower settings, with the gap of pacing, or null when there are none. */
export function findSlowerPacing(pacing: PacingSettings = STANDARD_PACING): PacingSettings | null {
  const getSpeed = (settings: PacingSettings): number => settings.bytesPerSecond ?? Infinity;
  const slower = RETEST_PACINGS.find((candidate) => getSpeed(candidate) < getSpeed(pacing));
  return slower ? { ...slower, gapMs: pacing.gapMs } : null;
}

function getVerdict(checks: readonly CableCheck[]): CableTestResult['verdict'] {
  if (checks.every((check) => check.status === 'intact')) {
    return checks.length === CABLE_TEST_LENGTHS.length ? 'passed' : 'incomplete';
  }
  return checks.every((check) => check.status === 'no-reply') ? 'no-reply' : 'failed';
}

export function createCableTestRequest(
  setup: CableTestSetup,
  onResult: (result: CableTestResult) => void,
): ReviewRequest {
  // Any message counts as the echo, because the fault may be in its header.
  const steps = CABLE_TEST_LENGTHS.map((length) => ({
    ...buildTestStep(length),
    reply: { headers: ['F0'], messageCount: 1 },
  }));
  const checks: CableCheck[] = [];
  return {
    title: 'Cable test',
    items: [{ name: 'Cable test', steps, destinationId: setup.destinationId, hasFixedBytes: true }],
    replySourceId: setup.sourceId,
    pacing: setup.pacing,
    maxUnansweredStepCount: 2,
    isDiagnostic: true,
    onReply({ itemStepIndex, messages, isInterrupted }) {
      if (!isInterrupted) checks.push(compareEcho(steps[itemStepIndex].bytes, messages.at(0)?.bytes));
    },
    // The user can choose another destination in Review.
    onFinish: ({ items: [{ destinationId }] }) =>
      onResult({ ...setup, destinationId, checks, verdict: getVerdict(checks) }),
  };
}
