import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { computeSha256 } from '@/dev/fixtures/sha256';
import { buildMessage, createTransferHarness, DX7, TX81Z } from './transferHarness';

const THREE_MESSAGES = [1, 2, 3].map((marker) => buildMessage(100, marker));
const listResults = (receipt) => receipt.steps.map((step) => step.osResult);

async function startEntry(messages, options?) {
  const harness = await createTransferHarness(options);
  return { ...harness, ...(await harness.startTransfer(await harness.addEntry(messages), DX7)) };
}

async function createTwoPortSet(harness) {
  const items = [
    { ...(await harness.addEntry([buildMessage(20_000)])), destinationId: harness.getKey(DX7) },
    { ...(await harness.addEntry(THREE_MESSAGES)), destinationId: harness.getKey(TX81Z) },
  ];
  return { setId: (await harness.workspace.createSendSet({ name: 'Set', items })).id };
}

test('sends the stored bytes, closes the port and stores a receipt with their hash', async () => {
  const bank = buildDx7Bank();
  const { finish, getWireMessages, transport, storage } = await startEntry([bank]);

  const receipt = await finish();

  expect(getWireMessages(DX7)).toEqual([bank]);
  expect(transport.openPortIds.size).toBe(0);
  const sha = computeSha256(bank);
  expect(receipt).toMatchObject({
    outcome: 'completed',
    error: null,
    steps: [{ sha, destinationName: DX7, osResult: 'accepted', acceptedByteCount: 4104 }],
  });
  const { workspace } = await createTransferHarness({ storage });
  expect(await workspace.loadReceipt(receipt.id)).toEqual(receipt);
  expect(workspace.store.getState().receipts).toHaveLength(1);
});

describe('one transfer at a time', () => {
  test('a second Confirm, in the same or another review, sends nothing', async () => {
    const { session, plan, finish, openReview, addEntry, getWireMessages } = await startEntry(THREE_MESSAGES);
    const other = await openReview(await addEntry([buildMessage(9)]), DX7);

    expect(session.confirm(plan.id)).toBeNull();
    expect(other.session.confirm(other.plan.id)).toBeNull();
    other.session.cancel();
    await finish();

    expect(session.confirm(plan.id)).toBeNull();
    expect(getWireMessages(DX7)).toEqual(THREE_MESSAGES);
  });

  test('the runner refuses a plan that has run, and a copy of a plan', async () => {
    const { plan, finish, runner } = await startEntry(THREE_MESSAGES);
    await finish();

    expect(() => runner.runPlan(plan)).toThrow('already been run');
    expect(() => runner.runPlan({ ...plan })).toThrow('freezeTransferPlan');
  });
});

