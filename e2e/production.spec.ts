import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { installWebMidiStub } from '@/dev/installWebMidiStub';
import { expect, test } from './support/test';
import { chooseDestination, completeTransfer } from './support/transfer';

test('the production build sends a bank through Web MIDI', async ({ app, page }) => {
  const bank = buildDx7Bank();
  await page.addInitScript(installWebMidiStub, { deviceNames: ['USB MIDI'] });
  await app.open();
  await app.importEntry('Factory', bank);
  expect(await page.evaluate(() => [typeof sevenbitDev, webMidiStub.accessRequestCount])).toEqual([
    'undefined',
    0,
  ]);

  await app.pressButton('Send…');
  await chooseDestination(app, 'USB MIDI');
  expect(await page.evaluate(() => webMidiStub.sentMessages)).toEqual([]);
  await completeTransfer(app);
  expect(await page.evaluate(() => webMidiStub.sentMessages)).toEqual([
    { deviceName: 'USB MIDI', bytes: [...bank] },
  ]);
});
