import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { lock } from 'proper-lockfile';
import { glob } from 'tinyglobby';
import { fromRoot, ROOT } from '../support/paths';
import { withProgress } from '../support/run';
import { TARGETS, type Target } from './targets';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages', 'scripts/build'];
const NOT_INPUTS = ['node_modules', 'dist', 'dist.*', 'test', 'android', 'ios'];

/** Kept inside the output, so that the two can never disagree. */
const STAMP = '.inputs-hash';

/** Builds each target whose inputs differ from those of its last build. */
export async function buildStale(targets: readonly Target[] = TARGETS): Promise<void> {
  for (const target of targets) {
    const release = await waitForTurn(target);
    try {
      await buildIfStale(target);
    } finally {
      await release();
    }
  }
}

async function waitForTurn({ name }: Target): Promise<() => Promise<void>> {
  const path = fromRoot('.cache/locks', name);
  await mkdir(dirname(path), { recursive: true });
  return lock(path, {
    realpath: false,
    stale: 30_000,
    retries: { retries: 1800, factor: 1, minTimeout: 500 },
  });
}

async function buildIfStale(target: Target): Promise<void> {
  const output = fromRoot(target.workspace, target.output);
  const hash = await hashInputs(target);
  const stamp = join(output, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === hash) return;

  // Building aside leaves the last good output in service during a build, and after a failed one.
  const next = `${output}.next`;
  await remove(next);
  await withProgress(`Building the ${target.name}`, () => target.build(next));
  await writeFile(join(next, STAMP), hash);
  await remove(output);
  await rename(next, output);
}

async function hashInputs({ workspace }: Target): Promise<string> {
  const ignore = NOT_INPUTS.map((folder) => `{apps,packages}/*/${folder}/**`);
  const files = await glob([workspace, ...SHARED_INPUTS], { cwd: ROOT, ignore });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(`${file}\0`).update(await readFile(fromRoot(file)));
  return hash.digest('hex');
}

function remove(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}
