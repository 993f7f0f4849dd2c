import { corruptChecksum, joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { computeSha256 } from '@/dev/fixtures/sha256';
import { buildReceipt } from '@/dev/fixtures/workspace';
import { exportBackup, importBackup } from './support/backup';
import { saveBank, searchVoicePicker } from './support/bankBuilder';
import { expectEntryNames, searchLibrary, tagEntry } from './support/library';
import { configureSetItem, createSendSet } from './support/sendSets';
import { saveSnapshot, selectSnapshots } from './support/snapshots';
import { expect, test } from './support/test';
import {
  completeTransfer,
  expectReceipt,
  getAcceptedBytes,
  setDeviceConnected,
  startLongTransfer,
} from './support/transfer';

const DX7 = 'Simulated DX7';
const TX81Z = 'Simulated TX81Z';

test('acceptance 1: a DX7 bank is one entry with 32 names, which can be found, sent and reopened', async ({
  app,
  page,
}) => {
  const names = Array.from({ length: 32 }, (_, index) => (index === 10 ? 'E.PIANO 1' : `SOUND ${index}`));
  const bank = buildDx7Bank({ names });
  await page.setViewportSize({ width: 390, height: 1200 });
  await app.open();
  await app.chooseFiles([{ name: 'Factory.syx', bytes: bank }], () => app.pressButton('Import a file'));
  await expect(page.getByTestId('patch-name')).toHaveText(names);
  await expect(app.getText('Published format')).toBeVisible();
  await expect(app.getText('volca fm · fm2')).toBeVisible();

  await app.pressButton('Send…');
  await completeTransfer(app, DX7);
  await expect
    .poll(() => page.evaluate(() => [...sevenbitDev.rig.instruments.dx7.bankDump]))
    .toEqual([...bank]);

  await app.open('/receipts');
  await expect(app.getButton(/^Factory/)).toContainText('Completed');
  await app.openTabRoot('Library');
  await expectEntryNames(app, ['Factory']);
  await searchLibrary(app, 'e.piano');
  await expect(app.getButton('11 E.PIANO 1')).toBeVisible();
});

test('acceptance 2: a 4-op bank of the wrong length is identified by its format byte, with a warning', async ({
  app,
}) => {
  const bank = buildFourOpBank({ names: ['LatelyBass'] });
  await app.open();
  await app.importFiles([
    { name: 'Long bank.syx', bytes: Uint8Array.from([...bank.slice(0, -2), 0, ...bank.slice(-2)]) },
  ]);
  await expect(app.page.getByRole('group', { name: 'Flagged: 1' })).toBeVisible();
  await app.pressButton(/Long bank\.syx/);

  await expect(app.getTitle()).toHaveText('Long bank');
  await expect(app.page.getByRole('group', { name: /^Model: (4-op|TX81Z)/i })).toBeVisible();
  await expect(app.getText('LatelyBass')).toBeVisible();
  await expect(app.getText(/Wrong length: 4,?105 bytes, expected 4,?104/)).toBeVisible();
});

test('acceptance 3: "warm pad" finds only entries with both words, in any field', async ({ app }) => {
  await app.open();
  for (const [entryName, voiceName, tag] of [
    ['Strings', 'WARM STRS', 'pad'],
    ['Glass', 'ICE FIELD', 'pad'],
    ['Warm sub', 'RUBBER', 'bass'],
    ['Warm drone', 'LOW PAD', 'bass'],
  ]) {
    await app.importEntry(entryName, buildDx7Voice({ name: voiceName }));
    await tagEntry(app, entryName, tag);
  }
  await app.openTabRoot('Library');
  await searchLibrary(app, 'warm pad');
  await expectEntryNames(app, ['Warm drone', 'Strings']);
});

test('acceptance 4: Repair makes a new entry with a valid checksum and leaves the original unchanged', async ({
  app,
}) => {
  const bank = buildDx7Bank();
  const exportEntry = async () =>
    (await app.captureDownload(() => app.chooseMenuItem('Share as .syx'))).bytes;
  await app.open();
  await app.importEntry('Damaged', corruptChecksum(bank));
  await app.chooseMenuItem('Repair');
  await expect(app.getText('Byte 0x1006')).toBeVisible();
  await app.pressButton('Save repaired copy');

  await expect(app.getTitle()).toHaveText('Damaged (repaired)');
  await expect(app.page.getByRole('group', { name: 'Checksum: OK' })).toBeVisible();
  expect(await exportEntry()).toEqual(bank);
  await app.openEntry('Damaged');
  expect(await exportEntry()).toEqual(corruptChecksum(bank));
});

test('acceptance 5: Save is disabled with 31 voices, and the 32nd gives a new bank', async ({ app }) => {
  await app.open();
  await app.importEntry('Solo', buildDx7Voice({ name: 'GLASS EP', seed: 99, channel: 4 }));
  await app.importEntry('Factory', buildDx7Bank());
  await app.pressButton('Open in bank builder');
  await app.pressButton('Slot 7: VOICE 07');
  await app.pressDialogButton('Remove');
  await expect(app.getText('31 of 32 voices')).toBeVisible();
  await expect(app.getButton('Save bank')).toBeDisabled();

  await app.pressButton('Add voices');
  await (await searchVoicePicker(app, 'glass')).click();
  await app.pressDialogButton('Add 1 voice');
  const savedBytes = await saveBank(app, 'Gig bank');

  const names = [...new Array(6), 'GLASS EP'];
  expect(savedBytes).toEqual(buildDx7Bank({ names, voiceSeeds: { 6: 99 } }));
});

test('acceptance 6: a set item whose destination is disconnected blocks Review, and nothing is sent', async ({
  app,
}) => {
  await app.open();
  await app.importEntry('Friday bank', buildDx7Bank());
  await app.importEntry('Rubber bass', joinMessages(buildFourOpVoice()));
  await createSendSet(app, 'Friday', ['Friday bank', 'Rubber bass'], DX7);
  await configureSetItem(app, 'Rubber bass', { destinationName: TX81Z, deviceChannel: 2 });
  await setDeviceConnected(app, TX81Z, false);

  await app.pressButton('Review');

  await expect(app.page.getByRole('alert').filter({ hasText: 'Sending is blocked' })).toContainText(
    `${TX81Z} is not connected`,
  );
  await expect(app.getButton('Confirm and send')).toBeDisabled();
  expect(await getAcceptedBytes(app)).toHaveLength(0);

  await setDeviceConnected(app, TX81Z, true);
  await completeTransfer(app);
  expect(await getAcceptedBytes(app, DX7)).toEqual(buildDx7Bank());
  expect(await getAcceptedBytes(app, TX81Z)).toEqual(joinMessages(buildFourOpVoice({ channel: 2 })));
});

test('acceptance 7: Cancel leaves later steps unsent, and the rest needs a new confirmation', async ({
  app,
}) => {
  const banks = await startLongTransfer(app);

  await app.pressButton('Cancel');

  await expectReceipt(app, 'Cancelled');
  const sentBytes = await getAcceptedBytes(app);
  const sentCount = sentBytes.length / 4104;
  expect(sentBytes).toEqual(joinMessages(banks.slice(0, sentCount)));
  await expect(app.getText(`${sentCount} of ${banks.length} messages sent`).first()).toBeVisible();

  await app.pressButton('Review the rest');
  await expect(app.page.getByRole('group', { name: `Messages: ${banks.length - sentCount}` })).toBeVisible();
  await expect(app.getButton('Confirm and send')).toBeEnabled();
  expect(await getAcceptedBytes(app)).toHaveLength(sentBytes.length);
});

test('acceptance 8: with 200 receipts, a completed transfer replaces the oldest', async ({ app }) => {
  await app.open();
  const receipts = Array.from({ length: 200 }, (_, index) =>
    buildReceipt(`old-${index}`, { title: `Transfer ${index}` }),
  );
  await app.page.evaluate(async ([oldest, secondOldest, ...others]) => {
    await sevenbitDev.workspace.saveReceipt(oldest);
    await sevenbitDev.workspace.saveReceipt(secondOldest);
    await Promise.all(others.map((receipt) => sevenbitDev.workspace.saveReceipt(receipt)));
  }, receipts);
  await app.importEntry('Newest', buildDx7Voice());
  await app.pressButton('Send…');
  await completeTransfer(app, DX7);

  await app.open('/receipt/old-1');
  await expect(app.getText('Transfer 1')).toBeVisible();
  await app.open('/receipt/old-0');
  await expect(app.getText('This receipt isn’t here')).toBeVisible();
  await app.pressButton('Open receipts');
  await expect(app.getText('200 receipts')).toBeVisible();
  await app.pressButton(/^Newest/);
  await expect(app.getText(computeSha256(buildDx7Voice()))).toBeVisible();
  await expect(app.getText('operating system’s result only')).toBeVisible();
});

test('acceptance 9: two snapshots that differ by 3 bytes show one changed range and send nothing', async ({
  app,
  page,
}) => {
  await app.open();
  // The digits have the same sum, so the checksum is unchanged.
  for (const [snapshotName, voiceName] of [
    ['Monday', 'PAD 123'],
    ['Friday', 'PAD 231'],
  ]) {
    await app.importEntry(voiceName, buildDx7Bank({ names: ['BASS', voiceName] }));
    await app.chooseMenuItem('Take snapshot');
    await saveSnapshot(app, snapshotName);
  }
  await selectSnapshots(app, ['Friday']);
  await expect(app.getButton('Compare')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await app.pressButton('Compare');

  await expect(app.getText('1 changed range · 3 bytes')).toBeVisible();
  await expect(app.getText('02 PAD 123 → PAD 231')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Before:/ })).toHaveAccessibleName('Before: 31 32 33');
  await expect(page.getByRole('group', { name: /^After:/ })).toHaveAccessibleName('After: 32 33 31');
  const file = await app.captureDownload(() => app.pressButton('Share JSON report'));
  expect(JSON.parse(new TextDecoder().decode(file.bytes))).toMatchObject({
    before: { name: 'Monday' },
    after: { name: 'Friday' },
    changes: [
      { ranges: [{ before: { offset: 256, hex: '31 32 33' }, after: { offset: 256, hex: '32 33 31' } }] },
    ],
  });
  expect(await getAcceptedBytes(app)).toHaveLength(0);
});

