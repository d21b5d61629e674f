import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { createLaunchOptions } from './e2e/support/chromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

// E2E_PREVIEW_DIRECTORY names an existing export to serve instead of exporting again.
const existingExportDirectory = process.env.E2E_PREVIEW_DIRECTORY;
const previewCommand = existingExportDirectory
  ? `sirv "${existingExportDirectory}"`
  : 'expo export --platform web dev/preview && sirv dev/preview/dist';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: createLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
    permissions: ['microphone'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'Preview',
      command: `${previewCommand} --quiet`,
      cwd: __dirname,
      env: { PORT: PREVIEW_PORT, HOST: 'localhost', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
    },
    {
      name: 'Server',
      command: 'node --import tsx dev/e2eServer.ts',
      cwd: path.join(__dirname, 'backend'),
      env: { PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: 180_000,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
  ],
});
