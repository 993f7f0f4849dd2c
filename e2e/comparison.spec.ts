import { joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { expectEntryNames, searchLibrary, tagEntry } from './support/library';
import { saveSnapshot, selectSnapshots } from './support/snapshots';
import { expect, test } from './support/test';

test('snapshots of selected messages outlive their entry, and an insertion changes nothing else', async ({
  app,
  page,
}) => {
  const voices = ['ONE', 'TWO', 'THREE', 'FOUR'].map((name, seed) => buildDx7Voice({ name, seed }));
  await app.open();
  await app.importEntry('Voices', joinMessages(voices));
  await app.chooseMenuItem('Take snapshot');
  await page.getByRole('checkbox', { name: 'Message 2' }).click();
  await saveSnapshot(app, 'Earlier');
  await app.chooseMenuItem('Take snapshot');
  await saveSnapshot(app, 'Later');
  await app.chooseMenuItem('Delete');
  await expect(app.getDialog().getByRole('heading')).toContainText('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No sounds yet')).toBeVisible();

  await selectSnapshots(app, ['Earlier', 'Later']);
  await app.pressButton('Compare');
  await expect(app.getTitle()).toHaveText('Compare');
  await page.reload();
  for (const name of ['Changed: 0', 'Added: 1', 'Removed: 0', 'Same: 3']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(app.getText('02 TWO')).toBeVisible();
  await app.pressButton('Swap before and after');
  await expect(page.getByRole('group', { name: 'Removed: 1' })).toBeVisible();

  await selectSnapshots(app, []);
  await app.chooseMenuItem('Copy to library', 'Actions for Later');
  await expect(app.getButton('04 FOUR')).toBeVisible();
});

test('shows one sound at both of its locations, with their own names', async ({ app }) => {
  const buildBank = (seed: number, slotIndex: number, name: string) =>
    buildDx7Bank({ seed, voiceSeeds: { [slotIndex]: 999 }, names: [...Array(slotIndex), name] });
  await app.open();
  await app.importEntry('File A', buildBank(1, 20, 'GLASS EP'));
  await app.importEntry('File B', buildBank(2, 15, 'E.PIANO 7'));
  await app.chooseMenuItem('Find duplicates');
  await expect(app.getText('1 sound also found in another slot or file.')).toBeVisible();

  await app.openTabRoot('Library');
  await app.chooseMenuItem('Find duplicates');
  await expect(app.getButton('21 GLASS EP File A')).toBeVisible();
  await app.pressButton('16 E.PIANO 7 File B');
  await expect(app.getTitle()).toHaveText('16 E.PIANO 7');
  await expect(app.getButton('Same sound in 1 other entry GLASS EP')).toBeVisible();
});

test('removes identical files in bulk with Undo, and keeps their tags on the chosen entry', async ({
  app,
  page,
}) => {
  const seedsByName = { Alpha: 1, Bravo: 1, Charlie: 1, Delta: 2, Echo: 2, Foxtrot: 3 };
  await app.open();
  await app.importFiles(
    Object.entries(seedsByName).map(([name, seed]) => ({
      name: `${name}.syx`,
      bytes: buildDx7Bank({ seed }),
    })),
  );
  await app.pressButton('Done');
  await tagEntry(app, 'Charlie', 'gig');
  await app.openTabRoot('Library');
  await app.chooseMenuItem('Find duplicates');
  await expect(page.getByRole('radio', { name: 'Charlie' })).toBeChecked();
  await page.getByRole('radio', { name: 'Bravo' }).click();

  async function removeCopies() {
    await app.pressButton('Remove 3 copies…');
    await app.pressDialogButton('Remove');
    await expect(app.getText('No identical files')).toBeVisible();
  }
  await removeCopies();
  await app.pressButton('Undo');
  await removeCopies();
  await app.openTabRoot('Library');
  await expect(page.getByTestId('entry-name').filter({ visible: true })).toHaveCount(3);
  await searchLibrary(app, 'gig');
  await expectEntryNames(app, ['Bravo']);
});
