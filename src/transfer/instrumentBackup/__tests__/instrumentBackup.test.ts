import { DROPPED_BYTE_FAULT } from '@/dev/createDevRig';
import { createMonitor } from '@/src/midi/monitor/createMonitor';
import { findInstrument, listInstruments } from '@/src/sysex/instruments/instruments';
import { loadInstrumentBackup, saveInstrumentBackup } from '@/src/workspace/instrumentBackups';
import { createTransferHarness } from '../../__tests__/transferHarness';
import { buildBackupRequest } from '../backupRequest';
import { countMissingParts, createInstrumentBackup, listMissingRanges } from '../instrumentBackup';

const INSTRUMENT_IDS = {
  prophet08: 'sequential-prophet-08',
  deepMind12: 'behringer-deepmind',
  refaceDx: 'yamaha-reface-dx',
  tx81z: 'yamaha-tx81z',
};

async function createFixture(instrumentName, harnessOptions) {
  const harness = await createTransferHarness(harnessOptions);
  const hardware = harness.instruments[instrumentName];
  const target = {
    instrument: findInstrument(INSTRUMENT_IDS[instrumentName]),
    destinationId: harness.getKey(hardware.device.name),
  };

  async function runBackup({ channel = 1, earlier = null, cancelAfterMs = null } = {}) {
    const result = {};
    const backup = earlier?.backup ?? createInstrumentBackup({ ...target, channel });
    const { session, finish } = await harness.startTransfer(
      buildBackupRequest(backup, async (finishedBackup) => {
        result.backup = finishedBackup;
        result.entryId = earlier?.entryId ?? null;
        result.entryId = await saveInstrumentBackup(harness.workspace, result, harness.clock.getDate());
        result.entry = harness.workspace.store.getState().entriesById.get(result.entryId) ?? null;
      }),
    );
    if (cancelAfterMs !== null) harness.clock.setTimer(() => session.cancel(), cancelAfterMs);
    result.receipt = await finish();
    return result;
  }
  return {
    ...harness,
    hardware,
    target,
    runBackup,
    getEntries: () => harness.workspace.store.getState().entries,
  };
}

it.each([
  ['prophet08', 1, ({ programs }) => programs],
  ['deepMind12', 3, ({ programs }) => programs],
  ['refaceDx', 2, ({ voices }) => voices],
  ['tx81z', 16, ({ memory }) => [memory.vmem, memory.pmem]],
])('restores every slot of the %s on channel %i from one saved entry', async (name, channel, getMemory) => {
  const { hardware, runBackup, runTransfer, clock, getEntries } = await createFixture(name);
  const readMemory = () => Buffer.concat(getMemory(hardware)).toString('base64');
  const expectedMemory = readMemory();
  hardware.channel = channel;

  const { backup, entry } = await runBackup({ channel });
  expect(listMissingRanges(backup)).toEqual([]);
  expect(getEntries()).toHaveLength(1);

  getMemory(hardware).forEach((bytes) => bytes.fill(0));
  await runTransfer({ entryId: entry.id }, hardware.device.name);
  await clock.runUntilIdle();
  expect(readMemory()).toBe(expectedMemory);
});

it('backs up through a transport that reports only whole messages', async () => {
  const { runBackup, workspace } = await createFixture('tx81z', {
    capabilities: { supportsFragments: false },
  });
  const messages = await workspace.loadMessages((await runBackup()).entry.id);
  expect(messages.map(({ bytes, source, termination }) => [bytes.length, source, termination])).toEqual([
    [4104, 'Simulated TX81Z', 'f7'],
    [2450, 'Simulated TX81Z', 'f7'],
  ]);
});

