import { execFileSync } from 'node:child_process';

/** Keeps the Expo CLI from using the network. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI. Its output goes to stderr, so that the caller's stdout stays machine-readable. */
export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

export const WEB_EXPORTS = {
  production: { projectDirectory: '.', outputDirectory: 'dist/web' },
  dev: { projectDirectory: 'dev', outputDirectory: 'dev/dist/web' },
};

export function exportWebApp(entry: keyof typeof WEB_EXPORTS): void {
  // --output-dir is relative to the project directory, which must be the last argument.
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web', WEB_EXPORTS[entry].projectDirectory]);
}
