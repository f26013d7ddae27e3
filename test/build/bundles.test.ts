import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD_TIMEOUT_MS, createTemporaryDirectory, removeDirectory, runExpo } from './expoCli';

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm, and the source maps do not need it.
  runExpo('cli', ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
}, BUILD_TIMEOUT_MS);

afterAll(() => removeDirectory(outputDirectory));

function listProjectSources(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  return sources.filter((source) => !source.includes('node_modules'));
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the app and the clock module', () => {
    expect(listProjectSources(platform)).toEqual(
      expect.arrayContaining(['/App.tsx', '/modules/device-clock/index.ts']),
    );
  });

  test('holds no development, test or organizer code', () => {
    const isExcluded = (source) => /\/(dev|test|__tests__|bench|organizer)\//.test(source);

    expect(listProjectSources(platform).filter(isExcluded)).toEqual([]);
  });
});
