import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.SIMULATOR_PORT ?? 8082);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(`PATH must contain one of ${CHROMIUM_NAMES.join(', ')}, or CHROMIUM_PATH must be set`);
}

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Three workers keep two cores busy while a test waits for a signal in real time.
  workers: 3,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--autoplay-policy=no-user-gesture-required',
        // Each phone would otherwise optimise SQLite's WebAssembly again, for a few queries.
        '--js-flags=--liftoff-only',
      ],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      use: { viewport: { width: 1440, height: 900 } },
    },
    {
      name: 'accessibility',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      use: { viewport: { width: 390, height: 844 } },
    },
    { name: 'layout', testDir: 'test/layout', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run -s serve:simulator -- --port ${PORT}`,
    cwd: __dirname,
    port: PORT,
    timeout: 600_000,
  },
});
