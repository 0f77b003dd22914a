import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import getPort from 'get-port';
import { ApiClient } from './api-client';
import { createTestStorage, type TestStorage } from './test-storage';

const SERVER_ROOT = join(import.meta.dirname, '../..');

/** The real server in a process of its own, bundled once so that it starts again quickly. */
export async function prepareServerProcess(): Promise<ServerProcess> {
  // Under node_modules, from where the bundle finds its dependencies.
  const cache = join(SERVER_ROOT, 'node_modules/.cache');
  await mkdir(cache, { recursive: true });
  const folder = await mkdtemp(join(cache, 'server-'));
  await build({
    entryPoints: [join(SERVER_ROOT, 'src/main.ts')],
    outfile: join(folder, 'main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3'],
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url), __dirname = import.meta.dirname;",
    },
  });
  return new ServerProcess(await getPort({ host: '127.0.0.1' }), await createTestStorage(), folder);
}

class ServerProcess extends ApiClient {
  private child?: ChildProcess;

  constructor(
    private readonly port: number,
    private readonly storage: TestStorage,
    private readonly folder: string,
  ) {
    super(`http://127.0.0.1:${port}`, storage.env.DATA_DIR);
  }

  /** Settles when the server has printed its first line, which says that it is ready. */
  start(): Promise<void> {
    const child = spawn(process.execPath, [join(this.folder, 'main.mjs')], {
      env: {
        ...this.storage.env,
        PORT: String(this.port),
        RATE_LIMITS: 'off',
        LOG_LEVEL: 'silent',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    return new Promise((resolve, reject) => {
      child.stdout.on('data', () => resolve());
      child.once('exit', () => reject(new Error('The server did not start')));
    });
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  async close(): Promise<void> {
    await this.kill();
    await this.storage.remove();
    await rm(this.folder, { recursive: true });
  }
}
