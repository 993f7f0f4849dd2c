import { expect, type Page } from '@playwright/test';

/** Presses the first drag handle of a sortable list, and resolves once its cell follows the mouse. */
export async function startDrag(page: Page) {
  const handles = page.getByTestId('drag-handle');
  const dimmedCell = handles.last().locator('xpath=ancestor::*[contains(@style, "opacity: 0.5")]');
  // The list ignores a press until it has measured its cells, and dims the other cells during a drag.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    await page.mouse.down();
    await dimmedCell.waitFor({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}
