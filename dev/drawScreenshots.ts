// Redraws the README's image. `npm run dev` must be running.
import { chromium } from '@playwright/test';
import { AppDriver } from '@/e2e/support/AppDriver';
import { getCaptureRows, transmitPanelDump } from '@/e2e/support/capture';
import { searchLibrary, tagEntry } from '@/e2e/support/library';
import { chooseDestination } from '@/e2e/support/transfer';
import { getChromiumLaunchOptions } from '@/scripts/chromium';
import { colors } from '@/src/theme/colors';

const SAMPLE_NAMES = ['Warm Tape Pad', 'Night Keys', 'Rubber bass', 'Pocket bass', 'Starter bank'];
const DRAWING_DELAY_MS = 3000;

async function captureScreens(app: AppDriver): Promise<Buffer[]> {
  const images: Buffer[] = [];
  async function captureScreen(): Promise<void> {
    await app.page.getByRole('banner').click();
    await app.page.waitForTimeout(DRAWING_DELAY_MS);
    images.push(await app.page.screenshot());
  }

  await app.open();
  await app.page.addStyleTag({
    content: '[data-testid=dev-panel], [data-testid=toast] { display: none !important }',
  });
  for (const name of SAMPLE_NAMES) {
    await app.openTabRoot('Explore');
    await app.pressButton(/^Samples/);
    await app.pressButton(new RegExp(`^${name}`));
    await app.pressButton('Copy to library');
  }
  await tagEntry(app, 'Starter bank', 'gig, keys');
  await app.pressButton('Add to favourites');
  await app.openTabRoot('Library');
  await searchLibrary(app, 'bass');
  await captureScreen();

  await app.openEntry('Starter bank');
  await app.pressButton(/GLASS EP/);
  await captureScreen();

  await app.pressButton('Back');
  await app.pressButton('Send…');
  await chooseDestination(app, 'Simulated DX7');
  await captureScreen();

  await app.pressButton('Close');
  await app.openTab('Monitor');
  for (const [index, name] of (['tx81z', 'refaceDx', 'dx7'] as const).entries()) {
    await transmitPanelDump(app, name);
    await getCaptureRows(app).nth(index).waitFor();
  }
  await captureScreen();
  return images;
}

async function drawScreenshots(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    baseURL: 'http://localhost:8081',
    viewport: { width: 390, height: 780 },
  });
  const images = await captureScreens(new AppDriver(page));
  const tags = images.map(
    (image) => `<img style="border-radius:16px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const sheet = await browser.newPage({ viewport: { width: 1700, height: 900 } });
  await sheet.setContent(
    `<div style="display:inline-flex;gap:16px;padding:16px;background:${colors.control}">${tags.join('')}</div>`,
  );
  await sheet.locator('div').screenshot({ path: 'docs/images/screens.png' });
  await browser.close();
}

void drawScreenshots();
