import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { findInstrument } from '@/src/sysex/instruments/instruments';
import { createReadBackRequest, loadReadBackScope } from '../checks/readBack';
import { buildBackupRequest } from '../instrumentBackup/backupRequest';
import { createInstrumentBackup } from '../instrumentBackup/instrumentBackup';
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

async function startReadBack(receipt) {
  const scope = await loadReadBackScope(harness.library, receipt);
  const request = createReadBackRequest(
    'Test',
    scope,
    harness.workspace.store.getState().preferences.sendChoices,
    (result) => harness.workspace.saveReadBack(receipt.id, result),
  );
  const { session, finish } = await harness.startTransfer(request);
  return { session, finish: () => finish().then(() => harness.workspace.loadReceipt(receipt.id)) };
}

const runReadBack = async (receipt) => (await (await startReadBack(receipt)).finish()).readBack;
const sendMessages = async (messages, portLabel, options?) =>
  harness.runTransfer(await harness.addEntry(messages), portLabel, options);
const getDevice = (name) => harness.transport.devices.find((device) => device.name === name);

test.each([
  ['a TX81Z bank', [buildFourOpBank()], TX81Z, 32],
  ['a TX81Z voice', buildFourOpVoice(), TX81Z, 1],
  [
    'two stored reface DX voices',
    [3, 7].flatMap((slotIndex) => buildRefaceDxVoice({ slotIndex, seed: slotIndex })),
    REFACE_DX,
    2,
  ],
])('%s is verified', async (_, messages, portLabel, matchedCount) => {
  expect(await runReadBack(await sendMessages(messages, portLabel))).toMatchObject({
    matchedCount,
    uncheckedCount: 0,
    problems: [],
  });
});

test('a bank lost on the way out is reported as different, and the outcome stays completed', async () => {
  getDevice(TX81Z).outputCable.fault = { type: 'drop', byteOffset: 30 };
  const { finish } = await startReadBack(await sendMessages([buildFourOpBank()], TX81Z));

  const { outcome, readBack } = await finish();

  expect(outcome).toBe('completed');
  expect(readBack.matchedCount).toBe(0);
  expect(readBack.problems[0]).toEqual({ label: '4-op FM · 1 · VOICE 01', status: 'different' });
});

test('a byte changed on the way back marks only its voice, as damaged', async () => {
  const receipt = await sendMessages([buildFourOpBank()], TX81Z);
  getDevice(TX81Z).inputCable.fault = { type: 'change', byteOffset: 6 + 128 * 4 };

  expect(await runReadBack(receipt)).toMatchObject({
    matchedCount: 31,
    problems: [{ label: expect.stringContaining('VOICE 05'), status: 'damaged' }],
  });
});

test('an instrument on another channel gives no reply', async () => {
  const result = await runReadBack(await sendMessages(buildFourOpVoice(), TX81Z, { deviceChannel: 9 }));

  expect(result.problems).toMatchObject([{ status: 'no-reply' }]);
  expect(harness.getWireMessages(TX81Z).at(-1)[2]).toBe(0x28);
});

test('a Circuit patch is selected on the channel of its last backup', async () => {
  harness.transport.addDevice({ name: 'Circuit' });
  const target = {
    instrument: findInstrument('novation-circuit'),
    destinationId: harness.getKey('Circuit'),
    channel: 5,
  };
  await harness.runTransfer(buildBackupRequest(createInstrumentBackup(target), () => {}));
  const patch = Uint8Array.of(
    0xf0,
    0x00,
    0x20,
    0x29,
    0x01,
    0x60,
    0x01,
    9,
    0x00,
    ...Array(340).fill(0x20),
    0xf7,
  );

  await runReadBack(await sendMessages([patch], 'Circuit'));

  expect([...harness.getWireMessages('Circuit').at(-2)]).toEqual([0xc4, 9]);
});

test('only the last dump sent to a slot is compared', async () => {
  const messages = [1, 2].flatMap((seed) => buildRefaceDxVoice({ slotIndex: 5, seed }));

  expect(await runReadBack(await sendMessages(messages, REFACE_DX))).toMatchObject({
    matchedCount: 1,
    uncheckedCount: 1,
    problems: [],
  });
});

test('the edit buffer is read before a Program Change discards it, and Review warns about that', async () => {
  const messages = [...buildRefaceDxVoice({ slotIndex: 5, seed: 1 }), ...buildRefaceDxVoice({ seed: 2 })];
  const { session, finish } = await startReadBack(await sendMessages(messages, REFACE_DX));

  expect(session.store.getState().draft.warnings).toEqual([
    expect.stringContaining('discards an unsaved edit'),
  ]);
  expect((await finish()).readBack).toMatchObject({ matchedCount: 2, problems: [] });
});

test('a cancelled read-back counts the remaining patches as unchecked', async () => {
  const messages = [0, 1, 2].flatMap((slotIndex) => buildRefaceDxVoice({ slotIndex }));
  const { session, finish } = await startReadBack(await sendMessages(messages, REFACE_DX));
  while (harness.runner.getProgress().completedStepCount < 3) await harness.clock.advance(10);

  session.cancel();

  expect((await finish()).readBack).toMatchObject({ matchedCount: 1, uncheckedCount: 2, problems: [] });
});

test.each([
  ['an unknown device', [buildMessage(20)], undefined],
  ['a volca fm', [buildDx7Bank()], { forVolca: true }],
])('nothing is requested from %s', async (_, messages, options) => {
  const receipt = await sendMessages(messages, DX7, options);

  expect((await loadReadBackScope(harness.library, receipt)).targets).toEqual([]);
});
