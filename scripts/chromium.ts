import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Selects the browser named by CHROMIUM_PATH, or the first Chromium on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH to the executable`,
    );
  }
  return { executablePath, args: ['--disable-quic'] };
}
