import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildPackedFourOpVoice } from '@/dev/fixtures/fourOp';
import { saveBank, searchVoicePicker } from './support/bankBuilder';
import { startDrag } from './support/drag';
import { expect, test } from './support/test';

test('a draft keeps its picked, dragged and moved voices across a reload', async ({ app, page }) => {
  await app.open();
  await app.importEntry('Pads', buildDx7Bank({ names: ['WARM PAD', 'BASS', 'AIR PAD'] }));
  await app.importEntry('Keys', buildDx7Bank({ names: ['TINES'], seed: 1 }));
  await app.openTabRoot('Library');
  await app.chooseMenuItem('Build a bank', 'Add');
  await app.pressButton('Add voices');
  for (const query of ['warm pad', 'tines', 'air pad']) await (await searchVoicePicker(app, query)).click();
  await app.pressDialogButton('Add 3 voices');
  await expect(app.getButton('Slot 2: TINES')).toBeVisible();

  const handles = page.getByTestId('drag-handle');
  await startDrag(page);
  const target = (await handles.nth(1).boundingBox())!;
  await expect(async () => {
    await page.mouse.move(target.x, target.y + target.height / 2, { steps: 4 });
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 4 });
    expect((await app.getButton('Slot 2: TINES').boundingBox())!.x).toBeLessThan(target.x - 200);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
  await expect(app.getButton('Slot 2: WARM PAD')).toBeVisible();

  await app.pressButton('Slot 3: AIR PAD');
  await app.pressDialogButton('Move to slot');
  await app.getDialog().getByRole('radio', { name: 'Slot 5' }).click();
  await expect(app.getButton('Slot 5: AIR PAD')).toBeVisible();

  await app.openEntry('Keys');
  await app.pressButton('Open in bank builder');
  await app.pressDialogButton('Keep');
  await page.reload();
  for (const name of ['Slot 1: TINES', 'Slot 2: WARM PAD', 'Slot 3: Empty', 'Slot 5: AIR PAD']) {
    await expect(app.getButton(name)).toBeVisible();
  }
  await app.chooseMenuItem('Clear all slots');
  await expect(app.getText('0 of 32 voices')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getText('3 of 32 voices')).toBeVisible();
});

test('a 4-op bank is built from favourites and INIT VOICE', async ({ app, page }) => {
  await app.open();
  await app.importEntry('Six operators', buildDx7Bank({ names: ['', 'SOLID BASS'] }));
  await app.importEntry('Four operators', buildFourOpBank({ names: ['', 'LatelyBass'] }));
  await page.evaluate(() => {
    const { workspace } = sevenbitDev;
    const entryIds = workspace.store.getState().entries.map((entry) => entry.id);
    return workspace.updateEntries(entryIds, { favouritePatchIndexes: [1] });
  });
  await app.openTabRoot('Library');
  await app.chooseMenuItem('Build a bank', 'Add');
  await page.getByRole('radio', { name: '4-op' }).click();
  await app.pressButton('Start from favourites');
  await expect(app.getText('1 of 32 voices')).toBeVisible();
  await app.pressButton('Fill the rest with INIT VOICE');
  await expect(app.getButton('Slot 2: INIT VOICE')).toBeVisible();
  const savedBytes = await saveBank(app, 'Bass bank');

  expect([...savedBytes.subarray(0, 6)]).toEqual([0xf0, 0x43, 0x00, 0x04, 0x20, 0x00]);
  expect([...savedBytes.subarray(6, 134)]).toEqual(buildPackedFourOpVoice({ name: 'LatelyBass', seed: 1 }));
});
