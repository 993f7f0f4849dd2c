import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Searches the open voice picker for a query with one match, and returns its checkbox. */
export async function searchVoicePicker(app: AppDriver, query: string): Promise<Locator> {
  await app.getDialog().getByRole('searchbox').fill(query);
  return app.getDialog().getByRole('checkbox', { name: query });
}

/** Saves the draft under a name, and returns the exported bytes of the new entry. */
export async function saveBank(app: AppDriver, name: string): Promise<Uint8Array> {
  await app.pressButton('Save bank');
  await app.getDialog().getByRole('textbox').fill(name);
  await app.pressDialogButton('Save');
  await expect(app.getTitle()).toHaveText(name);
  return (await app.captureDownload(() => app.chooseMenuItem('Share as .syx'))).bytes;
}
