import { expect } from '@playwright/test';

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