it('lists damaged slots, requests only those again and ends with one complete entry in slot order', async () => {
  const { hardware, runBackup, workspace, getEntries } = await createFixture('prophet08');
  hardware.device.inputCable.fault = { ...DROPPED_BYTE_FAULT, messageInterval: 100 };
  const first = await runBackup();
  expect(listMissingRanges(first.backup)).toEqual([
    { label: expect.stringMatching(/^Program .*100$/), reason: 'damaged' },
    { label: expect.stringMatching(/^Program .*72$/), reason: 'damaged' },
  ]);
  expect(first.entry).toMatchObject({
    name: expect.stringContaining('incomplete'),
    summary: { patchCount: 254 },
  });

  hardware.device.inputCable.fault = null;
  const second = await runBackup({ earlier: first });
  expect(second.receipt.stepCount).toBe(2);
  expect(getEntries()).toEqual([second.entry]);
  const messages = await workspace.loadMessages(second.entry.id);
  expect(messages.map(({ bytes }) => bytes[4] * 128 + bytes[5])).toEqual([...hardware.programs.keys()]);
});

it('keeps what arrived before Cancel, and keeps that entry once the user has edited it', async () => {
  const { runBackup, workspace, getEntries, clock } = await createFixture('refaceDx');
  const first = await runBackup({ cancelAfterMs: 5000 });
  const { patchCount, warningCount } = first.entry.summary;
  expect([first.receipt.outcome, warningCount]).toEqual(['cancelled', 0]);
  expect(patchCount).toBeGreaterThan(1);
  expect(countMissingParts(first.backup)).toBe(32 - patchCount);

  await clock.advance(1000);
  await workspace.addTags([first.entry.id], ['tour']);
  await runBackup({ earlier: first });
  expect(getEntries().map(({ summary }) => summary.patchCount)).toEqual([patchCount, 32]);
});

it('stops after three requests when the instrument is silent, and saves nothing', async () => {
  const { runBackup, hardware } = await createFixture('deepMind12');
  const { backup, entry, receipt } = await runBackup({ channel: 2 });
  expect([entry, receipt.outcome, hardware.device.wireMessages.length]).toEqual([null, 'failed', 3]);
  expect(listMissingRanges(backup)).toEqual([
    { label: 'Programs A001 to A003', reason: 'no-reply' },
    { label: 'Programs A004 to H128', reason: 'pending' },
  ]);
});

it('saves nothing when a reface DX on another channel returns one voice for every slot', async () => {
  const { runBackup, getEntries } = await createFixture('refaceDx');
  const { backup } = await runBackup({ channel: 2 });
  expect(listMissingRanges(backup)).toEqual([{ label: 'Voices 1 to 32', reason: 'unselected' }]);
  const cancelled = await runBackup({ channel: 2, cancelAfterMs: 1200 });
  expect(listMissingRanges(cancelled.backup)[0]).toEqual({ label: 'Voice 1', reason: 'ambiguous' });
  expect(getEntries()).toEqual([]);
});

/** Makes the instrument ignore the Program Change at lostIndex. */
function dropProgramChange(hardware, lostIndex) {
  const handleProgramChange = hardware.handleProgramChange.bind(hardware);
  let index = 0;
  hardware.handleProgramChange = (program) => index++ !== lostIndex && handleProgramChange(program);
}

it.each([0, 20, 21, 62])('restores every voice after Program Change %i was lost', async (lostIndex) => {
  const { hardware, runBackup, runTransfer, clock } = await createFixture('refaceDx');
  hardware.voices.fill(hardware.voices[24], 24, 30);
  hardware.editBuffer = hardware.voices[7];
  const expectedVoices = [...hardware.voices];
  dropProgramChange(hardware, lostIndex);
  const first = await runBackup();
  const { entryId } = countMissingParts(first.backup) > 0 ? await runBackup({ earlier: first }) : first;

  hardware.voices.fill(null);
  await runTransfer({ entryId }, hardware.device.name);
  await clock.runUntilIdle();
  expect(hardware.voices).toEqual(expectedVoices);
});

it('keeps a slot missing, and its entry unchanged, when the instrument has moved to another channel', async () => {
  const { hardware, runBackup, getEntries } = await createFixture('refaceDx');
  dropProgramChange(hardware, 20);
  const first = await runBackup();
  hardware.channel = 5;
  const { backup } = await runBackup({ earlier: first });
  expect(listMissingRanges(backup)).toEqual([{ label: 'Voice 11', reason: 'unselected' }]);
  expect(getEntries()).toEqual([first.entry]);
});