describe('Cancel', () => {
  test('finishes a message with at most 2 s left, and sends no later one', async () => {
    const { session, clock, finish, getWireMessages } = await startEntry([buildDx7Bank(), buildMessage(9)]);
    await clock.advance(200);

    session.cancel();
    const receipt = await finish();

    expect(receipt.outcome).toBe('cancelled');
    expect(listResults(receipt)).toEqual(['accepted', 'not-sent']);
    expect(getWireMessages(DX7)).toEqual([buildDx7Bank()]);
  });

  test('abandons a longer message at a chunk boundary and sends F0 F7 without a timer', async () => {
    const { session, clock, finish, transport } = await startEntry([buildMessage(20_000)]);
    await clock.advance(100);

    session.cancel();
    const receipt = await finish();

    expect(transport.sendLog.map(({ bytes }) => bytes.length)).toEqual([255, 255, 2]);
    expect(transport.sendLog[2]).toMatchObject({ bytes: Uint8Array.of(0xf0, 0xf7), acceptedAtMs: 100 });
    expect(receipt).toMatchObject({
      outcome: 'cancelled',
      steps: [{ osResult: 'interrupted', acceptedByteCount: 510 }],
    });
  });

  test('waits for a submitted message on a transport without fragments', async () => {
    const messages = [buildMessage(20_000), buildMessage(9)];
    const { session, clock, finish, transport } = await startEntry(messages, {
      capabilities: { supportsFragments: false },
    });
    await clock.advance(100);

    session.cancel();

    expect(listResults(await finish())).toEqual(['accepted', 'not-sent']);
    expect(transport.sendLog).toHaveLength(1);
    expect(clock.getMonotonicMs()).toBe(6400);
  });

  test('abandons a message without a speed limit when its send calls are slow', async () => {
    const harness = await createTransferHarness();
    await harness.saveProfile(DX7, { bytesPerSecond: null });
    harness.setSendLatency(() => 80);
    const { session, finish } = await harness.startTransfer(
      await harness.addEntry([buildMessage(20_000)]),
      DX7,
    );
    await harness.clock.advance(200);

    session.cancel();

    expect((await finish()).steps).toMatchObject([{ osResult: 'interrupted', acceptedByteCount: 3 * 255 }]);
  });

  test.each(['button', 'background'])(
    'by %s during the last message says that everything was sent',
    async (cause) => {
      const { session, clock, finish, setBackground } = await startEntry([buildDx7Bank()], {
        capabilities: { supportsFragments: false },
      });
      await clock.advance(200);

      if (cause === 'button') session.cancel();
      else setBackground(true);

      expect(await finish()).toMatchObject({
        outcome: 'cancelled',
        acceptedStepCount: 1,
        error: expect.stringContaining('everything was sent'),
      });
    },
  );

  test('before the first byte sends nothing', async () => {
    const harness = await createTransferHarness();
    const { session, plan } = await harness.openReview(await harness.addEntry(THREE_MESSAGES), DX7);

    const pendingReceipt = session.confirm(plan.id);
    session.cancel();

    expect(await pendingReceipt).toMatchObject({ outcome: 'cancelled', acceptedStepCount: 0 });
    expect(harness.transport.sendLog).toEqual([]);
  });
});

test('backgrounding with suspended timers cancels, and nothing resumes on return', async () => {
  const { clock, setBackground, transport, workspace } = await startEntry([buildDx7Bank(), buildMessage(9)]);
  await clock.advance(100);

  setBackground(true);
  await clock.advance(0);
  expect(workspace.store.getState().receipts).toMatchObject([{ outcome: 'cancelled' }]);
  clock.advanceSuspended(60_000);
  setBackground(false);
  await clock.runUntilIdle();

  expect(transport.sendLog.map(({ bytes }) => bytes.length)).toEqual([255, 255, 2]);
});

