import { ManualClock } from '@/dev/clocks/ManualClock';
import { createDevRig, DROPPED_BYTE_FAULT } from '@/dev/createDevRig';
import { createFakeLifecycle } from '@/dev/FakeLifecycle';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { createMidiHarness, createTestMessage, toHex } from '../../__tests__/midiHarness';
import { findLatestTransmission, getCaptureTitle } from '../captures';
import { createMonitor } from '../createMonitor';

async function createFixture() {
  const clock = new ManualClock();
  const rig = createDevRig(clock);
  const harness = createMidiHarness(clock, rig.transport);
  const lifecycle = createFakeLifecycle();
  const monitor = createMonitor({ ...harness, lifecycle });
  monitor.setIgnoredSources([]);
  await harness.directory.requestAccess();
  await clock.advance(0);
  return {
    ...harness,
    ...rig.instruments,
    monitor,
    device: rig.loopback,
    getCaptures: () => monitor.history.store.getState().captures,
    setBackground: lifecycle.setBackground,
  };
}

const summarizeCaptures = (captures) => captures.map(({ messages, problem }) => [messages.length, problem]);

describe('grouping', () => {
  it('shows two reface DX voices, 14 messages, as two complete dumps', async () => {
    const { clock, refaceDx, getCaptures } = await createFixture();
    refaceDx.transmitPanelDump();
    refaceDx.editBuffer = refaceDx.voices[1];
    refaceDx.transmitPanelDump();
    await clock.runUntilIdle();
    expect(summarizeCaptures(getCaptures())).toEqual([
      [7, null],
      [7, null],
    ]);
    expect(getCaptures().map(getCaptureTitle)).toEqual(
      [0, 1].map((slot) => Buffer.from(refaceDx.voices[slot].subarray(0, 10)).toString().trim()),
    );
  });

  it('keeps the banks of two sources apart, each as one row, and starts a new row when slots repeat', async () => {
    const { clock, prophet08, deepMind12, getCaptures } = await createFixture();
    for (const instrument of [prophet08, deepMind12, prophet08]) instrument.transmitPanelDump();
    await clock.runUntilIdle();
    expect(summarizeCaptures(getCaptures())).toEqual([
      [128, null],
      [128, null],
      [128, null],
    ]);
  });

  it('flags a bank from which a whole program is absent', async () => {
    const { clock, prophet08, getCaptures } = await createFixture();
    for (const slot of [0, 1, 3, 4]) prophet08.device.transmit(prophet08.buildProgramDump(slot));
    await clock.runUntilIdle();
    expect(summarizeCaptures(getCaptures())).toEqual([[4, expect.stringMatching(/between .*2 and .*4$/)]]);
  });

  it.each([0, 40, 150])(
    'joins multi-message voices %i ms apart into one bank, and flags an absent one',
    async (gapMs) => {
      const { clock, device, getCaptures } = await createFixture();
      for (const message of [0, 1, 3, 4].flatMap((slotIndex) => buildRefaceDxVoice({ slotIndex }))) {
        device.inject(message);
        await clock.advance(gapMs);
      }
      await clock.runUntilIdle();
      expect(summarizeCaptures(getCaptures())).toEqual([[28, 'Nothing arrived between 2 and 4']]);
    },
  );

  it('treats the dumps of one source as one transmission until a pause of over 2 s', async () => {
    const { clock, dx7, device, getCaptures } = await createFixture();
    dx7.device.inject(createTestMessage(4));
    await clock.advance(2100);
    dx7.device.inject(createTestMessage(5));
    await clock.advance(1900);
    device.inject(createTestMessage(6));
    dx7.device.transmit(createTestMessage(10_000));
    await clock.runUntilIdle();
    expect(findLatestTransmission(getCaptures()).map(({ messages }) => messages[0].bytes.length)).toEqual([
      5, 10_000,
    ]);
  });

  it('names the cause and position of a partial message, and a lost byte', async () => {
    const { clock, dx7, getCaptures } = await createFixture();
    dx7.device.inject([...dx7.bankDump.subarray(0, 100), 0x90, 60, 64]);
    dx7.device.inject(dx7.bankDump.subarray(0, 3072));
    await clock.runUntilIdle();
    dx7.device.inputCable.fault = DROPPED_BYTE_FAULT;
    dx7.transmitPanelDump();
    await clock.runUntilIdle();
    expect(getCaptures().map(({ problem }) => problem)).toEqual([
      'Partial: interrupted at 100 of 4,104 bytes',
      'Partial: timed out at 3,072 of 4,104 bytes',
      expect.stringContaining('Wrong length'),
    ]);
  });
});

