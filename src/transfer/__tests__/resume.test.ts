import { parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { findResumeStepIndex } from '../receiptSteps';
import { buildMessage, createTransferHarness, DX7, REFACE_DX } from './transferHarness';

/** Cancels during the step with this index, which is then the last one sent. */
async function cancelAtStep(harness, stepIndex, ...reviewArgs) {
  const { session, finish } = await harness.startTransfer(...reviewArgs);
  do await harness.clock.advance(5);
  while (
    harness.runner.getProgress().completedStepCount < stepIndex ||
    harness.runner.getProgress().phase === 'starting'
  );
  session.cancel();
  return finish();
}

async function listRemainingMessages(harness, receipt) {
  return (await harness.openReview({ receiptId: receipt.id })).plan.steps.map((step) => step.bytes);
}

test('the rest starts at the first incomplete dump, with the same options, also after a second cancel', async () => {
  const harness = await createTransferHarness();
  const buildVoices = (slotIndexes, channel) =>
    slotIndexes.flatMap((slotIndex) => buildRefaceDxVoice({ slotIndex, channel }));
  const entry = await harness.addEntry(buildVoices([0, 1, 2], 1));

  const firstReceipt = await cancelAtStep(harness, 9, entry, REFACE_DX, { deviceChannel: 2 });
  const sendCount = harness.transport.sendLog.length;
  expect(await listRemainingMessages(harness, firstReceipt)).toEqual(buildVoices([1, 2], 2));
  expect(harness.transport.sendLog).toHaveLength(sendCount);

  const secondReceipt = await cancelAtStep(harness, 8, { receiptId: firstReceipt.id });
  expect(await listRemainingMessages(harness, secondReceipt)).toEqual(buildVoices([2], 2));
});

test('the rest of a set keeps its destinations and Program Changes after the set is deleted', async () => {
  const harness = await createTransferHarness();
  const programChange = { channel: 1, program: 5 };
  const items = [
    { ...(await harness.addEntry([buildDx7Bank()])), destinationId: harness.getKey(DX7), programChange },
    { ...(await harness.addEntry([buildMessage(9)])), destinationId: harness.getKey(REFACE_DX) },
  ];
  const set = await harness.workspace.createSendSet({ name: 'Set', items });
  const receipt = await cancelAtStep(harness, 0, { setId: set.id });
  await harness.workspace.deleteSendSet(set.id);

  const finalReceipt = await harness.runTransfer({ receiptId: receipt.id });

  expect(harness.getWireMessages(DX7)).toEqual([buildDx7Bank(), parseHex('C0 05')]);
  expect(harness.getWireMessages(REFACE_DX)).toEqual([buildMessage(9)]);
  expect(findResumeStepIndex(finalReceipt)).toBeNull();
});

test('the rest repeats the message that selects which half of a DX7II receives the bank', async () => {
  const harness = await createTransferHarness();
  const secondHalf = [parseHex('F0 43 10 19 4D 01 F7'), buildDx7Bank({ seed: 1 })];
  const entry = await harness.addEntry([parseHex('F0 43 10 19 4D 00 F7'), buildDx7Bank(), ...secondHalf]);

  expect(await listRemainingMessages(harness, await cancelAtStep(harness, 2, entry, DX7))).toEqual(
    secondHalf,
  );
});

test('the rest starts at the last bank selection of a Matrix-1000', async () => {
  const harness = await createTransferHarness();
  const buildPatch = (slotIndex) =>
    Uint8Array.of(0xf0, 0x10, 0x06, 0x01, slotIndex, ...new Uint8Array(269), 0xf7);
  const buildBank = (bankIndex) => [parseHex(`F0 10 06 0A 0${bankIndex} F7`), buildPatch(0), buildPatch(1)];
  const entry = await harness.addEntry([...buildBank(0), ...buildBank(1)]);

  expect(await listRemainingMessages(harness, await cancelAtStep(harness, 4, entry, DX7))).toEqual(
    buildBank(1),
  );
});

test('the rest is blocked when its entry was deleted', async () => {
  const harness = await createTransferHarness();
  const entry = await harness.addEntry([buildDx7Voice(), buildDx7Bank()], 'Gig');
  const receipt = await cancelAtStep(harness, 0, entry, DX7);
  await harness.workspace.deleteEntries([entry.entryId]);

  const { draft } = await harness.openReview({ receiptId: receipt.id });

  expect(draft.blockers).toEqual([expect.stringContaining('“Gig” is no longer in the library')]);
});
