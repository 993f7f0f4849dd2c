import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

export function readText(path: string): string {
  return readFileSync(resolve(PROJECT_ROOT, path), 'utf8');
}

/** Returns the paths, relative to the project root, of the files under directory that end with extension. */
export function listFiles(directory: string, extension: string): string[] {
  const paths = readdirSync(join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path));
  if (paths.length === 0) throw new Error(`${directory} has no ${extension} file`);
  return paths;
}

/** Runs a script of an installed package and returns its standard output. */
export function runPackageScript(scriptPath: string, scriptArguments: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...scriptArguments], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Compares two lists as sets. */
export function assertSameMembers(
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): void {
  const missing = expected.filter((member) => !actual.includes(member));
  const unexpected = actual.filter((member) => !expected.includes(member));
  if (missing.length + unexpected.length > 0) {
    throw new Error(`${subject}: missing [${missing.join(', ')}], unexpected [${unexpected.join(', ')}]`);
  }
}
