import { parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { createTransferHarness, DX7, TX81Z } from './transferHarness';

const BANK = buildDx7Bank();
const VOICE = buildDx7Voice();
const MATRIX_PATCH = Uint8Array.of(0xf0, 0x10, 0x06, 0x01, 0, ...new Uint8Array(269), 0xf7);
const MATRIX_EDIT_BUFFER = Uint8Array.of(0xf0, 0x10, 0x06, 0x0d, 0, ...new Uint8Array(269), 0xf7);

/** Reviews a set whose entries are named A and B. */
async function listWarnings(firstMessages, secondMessages, secondFields = {}, secondPortLabel = DX7) {
  const harness = await createTransferHarness();
  const items = [
    await harness.addEntry(firstMessages, 'A'),
    {
      ...(await harness.addEntry(secondMessages, 'B')),
      destinationId: harness.getKey(secondPortLabel),
      ...secondFields,
    },
  ];
  const { id } = await harness.workspace.createSendSet({
    name: 'Set',
    items,
    defaultDestinationId: harness.getKey(DX7),
  });
  return (await harness.openReview({ setId: id })).draft.warnings;
}

test.each([
  ['“B” replaces 32 voices from “A”', [BANK], [BANK], {}],
  ['“B” replaces 32 voices from “A”', [BANK], [buildDx7Bank({ channel: 6 })], { deviceChannel: 1 }],
  [
    '“B” replaces 1 voice from “A”',
    [3, 4].flatMap((slotIndex) => buildRefaceDxVoice({ slotIndex })),
    [4, 5].flatMap((slotIndex) => buildRefaceDxVoice({ slotIndex })),
    {},
  ],
  ['“B” replaces “A” in the edit buffer', buildFourOpVoice(), buildFourOpVoice(), {}],
  ['“A” sends several voices to the edit buffer', [VOICE, VOICE, VOICE], [BANK], {}],
  ['“A” sends several voices to the same slot', [BANK, BANK], [VOICE], {}],
])('Review warns: %s', async (expectedText, firstMessages, secondMessages, secondFields) => {
  expect(await listWarnings(firstMessages, secondMessages, secondFields)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test.each([
  ['other ports', [[BANK], [BANK], {}, TX81Z]],
  ['other device channels', [[BANK], [BANK], { deviceChannel: 2 }]],
  ['other models', [[BANK], [buildFourOpBank()]]],
  ['a bank and the edit buffer', [[BANK], [VOICE]]],
  ['the two halves of a DX7II', [0, 1].map((half) => [parseHex(`F0 43 10 19 4D 0${half} F7`), BANK])],
  ['other Matrix-1000 banks', [0, 1].map((bank) => [parseHex(`F0 10 06 0A 0${bank} F7`), MATRIX_PATCH])],
  [
    'an edit buffer that is stored in between',
    [[MATRIX_EDIT_BUFFER, parseHex('F0 10 06 0E 05 00 00 F7')], [MATRIX_EDIT_BUFFER]],
  ],
])('writes to %s cause no warning', async (_, args) => {
  expect(await listWarnings(...args)).toEqual([]);
});
