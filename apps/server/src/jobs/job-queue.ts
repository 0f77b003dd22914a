import type { Db, Tx } from '../db/database';
import type { JobRow } from '../db/tables/jobs';
import { afterCommit } from '../db/transaction';
import type { Log } from '../log';
import { HOUR_MS, isoAfter, SECOND_MS, type Clock } from '../time';
import { claimJobs, deleteJob, insertJob, nextRunAfter, rescheduleJob } from './job-table';

const MAX_RUNNING = 64;
const LEASE_MS = 15 * SECOND_MS;
/** Finds the jobs of other nodes, and those whose lease ran out. */
const POLL_MS = SECOND_MS;
/** With the backoff below, a job is retried for about a day. */
const MAX_ATTEMPTS = 36;

const backoffMs = (attempts: number): number => Math.min(SECOND_MS * 2 ** (attempts - 1), HOUR_MS);

/** A job may run more than once, so a handler must be harmless to repeat. */
type Handler<Payload> = (payload: Payload, run: { signal: AbortSignal }) => Promise<void>;

interface JobOptions {
  /**
   * Jobs with one key run one at a time, and at most one of them waits:
   * a second replaces its payload and keeps its time.
   */
  dedupeKey?: string;
  delayMs?: number;
}

/** Stores a job in the caller's transaction, so that it exists exactly if its cause does. */
export type Enqueue<Payload> = (tx: Tx, payload: Payload, options?: JobOptions) => Promise<void>;

export class JobQueue {
  private readonly handlers = new Map<string, Handler<string>>();
  private readonly running = new Set<Promise<void>>();
  private readonly stopping = new AbortController();
  private loop?: Promise<void>;
  private endSleep?: () => void;
  private isWoken = false;

  constructor(
    private readonly db: Db,
    private readonly log: Log,
    private readonly now: Clock,
  ) {}

  /** Names a kind of job. A handler that throws is retried; its signal aborts at shutdown. */
  define<Payload>(kind: string, handler: Handler<Payload>): Enqueue<Payload> {
    this.handlers.set(kind, (json, run) => handler(JSON.parse(json) as Payload, run));
    return async (tx, payload, { dedupeKey, delayMs = 0 } = {}) => {
      await insertJob(tx, {
        kind,
        payload: JSON.stringify(payload),
        dedupeKey: dedupeKey === undefined ? null : `${kind}:${dedupeKey}`,
        runAt: isoAfter(this.now(), delayMs),
      });
      afterCommit(tx, this.wake);
    };
  }

  start(): void {
    this.loop = this.work();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    this.wake();
    await this.loop;
    await Promise.all(this.running);
  }

  private readonly wake = (): void => {
    this.isWoken = true;
    this.endSleep?.();
  };

  private readonly reportTableFault = (err: unknown): void => {
    this.log.error({ err }, 'The job table could not be reached');
  };

  private async work(): Promise<void> {
    while (!this.stopping.signal.aborted) {
      this.isWoken = false;
      const untilNextMs = await this.startDueJobs().catch(this.reportTableFault);
      await this.sleep(Math.min(untilNextMs ?? POLL_MS, POLL_MS));
    }
  }

  /** Always yields to the event loop, which SQLite's instant answers would otherwise starve. */
  private sleep(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      this.endSleep = () => {
        this.endSleep = undefined;
        clearTimeout(timer);
        setImmediate(resolve);
      };
      if (this.isWoken) this.endSleep();
    });
  }

  /** Returns the time until the next job is due, if there is one. */
  private async startDueJobs(): Promise<number | undefined> {
    const now = this.now().toISOString();
    const jobs = await claimJobs(this.db, {
      kinds: [...this.handlers.keys()],
      limit: MAX_RUNNING - this.running.size,
      now,
      leaseEnd: isoAfter(now, LEASE_MS),
    });
    for (const job of jobs) {
      const run = this.run(job)
        .catch(this.reportTableFault)
        .finally(() => {
          this.running.delete(run);
          this.wake();
        });
      this.running.add(run);
    }
    const next = await nextRunAfter(this.db, now);
    return next === undefined ? undefined : Math.max(0, Date.parse(next) - this.now().getTime());
  }

  private async run(job: JobRow): Promise<void> {
    const { kind, attempts } = job;
    try {
      await this.runUnderLease(job);
    } catch (err) {
      if (this.stopping.signal.aborted) return this.postpone(job, 0);
      if (attempts < MAX_ATTEMPTS) {
        this.log.warn({ err, kind, attempts }, 'A job failed and will be retried');
        return this.postpone(job, backoffMs(attempts));
      }
      this.log.error({ err, kind, attempts }, 'A job failed and was given up');
    }
    await deleteJob(this.db, job);
  }

  private async runUnderLease(job: JobRow): Promise<void> {
    const renew = (): void => void this.postpone(job, LEASE_MS).catch(this.reportTableFault);
    const renewal = setInterval(renew, LEASE_MS / 3);
    try {
      await this.handlers.get(job.kind)?.(job.payload, { signal: this.stopping.signal });
    } finally {
      clearInterval(renewal);
    }
  }

  private postpone(job: JobRow, ms: number): Promise<void> {
    return rescheduleJob(this.db, job, isoAfter(this.now(), ms));
  }
}
