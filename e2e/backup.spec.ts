import type { Page } from '@playwright/test';
import { setBackupVersion } from '@/dev/fixtures/backupVersion';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import type { AppDriver } from './support/AppDriver';
import { exportBackup, importBackup, openBackupScreen } from './support/backup';
import { expect, test } from './support/test';

const FRIDAY_BANK = buildDx7Bank({ names: ['WARM PAD'], seed: 1 });
const SUNDAY_BANK = buildDx7Bank({ names: ['GLASS EP'], seed: 2 });

async function expectLibraryEntries(app: AppDriver, names: string[]) {
  await app.openTabRoot('Library');
  await expect(app.page.getByTestId('entry-row').filter({ visible: true })).toHaveCount(names.length);
  for (const name of names) await expect(app.getEntryRow(name)).toBeVisible();
}

function readStorage(page: Page) {
  return page.evaluate(async () => {
    const { storage } = sevenbitDev.services;
    return storage.getMany(await storage.getAllKeys());
  });
}

test('Replace returns to the backup, and the previous workspace comes back after a reload', async ({
  app,
  page,
}) => {
  await app.open();
  await app.importEntry('Friday bank', FRIDAY_BANK);
  await app.openTabRoot('Settings');
  await expect(app.getText('Never')).toBeVisible();
  await expect(app.getText(/^\d[\d,]{4,} B$/)).toBeVisible();
  const backup = await exportBackup(app);
  await expect(app.getText(/^\d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
  await app.importEntry('Sunday bank', SUNDAY_BANK);

  await importBackup(app, backup);
  await expect(app.getText('Checksum OK')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Entries: 1' })).toBeVisible();
  await expect(app.getText(/not encrypted.*does not authenticate/)).toBeVisible();
  await app.pressButton('Replace…');
  await app.pressDialogButton('Replace');
  await expect(app.getText('Restored 1 entry.')).toBeVisible();
  await expectLibraryEntries(app, ['Friday bank']);

  await page.reload();
  await openBackupScreen(app);
  await app.pressButton(/^Restore previous workspace/);
  await app.pressDialogButton('Restore');
  await expectLibraryEntries(app, ['Friday bank', 'Sunday bank']);
  await app.openEntry('Sunday bank');
  await expect(app.getText('GLASS EP').first()).toBeVisible();
});

test('Merge adds the entries of a backup and keeps the others', async ({ app, page }) => {
  await app.open();
  await app.importEntry('Friday bank', FRIDAY_BANK);
  const backup = await exportBackup(app);
  await page.evaluate(async () => {
    await sevenbitDev.workspace.deleteEntries([...sevenbitDev.workspace.store.getState().entriesById.keys()]);
  });
  await app.importEntry('Sunday bank', SUNDAY_BANK);

  await importBackup(app, { name: 'bank.syx', bytes: FRIDAY_BANK });
  await expect(app.getText('This file is not a Sevenbit backup')).toBeVisible();
  const newerText = setBackupVersion(Buffer.from(backup.bytes).toString(), 2);
  await importBackup(app, { name: backup.name, bytes: Buffer.from(newerText) });
  await expect(app.getText('This backup needs a newer Sevenbit')).toBeVisible();

  await importBackup(app, backup);
  await app.pressButton('Merge');
  await expect(app.getText('1 entry added')).toBeVisible();
  await expectLibraryEntries(app, ['Friday bank', 'Sunday bank']);
});

test('a failed write keeps the entry, exports it, and stores it on Retry', async ({ app, page }) => {
  await app.open();
  const workingPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return put;
  });
  await app.importEntry('Friday bank', FRIDAY_BANK);
  await expect(app.getText('Your latest changes are not saved')).toBeVisible();

  const backup = await app.captureDownload(() => app.pressButton('Export'));
  const { messages } = JSON.parse(Buffer.from(backup.bytes).toString());
  expect(messages[0].bytes).toBe(Buffer.from(FRIDAY_BANK).toString('base64'));

  // The export saves its date. That write must fail first, or it would store the entry before Retry does.
  await page.waitForFunction(() => {
    const { preferences, isSaving } = sevenbitDev.workspace.store.getState();
    return preferences.lastBackupAt !== null && !isSaving;
  });
  await workingPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await app.pressButton('Retry');
  await expect(app.getText('Your latest changes are not saved')).toHaveCount(0);
  await page.reload();
  await expectLibraryEntries(app, ['Friday bank']);
});

test('a second tab opens the library only after the first has closed', async ({ app, page, context }) => {
  await app.open();
  await app.importEntry('Friday bank', FRIDAY_BANK);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Sevenbit is open in another tab')).toBeVisible();

  await page.close();
  await expect(async () => {
    const retryButton = secondTab.getByRole('button', { name: 'Retry' });
    if (await retryButton.isVisible()) await retryButton.click();
    await expect(secondTab.getByText('Friday bank').first()).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('damaged storage is copied to a recovery file, and its sounds come back', async ({ app, page }) => {
  await app.open();
  await app.importEntry('Friday bank', FRIDAY_BANK);
  await app.openTabRoot('Library');
  const shardKey = Object.keys(await readStorage(page)).find((key) => key.startsWith('entries/'))!;
  await page.evaluate((key) => sevenbitDev.services.storage.setMany({ [key]: '[["damaged' }), shardKey);

  await page.reload();
  await expect(app.getText('Part of your library was damaged')).toBeVisible();
  await expectLibraryEntries(app, ['Recovered DX7 WARM PAD']);
  await app.openTabRoot('Settings');
  const recoveryFile = await app.captureDownload(() => app.pressButton(/^Share .*entries/));
  expect(Buffer.from(recoveryFile.bytes).toString()).toBe('[["damaged');
});

test('storage written by a newer version is refused, and no key changes', async ({ app, page }) => {
  await app.open();
  await app.importEntry('Friday bank', FRIDAY_BANK);
  await page.evaluate(() => sevenbitDev.services.storage.setMany({ manifest: '{"version":2}' }));
  const expectedValues = await readStorage(page);

  await page.reload();
  await app.pressButton('Retry');
  await expect(app.getText('This library needs a newer Sevenbit')).toBeVisible();
  expect(await readStorage(page)).toEqual(expectedValues);
});
