import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { DevOptions } from '@/dev/DevHandle';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

type Name = string | RegExp;

/** Operates the app through its screens. Every locator ignores screens that are mounted but hidden. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async open(path = '/', options: DevOptions = { clockSpeed: 50 }) {
    await this.page.addInitScript((value) => (globalThis.sevenbitDevOptions = value), options);
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.page.locator('#root, [role=dialog]').getByText(text).filter({ visible: true });
  }

  getTitle(): Locator {
    return this.page.getByRole('heading', { level: 1 });
  }

  /** Returns the topmost sheet or confirmation. */
  getDialog(): Locator {
    return this.page.getByRole('dialog').last();
  }

  async pressButton(name: Name) {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: Name) {
    await this.getDialog().getByRole('button', { name, exact: true }).click();
  }

  /** Chooses the item of a header menu whose text contains label. */
  async chooseMenuItem(label: string, menuLabel = 'More') {
    await this.pressButton(menuLabel);
    await this.getDialog().getByRole('button', { name: label }).click();
  }

  async openTab(name: 'Library' | 'Monitor' | 'Send' | 'Explore' | 'Settings') {
    const link = this.page.getByRole('navigation').getByRole('link', { name });
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
  }

  /** Opens the first screen of a tab: pressing the current tab returns to it. */
  async openTabRoot(name: Parameters<AppDriver['openTab']>[0]) {
    await this.openTab(name);
    await this.openTab(name);
    await expect(this.getTitle()).toHaveText(name);
  }

  /** Answers the file picker that openPicker opens. A string is the path of a file on disk. */
  async chooseFiles(files: TestFile[] | string[], openPicker: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    if (files.every((file) => typeof file === 'string')) return chooser.setFiles(files);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Starts an import from the Library, and stays on the screen that follows. */
  async importFiles(files: TestFile[] | string[]) {
    await this.openTabRoot('Library');
    await this.chooseFiles(files, () => this.chooseMenuItem('Import files', 'Add'));
  }

  /** Imports one file as the entry with this name, and opens that entry. */
  async importEntry(name: string, bytes: Uint8Array) {
    await this.importFiles([{ name: `${name}.syx`, bytes }]);
    await this.page.waitForURL(/\/(entry|import)/);
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    await this.openEntry(name);
  }

  getEntryRow(name: string): Locator {
    return this.page
      .getByTestId('entry-row')
      .filter({ has: this.page.getByText(name, { exact: true }), visible: true });
  }

  async openEntry(name: string) {
    await this.openTabRoot('Library');
    await this.getEntryRow(name).first().getByText(name, { exact: true }).first().click();
    await expect(this.getButton('Send…')).toBeVisible();
  }

  async captureDownload(startDownload: () => Promise<void>): Promise<TestFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startDownload()]);
    return {
      name: download.suggestedFilename(),
      bytes: new Uint8Array(await readFile(await download.path())),
    };
  }

  async setBackground(isBackground: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isBackground ? 'hidden' : 'visible',
    );
  }
}
