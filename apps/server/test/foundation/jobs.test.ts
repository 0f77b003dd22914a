import { once } from 'node:events';
import Fastify from 'fastify';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase, type Db } from '../../src/db/database';
import { transact } from '../../src/db/transaction';
import { JobQueue } from '../../src/jobs/job-queue';
import { claimJobs } from '../../src/jobs/job-table';
import { readSettings } from '../../src/settings';
import { HOUR_MS, isoAfter, MINUTE_MS, SECOND_MS } from '../../src/time';
import { createTestStorage, type TestStorage } from '../support/test-storage';

const { log } = Fastify();
let storage: TestStorage;
let db: Db;
let queues: JobQueue[];
let now: Date;

beforeEach(async () => {
  storage = await createTestStorage();
  db = await openDatabase(readSettings(storage.env), log);
  queues = [];
  now = new Date('2030-01-01T00:00:00Z');
});
afterEach(async () => {
  await Promise.all(queues.map((queue) => queue.stop()));
  await db.destroy();
  await storage.remove();
});

const advance = (ms: number) => void (now = new Date(isoAfter(now, ms)));
const rows = () => db.selectFrom('jobs').selectAll().orderBy('runAt').execute();

function worker(work: (payload: number, run: { signal: AbortSignal }) => unknown = () => {}) {
  const queue = new JobQueue(db, log, () => now);
  queues.push(queue);
  const handler = vi.fn(
    async (payload: number, run: { signal: AbortSignal }) => void (await work(payload, run)),
  );
  const enqueue = queue.define('test', handler);
  const add = (payload: number, options?: Parameters<typeof enqueue>[2]) =>
    transact(db, (tx) => enqueue(tx, payload, options));
  return { queue, enqueue, add, seen: () => handler.mock.calls.map(([payload]) => payload) };
}

it('runs a job when its transaction commits, without waiting for the poll', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const finished = new AbortController();
  const { queue, add, seen } = worker(() => finished.abort());
  queue.start();
  await Promise.all([once(finished.signal, 'abort'), add(1)]);

  expect(seen()).toEqual([1]);
});

it('has no job from a transaction that rolled back', async () => {
  const { enqueue } = worker();
  const failing = transact(db, async (tx) => {
    await enqueue(tx, 1);
    throw new Error('Rolled back');
  });

  await expect(failing).rejects.toThrow('Rolled back');
  expect(await rows()).toEqual([]);
});

it('holds a delayed job until its time', async () => {
  const { queue, add, seen } = worker();
  await add(1, { delayMs: HOUR_MS });
  await add(2);
  queue.start();
  await expect.poll(rows).toHaveLength(1);
  expect(seen()).toEqual([2]);

  advance(HOUR_MS);
  await expect.poll(seen).toEqual([2, 1]);
});

it('runs one job of a key at a time, and gathers those that wait into one', async () => {
  const release = new AbortController();
  const { queue, add, seen } = worker((payload) => payload === 1 && once(release.signal, 'abort'));
  queue.start();
  await add(1, { dedupeKey: 'a' });
  await expect.poll(seen).toEqual([1]);
  await add(2, { dedupeKey: 'a' });
  await add(3, { dedupeKey: 'a' });
  await add(4, { dedupeKey: 'b' });
  await expect.poll(seen).toEqual([1, 4]);

  release.abort();
  await expect.poll(rows).toEqual([]);
  expect(seen()).toEqual([1, 4, 3]);
});

it('retries a failure after ever longer waits, and in the end gives up', async () => {
  const { queue, add } = worker(() => Promise.reject(new Error('Down')));
  await add(1);
  queue.start();
  for (const wait of [SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS]) {
    await expect.poll(rows).toMatchObject([{ runAt: isoAfter(now, wait) }]);
    if (wait === 4 * SECOND_MS) await db.updateTable('jobs').set({ attempts: 35 }).execute();
    advance(wait);
  }

  await expect.poll(rows).toEqual([]);
});

it('takes over the job of a worker that died, once its lease has run out', async () => {
  const { queue, add, seen } = worker();
  await add(1);
  await claimJobs(db, {
    kinds: ['test'],
    limit: 1,
    now: now.toISOString(),
    leaseEnd: isoAfter(now, MINUTE_MS),
  });
  await add(2);
  queue.start();
  await expect.poll(seen).toEqual([2]);

  advance(MINUTE_MS);
  await expect.poll(seen).toEqual([2, 1]);
});

it('hands a job that shutdown interrupted straight to the next worker', async () => {
  const first = worker(async (_payload, { signal }) => {
    await once(signal, 'abort');
    signal.throwIfAborted();
  });
  first.queue.start();
  await first.add(1);
  await expect.poll(first.seen).toEqual([1]);
  await first.queue.stop();

  const second = worker();
  second.queue.start();
  await expect.poll(second.seen).toEqual([1]);
});

it('gives each job to one of several workers', async () => {
  const workers = [worker(), worker(), worker()];
  const payloads = Array.from({ length: 200 }, (_, index) => index);
  await transact(db, async (tx) => {
    for (const payload of payloads) await workers[0].enqueue(tx, payload);
  });
  for (const { queue } of workers) queue.start();

  await expect.poll(rows).toEqual([]);
  expect(workers.flatMap(({ seen }) => seen()).sort((a, b) => a - b)).toEqual(payloads);
});
