import { corruptChecksum, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import type { AppDriver } from './support/AppDriver';
import { expectEntryNames, openNotes, searchLibrary, tagEntry } from './support/library';
import { expect, test } from './support/test';

async function importLibrary(app: AppDriver) {
  await app.open();
  await app.importFiles([
    { name: 'Keys.syx', bytes: buildDx7Bank({ names: ['BRASS', 'E.PIANO 1'] }) },
    { name: 'Étude.syx', bytes: corruptChecksum(buildDx7Voice({ name: 'RUBBER' })) },
    { name: 'Pedal.syx', bytes: parseHex('F0 00 7F 7F 01 F7') },
  ]);
  await expect(app.getText('Pedal').first()).toBeVisible();
  await app.openTabRoot('Library');
}

test('a search result opens the matching patch', async ({ app }) => {
  await importLibrary(app);
  await searchLibrary(app, 'ETUDE');
  await expectEntryNames(app, ['Étude']);
  await searchLibrary(app, 'e.piano');
  await expect(app.getText('1 entry · 1 patch')).toBeVisible();
  await app.pressButton('02 E.PIANO 1');
  await expect(app.getTitle()).toHaveText('02 E.PIANO 1');
});

test('filters combine, and sorting reorders the list', async ({ app, page }) => {
  await importLibrary(app);
  await expectEntryNames(app, ['Pedal', 'Étude', 'Keys']);
  await app.chooseMenuItem('Sort by');
  await app.getDialog().getByRole('radio', { name: 'Name' }).click();
  await expectEntryNames(app, ['Étude', 'Keys', 'Pedal']);

  await app.pressButton('Model');
  await app.getDialog().getByRole('radio', { name: 'DX7' }).click();
  await expectEntryNames(app, ['Étude', 'Keys']);
  await page.getByRole('checkbox', { name: 'Favourite Keys' }).press('Space');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expectEntryNames(app, ['Keys']);
  await page.getByRole('checkbox', { name: 'Problems' }).click();
  await app.pressButton('Clear search and filters');
  await expectEntryNames(app, ['Étude', 'Keys', 'Pedal']);
});

test('name, notes, tags and star survive a reload', async ({ app, page }) => {
  await importLibrary(app);
  await tagEntry(app, 'Keys', 'gig, 80s');
  await page.getByRole('textbox', { name: 'Name' }).fill('Friday keys');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Second half');
  await app.pressButton('Add to favourites');
  await page.evaluate(() => sevenbitDev.workspace.retryWrite());
  await page.reload();

  await expect(app.getTitle()).toHaveText('Friday keys');
  await openNotes(app);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Second half');
  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await app.pressButton('Remove tag 80s');
  await app.pressButton('Back');
  await expect(page.getByRole('checkbox', { name: '80s' })).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'gig' }).click();
  await expectEntryNames(app, ['Friday keys']);
});

test('swiping asks first, names the affected send set, and can be undone', async ({ app, page }) => {
  await importLibrary(app);
  await page.evaluate(() => {
    const { workspace } = sevenbitDev;
    return workspace.createSendSet({
      name: 'Friday',
      items: [{ entryId: workspace.store.getState().entries[0].id }],
    });
  });
  const bounds = (await app.getEntryRow('Keys').boundingBox())!;
  await page.mouse.move(bounds.x + 260, bounds.y + 30);
  await page.mouse.down();
  await page.mouse.move(bounds.x + 60, bounds.y + 30, { steps: 12 });
  await page.mouse.up();

  await expect(app.getDialog()).toContainText('“Friday”');
  await app.pressDialogButton('Delete');
  await expectEntryNames(app, ['Pedal', 'Étude']);
  await app.pressButton('Undo');
  await expectEntryNames(app, ['Pedal', 'Étude', 'Keys']);
});

