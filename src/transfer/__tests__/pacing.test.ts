import { ManualClock } from '@/dev/clocks/ManualClock';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { resolveChunkBytes, resolveGap, STANDARD_PACING } from '../pacing';
import { buildMessage, createTransferHarness, DX7 } from './transferHarness';

const IOS = { supportsFragments: true, maxChunksPerMessage: 600, maxMessageBytes: null };

function listWireGapsMs({ wireMessages }) {
  return wireMessages.slice(1).map((message, index) => message.startMs - wireMessages[index].endMs);
}

function createRequest(messages, gap) {
  return {
    title: 'Test',
    items: [{ name: 'Test', steps: messages.map((bytes) => ({ kind: 'sysex', bytes, gap })) }],
  };
}

test('120 KB to a port that accepts at once causes no overrun, and each gap is on the wire', async () => {
  const harness = await createTransferHarness();
  const device = harness.transport.addDevice({ name: 'Interface', bufferBytes: 256 });
  const messages = Array.from({ length: 30 }, (_, index) => buildMessage(4000, index));

  const receipt = await harness.runTransfer(await harness.addEntry(messages), 'Interface');

  expect(receipt.outcome).toBe('completed');
  expect(device.overrunByteCount).toBe(0);
  expect(Buffer.from(device.getWireBytes()).equals(Buffer.concat(messages))).toBe(true);
  expect(Date.parse(receipt.endedAt) - Date.parse(receipt.startedAt)).toBeGreaterThanOrEqual(38_400);
  expect(listWireGapsMs(device).filter((gapMs) => gapMs >= 100)).toHaveLength(29);
});

test('a chunk size of 256 becomes 255, so an interface that drops length % 3 bytes loses nothing', async () => {
  const harness = await createTransferHarness();
  harness.transport.addDevice({ name: 'Interface', dropsChunkRemainder: true });
  await harness.saveProfile('Interface', { chunkBytes: 256 });

  const receipt = await harness.runTransfer(await harness.addEntry([buildDx7Bank()]), 'Interface');

  expect(receipt.items[0].pacing).toEqual({ bytesPerSecond: 3125, chunkBytes: 255, source: 'profile' });
  expect(harness.getWireMessages('Interface')).toEqual([buildDx7Bank()]);
});

test('a 163-byte voice passes a 128-byte buffer with a chunk size of 128, and not without', async () => {
  const harness = await createTransferHarness();
  const pacedDevice = harness.transport.addDevice({ name: 'Paced', bufferBytes: 128 });
  const unpacedDevice = harness.transport.addDevice({ name: 'Unpaced', bufferBytes: 128 });
  await harness.saveProfile('Paced', { chunkBytes: 128 });
  const entry = await harness.addEntry([buildDx7Voice()]);

  await harness.runTransfer(entry, 'Paced');
  await harness.runTransfer(entry, 'Unpaced');

  expect(pacedDevice.getWireBytes()).toEqual(buildDx7Voice());
  expect(unpacedDevice.overrunByteCount).toBe(35);
});

test('a pause of 3 s in a file is kept on the wire and labelled, unless a profile sets the gap', async () => {
  const harness = await createTransferHarness();
  const messages = [{ bytes: buildMessage(10), pauseAfterMs: 3000 }, { bytes: buildMessage(12) }];
  const { id: entryId } = await harness.workspace.addEntry({ name: 'Song', origin: 'import', messages });

  const receipt = await harness.runTransfer({ entryId }, DX7);
  await harness.saveProfile(DX7, { gapMs: 40 });
  const { plan } = await harness.openReview({ entryId }, DX7);

  expect(receipt.steps).toMatchObject([{ gapMs: 3000, gapSource: 'file' }, { gapSource: 'suggested' }]);
  expect(listWireGapsMs(harness.transport.devices[0])[0]).toBeGreaterThanOrEqual(3000);
  expect(plan.steps[0]).toMatchObject({ gapMs: 40, gapSource: 'profile' });
});

test.each([
  [null, null, 20, 'documented'],
  [null, 10, 20, 'documented'],
  [null, 60_000, 5000, 'file'],
  [0, 3000, 0, 'profile'],
])('profile gap %s and file pause %s give %s ms, %s', (profileGapMs, pauseAfterMs, gapMs, gapSource) => {
  const profile = { ...STANDARD_PACING, gapMs: profileGapMs };
  expect(resolveGap(profile, { ms: 20, source: 'documented' }, pauseAfterMs)).toEqual({ gapMs, gapSource });
});