describe('failures', () => {
  test('a send that does not resolve within 5 s fails the transfer', async () => {
    const { transport, clock, finish, runner } = await startEntry(THREE_MESSAGES);
    await clock.advance(1);
    transport.scheduleSendFault({ type: 'stall' });

    await clock.advance(5100);
    expect(runner.isRunning()).toBe(true);
    await clock.advance(100);
    expect(runner.isRunning()).toBe(false);

    const receipt = await finish();
    expect(receipt).toMatchObject({ outcome: 'failed', error: expect.stringContaining('5 seconds') });
    expect(listResults(receipt)).toEqual(['accepted', 'unknown', 'not-sent']);
  });

  test('the timeout applies per call, and the gap starts after a slow acceptance', async () => {
    const { transport, clock, finish } = await startEntry([...THREE_MESSAGES, buildMessage(37_000)]);
    await clock.advance(1);
    transport.scheduleSendFault({ type: 'delay', delayMs: 4900 });

    expect((await finish()).outcome).toBe('completed');
    expect(transport.sendLog[2].acceptedAtMs - transport.sendLog[1].acceptedAtMs).toBe(32 + 100);
  });

  test.each(['denied', 'disconnected', 'io_error'] as const)(
    'a send rejected with %s is not retried',
    async (code) => {
      const { transport, clock, finish } = await startEntry(THREE_MESSAGES);
      await clock.advance(1);
      transport.scheduleSendFault({ type: 'reject', code });

      expect((await finish()).outcome).toBe('failed');
      await clock.runUntilIdle();
      expect(transport.sendLog).toHaveLength(1);
    },
  );

  test('an unplug while the last accepted message is on the cable fails the transfer', async () => {
    const { transport, clock, finish } = await startEntry([buildDx7Bank()], {
      capabilities: { supportsFragments: false },
    });
    await clock.advance(500);

    transport.devices[0].unplug();

    expect(await finish()).toMatchObject({ outcome: 'failed', steps: [{ osResult: 'interrupted' }] });
  });

  test('a device that takes the id of an unplugged destination receives nothing', async () => {
    const { transport, clock, finish } = await startEntry([buildDx7Bank()]);
    await clock.advance(500);

    transport.devices[0].unplug();
    const otherDevice = transport.addDevice({ name: 'Other', id: transport.devices[0].id });
    await transport.open(otherDevice.destinationId);

    expect((await finish()).error).toContain(`${DX7} was disconnected`);
    await clock.runUntilIdle();
    expect(otherDevice.wireChunks).toEqual([]);
  });

  test('unplugging a later destination fails the transfer without cutting the current message short', async () => {
    const harness = await createTransferHarness();
    const { finish } = await harness.startTransfer(await createTwoPortSet(harness));
    await harness.clock.advance(100);

    harness.transport.devices[1].unplug();
    const receipt = await finish();

    expect(receipt.outcome).toBe('failed');
    expect(listResults(receipt)).toEqual(['accepted', 'not-sent', 'not-sent', 'not-sent']);
  });

  test('unplugging a destination that has received everything has no effect', async () => {
    const harness = await createTransferHarness();
    const { finish } = await harness.startTransfer(await createTwoPortSet(harness));
    await harness.clock.advance(6600);

    harness.transport.devices[0].unplug();

    expect(harness.runner.isRunning()).toBe(true);
    expect((await finish()).outcome).toBe('completed');
  });

  test('a busy destination fails the transfer before the first byte to any other', async () => {
    const harness = await createTransferHarness();
    harness.transport.devices[1].isBusy = true;

    const receipt = await harness.runTransfer(await createTwoPortSet(harness));

    expect(receipt.error).toContain(`${TX81Z} is in use by another app`);
    expect(harness.transport.sendLog).toEqual([]);
    expect(harness.transport.openPortIds.size).toBe(0);
  });
});

describe('the running marker', () => {
  test('becomes a failed receipt on the next launch, and nothing is resent', async () => {
    const { clock, storage } = await startEntry(THREE_MESSAGES);
    await clock.advance(150);

    const restarted = await createTransferHarness({ storage });
    await restarted.clock.runUntilIdle();

    expect(restarted.workspace.store.getState().receipts).toMatchObject([
      { outcome: 'failed', acceptedStepCount: null },
    ]);
    expect(restarted.transport.sendLog).toEqual([]);
  });

  test('must be stored before the first byte', async () => {
    const harness = await createTransferHarness();
    const entry = await harness.addEntry(THREE_MESSAGES);
    jest.spyOn(harness.storage, 'setMany').mockRejectedValue(new Error('Storage is full'));

    expect(await harness.runTransfer(entry, DX7)).toMatchObject({ outcome: 'failed', acceptedStepCount: 0 });
    expect(harness.transport.sendLog).toEqual([]);
  });
});

test('progress advances while one submitted message is on the cable', async () => {
  const { clock, runner } = await startEntry([buildMessage(31_250)], {
    capabilities: { supportsFragments: false },
  });

  await clock.advance(4000);

  expect(runner.getProgress()).toMatchObject({ phase: 'sending', completedStepCount: 0, elapsedMs: 4000 });
});
