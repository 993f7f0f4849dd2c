import { createMonitor } from '@/src/midi/monitor/createMonitor';
import { findInstrument, listInstruments } from '@/src/sysex/instruments/instruments';
import { buildPresetRequest } from '../requests/presetRequest';
import {
  findInstrumentByModel,
  findInstrumentByPortName,
  getRememberedChannel,
} from '../requests/requestTargets';
import { createTransferHarness, DX7, TX81Z } from './transferHarness';

async function createFixture(instrumentId, portLabel) {
  const harness = await createTransferHarness();
  const monitor = createMonitor(harness);
  monitor.setIgnoredSources([harness.getKey(portLabel, 'sources')]);
  const instrument = findInstrument(instrumentId);
  const [preset] = instrument.backup;
  const destinationId = harness.getKey(portLabel);
  const buildRequest = (channel) =>
    buildPresetRequest(monitor, { instrument, destinationId, channel }, preset, 0);
  const listCapturedLengths = () =>
    monitor.history.store.getState().captures.map(({ messages }) => messages[0].bytes.length);
  return { ...harness, monitor, preset, destinationId, buildRequest, listCapturedLengths };
}

it('reports a request without a reply, and shows the next reply although its source is unchecked', async () => {
  const { clock, monitor, runTransfer, buildRequest, listCapturedLengths } = await createFixture(
    'yamaha-tx81z',
    TX81Z,
  );
  await runTransfer(buildRequest(2));
  expect(monitor.store.getState().unansweredRequest).toMatchObject({ destinationName: TX81Z, channel: 2 });

  await runTransfer(buildRequest(1));
  await clock.runUntilIdle();
  expect(monitor.store.getState().unansweredRequest).toBeNull();
  expect(listCapturedLengths()).toEqual([4104]);
});

it('requests on the device channel that was chosen for an entry', async () => {
  const harness = await createFixture('yamaha-tx7', DX7);
  await harness.runTransfer(await harness.addEntry([harness.instruments.dx7.bankDump]), DX7, {
    deviceChannel: 2,
  });
  const { sendChoices } = harness.workspace.store.getState().preferences;
  await harness.runTransfer(
    harness.buildRequest(getRememberedChannel(sendChoices, harness.preset, harness.destinationId)),
  );
  expect(harness.getWireMessages(DX7).map((bytes) => [...bytes.subarray(0, 4)])).toEqual([
    [0xf0, 0x43, 0x01, 0x09],
    [0xf0, 0x43, 0x21, 0x09],
  ]);
});

it('captures a reply that streams for 33 s after one request, with progress and no timeout', async () => {
  const { clock, monitor, instruments, startTransfer, buildRequest, listCapturedLengths } =
    await createFixture('yamaha-tx7', DX7);
  const { device } = instruments.dx7;
  const reply = new Uint8Array(33 * 3125);
  reply.set([0xf0, 0x43, 0x00, 0x09]);
  reply[reply.length - 1] = 0xf7;
  device.onWireMessage(() => device.transmit(reply));

  const { finish } = await startTransfer(buildRequest(1));
  await clock.advance(20_000);
  expect(monitor.activityStore.getState().get(device.sourceId).pendingByteCount).toBeGreaterThan(19 * 3125);
  expect((await finish()).steps).toMatchObject([{ replyResult: 'received' }]);
  await clock.runUntilIdle();
  expect([device.wireMessages.length, listCapturedLengths()]).toEqual([1, [reply.length]]);
});

it('builds a confirmable review that awaits a reply for the last channel and slot of every preset', async () => {
  const { monitor, destinationId, openReview } = await createFixture('yamaha-tx7', DX7);
  const failedPresetIds = [];
  for (const instrument of listInstruments()) {
    for (const preset of instrument.requests) {
      const target = { instrument, destinationId, channel: preset.channel?.count ?? 1 };
      const { plan } = await openReview(
        buildPresetRequest(monitor, target, preset, (preset.slots?.count ?? 1) - 1),
      );
      if (!plan?.steps.some(({ reply }) => reply)) failedPresetIds.push(`${instrument.id}/${preset.id}`);
    }
  }
  expect(failedPresetIds).toEqual([]);
});

it('preselects an instrument only when the model identifies one', () => {
  expect(findInstrumentByModel('DX7').id).toBe('yamaha-dx7');
  expect(findInstrumentByModel('4-op FM')).toBeNull();
  expect(findInstrumentByModel(undefined)).toBeNull();
});

it.each([
  ['2- reface DX MIDI 1', 'yamaha-reface-dx'],
  ['Deepmind12', 'behringer-deepmind'],
  ['minilogue xd SOUND', 'korg-minilogue-xd'],
  ['Circuit Tracks MIDI', 'novation-circuit-tracks'],
  ['UM-1', undefined],
  ['USB MIDI', undefined],
])('finds the instrument of the port "%s"', (portName, expectedId) => {
  expect(findInstrumentByPortName(portName)?.id).toBe(expectedId);
});