test('acceptance 10: a backup with one corrupted byte gives a checksum warning before Replace', async ({
  app,
}) => {
  await app.open();
  await app.importEntry('Friday bank', buildDx7Bank({ seed: 1 }));
  await app.importEntry('Sunday bank', buildDx7Bank({ seed: 2 }));
  const backup = await exportBackup(app);
  backup.bytes[backup.bytes.length - 1000] ^= 0x01;

  await importBackup(app, backup);
  await expect(app.getText('The checksum does not match')).toBeVisible();
  await expect(app.getText('None of its messages can be read')).toBeVisible();
  await app.pressButton('Replace…');
  await app.pressDialogButton('Replace');
  await expect(app.getDialog()).toContainText('This backup is damaged');
  await app.pressDialogButton('Cancel');
  await app.openTabRoot('Library');
  await expect(app.getEntryRow('Sunday bank')).toBeVisible();

  await app.openTab('Settings');
  await app.pressButton('Replace…');
  await app.pressDialogButton('Replace');
  await app.pressDialogButton('Replace anyway');
  await expect(app.getText('Restored 1 entry.')).toBeVisible();
  await app.openTabRoot('Library');
  await expect(app.getEntryRow('Friday bank')).toBeVisible();
  await expect(app.getEntryRow('Sunday bank')).toHaveCount(0);
});

