import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/chromium';
import {
  buildServeCommand,
  buildServerEnvironment,
  PREPARE_COMMAND,
  TEST_PORT,
} from './dev/scripts/server';

const apiUrl = `http://127.0.0.1:${TEST_PORT}`;
const previewUrl = `http://127.0.0.1:${TEST_PORT + 1}`;

export default defineConfig({
  outputDir: '.build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'cluster/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `${PREPARE_COMMAND} --reset && ${buildServeCommand('127.0.0.1', TEST_PORT)}`,
      env: buildServerEnvironment(apiUrl, 'e2e'),
      url: `${apiUrl}/health/live`,
      timeout: 180_000,
    },
    {
      command: `sirv .build/preview --host 127.0.0.1 --port ${TEST_PORT + 1} --quiet`,
      url: previewUrl,
    },
  ],
});
