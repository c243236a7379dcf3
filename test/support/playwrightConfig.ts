import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getRuntimeDirectory } from '../../dev/stack/paths';
import { getChromiumLaunchOptions } from './chromium';

export const playwrightConfig = defineConfig({
  globalSetup: path.join(__dirname, 'playwrightSetup.ts'),
  outputDir: getRuntimeDirectory('playwright'),
  // The functions emulator serves one project, and each test empties it.
  workers: 1,
  reporter: 'list',
  // The reporter lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
