import { ManualClock } from '@/dev/clocks/ManualClock';
import { createFakeLifecycle } from '@/dev/FakeLifecycle';
import { buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { nodeCrypto } from '@/dev/nodeCrypto';
import { LoopbackTransport } from '@/src/midi/LoopbackTransport';
import { runPipelineCheck } from '../checks/pipelineCheck';

const messages = [buildDx7Voice({ name: 'BELL' }), ...buildRefaceDxVoice({ name: 'Keys' })];
const lifecycle = createFakeLifecycle();

function runCheck({ expectedPatchNames = ['BELL', 'Keys'], ...overrides } = {}) {
  const clock = new ManualClock();
  return clock.runUntilSettled(
    runPipelineCheck(
      { messages, expectedPatchNames },
      { clock, crypto: nodeCrypto, lifecycle, ...overrides },
    ),
  );
}

function createFaultyLoopback(transformBytes) {
  const loopback = new LoopbackTransport();
  const send = loopback.send.bind(loopback);
  loopback.send = async (portId, bytes) => send(portId, transformBytes(bytes));
  return loopback;
}

test('every stage passes over the internal loopback', async () => {
  const { status, stages } = await runCheck();

  expect(status).toBe('passed');
  expect(stages.map((stage) => stage.status)).toEqual(Array(7).fill('passed'));
});

test.each([
  ['hash', { crypto: { ...nodeCrypto, computeSha256: async () => '0'.repeat(64) } }],
  [
    'send',
    {
      loopback: createFaultyLoopback(() => {
        throw new Error('send failed');
      }),
    },
  ],
  ['capture', { loopback: createFaultyLoopback((bytes) => bytes.filter((_, offset) => offset !== 20)) }],
  ['recognize', { expectedPatchNames: ['BELL', 'Other'] }],
])('a fault fails the %s stage and skips the later ones', async (expectedStageId, overrides) => {
  const { status, stages } = await runCheck(overrides);

  expect(status).toBe('failed');
  expect(stages.filter((stage) => stage.status === 'failed')).toMatchObject([{ id: expectedStageId }]);
  expect(stages.at(-1).status).toBe('skipped');
});
