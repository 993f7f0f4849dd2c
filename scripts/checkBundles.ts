// Exports the production entry for every platform, and asserts that no file under dev/ is in a bundle.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/bundles';

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArgs]);

for (const platform of ['web', 'ios', 'android']) {
  const sources = listBundledSources(platform);
  // This proves that sources are relative to the project root, which the next assertion relies on.
  assert(
    sources.includes('/src/registerApp.tsx'),
    `The ${platform} source maps do not list /src/registerApp.tsx`,
  );
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.equal(devSources.length, 0, `The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
