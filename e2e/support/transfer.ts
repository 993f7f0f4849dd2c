import { expect } from '@playwright/test';
import { joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import type { AppDriver } from './AppDriver';

/** In Review, chooses the port of the first card whose destination is missing or, without one, of the first card. */
export async function chooseDestination(app: AppDriver, portLabel: string) {
  const missingDestination = app.getButton(/^(Choose a destination|Change destination: .*)$/);
  await expect(missingDestination.or(app.getButton('Change')).first()).toBeVisible();
  await ((await missingDestination.count()) > 0 ? missingDestination : app.getButton('Change'))
    .first()
    .click();
  await app.getDialog().getByRole('radio', { name: portLabel }).click();
  await expect(app.page.getByRole('heading', { name: `To ${portLabel}` }).first()).toBeVisible();
}

export async function confirmTransfer(app: AppDriver) {
  await app.pressButton('Confirm and send');
}

/** Waits for the receipt, which Review shows until Done is pressed. */
export async function expectReceipt(app: AppDriver, outcome: 'Completed' | 'Cancelled' | 'Failed') {
  await expect(app.getTitle()).toHaveText('Receipt', { timeout: 60_000 });
  await expect(app.page.getByRole('main').getByText(outcome, { exact: true })).toBeVisible();
}

/** Takes an open Review through to its receipt. */
export async function completeTransfer(app: AppDriver, portLabel?: string) {
  if (portLabel) await chooseDestination(app, portLabel);
  await confirmTransfer(app);
  await expectReceipt(app, 'Completed');
}

/** Starts on a receipt and ends on the same receipt in the Send tab. */
export async function verifyByReadingBack(app: AppDriver, expectedVerdict: string | RegExp) {
  await app.pressButton(/^(Verify by reading back|Read back again…)$/);
  await confirmTransfer(app);
  await expect(app.getText(expectedVerdict)).toBeVisible({ timeout: 60_000 });
}

/** Starts and ends on the cable test screen. */
export async function runCableTest(app: AppDriver, portLabel: string) {
  await app.pressButton('Choose a destination');
  await app.getDialog().getByRole('radio', { name: portLabel }).click();
  await app.pressButton('Start test…');
  await confirmTransfer(app);
  await expect(app.getButton('Test again…')).toBeVisible({ timeout: 60_000 });
}

/** Returns the bytes that the simulated operating system accepted for one device, or for all. */
export async function getAcceptedBytes(app: AppDriver, deviceName?: string): Promise<Uint8Array> {
  const bytes = await app.page.evaluate((name) => {
    const { sendLog, devices } = sevenbitDev.rig.transport;
    const portId = devices.find((device) => device.name === name)?.destinationId;
    return sendLog.filter((send) => !name || send.portId === portId).flatMap((send) => [...send.bytes]);
  }, deviceName);
  return Uint8Array.from(bytes);
}

/** Opens the app in real time and starts a transfer of over a minute. Resolves to its messages after the first byte. */
export async function startLongTransfer(app: AppDriver): Promise<Uint8Array[]> {
  const banks = Array.from({ length: 40 }, (_, seed) => buildDx7Bank({ seed }));
  await app.open('/', { clockSpeed: 1 });
  await app.importEntry('Many banks', joinMessages(banks));
  await app.pressButton('Send…');
  await chooseDestination(app, 'Simulated DX7');
  await confirmTransfer(app);
  await app.page.waitForFunction(() => sevenbitDev.rig.transport.sendLog.length > 0);
  return banks;
}

export async function setDeviceConnected(app: AppDriver, deviceName: string, isConnected: boolean) {
  await app.page.evaluate(
    (values) => {
      const device = sevenbitDev.rig.transport.devices.find(({ name }) => name === values.deviceName)!;
      if (values.isConnected) device.replug();
      else device.unplug();
    },
    { deviceName, isConnected },
  );
}
