import type { ChildProcess } from 'node:child_process';
import { MINUTE_MS } from '../../time';
import { startWorker } from '../../workers/start-worker';
import type { SiteIndexes } from './site-indexes';

const HEAP_MEGABYTES = 768;
const IDLE_MS = 30 * MINUTE_MS;

type Method = keyof SiteIndexes;

export interface Call {
  id: number;
  method: Method;
  args: unknown[];
}

export interface Reply {
  id: number;
  result?: unknown;
  error?: unknown;
}

interface Running {
  worker: ChildProcess;
  waiting: Map<number, (reply: Reply) => void>;
  idle: NodeJS.Timeout;
}

/** `SiteIndexes` in a process of their own, which starts when called and ends when left idle. */
export class SearchProcess {
  private running?: Running;
  private lastId = 0;

  async call<Name extends Method>(
    method: Name,
    ...args: Parameters<SiteIndexes[Name]>
  ): Promise<ReturnType<SiteIndexes[Name]>> {
    const { worker, waiting, idle } = (this.running ??= this.start());
    const id = ++this.lastId;
    idle.refresh();
    const { result, error } = await new Promise<Reply>((resolve) => {
      waiting.set(id, resolve);
      worker.send({ id, method, args } satisfies Call);
    });
    waiting.delete(id);
    if (error !== undefined) throw new Error('The search failed', { cause: error });
    return result as ReturnType<SiteIndexes[Name]>;
  }

  stop(): void {
    if (!this.running) return;
    const { worker, waiting, idle } = this.running;
    this.running = undefined;
    clearTimeout(idle);
    worker.kill();
    for (const [id, resolve] of waiting) resolve({ id, error: 'Its process ended' });
  }

  private start(): Running {
    const worker = startWorker('search', import.meta.url, HEAP_MEGABYTES);
    const waiting: Running['waiting'] = new Map();
    const stop = (): void => {
      if (this.running?.worker === worker) this.stop();
    };
    worker.on('message', (reply: Reply) => waiting.get(reply.id)?.(reply));
    worker.on('exit', stop).on('error', stop);
    return { worker, waiting, idle: setTimeout(stop, IDLE_MS) };
  }
}
