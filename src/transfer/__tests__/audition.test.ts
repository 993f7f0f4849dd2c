import * as fc from 'fast-check';
import { ManualClock } from '@/dev/clocks/ManualClock';
import { createFakeLifecycle } from '@/dev/FakeLifecycle';
import { FakeMidiTransport } from '@/dev/FakeMidiTransport';
import { buildAuditionMessages, createAudition } from '../audition';

const MIDDLE_C = { type: 'note', note: 60 };
const NOTE_ON = [0x90, 60, 100];
const NOTE_OFF = [0x80, 60, 64];

function createFixture() {
  const clock = new ManualClock();
  const transport = new FakeMidiTransport(clock);
  const device = transport.addDevice({ name: 'Synth' });
  const state = { isTransferRunning: false };
  const lifecycle = createFakeLifecycle();
  const audition = createAudition({
    transport,
    clock,
    lifecycle,
    isTransferRunning: () => state.isTransferRunning,
  });
  return {
    clock,
    transport,
    device,
    state,
    audition,
    playAction: (action, channel = 1) => audition.playAction(device.destinationId, channel, action),
    listSentMessages: () => transport.sendLog.map(({ bytes }) => [...bytes]),
    setBackground: lifecycle.setBackground,
  };
}

it.each([
  [MIDDLE_C, 1, [NOTE_ON, NOTE_OFF]],
  [
    { type: 'chord', note: 60 },
    16,
    [...[60, 64, 67].map((note) => [0x9f, note, 100]), ...[60, 64, 67].map((note) => [0x8f, note, 64])],
  ],
  [{ type: 'program', program: 127 }, 2, [[0xc1, 0x7f]]],
  [{ type: 'allNotesOff' }, 10, [[0xb9, 0x7b, 0x00]]],
])('sends %j on channel %i and closes the port', async (action, channel, expectedMessages) => {
  const { clock, transport, playAction, listSentMessages } = createFixture();
  expect(await clock.runUntilSettled(playAction(action, channel))).toBe(true);
  expect(listSentMessages()).toEqual(expectedMessages);
  expect(transport.openPortIds.size).toBe(0);
});

it.each([
  [0, MIDDLE_C],
  [17, MIDDLE_C],
  [1, { type: 'chord', note: 121 }],
  [1, { type: 'program', program: 128 }],
])('refuses channel %i with %j', (channel, action) => {
  expect(() => buildAuditionMessages(channel, action)).toThrow(RangeError);
});

it.each([
  ['releaseNotes', ({ audition }) => audition.releaseNotes()],
  ['backgrounding', ({ setBackground }) => setBackground(true)],
])('releases a note on %s without waiting for a timer', async (_description, interruptPlayback) => {
  const fixture = createFixture();
  void fixture.playAction(MIDDLE_C);
  await fixture.clock.advance(999);
  expect(fixture.listSentMessages()).toEqual([NOTE_ON]);

  interruptPlayback(fixture);
  await new Promise((resolve) => setImmediate(resolve));
  expect(fixture.listSentMessages()).toEqual([NOTE_ON, NOTE_OFF]);
});

it('releases a note whose Note On timed out', async () => {
  const { clock, transport, playAction, listSentMessages } = createFixture();
  transport.scheduleSendFault({ type: 'stall' });
  await expect(clock.runUntilSettled(playAction(MIDDLE_C))).rejects.toMatchObject({ code: 'timeout' });
  expect(listSentMessages()).toEqual([NOTE_OFF]);
});

it('reports a port that is unplugged during a note', async () => {
  const { clock, device, playAction } = createFixture();
  clock.setTimer(() => device.unplug(), 500);
  await expect(clock.runUntilSettled(playAction(MIDDLE_C))).rejects.toMatchObject({ code: 'disconnected' });
});

it('neither sends to nor closes a port during a transfer', async () => {
  const { clock, transport, device, state, playAction, listSentMessages } = createFixture();
  await transport.open(device.destinationId);
  state.isTransferRunning = true;

  expect(await clock.runUntilSettled(playAction(MIDDLE_C))).toBe(false);
  expect(listSentMessages()).toEqual([]);
  expect([...transport.openPortIds]).toEqual([device.destinationId]);
});

it('leaves no note sounding after any sequence of taps, delays and interruptions', async () => {
  const stepArbitrary = fc.record({
    event: fc.constantFrom('note', 'chord', 'release', 'background', 'foreground', 'delaySend'),
    note: fc.integer({ min: 60, max: 64 }),
    channel: fc.integer({ min: 1, max: 2 }),
    delayMs: fc.constantFrom(0, 20, 600, 1200),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
    const { clock, transport, audition, playAction, setBackground, listSentMessages } = createFixture();
    for (const { event, note, channel, delayMs } of steps) {
      if (event === 'release') audition.releaseNotes();
      else if (event === 'delaySend') transport.scheduleSendFault({ type: 'delay', delayMs: 700 });
      else if (event.endsWith('ground')) setBackground(event === 'background');
      else void playAction({ type: event, note }, channel);
      await clock.advance(delayMs);
    }
    await clock.runUntilIdle();

    const soundingNotes = new Set();
    for (const [status, note] of listSentMessages()) {
      if (status >= 0x90) soundingNotes.add(`${status & 0x0f}:${note}`);
      else soundingNotes.delete(`${status & 0x0f}:${note}`);
    }
    expect([...soundingNotes]).toEqual([]);
    expect(transport.openPortIds.size).toBe(0);
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});
