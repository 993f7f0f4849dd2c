import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Completes the open snapshot sheet. */
export async function saveSnapshot(app: AppDriver, name: string) {
  await app.page.getByLabel('Snapshot name').fill(name);
  await app.pressDialogButton('Save snapshot');
  await expect(app.getText(`Snapshot “${name}” saved.`)).toBeVisible({ timeout: 60_000 });
}

/** Opens the Snapshots screen and ticks the snapshots with these names. */
export async function selectSnapshots(app: AppDriver, names: string[]) {
  await app.openTabRoot('Library');
  await app.chooseMenuItem('Snapshots');
  for (const name of names) await app.page.getByRole('checkbox', { name }).click();
}
