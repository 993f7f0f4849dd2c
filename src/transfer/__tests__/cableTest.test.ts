import * as fc from 'fast-check';
import { addLoopbackDevice } from '@/dev/createDevRig';
import {
  buildTestStep,
  compareEcho,
  createCableTestRequest,
  describeCableCheck,
  findSlowerPacing,
} from '../checks/cableTest';
import { createTransferHarness, DX7, LOOPBACK } from './transferHarness';

async function startCableTest(harness, portLabel, pacing?) {
  let result;
  const setup = {
    destinationId: harness.getKey(portLabel),
    sourceId: harness.getKey(portLabel, 'sources'),
    pacing,
  };
  const { session, finish } = await harness.startTransfer(
    createCableTestRequest(setup, (value) => (result = value)),
  );
  return { session, finish: () => finish().then(() => result) };
}

const runCableTest = async (harness, portLabel, pacing?) =>
  (await startCableTest(harness, portLabel, pacing)).finish();
const findFailedCheck = (result) => result.checks.find((check) => check.status !== 'intact');

test.each([true, false])(
  'an intact cable passes with supportsFragments %s, on non-commercial messages only',
  async (supportsFragments) => {
    const harness = await createTransferHarness({ capabilities: { supportsFragments } });

    expect((await runCableTest(harness, LOOPBACK)).verdict).toBe('passed');
    expect(harness.getWireMessages(LOOPBACK).map((bytes) => bytes[1])).toEqual(Array(8).fill(0x7d));
    expect(harness.workspace.store.getState().preferences.sendChoices).toEqual([]);
  },
);

test.each([
  ['drop', 'The 512-byte message lost a byte at offset 300: 511 bytes came back.'],
  ['change', expect.stringMatching(/^The 512-byte message changed at offset 300: \w\w came back as \w\w\.$/)],
])(
  'a cable fault of type %s is reported with the message size and the byte offset',
  async (type, expectedText) => {
    const harness = await createTransferHarness();
    harness.loopback.outputCable.fault = { type, byteOffset: 300 };

    const result = await runCableTest(harness, LOOPBACK);

    expect(result.verdict).toBe('failed');
    expect(describeCableCheck(findFailedCheck(result))).toEqual(expectedText);
  },
);

test('any single lost byte is located exactly', () => {
  const { bytes } = buildTestStep(1024);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1023 }), (byteOffset) => {
      const received = bytes.filter((_, offset) => offset !== byteOffset);
      expect(compareEcho(bytes, received)).toMatchObject({ status: 'lost', byteOffset });
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('an interface with a 128-byte buffer fails, and passes the slower retest', async () => {
  const harness = await createTransferHarness();
  addLoopbackDevice(harness.transport, { name: 'Cheap', bufferBytes: 128 });

  const result = await runCableTest(harness, 'Cheap');
  const retestResult = await runCableTest(harness, 'Cheap', findSlowerPacing(result.pacing));

  expect(findFailedCheck(result)).toMatchObject({ length: 256, status: 'lost', byteOffset: 128 });
  expect(retestResult.verdict).toBe('passed');
});

test('without a loopback cable the test stops after two messages', async () => {
  const harness = await createTransferHarness();

  expect((await runCableTest(harness, DX7)).verdict).toBe('no-reply');
  expect(harness.getWireMessages(DX7)).toHaveLength(2);
});

test('a cancelled test neither passes nor fails', async () => {
  const harness = await createTransferHarness();
  const { session, finish } = await startCableTest(harness, LOOPBACK);
  await harness.clock.advance(1500);

  session.cancel();

  expect((await finish()).verdict).toBe('incomplete');
});