it('rejects a reply that lost a zero byte in a format that allows any length', async () => {
  const { transport, clock, runTransfer, getKey } = await createTransferHarness();
  const device = transport.addDevice({ name: 'MT-32' });
  device.onWireMessage((request) => {
    const address = [...request.subarray(5, 8)];
    const data = Array(address[1] === 4 ? 245 : 246).fill(0);
    const checksum = -(address[0] + address[1] + address[2]) & 0x7f;
    device.transmit(Uint8Array.of(0xf0, 0x41, request[2], 0x16, 0x12, ...address, ...data, checksum, 0xf7));
  });
  await clock.advance(0);
  const onFinish = jest.fn();
  const target = { instrument: findInstrument('roland-mt32'), destinationId: getKey('MT-32'), channel: 17 };
  await runTransfer(buildBackupRequest(createInstrumentBackup(target), onFinish));
  expect(listMissingRanges(onFinish.mock.calls[0][0])).toEqual([
    { label: expect.stringMatching(/^Tone \D*0?3$/), reason: 'damaged' },
  ]);
});

it('completes a cancelled backup after a restart, and offers none whose entry was deleted', async () => {
  const { runBackup, storage, target } = await createFixture('prophet08');
  const first = await runBackup({ cancelAfterMs: 20_000 });

  const restarted = await createFixture('prophet08', { storage });
  const { workspace } = restarted;
  const second = await restarted.runBackup({
    earlier: await loadInstrumentBackup(workspace, target.instrument),
  });
  expect(second.receipt.stepCount).toBe(256 - first.entry.summary.patchCount);
  expect(restarted.getEntries()).toEqual([second.entry]);
  const fullBackup = await restarted.runBackup();
  expect(second.entry.contentHash).toBe(fullBackup.entry.contentHash);

  await workspace.deleteEntries([fullBackup.entryId]);
  expect(await loadInstrumentBackup(workspace, target.instrument)).toBeNull();
});

it('keeps its replies out of the Monitor, which still captures other messages of that source', async () => {
  const harness = await createFixture('tx81z');
  const monitor = createMonitor(harness);
  monitor.setIgnoredSources([]);
  const { device } = harness.hardware;
  device.onWireMessage(() => device.inject([0xf0, 0x7d, 0xf7]));
  await harness.runBackup();
  const { captures } = monitor.history.store.getState();
  expect(captures.flatMap(({ messages }) => messages.map(({ bytes }) => bytes.length))).toEqual([3, 3]);
});

it('does not store a late edit-buffer reply in the next slot', async () => {
  const {
    runBackup,
    hardware: { device },
  } = await createFixture('refaceDx');
  const transmitMessage = device.transmit.bind(device);
  const messages = [];
  // Both dumps of the fifth voice are sent in place of those of the sixth.
  device.transmit = (message) => {
    const index = messages.push(message) - 1;
    const slotIndex = Math.floor(index / 14);
    if (slotIndex !== 4) transmitMessage(slotIndex === 5 ? messages[index - 14] : message);
  };
  expect(listMissingRanges((await runBackup()).backup)).toEqual([
    { label: 'Voice 5', reason: 'no-reply' },
    { label: 'Voice 6', reason: 'ambiguous' },
  ]);
});

it('warns in Review that Program Change discards an unsaved edit', async () => {
  const { openReview, target } = await createFixture('refaceDx');
  const { draft } = await openReview(
    buildBackupRequest(createInstrumentBackup({ ...target, channel: 1 }), () => {}),
  );
  expect(draft.warnings).toEqual([expect.stringContaining('unsaved edit')]);
});

it('offers no backup whose presets differ in their channel field or leave an edit-buffer dump unconverted', () => {
  const isUsable = (preset, _, [firstPreset]) =>
    preset.channel?.count === firstPreset.channel?.count &&
    (preset.buildStoredForm ||
      preset.buildSteps({ channel: 1, slotIndex: 0 }).every(({ kind }) => kind === 'sysex'));
  expect(
    listInstruments()
      .filter(({ backup }) => !backup.every(isUsable))
      .map(({ id }) => id),
  ).toEqual([]);
});
