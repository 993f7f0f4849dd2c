import { createHash } from 'node:crypto';

import { joinMessages, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildReceipt } from '@/dev/fixtures/workspace';

import type { AppDriver } from './support/AppDriver';
import { configureSetItem, createSendSet } from './support/sendSets';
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
const TX81Z = 'Simulated TX81Z';

async function setTx81zConnected(app: AppDriver, isConnected: boolean) {
  await app.page.evaluate((value) => {
    const device = sevenbitDev.rig.transport.devices.find(({ name }) => name === 'Simulated TX81Z')!;
    if (value) device.replug();
    else device.unplug();
  }, isConnected);
}

test('acceptance 6: a set item whose destination is disconnected blocks Review, and nothing is sent', async ({
  app,
}) => {
  await app.open();
  await app.importEntry('Friday bank', buildDx7Bank());
  await app.importEntry('Rubber bass', joinMessages(buildFourOpVoice()));
  await createSendSet(app, 'Friday', ['Friday bank', 'Rubber bass'], DX7);
  await configureSetItem(app, 'Rubber bass', { destinationName: TX81Z, deviceChannel: 2 });
  await setTx81zConnected(app, false);

  await app.pressButton('Review');

  await expect(app.page.getByRole('alert').filter({ hasText: 'Sending is blocked' })).toContainText(
    `${TX81Z} is not connected`,
  );
  await expect(app.getButton('Confirm and send')).toBeDisabled();
  expect(await getAcceptedBytes(app)).toHaveLength(0);

  await setTx81zConnected(app, true);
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
  await expect(app.getText(createHash('sha256').update(buildDx7Voice()).digest('hex'))).toBeVisible();
  await expect(app.getText('operating system’s result only')).toBeVisible();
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
