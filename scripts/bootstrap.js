// Runs scripts/commands/<name>.ts. Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);

function packagesIn(lockfile) {
  const file = new URL(lockfile, root);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional }]) => path.includes('node_modules/') && !optional)
    .every(([path, { version }]) => path in installed && installed[path].version === version);
}

if (!isInstalled()) {
  console.log('Installing dependencies. The first time takes a few minutes.');
  const install = 'npm install --no-save --include=dev --no-audit --no-fund --loglevel=error';
  const { status } = spawnSync(install, { cwd: root, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

const [command] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
register();
try {
  await import(`./commands/${command}.ts`);
} catch (error) {
  console.error(`\n${error.message}`);
  process.exitCode = 1;
}
