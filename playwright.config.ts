import { availableParallelism } from 'node:os';
import { defineConfig, type FullConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';
import { WEB_EXPORTS } from './scripts/runExpo';

const DEV_PORT = 8191;
const PRODUCTION_PORT = 8192;
const PRODUCTION_SPECS = /production\.spec\.ts/;

// With E2E_BASE_URL, tests run against a server that is already running, such as `npm run dev`.
const externalUrl = process.env.E2E_BASE_URL;

const createWebServer = (
  buildCommand: string,
  outputDirectory: string,
  port: number,
): NonNullable<FullConfig['webServer']> => ({
  command: `${buildCommand} && npx serve ${outputDirectory} --single --no-clipboard --listen tcp://127.0.0.1:${port}`,
  env: { NO_UPDATE_CHECK: '1' },
  port,
  timeout: 900_000,
});

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'dev',
      testIgnore: PRODUCTION_SPECS,
      use: { baseURL: externalUrl ?? `http://127.0.0.1:${DEV_PORT}` },
    },
    {
      name: 'production',
      testMatch: PRODUCTION_SPECS,
      use: { baseURL: externalUrl ?? `http://127.0.0.1:${PRODUCTION_PORT}` },
    },
  ],
  webServer: externalUrl
    ? undefined
    : [
        createWebServer('npm run build:web -- --dev', WEB_EXPORTS.dev.outputDirectory, DEV_PORT),
        createWebServer('npm run build:web', WEB_EXPORTS.production.outputDirectory, PRODUCTION_PORT),
      ],
});
