import {defineConfig} from '@playwright/test';

import {findChromium} from './support/findChromium';
import {BACKEND_PORT, PREVIEW_PORT, PREVIEW_URL} from './support/servers';

const executablePath = findChromium();
if (executablePath === undefined) {
  console.error(
    'Chromium was not found: add it to PATH, or set CHROMIUM_PATH to its executable.',
  );
  process.exit(1);
}

export default defineConfig({
  // Playwright empties this directory, so concurrent runs need one each.
  outputDir: `../test-results/${PREVIEW_PORT}`,
  reporter: 'list',
  workers: 2,
  // No test measures time, so the timeouts only bound a failure.
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {executablePath, args: ['--disable-background-networking']},
  },
  projects: [
    // Journeys share one backend, and expiring the spectator codes affects them all.
    {name: 'journeys', testDir: 'journeys', workers: 1},
    {name: 'screenshots', testDir: 'screenshots', use: {deviceScaleFactor: 2}},
  ],
  webServer: {
    command: 'npm run dev -- --bundled',
    cwd: '..',
    env: {
      PREVIEW_PORT: String(PREVIEW_PORT),
      BACKEND_PORT: String(BACKEND_PORT),
      // The backend runs in memory, so no data or rate limit counter outlasts a run.
      DATABASE_URL: '',
    },
    url: `${PREVIEW_URL}/phone.html`,
    timeout: 180_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 5000},
  },
});
