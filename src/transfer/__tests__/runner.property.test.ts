import * as fc from 'fast-check';
import { ManualClock } from '@/dev/clocks/ManualClock';
import { FakeMidiTransport } from '@/dev/FakeMidiTransport';
import { computeSha256 } from '@/dev/fixtures/sha256';
import { buildMessage, createTransferHarness } from './transferHarness';

const PORT_NAMES = ['A', 'B', 'C'];
const CLOSING_PAIR = Buffer.from([0xf0, 0xf7]);

const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ length: fc.integer({ min: 3, max: 900 }), awaitsReply: fc.constant(false) }),
  },
  { weight: 1, arbitrary: fc.record({ length: fc.constant(6), awaitsReply: fc.constant(true) }) },
  { weight: 1, arbitrary: fc.record({ program: fc.nat(127) }) },
);

const scenarioArbitrary = fc.record({
  supportsFragments: fc.constantFrom(true, true, true, false),
  pacing: fc.record({
    gapMs: fc.constantFrom(null, 0, 20, 300),
    chunkBytes: fc.constantFrom(null, 128, 256),
    // At 100 bytes/s most messages are long enough for Cancel to abandon them.
    bytesPerSecond: fc.constantFrom(100, 100, 3125, null),
  }),
  items: fc.array(
    fc.record({
      portName: fc.constantFrom(...PORT_NAMES),
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
    }),
    {
      minLength: 1,
      maxLength: 3,
    },
  ),
  events: fc.array(
    fc.record({
      type: fc.constantFrom(
        'cancel',
        'unplug',
        'replace',
        'stall',
        'delay',
        'reject',
        'background',
        'restart',
        'confirm',
      ),
      delayPercent: fc.nat(60),
      portIndex: fc.nat(PORT_NAMES.length - 1),
    }),
    { maxLength: 4 },
  ),
});

/** Builds the request and, independently of the plan, the bytes that each step must put on its port. */
function buildScenario({ items, pacing }, getKey) {
  const expectedSteps = [];
  const requestItems = items.map(({ portName, steps }) => ({
    name: portName,
    destinationId: getKey(portName),
    steps: steps.map(({ length, awaitsReply, program }) => {
      const bytes = length ? buildMessage(length, expectedSteps.length) : Uint8Array.of(0xc4, program);
      expectedSteps.push({ portName, bytes: Buffer.from(bytes) });
      return length
        ? {
            kind: 'sysex',
            bytes,
            reply: awaitsReply ? { headers: ['F0 7D'], messageCount: 1, timeoutMs: 200 } : null,
          }
        : { kind: 'program-change', channel: 5, program, gap: { ms: 50, source: 'suggested' } };
    }),
  }));
  return { request: { title: 'Random', items: requestItems, pacing }, expectedSteps };
}

/** Throws unless sends is a prefix of expectedSteps, optionally followed by the closing pair of an open message. */
function countSentBytes(sends, expectedSteps) {
  const sentByteCounts = expectedSteps.map(() => 0);
  let stepIndex = 0;
  let hasClosingPair = false;
  sends.forEach(({ portName, bytes }, sendIndex) => {
    const step = expectedSteps[stepIndex];
    if (hasClosingPair || portName !== step?.portName)
      throw new Error(`send ${sendIndex} to ${portName} is not in the plan`);
    const offset = sentByteCounts[stepIndex];
    hasClosingPair = offset > 0 && CLOSING_PAIR.equals(bytes);
    if (hasClosingPair) return;
    if (!step.bytes.subarray(offset, offset + bytes.length).equals(bytes)) {
      throw new Error(`send ${sendIndex} differs from step ${stepIndex} at offset ${offset}`);
    }
    sentByteCounts[stepIndex] += bytes.length;
    if (sentByteCounts[stepIndex] === step.bytes.length) stepIndex++;
  });
  return { sentByteCounts, hasClosingPair };
}

