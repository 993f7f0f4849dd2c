import { parseHex } from '@/dev/fixtures/bytes';
import { buildMessage, createTransferHarness } from './transferHarness';

const REQUEST = parseHex('F0 7D 7F F7');
const UNRELATED_MESSAGE = parseHex('F0 7F 7F 01 01 00 00 00 00 F7');

async function startRequests(stepCount, { reply = {}, request = {}, capabilities = {} } = {}) {
  const harness = await createTransferHarness({ capabilities });
  const device = harness.transport.addDevice({ name: 'Synth' });
  const step = {
    kind: 'sysex',
    bytes: REQUEST,
    reply: { headers: ['F0 7D 0n'], messageCount: 1, maxMessageBytes: 0, ...reply },
  };
  const replies = [];
  const items = [{ name: 'Requests', steps: Array(stepCount).fill(step), hasFixedBytes: true }];
  const started = await harness.startTransfer(
    { title: 'Requests', items, onReply: (value) => replies.push(value), ...request },
    'Synth',
  );
  await harness.clock.advance(0);
  return { ...harness, ...started, device, replies };
}

const listReplyResults = (receipt) => receipt.steps.map((step) => step.replyResult);

test('a reply that streams for 33 s gets one request, no timeout and visible progress', async () => {
  const { device, clock, runner, finish, transport, replies } = await startRequests(1);
  device.transmit(buildMessage(103_125));

  await clock.advance(16_000);
  expect(runner.getProgress()).toMatchObject({
    phase: 'awaiting-reply',
    receivedByteCount: expect.closeTo(50_000, -3),
  });

  expect(listReplyResults(await finish())).toEqual(['received']);
  expect(transport.sendLog).toHaveLength(1);
  expect(replies[0].messages[0].bytes).toHaveLength(103_125);
});

test('the timeout includes the wire time of the reply when the transport reports only whole messages', async () => {
  const options = { capabilities: { supportsFragments: false }, reply: { maxMessageBytes: 103_125 } };
  const { device, finish } = await startRequests(1, options);

  device.transmit(buildMessage(103_125));

  expect(listReplyResults(await finish())).toEqual(['received']);
});

test('each message of a reply restarts the timeout, and the next request waits for the last', async () => {
  const { device, clock, transport, replies } = await startRequests(2, { reply: { messageCount: 3 } });

  for (let index = 0; index < 3; index++) {
    await clock.advance(1500);
    expect(transport.sendLog).toHaveLength(1);
    device.inject(buildMessage(5, index));
  }
  await clock.advance(100);

  expect(replies).toMatchObject([{ itemStepIndex: 0, isComplete: true, messages: { length: 3 } }]);
  expect(transport.sendLog).toHaveLength(2);
});

test('clock and unrelated SysEx do not extend the timeout, after which the plan continues', async () => {
  const { device, clock, transport, finish } = await startRequests(2);

  for (let elapsedMs = 0; elapsedMs < 2200; elapsedMs += 20) {
    device.inject([0xf8, ...UNRELATED_MESSAGE]);
    await clock.advance(20);
  }
  expect(transport.sendLog).toHaveLength(2);
  device.inject(buildMessage(5));

  const receipt = await finish();
  expect(receipt.outcome).toBe('completed');
  expect(listReplyResults(receipt)).toEqual(['timeout', 'received']);
});

test('a matching message from another monitored device is not the reply, and its source stays open', async () => {
  const { transport, input, finish } = await startRequests(1);
  await input.openSources();

  transport.devices[0].inject(buildMessage(5));

  expect(listReplyResults(await finish())).toEqual(['timeout']);
  expect(transport.openPortIds.size).toBe(transport.devices.length);
});

test('the transfer fails after maxUnansweredStepCount silent steps', async () => {
  const { finish, transport } = await startRequests(256, { request: { maxUnansweredStepCount: 3 } });

  expect(await finish()).toMatchObject({
    outcome: 'failed',
    error: expect.stringContaining('Nothing came back'),
  });
  expect(transport.sendLog).toHaveLength(3);
  expect(transport.openPortIds.size).toBe(0);
});

test('Cancel during the last reply keeps what arrived and calls onFinish', async () => {
  const onFinish = jest.fn();
  const { device, clock, session, finish, replies } = await startRequests(1, {
    reply: { messageCount: 3 },
    request: { onFinish },
  });
  device.inject(buildMessage(5));
  await clock.advance(100);

  session.cancel();
  await finish();

  expect(replies).toMatchObject([{ isComplete: false, messages: [{ bytes: buildMessage(5) }] }]);
  expect(onFinish.mock.calls).toMatchObject([[{ outcome: 'cancelled' }]]);
});
