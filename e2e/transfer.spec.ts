import { parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { expect, test } from './support/test';
import {
  chooseDestination,
  completeTransfer,
  confirmTransfer,
  expectReceipt,
  getAcceptedBytes,
  startLongTransfer,
} from './support/transfer';

const DX7 = 'Simulated DX7';

test('a patch is tried in two taps, with the remembered destination and options', async ({ app }) => {
  await app.open();
  await app.importEntry('Bank', buildDx7Bank({ voiceSeeds: { 1: 77 } }));
  await app.pressButton('Send…');
  await chooseDestination(app, DX7);
  await app.pressButton('Device channel 1');
  await app.getDialog().getByRole('radio', { name: 'Channel 2', exact: true }).click();
  await expect(app.getText('channel 1 → 2')).toBeVisible();
  await completeTransfer(app);
  await app.pressButton('Done');

  await app.getText('VOICE 02').click();
  await app.pressButton('Try on instrument…');
  await completeTransfer(app);
  expect((await getAcceptedBytes(app, DX7)).slice(4104)).toEqual(
    buildDx7Voice({ name: 'VOICE 02', seed: 77, channel: 2 }),
  );

  await app.pressButton('Done');
  await app.pressButton('Try on instrument…');
  await app.page.getByRole('checkbox', { name: 'For volca fm' }).check();
  await completeTransfer(app);
  const volcaVoice = (await getAcceptedBytes(app, DX7)).slice(-163);
  expect([volcaVoice.slice(0, 3), volcaVoice.slice(-2)]).toEqual([parseHex('F0 43 00'), parseHex('3F F7')]);
});

test('leaving Review or the app cancels the transfer, and returning resumes nothing', async ({ app }) => {
  await startLongTransfer(app);

  await app.page.goBack();
  await expect(app.getText(/^Transfer cancelled/)).toBeVisible();
  const { length } = await getAcceptedBytes(app);
  await app.page.goForward();
  await expect(app.getButton('Confirm and send')).toBeEnabled();
  expect(await getAcceptedBytes(app)).toHaveLength(length);

  await confirmTransfer(app);
  await expect(app.getTitle()).toHaveText('Sending');
  await app.setBackground(true);
  await app.setBackground(false);
  await expectReceipt(app, 'Cancelled');
});

test('a reload during a transfer leaves a receipt and sends nothing', async ({ app }) => {
  await startLongTransfer(app);

  await app.page.reload();

  await expect(app.getButton('Confirm and send')).toBeEnabled({ timeout: 60_000 });
  await app.pressButton('Back up first');
  await expect(app.page).toHaveURL(/\/instrument-backup/);
  await app.openTabRoot('Send');
  await app.pressButton(/^Receipts/);
  await app.pressButton(/^Many banks.*(Cancelled|Failed)/);
  await expect(app.getButton('Review the rest')).toBeVisible();
  expect(await getAcceptedBytes(app)).toHaveLength(0);
});
