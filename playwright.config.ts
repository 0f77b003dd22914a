import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/support/browser';

// Workers load this file again, and inherit the name that the first process chose.
process.env.E2E_RUN ??= `run-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  projects: [
    { name: 'browser', testIgnore: 'full/**' },
    { name: 'services', testMatch: 'full/*.spec.ts' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only end a test that hangs; speed is measured by the benchmarks.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