test('the gap also applies between two entries of a set', async () => {
  const harness = await createTransferHarness();
  await harness.saveProfile(DX7, { gapMs: 700 });
  const items = [await harness.addEntry([buildDx7Bank()]), await harness.addEntry([buildDx7Voice()])];
  const set = await harness.workspace.createSendSet({
    name: 'Set',
    items,
    defaultDestinationId: harness.getKey(DX7),
  });

  await harness.runTransfer({ setId: set.id });

  expect(listWireGapsMs(harness.transport.devices[0])).toEqual([expect.closeTo(700.5, 0)]);
});

test('a transfer that follows a cancelled one waits for the rest of its gap', async () => {
  const harness = await createTransferHarness();
  await harness.saveProfile(DX7, { gapMs: 2000 });
  const entry = await harness.addEntry([buildMessage(10), buildMessage(12)]);
  const { session, finish } = await harness.startTransfer(entry, DX7);
  await harness.clock.advance(100);
  session.cancel();
  await finish();

  await harness.runTransfer(entry);

  expect(listWireGapsMs(harness.transport.devices[0])[0]).toBeGreaterThanOrEqual(2000);
});

test('a late timer does not shorten the next wait, and an early one does not end its own', async () => {
  const clock = new ManualClock();
  const harness = await createTransferHarness({ clock });
  const device = harness.transport.addDevice({ name: 'Interface', bufferBytes: 255 });
  const { finish } = await harness.startTransfer(await harness.addEntry([buildDx7Bank()]), 'Interface');
  const setTimer = clock.setTimer.bind(clock);
  let timerCount = 0;
  clock.setTimer = (callback, delayMs) => setTimer(callback, delayMs * [0.5, 4, 1, 0.7, 1][timerCount++ % 5]);

  await finish();

  expect(device.overrunByteCount).toBe(0);
  expect(harness.transport.sendLog).toHaveLength(17);
});

test.each([
  ['whole messages on millisecond timers', false, 1, [0]],
  ['chunks on 60 Hz timers', true, 1000 / 60, [0]],
  ['chunks on 60 Hz timers with send calls of 3 ms', true, 1000 / 60, [3]],
  ['chunks on 120 Hz timers with send calls of 0 to 8 ms', true, 1000 / 120, [8, 0, 1]],
])(
  '%s take 1 to 1.05 times the wire time plus the gaps, in simulated time',
  async (_, isPhone, tickMs, latenciesMs) => {
    const clock = new ManualClock();
    const runnerClock = {
      timerResolutionMs: isPhone ? 1000 / 60 : 0,
      getMonotonicMs: () => clock.getMonotonicMs(),
      getDate: () => clock.getDate(),
      yieldToEventLoop: () => new Promise<void>((resolve) => clock.setTimer(resolve, 0.5)),
      setTimer(callback, delayMs) {
        const nowMs = clock.getMonotonicMs();
        return clock.setTimer(callback, Math.ceil((nowMs + delayMs) / tickMs) * tickMs - nowMs);
      },
    };
    const harness = await createTransferHarness({
      clock,
      runnerClock,
      capabilities: { supportsFragments: isPhone },
    });
    const device = harness.transport.addDevice({ name: 'Interface', bufferBytes: isPhone ? 255 : 446 });
    let sendCount = 0;
    harness.setSendLatency(() => latenciesMs[sendCount++ % latenciesMs.length]);

    await harness.runTransfer(
      createRequest(Array(100).fill(buildMessage(446)), { ms: 20, source: 'documented' }),
      'Interface',
    );

    const ratio = clock.getMonotonicMs() / (100 * (446 * 0.32 + 20));
    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThanOrEqual(1.05);
    expect(device.overrunByteCount).toBe(0);
    expect(listWireGapsMs(device).filter((gapMs) => gapMs >= 20)).toHaveLength(99);
  },
);

test('the default chunk size grows to keep a message within 600 chunks', () => {
  expect(resolveChunkBytes(4104, undefined, IOS)).toBe(255);
  expect(resolveChunkBytes(307_200, undefined, IOS)).toBe(513);
  expect(resolveChunkBytes(307_200, STANDARD_PACING, IOS)).toBe(513);
});

test.each([
  ['more than 600 chunks', IOS, { chunkBytes: 6 }],
  ['not applied', { supportsFragments: false }, { chunkBytes: 128 }],
  ['below the 20 ms documented', {}, { gapMs: 19 }],
])('Review warns about a profile: %s', async (expectedText, capabilities, settings) => {
  const harness = await createTransferHarness({ capabilities });
  const { session, draft } = await harness.openReview(
    createRequest([buildDx7Bank()], { ms: 20, source: 'documented' }),
    DX7,
  );
  expect(draft.warnings).toEqual([]);

  await harness.saveProfile(DX7, settings);

  expect(await harness.getState(session)).toMatchObject({
    state: 'frozen',
    draft: { warnings: [expect.stringContaining(expectedText)] },
  });
});
