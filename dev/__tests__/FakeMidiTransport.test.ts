import { createTestMessage } from '@/src/midi/__tests__/midiHarness';
import { createAcceleratedClock } from '../clocks/createAcceleratedClock';
import { ManualClock } from '../clocks/ManualClock';
import { FakeMidiTransport } from '../FakeMidiTransport';

async function createFixture(deviceOptions = {}, capabilities = {}) {
  const clock = new ManualClock();
  const transport = new FakeMidiTransport(clock, capabilities);
  const device = transport.addDevice({ name: 'Interface', ...deviceOptions });
  await transport.open(device.destinationId);
  return { clock, transport, device, sendBytes: (bytes) => transport.send(device.destinationId, bytes) };
}

it('accepts at once and drains at 3,125 bytes per second', async () => {
  const { clock, device, sendBytes } = await createFixture();
  await sendBytes(createTestMessage(3125));
  await sendBytes(createTestMessage(625));
  await clock.advance(999);
  expect(device.wireMessages).toEqual([]);
  await clock.runUntilIdle();
  expect(device.wireMessages.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
    [0, 1000],
    [1000, 1200],
  ]);
});

it('loses what exceeds the free space of its buffer', async () => {
  const { clock, device, sendBytes } = await createFixture({ bufferBytes: 128 });
  await sendBytes(createTestMessage(100));
  await clock.advance(16);
  await sendBytes(createTestMessage(100));
  await clock.runUntilIdle();
  expect(device.overrunByteCount).toBe(22);
  expect(device.getWireBytes()).toHaveLength(178);
});

it('drops the remainder of non-final chunks only', async () => {
  const { clock, device, sendBytes } = await createFixture({ dropsChunkRemainder: true });
  for (const chunk of [
    [0xf0, 1, 2, 3],
    [4, 0xf7],
    [0xc0, 5],
  ])
    await sendBytes(Uint8Array.from(chunk));
  await clock.runUntilIdle();
  expect([...device.getWireBytes()]).toEqual([0xf0, 1, 2, 4, 0xf7, 0xc0, 5]);
});

it.each([
  ['drop', [0xf0, 10, 11, 13, 0xf7]],
  ['change', [0xf0, 10, 11, 13, 13, 0xf7]],
])('applies a %s fault at its offset across chunks', async (type, expectedBytes) => {
  const { clock, device, sendBytes } = await createFixture();
  device.outputCable.fault = { type, byteOffset: 3 };
  await sendBytes(Uint8Array.of(0xf0, 10));
  await sendBytes(Uint8Array.of(11, 12, 13, 0xf7));
  await clock.runUntilIdle();
  expect([...device.getWireBytes()]).toEqual(expectedBytes);
});

it('delays, rejects, stalls and unplugs the scheduled sends', async () => {
  const { clock, transport, sendBytes } = await createFixture();
  const message = createTestMessage(4);
  transport.scheduleSendFault({ type: 'delay', delayMs: 300 }, 1);
  transport.scheduleSendFault({ type: 'reject', code: 'io_error' }, 2);
  transport.scheduleSendFault({ type: 'stall' }, 3);
  transport.scheduleSendFault({ type: 'unplug' }, 4);
  await sendBytes(message);
  await clock.runUntilSettled(sendBytes(message));
  await expect(sendBytes(message)).rejects.toMatchObject({ code: 'io_error' });
  await expect(clock.runUntilSettled(sendBytes(message))).rejects.toThrow('still pending');
  await expect(sendBytes(message)).rejects.toMatchObject({ code: 'disconnected' });
  expect(transport.sendLog.map(({ acceptedAtMs }) => acceptedAtMs)).toEqual([0, 300]);
});

it('refuses fragments when it imitates Web MIDI', async () => {
  const { sendBytes } = await createFixture({}, { supportsFragments: false });
  await expect(sendBytes(Uint8Array.of(0xf0, 0x7d))).rejects.toMatchObject({ code: 'io_error' });
  await expect(sendBytes(Uint8Array.of(0xc0, 0x01))).resolves.toBeUndefined();
});

it('fires accelerated timers early, in order and at their due time', async () => {
  const baseClock = new ManualClock();
  const clock = createAcceleratedClock(baseClock, 100);
  const firingTimes = [];
  const recordTime = () => firingTimes.push(clock.getMonotonicMs());
  for (const delayMs of [5000, 1000, 20]) clock.setTimer(recordTime, delayMs);
  clock.setTimer(recordTime, 10)();
  await baseClock.runUntilIdle();
  expect(firingTimes).toEqual([20, 1000, 5000]);
  expect(baseClock.getMonotonicMs()).toBeLessThanOrEqual(50);
});
