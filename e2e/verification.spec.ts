import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import { expect, test } from './support/test';
import {
  completeTransfer,
  confirmTransfer,
  expectReceipt,
  runCableTest,
  verifyByReadingBack,
} from './support/transfer';

test('read-back verifies a bank, fails on a faulty cable, and leaves the outcome unchanged', async ({
  app,
}) => {
  await app.open();
  await app.importEntry('Rack sounds', buildFourOpBank());
  await app.pressButton('Send…');
  await completeTransfer(app, 'Simulated TX81Z');

  await verifyByReadingBack(app, 'Verified: 32 patches match what was sent');

  await app.page.evaluate(() => {
    const device = sevenbitDev.rig.transport.devices.find(({ name }) => name === 'Simulated TX81Z')!;
    device.inputCable.fault = { type: 'change', byteOffset: 6 };
  });
  await verifyByReadingBack(app, '1 patch came back damaged');

  // The browser's history follows a dismissed modal asynchronously.
  await expect(app.page).toHaveURL(/\/receipt\//);
  await app.page.reload();
  await expectReceipt(app, 'Completed');
  await expect(app.getText(/^Not verified/)).toBeVisible();
  await expect(app.getText('VOICE 01')).toBeVisible();
});

test('the cable test locates a lost byte, and a slower retest that passes becomes a profile', async ({
  app,
}) => {
  await app.open('/cable-test');
  await runCableTest(app, 'Loopback cable');
  await expect(app.getText('The cable passed')).toBeVisible();
  await expect(app.getButton('Save as pacing profile')).toHaveCount(0);

  await app.page.evaluate(
    () => (sevenbitDev.rig.loopback.outputCable.fault = { type: 'drop', byteOffset: 200 }),
  );
  await app.pressButton('Test again…');
  await confirmTransfer(app);
  await expect(app.getText('The 256-byte message lost a byte at offset 200')).toBeVisible();

  await app.page.evaluate(() => (sevenbitDev.rig.loopback.outputCable.fault = null));
  await app.pressButton('Retest slower…');
  await confirmTransfer(app);
  await app.pressButton('Save as pacing profile');

  await app.pressButton('Test again…');
  await expect(app.getText('1,500 B/s · chunks of 48 B · profile pacing')).toBeVisible();
});