test('acceptance 11: the offline pipeline check passes without hardware and sends no MIDI', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => sevenbitDev.rig.transport.devices.forEach((device) => device.unplug()));
  await app.openTab('Explore');
  await app.pressButton(/^Offline pipeline check/);
  await app.pressButton('Run check');

  await expect(app.getText('Check passed')).toBeVisible();
  await expect(app.getText('7 of 7 passed')).toBeVisible();
  await expect(app.getText('34 names read')).toBeVisible();
  await expect(app.getText('sends no MIDI and tests no hardware')).toBeVisible();
  expect(await getAcceptedBytes(app)).toHaveLength(0);
  expect(await page.evaluate(() => sevenbitDev.rig.transport.listPortsCallCount)).toBe(0);
});

test('acceptance 12: the shortcut of a send set opens Review, and nothing is sent until Confirm', async ({
  app,
}) => {
  await app.open();
  await app.importEntry('Friday bank', buildDx7Bank());
  await createSendSet(app, 'Friday', ['Friday bank'], DX7);
  const setId = new URL(app.page.url()).pathname.split('/').pop();

  await app.open(`/review?setId=${setId}&confirm=true`);

  await expect(app.getButton('Confirm and send')).toBeEnabled();
  await expect(app.getText('Replaces stored voices 1–32')).toBeVisible();
  expect(await getAcceptedBytes(app)).toHaveLength(0);
  await completeTransfer(app);
  expect(await getAcceptedBytes(app, DX7)).toEqual(buildDx7Bank());

  await app.page.reload();
  await expectReceipt(app, 'Completed');
  expect(await getAcceptedBytes(app)).toHaveLength(0);
});
