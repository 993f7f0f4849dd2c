import { joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice, buildDx7VoiceData } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { expectEntryNames } from './support/library';
import { expect, test } from './support/test';
import { chooseDestination, completeTransfer, getAcceptedBytes } from './support/transfer';

const BANK = buildDx7Bank({ names: ['WARM PAD', 'GLASS EP', 'TINE 84'] });
const ALGORITHM_OFFSET = 134;

test('draws a voice, steps through the bank and keeps a star after a reload', async ({ app, page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await app.open();
  await app.importEntry('Gig bank', BANK);
  expect(requestedUrls.filter((url) => url.includes('canvaskit'))).toEqual([]);

  await app.pressButton('01 WARM PAD');
  await expect(app.getButton('Previous patch')).toBeDisabled();
  await app.pressButton('Next patch');
  await expect(app.getTitle()).toHaveText('02 GLASS EP');
  const algorithmNumber = buildDx7VoiceData({ seed: 1 })[ALGORITHM_OFFSET] + 1;
  await expect(
    page.getByRole('img', { name: `Algorithm ${algorithmNumber}.` }).locator('canvas'),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /Operator 1.*Operator 6/ }).locator('canvas')).toBeVisible();

  await app.pressButton('Add to favourites');
  await app.pressButton('Back');
  await app.pressButton('02 GLASS EP, favourite');
  await expect(app.getTitle()).toHaveText('02 GLASS EP');
  await page.reload();
  await expect(app.getButton('Remove from favourites')).toBeVisible();
});

test('describes the drawings in words until Skia can be loaded', async ({ app, page }) => {
  await page.route('**/canvaskit.wasm', (route) => route.abort());
  await app.open();
  await app.importEntry('Gig bank', BANK);
  await app.pressButton('01 WARM PAD');
  await expect(app.getText(/^Algorithm \d+\. Carrier/)).toBeVisible();
  await expect(app.getText(/Operator 6.*Envelope rates/)).toBeVisible();
  await expect(app.getButton('Try on instrument…')).toBeEnabled();

  await page.unroute('**/canvaskit.wasm');
  await app
    .getButton(/Try again$/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: /^Algorithm/ }).locator('canvas')).toBeVisible();
});

test('tries a patch on device channel 2, then the next in two taps, and creates no entry', async ({
  app,
}) => {
  await app.open();
  await app.importEntry('Gig bank', BANK);
  await app.pressButton('02 GLASS EP');
  await app.pressButton('Try on instrument…');
  await chooseDestination(app, 'Simulated DX7');
  await app.pressButton(/^Device channel/);
  await app.getDialog().getByRole('radio', { name: 'Channel 2', exact: true }).click();
  expect(await getAcceptedBytes(app)).toHaveLength(0);
  await completeTransfer(app);
  await app.pressButton('Done');

  await app.pressButton('Next patch');
  await app.pressButton('Try on instrument…');
  await completeTransfer(app);
  const sentBytes = await getAcceptedBytes(app);
  expect([...sentBytes.subarray(0, 4)]).toEqual([0xf0, 0x43, 0x01, 0x00]);
  expect(sentBytes).toEqual(
    joinMessages([
      buildDx7Voice({ name: 'GLASS EP', seed: 1, channel: 2 }),
      buildDx7Voice({ name: 'TINE 84', seed: 2, channel: 2 }),
    ]),
  );
  await app.pressButton('Done');
  await app.openTabRoot('Library');
  await expectEntryNames(app, ['Gig bank']);
});

test('exports one voice of a bank as a 163-byte file, and saves it as its own entry', async ({ app }) => {
  await app.open();
  await app.importEntry('Gig bank', BANK);
  await app.pressButton('02 GLASS EP');
  await expect(app.getText('Only copy of this sound')).toBeVisible();
  const file = await app.captureDownload(() => app.chooseMenuItem('Share as .syx'));
  expect(file.bytes).toHaveLength(163);
  expect(file).toEqual({ name: 'GLASS EP.syx', bytes: buildDx7Voice({ name: 'GLASS EP', seed: 1 }) });

  await app.chooseMenuItem('Extract voice');
  await app.pressButton(/^Same sound in 1 other entry/);
  await app.pressButton('01 GLASS EP GLASS EP');
  await expect(app.getTitle()).toHaveText('01 GLASS EP');
});

test('renames a voice into a copy, which compares with its unchanged original', async ({ app, page }) => {
  await app.open();
  await app.importEntry('Gig bank', BANK);
  await app.chooseMenuItem('Rename voice');
  await app.pressDialogButton('02 GLASS EP');
  await page.getByLabel('New name').fill('GLÄSS');
  await expect(app.getText('The instrument cannot show “Ä”.')).toBeVisible();
  await expect(app.getButton('Save copy')).toBeDisabled();
  await page.getByLabel('New name').fill('BRASS EP');
  await app.pressButton('Save copy');
  await expect(app.getButton('02 BRASS EP')).toBeVisible();

  await app.chooseMenuItem('Compare with original');
  await expect(app.getText('02 GLASS EP → BRASS EP')).toBeVisible();
  await expect(app.getText('2 changed ranges · 3 bytes')).toBeVisible();
  await app.openEntry('Gig bank');
  await expect(app.getButton('02 GLASS EP')).toBeVisible();
});

test('extracts a TX81Z voice as additional data followed by the voice', async ({ app }) => {
  await app.open();
  await app.importEntry('Rack', buildFourOpBank());
  await app.chooseMenuItem('Extract voice');
  await app.pressDialogButton('03 VOICE 03');
  await app.pressButton('Open');
  await expect(app.getButton('01 VOICE 03')).toBeVisible();
  const file = await app.captureDownload(() => app.chooseMenuItem('Share as .syx'));
  expect(file.bytes).toEqual(joinMessages(buildFourOpVoice({ name: 'VOICE 03', seed: 2 })));
});

test('offers the actions of a patch without drawings, and says why an incomplete one has none', async ({
  app,
}) => {
  const messages = [
    ...buildRefaceDxVoice({ name: 'Night Keys' }),
    ...buildRefaceDxVoice({ name: 'Cut off' }).slice(0, 3),
  ];
  await app.open();
  await app.importEntry('reface', joinMessages(messages));
  await app.pressButton('01 Night Keys');
  await expect(app.getText('Yamaha reface DX')).toBeVisible();
  await expect(app.getButton('Rename voice')).toBeEnabled();
  await app.pressButton('Next patch');
  await expect(app.getButton('Try on instrument…')).toBeDisabled();
  await expect(app.getButton(/^Rename voice This voice is incomplete/)).toBeDisabled();
});
