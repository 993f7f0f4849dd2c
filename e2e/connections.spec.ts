import type { Page } from '@playwright/test';
import { buildDx7Voice } from '@/dev/fixtures/dx7';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';
import { chooseDestination, completeTransfer } from './support/transfer';

function listSentChunks(page: Page) {
  return page.evaluate(() => sevenbitDev.rig.transport.sendLog.map(({ bytes }) => [...bytes]));
}

async function openAudition(app: AppDriver, clockSpeed: number) {
  await app.open('/audition', { clockSpeed });
  await expect(app.getButton('Confirm and send')).toBeDisabled();
  await app.pressButton('Choose a destination');
  await app.getDialog().getByRole('radio', { name: 'Simulated DX7' }).click();
}

test('Connections follows hot-plugging, and explains denied or missing MIDI', async ({ app, page }) => {
  await app.open('/connections');
  await expect(app.getText('Simulated DX7')).toHaveCount(2);
  await page.evaluate(() => sevenbitDev.rig.instruments.dx7.device.unplug());
  await expect(app.getText('Simulated DX7')).toHaveCount(0);
  await page.evaluate(() => sevenbitDev.rig.instruments.dx7.device.replug());
  await expect(app.getText('Simulated DX7')).toHaveCount(2);

  await page.evaluate(() => (sevenbitDev.rig.transport.accessError = 'unsupported'));
  await app.pressButton('Refresh');
  await expect(app.getText('This browser has no MIDI')).toBeVisible();
  await page.evaluate(() => (sevenbitDev.rig.transport.accessError = 'denied'));
  await app.pressButton('Refresh');
  await expect(app.getText('MIDI access was denied')).toBeVisible();

  await app.importEntry('Solo', buildDx7Voice());
  await app.openTab('Settings');
  await page.evaluate(() => (sevenbitDev.rig.transport.accessError = null));
  await app.pressButton('Try again');
  await expect(app.getText('Simulated DX7')).toHaveCount(2);
});

test('a Bluetooth device is paired after a denied scan, and disconnected', async ({ app, page }) => {
  const destinations = page.getByRole('group', { name: 'Destinations' });
  await app.open('/connections');
  await page.evaluate(() => (sevenbitDev.bluetooth.errorCode = 'denied'));
  await app.pressButton('Pair a Bluetooth device');
  await expect(app.getText('Bluetooth access was denied')).toBeVisible();

  await page.evaluate(() => (sevenbitDev.bluetooth.errorCode = null));
  await app.pressDialogButton('Try again');
  await expect(app.getText('Unnamed device')).toBeVisible();
  await app.pressDialogButton(/^Simulated Bluetooth adapter/);
  await expect(destinations).toContainText('Simulated Bluetooth adapter');

  await app.pressButton('Disconnect Simulated Bluetooth adapter');
  await expect(destinations).not.toContainText('Simulated Bluetooth adapter');
});

test('a pacing profile sets the gap and chunk size of a transfer, and outlasts its port', async ({
  app,
  page,
}) => {
  await app.open('/pacing');
  await app.pressButton(/^Simulated DX7/);
  await page.getByRole('radio', { name: 'Slow or cheap cable' }).click();
  await page.getByRole('checkbox', { name: 'Set my own gap' }).click();
  await page.getByRole('textbox', { name: 'Gap in ms' }).fill('730');
  await page.getByRole('textbox', { name: 'Bytes per chunk' }).fill('64');
  await app.pressDialogButton('Save profile');

  await app.importEntry('Solo', buildDx7Voice());
  await app.pressButton('Send…');
  await chooseDestination(app, 'Simulated DX7');
  await expect(app.getText(/gap 730 ms, profile/)).toBeVisible();
  await completeTransfer(app);
  expect((await listSentChunks(page)).map((chunk) => chunk.length)).toEqual([63, 63, 37]);
  await app.pressButton('Done');

  await page.goto('/pacing');
  await expect(app.getText('Custom · 1,500 B/s · chunks of 64 B · gap 730 ms')).toBeVisible();
  await page.evaluate(() => sevenbitDev.rig.instruments.dx7.device.unplug());
  await expect(page.getByRole('heading', { name: 'Not connected' })).toBeVisible();
  await app.pressButton(/^Simulated DX7/);
  await app.pressDialogButton('Remove profile');
  await expect(app.getButton(/^Simulated DX7/)).toHaveCount(0);
});

test('Audition sends each action only when it is confirmed', async ({ app, page }) => {
  await openAudition(app, 50);
  await page.getByRole('textbox', { name: 'MIDI channel' }).fill('16');
  expect(await listSentChunks(page)).toEqual([]);

  await app.pressButton('Confirm and send');
  await expect(app.getText('Sent C3 on channel 16 to Simulated DX7')).toBeVisible();
  await page.getByRole('radio', { name: 'Program' }).click();
  await page.getByRole('textbox', { name: 'Program number' }).fill('127');
  await app.pressButton('Confirm and send');
  await page.getByRole('radio', { name: 'All Notes Off' }).click();
  await app.pressButton('Confirm and send');

  await expect
    .poll(() => listSentChunks(page))
    .toEqual([
      [0x9f, 60, 100],
      [0x8f, 60, 64],
      [0xcf, 127],
      [0xbf, 123, 0],
    ]);
});

test('Audition releases a chord when the user leaves the app or the screen', async ({ app, page }) => {
  const listStatusBytes = async () => (await listSentChunks(page)).map(([status]) => status);
  const noteOns = [0x90, 0x90, 0x90];
  const releasedChord = [...noteOns, 0x80, 0x80, 0x80];
  await openAudition(app, 50);
  await page.getByRole('radio', { name: 'Chord' }).click();
  // Without timers, as in a suspended app, only leaving can release the notes.
  await page.evaluate(() => void (sevenbitDev.services.clock.setTimer = () => () => {}));

  await app.pressButton('Confirm and send');
  await expect.poll(listStatusBytes).toEqual(noteOns);
  await app.setBackground(true);
  await expect.poll(listStatusBytes).toEqual(releasedChord);
  await app.setBackground(false);

  await app.pressButton('Confirm and send');
  await expect.poll(listStatusBytes).toEqual([...releasedChord, ...noteOns]);
  await app.openTab('Library');
  await expect.poll(listStatusBytes).toEqual([...releasedChord, ...releasedChord]);
});
