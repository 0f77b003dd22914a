import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { fromRoot } from '../../scripts/support/paths';

/** Redraws the pictures in docs/images from the running product. */
export default defineConfig({
  timeout: base.timeout,
  expect: base.expect,
  reporter: base.reporter,
  use: base.use,
  outputDir: fromRoot('test-results/screenshots'),
  testMatch: '*.shot.ts',
});
