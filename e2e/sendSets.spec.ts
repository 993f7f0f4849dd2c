import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import type { AppDriver } from './support/AppDriver';
import { startDrag } from './support/drag';
import { configureSetItem, createSendSet, getSetItems, openSetItem, submitSetName } from './support/sendSets';
import { expect, test } from './support/test';
import { completeTransfer } from './support/transfer';

const BYTES_BY_NAME = { Pianos: buildDx7Bank(), Basses: buildFourOpBank(), Solo: buildDx7Voice() };

async function openWithEntries(app: AppDriver) {
  await app.open();
  await app.importFiles(
    Object.entries(BYTES_BY_NAME).map(([name, bytes]) => ({ name: `${name}.syx`, bytes })),
  );
  await expect(app.getText('3 entries added')).toBeVisible();
}

async function expectOrder(app: AppDriver, expectedNames: string[]) {
  await expect(getSetItems(app)).toHaveText(
    expectedNames.map((name, index) => new RegExp(`^${index + 1}${name}`)),
  );
}

test('one confirmation sends a set to two instruments, with a channel and a program change', async ({
  app,
  page,
}) => {
  await openWithEntries(app);
  await createSendSet(app, 'Friday', ['Pianos', 'Basses'], 'Simulated DX7');
  await configureSetItem(app, 'Basses', { destinationName: 'Simulated TX81Z', deviceChannel: 2, program: 5 });
  await expect(app.getText('Simulated TX81Z · channel 2 · then program 5')).toBeVisible();

  await app.pressButton('Review');
  await completeTransfer(app);

  const wireBytes = await page.evaluate(() =>
    Object.fromEntries(
      sevenbitDev.rig.transport.devices
        .filter((device) => device.wireChunks.length > 0)
        .map((device) => [device.name, [...device.getWireBytes()]]),
    ),
  );
  expect(wireBytes).toEqual({
    'Simulated DX7': [...BYTES_BY_NAME.Pianos],
    'Simulated TX81Z': [...buildFourOpBank({ channel: 2 }), 0xc1, 5],
  });
});

test('items are reordered by dragging and by buttons, and a removal can be undone', async ({ app, page }) => {
  await openWithEntries(app);
  await createSendSet(app, 'Friday', ['Pianos', 'Basses', 'Solo'], 'Simulated DX7');

  const handles = page.getByTestId('drag-handle');
  await startDrag(page);
  const lastHandle = (await handles.last().boundingBox())!;
  await page.mouse.move(lastHandle.x + lastHandle.width / 2, lastHandle.y + lastHandle.height, { steps: 10 });
  await expect.poll(async () => (await handles.last().boundingBox())!.y).toBeLessThan(lastHandle.y - 20);
  await page.mouse.up();
  await expectOrder(app, ['Basses', 'Solo', 'Pianos']);

  await openSetItem(app, 'Solo');
  await app.getButton('Move up').press('Enter');
  await expect(app.getButton('Move up')).toBeDisabled();
  await app.pressDialogButton('Done');
  await expectOrder(app, ['Solo', 'Basses', 'Pianos']);

  await openSetItem(app, 'Basses');
  await app.pressDialogButton('Remove');
  await expectOrder(app, ['Solo', 'Pianos']);
  await app.pressButton('Undo');
  await expectOrder(app, ['Solo', 'Basses', 'Pianos']);
});

test('a set is filled from an entry and from a selection, then renamed, duplicated and deleted', async ({
  app,
  page,
}) => {
  await openWithEntries(app);
  await app.openEntry('Solo');
  await app.pressButton('Add to set');
  await submitSetName(app, 'Friday');
  await expect(app.getText('Added 1 entry to “Friday”')).toBeVisible();

  await app.openTabRoot('Library');
  await app.pressButton('Select');
  await app.getEntryRow('Basses').click();
  await app.getEntryRow('Pianos').click();
  await app.pressButton('Add to set');
  await app.pressDialogButton(/^Friday/);
  await expect(app.getText('Added 2 entries to “Friday”')).toBeVisible();
  await app.pressButton('Open set');
  await expectOrder(app, ['Solo', 'Basses', 'Pianos']);

  await app.chooseMenuItem('Rename');
  await submitSetName(app, 'Saturday');
  await app.chooseMenuItem('Duplicate');
  await expect(app.getTitle()).toHaveText('Copy of Saturday');
  await page.reload();
  await expectOrder(app, ['Solo', 'Basses', 'Pianos']);

  const deletedSetUrl = page.url();
  await app.chooseMenuItem('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getTitle()).toHaveText('Send');
  await expect(app.getText(/Saturday/)).toHaveText(['Saturday']);

  await page.goto(deletedSetUrl);
  await expect(app.getText('This send set isn’t here')).toBeVisible();
});

test('the editor follows an unplugged destination and a deleted entry', async ({ app, page }) => {
  await openWithEntries(app);
  await createSendSet(app, 'Friday', ['Pianos'], 'Simulated DX7');

  await page.evaluate(() => sevenbitDev.rig.instruments.dx7.device.unplug());
  await expect(getSetItems(app)).toContainText('Simulated DX7 is not connected');
  await page.evaluate(() => sevenbitDev.rig.instruments.dx7.device.replug());
  await expect(getSetItems(app)).toContainText('Default destination');

  await openSetItem(app, 'Pianos');
  await app.pressDialogButton('Open the entry');
  await expect(app.getTitle()).toHaveText('Pianos');
  await app.chooseMenuItem('Delete');
  await app.pressDialogButton('Delete');
  await app.openTab('Send');
  await expectOrder(app, ['Deleted entry']);
  await app.pressButton('Review');
  await expect(app.getText('Sending is blocked')).toBeVisible();
});

test('a copied link opens Review from a cold start, and no parameter makes it send', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openWithEntries(app);
  await createSendSet(app, 'Friday', ['Solo'], 'Simulated DX7');
  await app.chooseMenuItem('Copy shortcut link');
  await expect(app.getText('Link copied')).toBeVisible();

  await page.goto(`${await page.evaluate(() => navigator.clipboard.readText())}&confirm=true&send=1`);

  await expect(app.getButton('Confirm and send')).toBeEnabled();
  await expect(app.getText('Solo')).toBeVisible();
  expect(await page.evaluate(() => sevenbitDev.rig.transport.sendLog.length)).toBe(0);
});
