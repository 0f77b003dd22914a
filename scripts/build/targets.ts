import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { fromRoot } from '../support/paths';
import { runQuietly } from '../support/run';

export interface Target {
  name: string;
  /** The workspace that is built. A change in it, outside its tests, makes the output stale. */
  workspace: string;
  /** Relative to the workspace. */
  output: string;
  build: (outputFolder: string) => Promise<unknown>;
}

const SERVER_ENTRY_POINTS = ['./src/main.ts', './src/**/*.worker.ts'];

const server: Target = {
  name: 'server',
  workspace: 'apps/server',
  output: 'dist',
  build: (outdir) =>
    build({
      absWorkingDir: fromRoot('apps/server'),
      entryPoints: SERVER_ENTRY_POINTS,
      entryNames: '[name]',
      outdir,
      // Or a library behind `import()` would be loaded at start-up.
      splitting: true,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      sourcemap: true,
      logLevel: 'silent',
      // These are installed with the package. Whatever else is imported goes into the bundle.
      external: Object.keys(manifest.dependencies),
    }),
};

const bubble: Target = {
  name: 'bubble',
  workspace: 'apps/bubble',
  output: 'dist',
  build: (folder) => runQuietly`npm run build --workspace @live-chat/bubble -- ${folder}`,
};

const website: Target = {
  name: 'website',
  workspace: 'apps/mobile',
  output: 'dist/web',
  build: (folder) =>
    runQuietly({ cwd: fromRoot('apps/mobile') })`expo export --platform web --output-dir ${folder}`,
};

export const TARGETS: readonly Target[] = [server, bubble, website];
