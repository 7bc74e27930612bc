import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  OUTBOX_DIRECTORY,
} from './support/addresses';
import { SERVER_SETTINGS } from './support/serverSettings';

export default defineConfig({
  outputDir: 'test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // After a reload, the browser may still hold the previous page's lock on the SQLite file.
  retries: process.env.CI ? 1 : 0,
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
    // These tests change the content, so they run one at a time, after the others.
    { name: 'admin', testDir: 'admin', dependencies: ['tests'], workers: 1 },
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
      // Starts after the API, which drops and creates the database.
      command: 'poetry run python -m dev worker',
      cwd: '../../server',
      env: { DATABASE_URL, OUTBOX_DIRECTORY, ADMIN_URL: `${API_URL}/admin`, ...SERVER_SETTINGS },
    },
    {
      command: `serve ../dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
      url: APP_URL,
    },
  ],
});
