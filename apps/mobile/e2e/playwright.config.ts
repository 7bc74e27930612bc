import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, DATABASE_URL } from './support/addresses';
import { SERVER_SETTINGS } from './support/serverSettings';

export default defineConfig({
  outputDir: 'test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 300_000, use: { locale: 'tr-TR' } },
  ],
  webServer: [
    {
      command: `poetry run python -m dev serve --reset --port ${API_PORT}`,
      cwd: '../../server',
      env: { DATABASE_URL, ...SERVER_SETTINGS },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `serve ../dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
      url: APP_URL,
    },
  ],
});