async function runScenario(scenario) {
  const clock = new ManualClock();
  const transport = new FakeMidiTransport(clock, { supportsFragments: scenario.supportsFragments });
  const sends = [];
  const addDevice = (portName, id?) => {
    const device = transport.addDevice({ name: portName, id });
    device.acceptChunk = (bytes) => void sends.push({ portName, bytes });
    return device;
  };
  const devices = PORT_NAMES.map((portName) => addDevice(portName));
  const harness = await createTransferHarness({ clock, rig: { transport } });
  const { request, expectedSteps } = buildScenario(scenario, harness.getKey);
  const { session, plan, finish } = await harness.startTransfer(request);
  let maxStartedStepCount = Infinity;

  for (const { type, delayPercent, portIndex } of scenario.events) {
    if (delayPercent > 0 || type === 'restart') await clock.advance((plan.durationMs * delayPercent) / 100);
    if (type === 'restart') {
      // The first clock never advances again, which ends the first process.
      await transport.close();
      const restarted = await createTransferHarness({ storage: harness.storage, rig: { transport } });
      const sendCount = sends.length;
      await restarted.clock.runUntilIdle();
      expect(sends).toHaveLength(sendCount);
      return { workspace: restarted.workspace, sends, expectedSteps, maxStartedStepCount };
    }
    if (type === 'cancel' || type === 'background') {
      const completedStepCount = harness.runner.getProgress()?.completedStepCount ?? Infinity;
      maxStartedStepCount = Math.min(maxStartedStepCount, completedStepCount + 1);
    }
    if (type === 'cancel') session.cancel();
    if (type === 'confirm') expect(session.confirm(plan.id)).toBeNull();
    if (type === 'stall') transport.scheduleSendFault({ type });
    if (type === 'delay') transport.scheduleSendFault({ type, delayMs: 3000 * portIndex });
    if (type === 'reject') transport.scheduleSendFault({ type, code: 'io_error' });
    if (type === 'unplug' || type === 'replace') {
      devices[portIndex].unplug();
      if (type === 'replace') await transport.open(addDevice('Other', devices[portIndex].id).destinationId);
      devices[portIndex].replug();
    }
    if (type === 'background') {
      harness.setBackground(true);
      clock.advanceSuspended(30_000 * portIndex);
      harness.setBackground(false);
    }
  }
  await finish();
  expect(session.confirm(plan.id)).toBeNull();
  await clock.runUntilIdle();
  return { workspace: harness.workspace, sends, expectedSteps, maxStartedStepCount };
}

test('the bytes sent are a prefix of the confirmed plan, on the right ports, and the receipt agrees', async () => {
  const observedCases = new Set();
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { workspace, sends, expectedSteps, maxStartedStepCount } = await runScenario(scenario);
      const { sentByteCounts, hasClosingPair } = countSentBytes(sends, expectedSteps);
      expect(sentByteCounts.filter(Boolean).length).toBeLessThanOrEqual(maxStartedStepCount);

      const { receipts } = workspace.store.getState();
      expect(receipts).toHaveLength(1);
      const { outcome, steps, acceptedStepCount } = await workspace.loadReceipt(receipts[0].id);
      expect(steps.map((step) => `${step.destinationName} ${step.sha}`)).toEqual(
        expectedSteps.map(({ portName, bytes }) => `${portName} ${computeSha256(bytes)}`),
      );
      const results = steps.map((step) => `${step.osResult} `).join('');
      steps.forEach((step) => observedCases.add(`${outcome} ${step.osResult}`));
      if (acceptedStepCount === null) {
        observedCases.add('restart');
        expect(`${outcome} ${results}`).toMatch(/^failed (unknown )+$/);
        return;
      }

      // The one call that timed out may have delivered its bytes afterwards.
      const recordedByteCounts = steps.map(({ osResult, acceptedByteCount }, index) =>
        osResult === 'unknown' ? Math.max(acceptedByteCount, sentByteCounts[index]) : acceptedByteCount,
      );
      expect(recordedByteCounts).toEqual(sentByteCounts);
      expect(results).toMatch(
        outcome === 'completed'
          ? /^(accepted )+$/
          : /^(accepted )*(interrupted |rejected |unknown )?(not-sent )*$/,
      );
      expect(
        steps.filter((step) => step.osResult === 'accepted' && step.acceptedByteCount < step.length),
      ).toEqual([]);
      const eventTypes = scenario.events.map((event) => event.type).filter((type) => type !== 'confirm');
      if (eventTypes.length === 0) expect(outcome).toBe('completed');
      if (eventTypes.every((type) => type === 'cancel' || type === 'background')) {
        expect(hasClosingPair).toBe(results.includes('interrupted'));
        if (hasClosingPair) observedCases.add('closing pair');
      }
    }),
    { seed: 20_251, numRuns: 1000 },
  );

  expect([...observedCases]).toEqual(
    expect.arrayContaining([
      'completed accepted',
      'cancelled not-sent',
      'cancelled interrupted',
      'failed interrupted',
      'failed rejected',
      'failed unknown',
      'closing pair',
      'restart',
    ]),
  );
}, 240_000);
