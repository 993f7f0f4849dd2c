import * as fc from 'fast-check';
import { SimulatedDx7 } from '@/dev/instruments/SimulatedDx7';
import { LOOPBACK_DESTINATION, LoopbackTransport } from '../LoopbackTransport';
import { createMidiHarness, createTestMessage, toHex } from './midiHarness';

async function createFixture() {
  const harness = createMidiHarness();
  const devices = ['First', 'Second'].map((name) => harness.transport.addDevice({ name }));
  await harness.directory.requestAccess();
  const release = await harness.input.openSources();
  const messages = [];
  harness.input.onMessage(({ source, bytes, termination }) =>
    messages.push([source.name, toHex(bytes), termination]),
  );
  return { ...harness, devices, device: devices[0], messages, release };
}

describe('framing', () => {
  it('assembles a DX7 bank from fragments of 1 to 64 bytes on two interleaved sources', async () => {
    const { clock, devices, messages } = await createFixture();
    const streams = [new SimulatedDx7(devices[0], clock).bankDump, createTestMessage(4104)];
    const fragmentSizes = fc.array(fc.integer({ min: 1, max: 64 }), { minLength: 1 });
    fc.assert(
      fc.property(fragmentSizes, (sizes) => {
        messages.length = 0;
        const offsets = [0, 0];
        for (let turn = 0; Math.min(...offsets) < 4104; turn++) {
          const index = turn % 2;
          const endOffset = offsets[index] + sizes[turn % sizes.length];
          devices[index].inject(streams[index].subarray(offsets[index], endOffset));
          offsets[index] = endOffset;
        }
        expect(messages.sort()).toEqual([
          ['First', toHex(streams[0]), 'f7'],
          ['Second', toHex(streams[1]), 'f7'],
        ]);
      }),
      { seed: 5, numRuns: 20 },
    );
  });

  it.each([300, 1025, 18_108, 307_200])('receives the exact bytes of a %i-byte message', async (length) => {
    const { clock, device, messages } = await createFixture();
    device.transmit(createTestMessage(length));
    await clock.runUntilIdle();
    expect(messages).toEqual([['First', toHex(createTestMessage(length)), 'f7']]);
  });

  it('removes real-time bytes from a message', async () => {
    const { device, messages } = await createFixture();
    device.inject([0xf0, 0x7d, 0x01, 0xfe, 0x02, 0xf8, 0xf7]);
    expect(messages).toEqual([['First', 'f07d0102f7', 'f7']]);
  });

  it.each([
    ['a note', [0x90, 0x3c, 0x40]],
    ['the next F0', []],
  ])('reports a message interrupted by %s and keeps the following one intact', async (_, interruption) => {
    const { device, messages } = await createFixture();
    device.inject([0xf0, 0x7d, 0x01, ...interruption, 0xf0, 0x7d, 0x02, 0xf7]);
    expect(messages).toEqual([
      ['First', 'f07d01', 'status-interrupt'],
      ['First', 'f07d02f7', 'f7'],
    ]);
  });

  it('reports a message over 16 MiB once and receives the next one', async () => {
    const { input, transport, device, messages } = await createFixture();
    const onOversizedMessage = jest.fn();
    input.onOversizedMessage(onOversizedMessage);
    device.inject([0xf0]);
    for (let count = 0; count < 18; count++) device.inject(new Uint8Array(1024 * 1024));
    device.inject([0xf7, 0xf0, 0x7d, 0xf7]);
    expect(onOversizedMessage).toHaveBeenCalledTimes(1);
    expect(messages).toEqual([['First', 'f07df7', 'f7']]);
    expect(transport.openPortIds).toContain(device.sourceId);
  });
});

describe('inactivity timeout', () => {
  it('ends a message after 1 s although clock keeps arriving', async () => {
    const { clock, device, messages } = await createFixture();
    device.inject([0xf0, 0x7d, 0x01]);
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 20) {
      expect(messages).toEqual([]);
      device.inject([0xf8]);
      await clock.advance(20);
    }
    expect(messages).toEqual([['First', 'f07d01', 'timeout']]);
  });

  it('restarts with each data byte', async () => {
    const { clock, input, device, messages } = await createFixture();
    for (const byte of [0xf0, 0x7d, 0x01]) {
      device.inject([byte]);
      await clock.advance(999);
    }
    expect(input.getPendingByteCount(device.sourceId)).toBe(3);
    device.inject([0xf7]);
    expect(messages).toEqual([['First', 'f07d01f7', 'f7']]);
    expect(clock.pendingTimerCount).toBe(0);
  });

  it('lets input that queued behind a blocked thread finish its message', async () => {
    const { clock, device, messages } = await createFixture();
    device.inject([0xf0, 0x7d]);
    clock.advanceSuspended(3000);
    await clock.advance(0);
    device.inject([0x01, 0xf7]);
    expect(messages).toEqual([['First', 'f07d01f7', 'f7']]);
  });

  it('reports the unfinished message of a source that disconnects', async () => {
    const { device, messages } = await createFixture();
    device.inject([0xf0, 0x7d, 0x01]);
    device.unplug();
    expect(messages).toEqual([['First', 'f07d01', 'timeout']]);
  });
});

describe('open sources', () => {
  it('closes a source after its last release', async () => {
    const { input, transport, device, messages, release } = await createFixture();
    const releaseSecond = await input.openSources();
    release();
    release();
    device.inject([0xf0, 0x7d, 0xf7]);
    expect(messages).toHaveLength(1);
    releaseSecond();
    expect(transport.openPortIds.size).toBe(0);
  });

  it('ignores a release from before a reconnection under the same id', async () => {
    const { input, transport, device, release } = await createFixture();
    device.unplug();
    device.replug(device.id);
    await input.openSources();
    release();
    expect(transport.openPortIds).toContain(device.sourceId);
  });

  it('rejects when a source cannot be opened, and opens it on a later attempt', async () => {
    const { input, transport, directory, device, release } = await createFixture();
    const [source] = directory.store.getState().sources;
    release();
    device.isBusy = true;
    await expect(input.openSource(source)).rejects.toMatchObject({ code: 'busy' });
    device.isBusy = false;
    await input.openSource(source);
    expect([...transport.openPortIds]).toEqual([source.id]);
  });
});

it('classifies activity, running status included', async () => {
  const { input, device } = await createFixture();
  const kinds = [];
  input.onActivity(({ kind }) => kinds.push(kind));
  for (const bytes of [[0xf8], [0x90, 60, 64], [62, 64], [0xb0, 1, 2], [0xfe], [0xf0, 0x7d], [0x01, 0xf7]]) {
    device.inject(bytes);
  }
  expect(kinds).toEqual(['clock', 'notes', 'notes', 'controls', 'other', 'sysex', 'sysex']);
});

it('receives the chunks sent through the loopback transport as one message', async () => {
  const { transport, directory, input } = createMidiHarness(undefined, new LoopbackTransport());
  const messages = [];
  input.onMessage(({ bytes }) => messages.push(toHex(bytes)));
  await directory.requestAccess();
  await input.openSources();
  await expect(transport.send(LOOPBACK_DESTINATION.id, Uint8Array.of(0xf0))).rejects.toMatchObject({
    code: 'io_error',
  });
  await transport.open(LOOPBACK_DESTINATION.id);
  await transport.send(LOOPBACK_DESTINATION.id, Uint8Array.of(0xf0, 0x7d));
  await transport.send(LOOPBACK_DESTINATION.id, Uint8Array.of(0x01, 0xf7));
  expect(messages).toEqual(['f07d01f7']);
});
