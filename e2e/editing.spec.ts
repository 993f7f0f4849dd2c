import { corruptChecksum, joinMessages, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Voice } from '@/dev/fixtures/dx7';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

async function exportBytes(app: AppDriver) {
  return (await app.captureDownload(() => app.chooseMenuItem('Share as .syx'))).bytes;
}

async function openEditor(app: AppDriver, name: string, bytes: Uint8Array) {
  await app.open();
  await app.importEntry(name, bytes);
  await app.chooseMenuItem('Edit hex');
  await expect(app.getButton('Byte 0000: F0')).toBeVisible();
}

async function goToOffset(app: AppDriver, offset: string) {
  await app.pressButton('Go to');
  await app.getDialog().getByRole('textbox').fill(offset);
  await app.pressDialogButton('Go');
  await expect(app.getText(new RegExp(`^0x${offset} · `))).toBeVisible();
}

async function saveCopy(app: AppDriver, expectedName: string) {
  await app.pressButton('Save copy');
  await app.pressDialogButton('Save');
  await expect(app.getTitle()).toHaveText(expectedName);
}

test('clearing bit 7 is a separate repair with a caution', async ({ app }) => {
  const voice = buildDx7Voice();
  const damagedVoice = voice.map((byte, offset) => (offset === 20 ? byte | 0x80 : byte));
  await app.open();
  await app.importEntry('Pair', joinMessages([corruptChecksum(voice), damagedVoice]));
  await app.chooseMenuItem('Repair');
  await expect(app.page.getByRole('radio', { name: /Repair checksum/ })).toBeChecked();
  await expect(app.getText('the sound may differ')).toHaveCount(0);
  await app.page.getByRole('radio', { name: /Clear bit 7/ }).click();
  await expect(app.getText('the sound may differ')).toBeVisible();
  await app.pressButton('Save repaired copy');
  await expect(app.getTitle()).toHaveText('Pair (repaired)');
  expect(await exportBytes(app)).toEqual(joinMessages([voice, voice]));
});

test('the keypad edits a byte with live errors, and the copy leaves the original unchanged', async ({
  app,
}) => {
  await openEditor(app, 'Voice', buildDx7Voice({ name: 'BELL' }));
  await goToOffset(app, '0097');
  await expect(app.getText('Name character 1')).toBeVisible();
  for (const digit of '9C') await app.pressButton(digit);
  await goToOffset(app, '0000');
  await app.pressButton('Byte 0x0097 is 9C. Data bytes must be 7F or lower.');
  await expect(app.getButton('Byte 0097: 9C')).toBeInViewport();
  await app.pressButton('Undo');
  await expect(app.getText('No problems found')).toBeVisible();
  await expect(app.getButton('Save copy')).toBeDisabled();

  for (const digit of '43') await app.pressButton(digit);
  await app.pressButton('Fix checksum');
  await saveCopy(app, 'Voice (edited)');
  expect(await exportBytes(app)).toEqual(buildDx7Voice({ name: 'CELL' }));
  await app.pressButton('Back');
  await expect(app.getTitle()).toHaveText('Voice');
  expect(await exportBytes(app)).toEqual(buildDx7Voice({ name: 'BELL' }));
});

test('a hardware keyboard and Paste edit the chosen message', async ({ app }) => {
  await openEditor(app, 'Two', parseHex('F0 7D 01 02 F7 F0 7D 03 04 F7'));
  await app.pressButton('Message 1 of 2');
  await app.getDialog().getByRole('radio', { name: /^2\./ }).click();
  await app.pressButton('Byte 0002: 03');
  await app.page.keyboard.type('1a 2B');
  await app.page.keyboard.press('Delete');
  await expect(app.getButton('The message does not end with F7.')).toBeVisible();

  await app.pressButton('Paste');
  await app.getDialog().getByRole('textbox').fill('05h F7h');
  await app.pressDialogButton('Insert');
  await expect(app.getText('No problems found')).toBeVisible();
  for (const key of ['Insert', 'Insert', 'Control+z']) await app.page.keyboard.press(key);
  await saveCopy(app, 'Two (edited)');
  expect(await exportBytes(app)).toEqual(parseHex('F0 7D 01 02 F7 F0 7D 1A 2B 00 05 F7'));
});

test('a 300 KB message renders only the rows near the cursor, and edits are not discarded unasked', async ({
  app,
}) => {
  const message = new Uint8Array(307_200).fill(0x7d);
  message[0] = 0xf0;
  message[message.length - 1] = 0xf7;
  await openEditor(app, 'Large', message);
  await goToOffset(app, '40000');
  await app.page.keyboard.type('11');
  await expect(app.getButton('Byte 40000: 11')).toBeInViewport();
  expect(await app.getButton(/^Byte /).count()).toBeLessThan(1000);

  await app.pressButton('Close');
  await app.pressDialogButton('Keep editing');
  await app.page.evaluate(() => history.back());
  await app.pressButton('Keep editing');
  await expect(app.getButton('Byte 40000: 11')).toBeVisible();
  await app.pressButton('Close');
  await app.pressDialogButton('Discard');
  await expect(app.getTitle()).toHaveText('Large');
  await expect(app.page).toHaveURL(/\/entry\//);
});
