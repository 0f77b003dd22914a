import { defineConfig } from 'vitest/config';

const WORKSPACES = ['packages/protocol', 'packages/sync', 'apps/server', 'apps/bubble'];

export default defineConfig({
  test: {
    projects: WORKSPACES.map((root) => ({
      root,
      test: {
        name: root.replace(/.*\//, ''),
        include: ['test/**/*.test.{ts,tsx}'],
        // These only end a test that hangs; speed is measured by the benchmarks.
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 15_000 } },
      },
    })),
  },
});
