import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export function getSetItems(app: AppDriver): Locator {
  return app.page.getByTestId('set-item').filter({ visible: true });
}

export async function submitSetName(app: AppDriver, name: string) {
  await app.getDialog().getByRole('textbox', { name: 'Name' }).fill(name);
  await app.pressDialogButton(/^(Create|Rename)$/);
}

/** Creates a set of existing entries from the Send tab, and stays in its editor. */
export async function createSendSet(
  app: AppDriver,
  name: string,
  entryNames: string[],
  destinationName: string,
) {
  await app.openTabRoot('Send');
  await app.pressButton('New send set');
  await submitSetName(app, name);
  await app.pressButton('Choose a destination');
  await app.getDialog().getByRole('radio', { name: destinationName }).click();
  await app.pressButton('Add entries');
  for (const entryName of entryNames) {
    await app.getDialog().getByRole('searchbox').fill(entryName);
    await app.getDialog().getByRole('checkbox', { name: entryName }).click();
  }
  await app.pressDialogButton(/^Add \d+ entr/);
  await expect(getSetItems(app)).toHaveCount(entryNames.length);
}

export async function openSetItem(app: AppDriver, entryName: string) {
  await getSetItems(app).getByRole('button', { name: entryName }).click();
}

interface ItemOptions {
  destinationName?: string;
  deviceChannel?: number;
  program?: number;
}

export async function configureSetItem(app: AppDriver, entryName: string, options: ItemOptions) {
  const dialog = app.getDialog();
  await openSetItem(app, entryName);
  if (options.destinationName) {
    await app.pressDialogButton(/^Default destination/);
    await dialog.getByRole('radio', { name: options.destinationName }).click();
  }
  if (options.deviceChannel !== undefined) {
    await dialog.getByRole('checkbox', { name: 'Set the device channel' }).click();
    await dialog.getByRole('textbox', { name: 'Device channel' }).fill(String(options.deviceChannel));
  }
  if (options.program !== undefined) {
    await dialog.getByRole('checkbox', { name: 'Follow with a program change' }).click();
    await dialog.getByRole('textbox', { name: 'Program number' }).fill(String(options.program));
  }
  await app.pressDialogButton('Done');
}
