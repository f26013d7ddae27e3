import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const BUILD_TIMEOUT_MS = 600_000;

/** Runs a command-line tool of the installed `expo` package offline, and returns its output. */
export function runExpo(tool: 'cli' | 'autolinking', args: string[], cwd = process.cwd()) {
  return execFileSync(process.execPath, [path.resolve('node_modules/expo/bin', tool), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
    },
  });
}

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'trailstamp-'));
}

export function removeDirectory(directory: string) {
  rmSync(directory, { recursive: true, force: true });
}
