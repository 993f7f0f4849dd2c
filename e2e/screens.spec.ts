import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { getCaptureRows, reviewInstrumentBackup, transmitPanelDump } from './support/capture';
import { expect, test } from './support/test';
import { confirmTransfer } from './support/transfer';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 1024, height: 768 },
  { width: 1440, height: 900 },
  { width: 390, height: 844 },
];
const SHARD_COUNT = 6;
/** These show data that exists only in memory. The last one is a route on phones only. */
const ROUTES_WITHOUT_LINK = ['/capture/[id]', '/instrument-backup-result', '/sheet'];

/** Lists the text that extends beyond the window or beyond an ancestor that clips it. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isOverflowing = (element: Element) => {
      const { left, right, width } = element.getBoundingClientRect();
      if (width === 0) return false;
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(ancestor);
        if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
        const bounds = ancestor.getBoundingClientRect();
        if (overflowX === 'hidden' && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
      }
      return false;
    };
    const elements = [...document.querySelectorAll('[dir=auto], input, textarea, canvas')];
    return elements.filter(isOverflowing).map((element) => element.textContent || element.tagName);
  });
}

async function checkScreen({ page }: AppDriver, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect.poll(() => findHorizontalOverflow(page), `${name} at ${viewport.width}`).toEqual([]);
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[data-testid=dev-panel]')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(findings, name).toEqual([]);
  await expect(page).toHaveTitle(/.+ · Sevenbit$/);
}

let problems: string[];

test.beforeEach(async ({ page, baseURL }) => {
  test.slow();
  problems = [];
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`${page.url()}: ${message.text()}`);
  });
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Request to ${url}`);
  });
});

test.afterEach(() => expect(problems).toEqual([]));

async function prepareVisits(app: AppDriver) {
  await app.open();
  return app.page.evaluate(() => sevenbitDev.prepareRouteVisits(sevenbitDev.workspace));
}

test('the visits cover every route file', async ({ app }) => {
  const visitedPaths = (await prepareVisits(app)).map(({ url }) => url.split('?')[0]);
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => /^[^_+]+\.tsx$/.test(path))
    .map((path) => `/${path}`.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, ''));
  const isVisited = (route: string) =>
    visitedPaths.some((path) => new RegExp(`^${route.replace(/\[\w+]/, '[^/]+')}$`).test(path));
  expect(routes.filter((route) => !isVisited(route)).sort()).toEqual(ROUTES_WITHOUT_LINK);
});

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
  test(`routes load from a link, fit, are accessible and can be left (${shardIndex + 1} of ${SHARD_COUNT})`, async ({
    app,
    page,
  }) => {
    const visits = (await prepareVisits(app)).filter((_, index) => index % SHARD_COUNT === shardIndex);
    for (const { url, expectedText } of visits) {
      await page.goto(url);
      await expect(app.getText(expectedText).first(), url).toBeVisible();
      await checkScreen(app, url);

      const exitButton = page.getByRole('banner').getByRole('button', { name: /^(Back|Close)$/ });
      if (await exitButton.isVisible()) await exitButton.click();
      await expect(app.getTitle(), url).toHaveText(/^(Library|Monitor|Send|Explore|Settings)$/);
    }
  });
}

test('a capture and an instrument backup fit and are accessible', async ({ app }) => {
  await app.open('/monitor');
  await transmitPanelDump(app, 'dx7');
  await expect(getCaptureRows(app)).toHaveCount(1);
  await checkScreen(app, 'Monitor with a capture');
  await getCaptureRows(app).getByRole('button').first().click();
  await app.page.waitForURL(/\/capture\//);
  await checkScreen(app, '/capture/[id]');

  await app.pressButton('Back');
  await app.pressButton('Request');
  await reviewInstrumentBackup(app, 'reface DX');
  await checkScreen(app, 'Review of a backup');
  await confirmTransfer(app);
  await app.page.waitForURL(/instrument-backup-result/);
  await checkScreen(app, '/instrument-backup-result');
});

test('a sheet is accessible, and works by keyboard', async ({ app, page }) => {
  await app.open();
  await app.getButton('More').press('Enter');
  await checkScreen(app, 'Menu sheet');
  await page.keyboard.press('Escape');
  await expect(app.getButton('More')).toBeFocused();
});

test('a double click in a sheet does not reach the tab bar below it', async ({ app }) => {
  await app.open();
  await app.pressButton('More');
  await app.getButton('Snapshots').dblclick();
  await expect(app.getTitle()).toHaveText('Snapshots');
});