describe('listening', () => {
  it('shows byte progress and then the kind of activity of each source', async () => {
    const { clock, monitor, dx7, device } = await createFixture();
    dx7.transmitPanelDump();
    device.inject([0xf8]);
    await clock.advance(700);
    const activity = monitor.activityStore.getState();
    expect(activity.get(device.sourceId)).toMatchObject({ kind: 'clock', pendingByteCount: 0 });
    expect(activity.get(dx7.device.sourceId)).toMatchObject({ kind: 'sysex', expectedByteCount: 4104 });
    expect(activity.get(dx7.device.sourceId).pendingByteCount).toBeGreaterThan(1500);
    await clock.runUntilIdle();
    expect(monitor.activityStore.getState().size).toBe(0);
  });

  it('stops in the background, keeps its captures and says so after resuming', async () => {
    const { clock, transport, monitor, device, getCaptures, setBackground } = await createFixture();
    device.inject([0xf0, 0x7d, 0x01, 0xf7, 0xf0, 0x7d, 0x02]);
    setBackground(true);
    device.inject([0xf7, 0xf0, 0x7d, 0x03, 0xf7]);
    expect(transport.openPortIds.size).toBe(0);
    setBackground(false);
    await clock.advance(0);
    device.inject([0xf0, 0x7d, 0x04, 0xf7]);
    await clock.runUntilIdle();
    expect(getCaptures().map(({ messages }) => toHex(messages[0].bytes))).toEqual([
      'f07d01f7',
      'f07d02',
      'f07d04f7',
    ]);
    expect(monitor.store.getState().interruptedAt).toBeInstanceOf(Date);
  });

  it('skips an ignored source after it reconnects, except while a request awaits its reply', async () => {
    const { clock, directory, input, monitor, device, getCaptures } = await createFixture();
    monitor.setIgnoredSources([
      directory.store.getState().sources.find(({ id }) => id === device.sourceId).key,
    ]);
    device.unplug();
    device.replug();
    await input.openSources();
    device.inject(createTestMessage(4));
    const restoreSelection = monitor.includeIgnoredSources();
    await clock.advance(0);
    device.inject(createTestMessage(5));
    restoreSelection();
    device.inject(createTestMessage(6));
    await clock.runUntilIdle();
    expect(getCaptures().map(({ messages }) => messages[0].bytes.length)).toEqual([5]);
  });

  it('reports a source that cannot be opened and tries it again after a reconnection', async () => {
    const { clock, monitor, device } = await createFixture();
    for (const [isBusy, expectedStatus] of [
      [true, 'failed'],
      [false, 'listening'],
    ]) {
      device.isBusy = isBusy;
      device.unplug();
      device.replug();
      await clock.advance(0);
      expect(monitor.store.getState().sourceStatuses.get(device.sourceId)).toBe(expectedStatus);
    }
  });
});

describe('history', () => {
  it('loses no byte of 2,000 messages and a 1 MB message with clock on four sources, in few updates', async () => {
    const { clock, transport, monitor, getCaptures } = await createFixture();
    const devices = transport.devices.slice(0, 4);
    const largeMessage = createTestMessage(1_000_000);
    const smallMessages = Array.from({ length: 2000 }, (_, index) =>
      createTestMessage(20 + (index % 50), index),
    );
    const onUpdate = jest.fn();
    monitor.history.store.subscribe(onUpdate);
    for (const [index, message] of smallMessages.entries()) {
      devices[0].inject(largeMessage.subarray(index * 500, (index + 1) * 500));
      devices[1].inject(message.subarray(0, 10));
      for (const device of devices) device.inject([0xf8]);
      devices[1].inject(message.subarray(10));
      await clock.advance(1);
    }
    await clock.runUntilIdle();
    const messages = getCaptures().flatMap((capture) => capture.messages);
    const listHex = ({ sourceId }) =>
      messages.filter(({ source }) => source.id === sourceId).map(({ bytes }) => toHex(bytes));
    expect(listHex(devices[0])).toEqual([toHex(largeMessage)]);
    expect(listHex(devices[1])).toEqual(smallMessages.map(toHex));
    expect(onUpdate.mock.calls.length).toBeLessThanOrEqual(21);
  });

  it.each([
    ['20,000 messages', 4, 20_000],
    ['64 MiB', 15 * 1024 * 1024, 4],
  ])('pauses at %s, counts what it refuses and resumes after clearing', async (_, length, expectedCount) => {
    const { clock, monitor, device, getCaptures } = await createFixture();
    const message = new Uint8Array(length);
    message.set([0xf0, 0x7d]);
    message[length - 1] = 0xf7;
    for (let count = 0; count < expectedCount + 1; count++) device.inject(message);
    device.inject(createTestMessage(4));
    await clock.runUntilIdle();
    const { isFull, refusedMessageCount } = monitor.history.store.getState();
    expect([getCaptures().length, isFull, refusedMessageCount]).toEqual([expectedCount, true, 2]);

    monitor.history.removeCaptures(getCaptures());
    device.inject(createTestMessage(4));
    await clock.runUntilIdle();
    expect(monitor.history.store.getState()).toMatchObject({
      captures: [{}],
      isFull: false,
      refusedMessageCount: 0,
    });
  });

  it('neither clears nor marks as saved a capture that grew while the user was deciding', async () => {
    const { clock, monitor, prophet08, dx7, getCaptures } = await createFixture();
    prophet08.transmitPanelDump();
    dx7.transmitPanelDump();
    await clock.advance(2000);
    const staleCaptures = getCaptures();
    await clock.runUntilIdle();
    monitor.history.markSaved(staleCaptures);
    expect(getCaptures().map(({ isSaved }) => isSaved)).toEqual([false, true]);
    monitor.history.removeCaptures(staleCaptures);
    expect(summarizeCaptures(getCaptures())).toEqual([[128, null]]);
  });
});
