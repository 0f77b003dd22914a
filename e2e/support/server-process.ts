import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { ApiClient } from '../../apps/server/test/support/api-client';
import { createTestStorage, type TestStorage } from '../../apps/server/test/support/test-storage';
import { BUILT_SERVER } from '../../scripts/support/paths';

/** The built server in a process of its own, with default settings and empty storage. */
export class ServerProcess extends ApiClient {
  private child?: ChildProcess;

  private constructor(
    port: number,
    private readonly storage: TestStorage,
    readonly env: Record<string, string>,
    private readonly program: string,
  ) {
    super(`http://127.0.0.1:${port}`, storage.env.DATA_DIR);
  }

  static async start(
    settings: Record<string, string> = {},
    program = BUILT_SERVER,
  ): Promise<ServerProcess> {
    const port = await getPort({ host: '127.0.0.1' });
    const storage = await createTestStorage();
    const env = { ...storage.env, ...settings, PORT: String(port) };
    const server = new ServerProcess(port, storage, env, program);
    await server.restart();
    return server;
  }

  async restart(): Promise<void> {
    await this.stop();
    const child = spawn(process.execPath, [this.program, 'start'], {
      cwd: this.dataDir,
      env: this.env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    await new Promise<void>((resolve, reject) => {
      child.once('exit', () => reject(new Error('The server ended before it was ready')));
      child.stdout.on('data', (output: Buffer) => {
        if (output.includes('is ready at')) resolve();
      });
    });
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  async close(): Promise<void> {
    await this.stop();
    await this.storage.remove();
  }
}
