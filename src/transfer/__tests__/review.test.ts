import { corruptChecksum, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { computeSha256 } from '@/dev/fixtures/sha256';
import { listInstruments } from '@/src/sysex/instruments/instruments';
import { buildRequestItem, getRememberedChannel } from '../requests/requestTargets';
import { buildPresetSteps } from '../review/reviewRequest';
import { summarizeEffects } from '../review/summaries';
import {
  buildMessage,
  createTransferHarness,
  DX7,
  REFACE_DX,
  TX81Z,
  type TransferHarness,
} from './transferHarness';

let harness: TransferHarness;

beforeEach(async () => {
  harness = await createTransferHarness();
});

async function createSet(items, portLabel?) {
  const defaultDestinationId = portLabel ? harness.getKey(portLabel) : null;
  return { setId: (await harness.workspace.createSendSet({ name: 'Set', items, defaultDestinationId })).id };
}

async function expectBlocker(target, expectedText, portLabel?) {
  const { state, plan, draft } = await harness.openReview(target, portLabel);
  expect({ state, plan }).toEqual({ state: 'draft', plan: null });
  expect(draft.blockers).toEqual([expect.stringContaining(expectedText)]);
}

describe('freezing', () => {
  test('an edit returns the plan to draft, and the earlier plan can no longer be confirmed', async () => {
    const { session, plan } = await harness.openReview(await harness.addEntry([buildDx7Voice()]), DX7);

    session.setOptions(0, { deviceChannel: 2 });
    expect(session.store.getState()).toMatchObject({ state: 'draft', plan: null });
    expect(session.confirm(plan.id)).toBeNull();

    const edited = await harness.getState(session);
    expect(session.confirm(plan.id)).toBeNull();
    expect(edited.plan.steps[0].messageSha).toBe(computeSha256(buildDx7Voice({ channel: 2 })));
    expect(harness.transport.sendLog).toEqual([]);
  });

  test('changing the source bytes afterwards does not change what is sent', async () => {
    const bytes = buildMessage(1000, 1);
    const { finish } = await harness.startTransfer(
      { title: 'Test', items: [{ name: 'Test', steps: [{ kind: 'sysex', bytes }] }] },
      DX7,
    );

    bytes.fill(0);
    await finish();

    expect(harness.getWireMessages(DX7)).toEqual([buildMessage(1000, 1)]);
  });
});

describe('blockers and warnings', () => {
  test.each([
    ['F0 7D 01', 'does not end with F7'],
    ['F0 7D 9C F7', 'must be 7F or lower'],
  ])('invalid framing blocks: %s', async (hex, expectedText) => {
    await expectBlocker(await harness.addEntry([buildMessage(5), parseHex(hex)]), expectedText, DX7);
  });

  test('a message above the limit of the platform blocks', async () => {
    harness = await createTransferHarness({ capabilities: { maxMessageBytes: 4096 } });
    await expectBlocker(await harness.addEntry([buildDx7Bank()]), 'over 4,096 B', DX7);
  });

  test('a blocked review has the hashes of its messages', async () => {
    const { state, messageShas } = await harness.openReview(await harness.addEntry([buildDx7Voice()]));

    expect(state).toBe('draft');
    expect(messageShas).toEqual([computeSha256(buildDx7Voice())]);
  });

  test('a deleted entry blocks its set', async () => {
    const items = [await harness.addEntry([buildDx7Voice()]), await harness.addEntry([buildDx7Bank()])];
    const set = await createSet(items, DX7);
    await harness.workspace.deleteEntries([items[1].entryId]);

    await expectBlocker(set, 'no longer in the library');
  });

  test.each([
    ['Wrong checksum', [corruptChecksum(buildDx7Bank())]],
    ['Incomplete dump', buildRefaceDxVoice().slice(0, -1)],
  ])('%s is a warning', async (expectedText, messages) => {
    const { state, draft } = await harness.openReview(await harness.addEntry(messages), DX7);

    expect(state).toBe('frozen');
    expect(draft.warnings).toEqual([expect.stringContaining(expectedText)]);
  });

  test('a patch from a bank with a wrong checksum has a warning', async () => {
    const entry = await harness.addEntry([corruptChecksum(buildDx7Bank())]);
    const { draft } = await harness.openReview({ ...entry, patchIndex: 3 }, DX7);

    expect(draft.warnings).toEqual([expect.stringContaining('“VOICE 04” comes from a damaged bank')]);
  });

  test.each([-1, 1.5, 32, NaN])('patchIndex %s is not found', async (patchIndex) => {
    const entry = await harness.addEntry([buildDx7Bank()]);
    await expect(harness.openReview({ ...entry, patchIndex })).rejects.toThrow('Patch not found');
  });
});

describe('destinations', () => {
  test('each of two ports named "USB MIDI" can be chosen, and a reference that matches both blocks', async () => {
    const first = harness.transport.addDevice({ name: 'USB MIDI' });
    const set = await createSet([await harness.addEntry([buildDx7Voice()])], 'USB MIDI');
    const second = harness.transport.addDevice({ name: 'USB MIDI' });

    await expectBlocker(set, 'Choose the destination again');
    await harness.runTransfer(set, 'USB MIDI (2)');
    expect([first.wireMessages.length, second.wireMessages.length]).toEqual([0, 1]);
    await harness.runTransfer(set, 'USB MIDI (1)');
    expect([first.wireMessages.length, second.wireMessages.length]).toEqual([1, 1]);
  });

  test('a saved set resolves to its port after the port reconnects with a new id', async () => {
    const set = await createSet([await harness.addEntry([buildDx7Voice()])], DX7);
    harness.transport.devices[0].unplug();
    const { session, state } = await harness.openReview(set);
    expect(state).toBe('draft');

    harness.transport.devices[0].replug();

    expect((await harness.getState(session)).state).toBe('frozen');
    await harness.runTransfer(set);
    expect(harness.getWireMessages(DX7)).toEqual([buildDx7Voice()]);
  });

  test('a saved set is blocked when another device takes the old id', async () => {
    const set = await createSet([await harness.addEntry([buildDx7Voice()])], DX7);
    harness.transport.devices[0].unplug();
    harness.transport.addDevice({ name: 'Drum machine', id: harness.transport.devices[0].id });

    await expectBlocker(set, `${DX7} is not connected`);
  });

  test('an entry gets the last destination of its model, or else the last of all, and a set gets none', async () => {
    const dx7Entry = await harness.addEntry([buildDx7Voice()]);
    await expectBlocker(dx7Entry, 'Choose a destination');
    await harness.runTransfer(dx7Entry, DX7);
    await harness.runTransfer(await harness.addEntry(buildFourOpVoice()), TX81Z);

    expect((await harness.openReview(dx7Entry)).plan.items[0].port.name).toBe(DX7);
    expect(
      (await harness.openReview(await harness.addEntry([buildMessage(5)]))).plan.items[0].port.name,
    ).toBe(TX81Z);
    await expectBlocker(await createSet([dx7Entry]), 'Choose a destination');
  });

  test('a new model gets the last interface, but not a port named after another instrument', async () => {
    harness.transport.addDevice({ name: 'USB MIDI' });
    const dx7Entry = await harness.addEntry([buildDx7Voice()]);
    const fourOpEntry = await harness.addEntry(buildFourOpVoice());

    await harness.runTransfer(dx7Entry, DX7);
    await expectBlocker(fourOpEntry, 'Choose a destination');
    await harness.runTransfer(dx7Entry, 'USB MIDI');
    expect((await harness.openReview(fourOpEntry)).plan.items[0].port.name).toBe('USB MIDI');
  });

  test('the only connected port is proposed, and is not replaced by the next one', async () => {
    harness.transport.devices.slice(1).forEach((device) => device.unplug());
    const { session, plan } = await harness.openReview(await harness.addEntry([buildDx7Voice()]));
    expect(plan.items[0].port.name).toBe(DX7);

    harness.transport.devices[0].unplug();
    harness.transport.devices[1].replug();

    expect((await harness.getState(session)).draft.blockers).toEqual([
      expect.stringContaining(`${DX7} is not connected`),
    ]);
  });
});

describe('options', () => {
  test('device channel 2 is used by an entry, a patch, a set item and a request', async () => {
    const entry = await harness.addEntry([buildFourOpBank()]);
    const tx81z = listInstruments().find(({ name }) => name === 'TX81Z');

    await harness.runTransfer(entry, TX81Z, { deviceChannel: 2 });
    await harness.runTransfer({ ...entry, patchIndex: 4 });
    await harness.runTransfer(await createSet([await harness.addEntry(buildFourOpVoice())], TX81Z));
    const { sendChoices } = harness.workspace.store.getState().preferences;
    const destinationId = harness.getKey(TX81Z);
    const channels = tx81z.requests.map((preset) => getRememberedChannel(sendChoices, preset, destinationId));
    const steps = buildPresetSteps(tx81z.requests[0], { channel: channels[0], slotIndex: 0 });
    const target = { instrument: tx81z, destinationId, channel: channels[0] };
    await harness.runTransfer({
      title: 'Request',
      items: [buildRequestItem(target, tx81z.requests[0], 'Request', steps)],
    });

    expect(new Set(channels)).toEqual(new Set([2]));
    expect(harness.workspace.store.getState().preferences.sendChoices).toEqual(sendChoices);
    expect(harness.getWireMessages(TX81Z).map((bytes) => bytes.subarray(0, 3))).toEqual([
      ...Array(5).fill(parseHex('F0 43 01')),
      parseHex('F0 43 21'),
    ]);
    expect((await harness.openReview(entry, DX7)).plan.steps[0].bytes[2]).toBe(0x00);
  });

  test('two instruments of one model on one port keep their own channels from gig to gig', async () => {
    const entry = await harness.addEntry([buildDx7Voice()]);
    const set = await createSet([{ ...entry, deviceChannel: 2 }, entry], DX7);

    await harness.runTransfer(set);
    await harness.runTransfer(set, undefined, { deviceChannel: 3 });
    await harness.runTransfer(entry);
    await harness.runTransfer(entry, DX7, { deviceChannel: 2 });
    await harness.runTransfer(set);

    expect(harness.getWireMessages(DX7).map((bytes) => bytes[2])).toEqual([1, 0, 2, 0, 0, 1, 1, 0]);
  });

  test('"For volca fm" sets device byte 00, enables all six operators and is remembered', async () => {
    const voice = buildDx7Voice({ channel: 6 });
    const entry = await harness.addEntry([voice]);

    await harness.runTransfer(entry, DX7, { forVolca: true, deviceChannel: 4 });
    const { draft, plan } = await harness.openReview(entry);

    const expectedBytes = Uint8Array.of(0xf0, 0x43, 0x00, ...voice.subarray(3, 161), 0x3f, 0xf7);
    expect(harness.getWireMessages(DX7)).toEqual([expectedBytes]);
    expect(plan.steps[0].bytes).toEqual(expectedBytes);
    expect(draft.warnings).toEqual([]);
  });

  test('the edit-buffer option writes no stored slot, and is not remembered', async () => {
    const entry = await harness.addEntry(buildRefaceDxVoice({ slotIndex: 9 }));

    await harness.runTransfer(entry, REFACE_DX, { toEditBuffer: true });

    expect(harness.getWireMessages(REFACE_DX)).toEqual(buildRefaceDxVoice());
    expect((await harness.openReview(entry)).plan.items[0].options.toEditBuffer).toBe(false);
  });

  test('choosing the edit buffer for a set item does not make its channel that of the destination', async () => {
    const entry = await harness.addEntry(buildRefaceDxVoice({ slotIndex: 9 }));
    const set = await createSet([{ ...entry, deviceChannel: 5 }], REFACE_DX);

    await harness.runTransfer(set, undefined, { toEditBuffer: true });

    expect((await harness.openReview(entry)).plan.items[0].options.deviceChannel).toBeNull();
  });

  test('trying a patch sends that voice alone and creates no entry', async () => {
    const entry = await harness.addEntry([buildDx7Bank({ voiceSeeds: { 1: 77 } })]);

    const receipt = await harness.runTransfer({ ...entry, patchIndex: 1 }, DX7);

    expect(receipt.title).toBe('VOICE 02');
    expect(harness.getWireMessages(DX7)).toEqual([buildDx7Voice({ name: 'VOICE 02', seed: 77 })]);
    expect(harness.workspace.store.getState().entries).toHaveLength(1);
  });

  test('a Program Change follows its set item, with a warning about the unsaved edit', async () => {
    const entry = await harness.addEntry([buildDx7Bank()]);
    const set = await createSet([{ ...entry, programChange: { channel: 3, program: 17 } }], DX7);

    expect((await harness.openReview(set)).draft.warnings).toEqual([expect.stringContaining('unsaved edit')]);
    await harness.runTransfer(set);

    expect(harness.getWireMessages(DX7)).toEqual([buildDx7Bank(), parseHex('C2 11')]);
  });
});

test('the effects of 32 stored voices are summarised in one line', async () => {
  const messages = Array.from({ length: 32 }, (_, slotIndex) => buildRefaceDxVoice({ slotIndex })).flat();
  const { plan } = await harness.openReview(await harness.addEntry(messages), REFACE_DX);

  expect(summarizeEffects(plan.steps.map((step) => step.effect))).toMatchObject([
    { kind: 'stored', description: expect.stringContaining('Replaces 32 stored voices') },
  ]);
});