test('Select all covers the search results, and Delete keeps selected entries that a search hides', async ({
  app,
}) => {
  await importLibrary(app);
  await searchLibrary(app, 'dx7');
  await expectEntryNames(app, ['Étude', 'Keys']);
  await app.pressButton('Select');
  await app.pressButton('Select all');
  await app.chooseMenuItem('Add tags', 'Actions');
  await app.getDialog().getByRole('textbox').fill('fm');
  await app.pressDialogButton('Add tags');
  await expect(app.getEntryRow('Keys')).toContainText('fm');

  await app.pressButton('Clear search');
  await expectEntryNames(app, ['Pedal', 'Étude', 'Keys']);
  await app.pressButton('Select');
  await app.pressButton('Select all');
  await searchLibrary(app, 'yamaha');
  await expectEntryNames(app, ['Étude', 'Keys']);
  await app.chooseMenuItem('Delete', 'Actions');
  await expect(app.getDialog()).toContainText('Delete 2 entries?');
  await app.pressDialogButton('Delete');
  await app.pressButton('Clear search');
  await expectEntryNames(app, ['Pedal']);
});

test('a wide window shows the list and the entry side by side', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await importLibrary(app);
  await app.openEntry('Keys');
  await page.waitForURL(/entry=/);
  await page.reload();
  await expect(page.getByRole('region', { name: 'Keys' }).getByText('E.PIANO 1')).toBeVisible();
  await expectEntryNames(app, ['Pedal', 'Étude', 'Keys']);

  await app.importFiles([{ name: 'Bells.syx', bytes: buildDx7Bank({ names: ['CHIMES'] }) }]);
  await expect(page.getByRole('region', { name: 'Bells' }).getByText('CHIMES')).toBeVisible();
  await app.getEntryRow('Keys').getByText('Keys').click();
  await expect(page.getByRole('region', { name: 'Keys' })).toBeVisible();
});

test('the keyboard focus moves to a new screen, and back to the control that opened it', async ({
  app,
  page,
}) => {
  await importLibrary(app);
  const rowButton = app.getEntryRow('Keys').getByRole('button', { name: /^Keys/ });
  await rowButton.press('Enter');
  await expect(app.getTitle()).toBeFocused();
  await page.goBack();
  await expect(rowButton).toBeFocused();
});

test('a screen that throws keeps its Back button', async ({ app, page }) => {
  await importLibrary(app);
  await page.evaluate(() => {
    // The development build covers the page with an overlay for each reported error.
    console.error = () => undefined;
    sevenbitDev.workspace.store.setState({ snapshots: null as never });
  });
  await app.chooseMenuItem('Snapshots');
  await expect(app.getText('This screen stopped working')).toBeVisible();
  await app.pressButton('Back');
  await expectEntryNames(app, ['Pedal', 'Étude', 'Keys']);
});

test('a covered list mounts no extra rows, and keeps its scroll position and Tab order', async ({
  app,
  page,
}) => {
  const addEntries = (entryCount: number) =>
    page.evaluate(async (length) => {
      const messages = [{ bytes: Uint8Array.of(0xf0, 0x7d, 0xf7) }];
      await sevenbitDev.workspace.addEntries(
        Array.from({ length }, (_, index) => ({ name: `Take ${index}`, origin: 'import', messages })),
      );
    }, entryCount);
  await app.open();
  await addEntries(1);
  await app.openTab('Settings');
  await addEntries(1000);
  await app.openTab('Library');
  await app.getEntryRow('Take 999').hover();
  expect(await page.getByTestId('entry-row').count()).toBeLessThan(60);

  await page.mouse.wheel(0, 100 * (await app.getEntryRow('Take 999').boundingBox())!.height);
  await app.getEntryRow('Take 897').getByRole('button').click();
  await app.pressButton('Add to favourites');
  await app.pressButton('Back');
  await expect(page.getByRole('checkbox', { name: 'Favourite Take 897', checked: true })).toBeInViewport();
  expect(await page.getByTestId('entry-row').count()).toBeLessThan(60);

  for (let number = 897; number > 870; number--) {
    await page.getByRole('checkbox', { name: `Favourite Take ${number}` }).focus();
    await app.getEntryRow(`Take ${number - 1}`).waitFor();
    await page.keyboard.press('Tab');
    await expect(app.getEntryRow(`Take ${number - 1}`).getByRole('button')).toBeFocused();
  }
});
