import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export async function searchLibrary(app: AppDriver, query: string) {
  await app.page.getByRole('searchbox').fill(query);
}

/** Compares the listed entries from top to bottom. Recycled rows are not in document order. */
export async function expectEntryNames(app: AppDriver, expectedNames: string[]) {
  const readNames = () =>
    app.page
      .getByTestId('entry-name')
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements
          .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
          .map((element) => element.textContent),
      );
  await expect.poll(readNames).toEqual(expectedNames);
}

export async function openNotes(app: AppDriver) {
  await app.page.getByRole('radio', { name: 'Notes & tags' }).click();
}

export async function tagEntry(app: AppDriver, entryName: string, tags: string) {
  await app.openEntry(entryName);
  await openNotes(app);
  await app.page.getByRole('textbox', { name: 'Add tags' }).fill(tags);
  await app.page.keyboard.press('Enter');
}
