import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import type { AppDriver } from './support/AppDriver';
import { getCaptureRows, reviewInstrumentBackup, setCableFault, transmitPanelDump } from './support/capture';
import { expect, test } from './support/test';
import {
  chooseDestination,
  completeTransfer,
  confirmTransfer,
  expectReceipt,
  runCableTest,
  verifyByReadingBack,
} from './support/transfer';

const PROPHET = "Simulated Prophet '08";
const DROPPED_BYTE = { type: 'drop', byteOffset: 30 } as const;
const TRANSFER_TIMEOUT = { timeout: 100_000 };

/** Builds Prophet '08 program dumps whose 439 payload bytes are all 20. */
function buildBlankPrograms(programCount: number) {
  const buildProgram = (_: unknown, slot: number) => [
    0xf0,
    0x01,
    0x23,
    0x02,
    slot >> 7,
    slot & 0x7f,
    ...Array(439).fill(0x20),
    0xf7,
  ];
  return Uint8Array.from(Array.from({ length: programCount }, buildProgram).flat());
}

function readProphetPrograms({ page }: AppDriver) {
  return page.evaluate(() => sevenbitDev.rig.instruments.prophet08.programs.map((payload) => payload.join()));
}

test("backs up a Prophet '08, overwrites it, restores it and verifies it by reading back", async ({
  app,
}) => {
  test.slow();
  await app.open('/monitor');
  const originalPrograms = await readProphetPrograms(app);
  await reviewInstrumentBackup(app, "Prophet '08");
  await confirmTransfer(app);
  await expect(app.getText('Backup complete')).toBeVisible(TRANSFER_TIMEOUT);
  await expect(app.getText('256 programs')).toBeVisible();
  const backupName = await app.getText(/^Prophet '08 backup, /).innerText();

  await app.importEntry('Blank programs', buildBlankPrograms(256));
  await app.pressButton('Send…');
  await completeTransfer(app, PROPHET);
  expect(new Set(await readProphetPrograms(app)).size).toBe(1);
  await app.pressButton('Done');

  await app.openEntry(backupName);
  await app.pressButton('Send…');
  await completeTransfer(app);
  expect(await readProphetPrograms(app)).toEqual(originalPrograms);
  await verifyByReadingBack(app, /^Verified: .*256/);
});

test('read-back and the cable test both fail on a faulty cable', async ({ app }) => {
  await app.open();
  await setCableFault(app, PROPHET, 'outputCable', DROPPED_BYTE);
  await app.importEntry('Blank programs', buildBlankPrograms(4));
  await app.pressButton('Send…');
  await completeTransfer(app, PROPHET);
  await verifyByReadingBack(app, /^Not verified/);
  await expectReceipt(app, 'Completed');

  await app.open('/cable-test');
  await setCableFault(app, 'Loopback cable', 'outputCable', DROPPED_BYTE);
  await runCableTest(app, 'Loopback cable');
  await expect(app.getText('The cable failed')).toBeVisible();
  await expect(app.getText(/offset 30\b/).first()).toBeVisible();
});

test('a backup lists its missing slots and requests them again after a restart', async ({ app, page }) => {
  await app.open('/monitor');
  // A voice is read twice and has five messages that are long enough for the fault: the 200th is in voice 20.
  await setCableFault(app, 'Simulated reface DX', 'inputCable', { ...DROPPED_BYTE, messageInterval: 200 });
  await reviewInstrumentBackup(app, 'reface DX');
  await expect(app.getText(/unsaved edit/)).toBeVisible();
  await confirmTransfer(app);
  await expect(app.getText('Backup incomplete')).toBeVisible(TRANSFER_TIMEOUT);
  await expect(app.getText('Voice 20')).toBeVisible();

  await app.open('/instrument-backup?instrumentId=yamaha-reface-dx');
  await app.pressButton('Finish it');
  await app.pressButton('Request what is missing…');
  await confirmTransfer(app);
  await expect(app.getText('Backup complete')).toBeVisible();
  await app.openTabRoot('Library');
  await expect(page.getByTestId('entry-row')).toHaveText([/reface DX backup.*32 voices/]);
});

test('the overwrite warning leads to a backup and back to the transfer', async ({ app }) => {
  await app.open();
  await app.importEntry('Rack sounds', buildFourOpBank());
  await app.pressButton('Send…');
  await chooseDestination(app, 'Simulated TX81Z');
  await app.pressButton('Back up first');
  await app.getButton('TX81Z').first().click();
  await app.pressButton('Back up…');
  await confirmTransfer(app);
  await app.pressButton('Back to the transfer');
  await expect(app.getText('Rack sounds')).toBeVisible();
  await expect(app.getButton('Confirm and send')).toBeEnabled();
});

test('a backup from the instrument’s panel also leads back to the transfer, once', async ({ app }) => {
  await app.open();
  await app.importEntry('Keys', buildDx7Bank());
  await app.pressButton('Send…');
  await chooseDestination(app, 'Simulated DX7');
  await app.pressButton('Back up first');
  await app.pressButton('Open the Monitor');
  await transmitPanelDump(app, 'dx7');
  await app.pressButton('Save as entry');
  await app.pressDialogButton('Save');
  await app.pressButton('Back to the transfer');
  await expect(app.getText('To Simulated DX7')).toBeVisible();
  await expect(app.getButton('Confirm and send')).toBeEnabled();
  await app.pressButton('Close');
  await expect(app.getTitle()).toHaveText('Monitor');
  await expect(app.getButton('Back to the transfer')).toBeHidden();
});

test('the Monitor shows progress, groups a dump, inspects a partial message and saves an entry', async ({
  app,
  page,
}) => {
  await app.open('/monitor', { clockSpeed: 1 });
  await expect(page.getByRole('checkbox', { name: 'Simulated DX7' })).toBeChecked();
  const trickleTimer = await page.evaluate(() => {
    const { device, bankDump } = sevenbitDev.rig.instruments.dx7;
    device.inject(bankDump.subarray(0, 3000));
    return window.setInterval(() => device.inject([0]), 100);
  });
  await expect(app.getText(/^Receiving 3,\d+ of 4,104 bytes$/)).toBeVisible();
  await page.evaluate((timer) => clearInterval(timer), trickleTimer);
  await app.getText(/^Partial: timed out at 3,\d+ of 4,104 bytes$/).click();
  await page.getByRole('radio', { name: 'Inspector' }).click();
  await expect(app.getText('Partial: F7 is missing')).toBeVisible();
  await app.pressButton('Back');

  await transmitPanelDump(app, 'refaceDx');
  await expect(app.getText('Simulated reface DX · 241 B · F7')).toBeVisible();
  await expect(getCaptureRows(app)).toHaveCount(2);
  await app.pressButton(/^Show the messages of/);
  await expect(page.getByTestId('capture-message-row')).toHaveCount(7);

  await app.pressButton('Save as entry');
  await app.getDialog().getByLabel('Name').fill('Night Keys');
  await app.pressDialogButton('Save');
  await app.openEntry('Night Keys');
  const savedMessages = await page.evaluate(async () => {
    const { workspace } = sevenbitDev;
    const messages = await workspace.loadMessages(workspace.store.getState().entries[0].id);
    return messages.map(({ source, termination }) => `${source} ${termination}`);
  });
  expect(savedMessages).toEqual(Array(7).fill('Simulated reface DX f7'));
});

test('captures survive other tabs and the background, and reloading or clearing asks first', async ({
  app,
  page,
}) => {
  await app.open();
  expect(await page.evaluate(() => sevenbitDev.rig.transport.listPortsCallCount)).toBe(0);
  await app.openTab('Monitor');
  await page.getByRole('checkbox', { name: 'Simulated TX81Z' }).uncheck();
  await app.openTab('Library');
  await page.evaluate(() => sevenbitDev.rig.instruments.tx81z.device.inject([0xf0, 0x7d, 0xf7]));
  await transmitPanelDump(app, 'dx7');
  await app.openTab('Monitor');
  await expect(getCaptureRows(app)).toHaveText([/Simulated DX7 · 4,104\sB\s·\sF7/]);

  await app.setBackground(true);
  expect(await page.evaluate(() => sevenbitDev.rig.transport.openPortIds.size)).toBe(0);
  await app.setBackground(false);
  await expect(app.getText('Listening stopped in the background')).toBeVisible();

  const pendingDialog = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const dialog = await pendingDialog;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();

  await app.pressButton('Clear');
  await app.pressDialogButton('Cancel');
  await expect(getCaptureRows(app)).toHaveCount(1);
  await app.pressButton('Clear');
  await app.pressDialogButton('Clear');
  await expect(app.getText('Nothing captured yet')).toBeVisible();
});

test('a request shows its bytes, explains a missing reply, and puts the reply in the Monitor', async ({
  app,
  page,
}) => {
  async function openPreset() {
    await app.pressButton('Request');
    await page.getByRole('searchbox').fill('tx81z');
    await app.pressButton('TX81Z');
    await page.getByRole('radio', { name: /voice bank|32 voices/i }).click();
  }
  await app.open('/monitor');
  await openPreset();
  await app.pressButton(/^Increase/);
  await expect(app.getText('F0 43 21 04 F7')).toBeVisible();
  await expect(app.getText('suggested')).toBeVisible();
  await app.pressButton('Send…');
  await confirmTransfer(app);
  await expect(app.getText('No reply from Simulated TX81Z')).toBeVisible();

  await page.evaluate(() => (sevenbitDev.rig.instruments.tx81z.channel = 2));
  await openPreset();
  await app.pressButton('Send…');
  await confirmTransfer(app);
  await expect(getCaptureRows(app)).toHaveText([/Simulated TX81Z · 4,104\sB\s·\sF7/]);
  await expect(app.getText('No reply from')).toHaveCount(0);

  await app.open('/request/yamaha-dx7');
  await expect(app.getText(/MIDI TRANSMIT/)).toBeVisible();
  await expect(app.getButton('Send…')).toHaveCount(0);
});
