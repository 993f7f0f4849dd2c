import { expect } from '@playwright/test';
import type { AppDriver, TestFile } from './AppDriver';

export async function openBackupScreen(app: AppDriver) {
  await app.openTabRoot('Settings');
  await app.pressButton(/^Backup/);
  await expect(app.getTitle()).toHaveText('Backup');
}

export async function exportBackup(app: AppDriver): Promise<TestFile> {
  await openBackupScreen(app);
  return app.captureDownload(() => app.pressButton('Export backup'));
}

export async function importBackup(app: AppDriver, file: TestFile) {
  await openBackupScreen(app);
  await app.chooseFiles([file], () => app.pressButton(/^Import a backup/));
}
