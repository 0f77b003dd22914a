import { defineConfig } from '@playwright/test';
import base from '../../../playwright.config';
import { fromRoot } from '../../../scripts/support/paths';

/** A Swift toolchain takes gigabytes, so `npm run test:swift` stands apart from the other suites. */
export default defineConfig({
  expect: base.expect,
  reporter: base.reporter,
  outputDir: fromRoot('test-results/swift'),
  testMatch: 'swift.spec.ts',
});
