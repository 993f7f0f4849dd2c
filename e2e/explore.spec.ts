import { expectEntryNames } from './support/library';
import { expect, test } from './support/test';
import { chooseDestination, completeTransfer, getAcceptedBytes } from './support/transfer';

test('the pipeline check reports the stage that fails, and can run again', async ({ app }) => {
  await app.open('/pipeline-check');
  await app.setBackground(true);
  await app.pressButton('Run check');
  await expect(app.getText('Check failed')).toBeVisible();
  await expect(app.getText('3 of 7 passed')).toBeVisible();
  await expect(app.getText('Skipped')).toHaveCount(3);

  await app.setBackground(false);
  await app.pressButton('Run again');
  await expect(app.getText('Check passed')).toBeVisible();
  expect(await getAcceptedBytes(app)).toHaveLength(0);
});

test('samples stay out of the library until one is copied', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Open samples');
  await expect(app.getTitle()).toHaveText('Samples');
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(9);
  await app.pressButton(/^Cracked bell/);
  await expect(app.getText('What to notice')).toBeVisible();
  await expect(app.getText(/^Wrong checksum/)).toBeVisible();
  await app.openTab('Library');
  await expect(app.getButton('Open samples')).toBeVisible();

  await app.openTab('Explore');
  await app.pressButton('Copy to library');
  await app.pressButton('Open my copy');
  await expect(app.getButton('Add to set')).toBeVisible();
  await app.openTabRoot('Library');
  await expectEntryNames(app, ['Cracked bell']);
});

test('one voice of a sample bank is sent through Review to the edit buffer', async ({ app }) => {
  await app.open('/sample/dx7-bank');
  await app.pressButton('05 GLASS EP');
  await expect(app.getText(/^Algorithm \d+$/)).toBeVisible();
  await app.pressButton('Try on instrument…');
  await chooseDestination(app, 'Simulated DX7');
  expect(await getAcceptedBytes(app)).toHaveLength(0);
  await completeTransfer(app);

  const bytes = await getAcceptedBytes(app);
  expect(bytes).toHaveLength(163);
  expect([...bytes.subarray(0, 6)]).toEqual([0xf0, 0x43, 0x00, 0x00, 0x01, 0x1b]);
  expect(String.fromCharCode(...bytes.subarray(151, 161))).toBe('GLASS EP  ');
});

test('Review blocks the partial sample', async ({ app }) => {
  await app.open('/sample/partial-message');
  await app.pressButton('Send…');
  await chooseDestination(app, 'Simulated DX7');
  await expect(app.getText(/F7/).first()).toBeVisible();
  await expect(app.getButton('Confirm and send')).toBeDisabled();
});

test('the walkthrough keeps its step on reload and ends in the Monitor', async ({ app, page }) => {
  await app.open('/explore');
  await app.pressButton(/^Capture walkthrough/);
  await expect(page.getByRole('img', { name: /MIDI Out/ })).toBeVisible();
  for (const stepNumber of [2, 3, 4, 5]) {
    await app.pressButton('Next');
    await expect(app.getText(`Step ${stepNumber} of 5`)).toBeVisible();
  }
  await expect(page).toHaveURL(/step=save/);
  await page.reload();
  await app.pressButton('Open the Monitor');
  await expect(app.getTitle()).toHaveText('Monitor');
});

test('supported instruments can be searched and lead to their requests', async ({ app, page }) => {
  await app.open('/instruments');
  await page.getByRole('searchbox').fill('theremin');
  await expect(app.getText('No instrument matches')).toBeVisible();

  await page.getByRole('searchbox').fill('korg prologue');
  await expect(app.getText(/^1 of \d+ instruments$/)).toBeVisible();
  await app.pressButton(/^prologue/);
  await expect(app.getText('Not checked against a patch dump')).toBeVisible();
  await app.pressButton('Get sounds from this instrument');
  await expect(app.getText('F0 42 30 00 01 4B 10 F7')).toBeVisible();
});
