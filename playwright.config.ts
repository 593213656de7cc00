import {defineConfig} from '@playwright/test';
import {chromiumOptions, PHONE_SIZE} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/flows',
  testMatch: '*.flow.ts',
  globalSetup: './test/flows/support/buildOnce.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: PHONE_SIZE,
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
});
