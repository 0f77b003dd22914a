import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { JobRow } from '../db/tables/jobs';

type NewJob = Omit<JobRow, 'id' | 'attempts'>;

export async function insertJob(db: Db, job: NewJob): Promise<void> {
  await db
    .insertInto('jobs')
    .values({ ...job, id: randomUUID(), attempts: 0 })
    // The update also locks the waiting job, so that it cannot start before this commits.
    .onConflict((conflict) =>
      conflict
        .column('dedupeKey')
        .where('attempts', '=', sql.lit(0))
        .doUpdateSet({ payload: job.payload }),
    )
    .execute();
}

interface Claim {
  kinds: string[];
  limit: number;
  now: string;
  leaseEnd: string;
}

/** Leases the jobs that are due, except those whose key belongs to one that has begun. */
export function claimJobs(db: Db, { kinds, limit, now, leaseEnd }: Claim): Promise<JobRow[]> {
  return db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('jobs as job')
          .select('job.id')
          .where('job.runAt', '<=', now)
          .where('job.kind', 'in', kinds)
          .where((eb) =>
            eb.not(
              eb.exists(
                eb
                  .selectFrom('jobs as twin')
                  .select('twin.id')
                  .whereRef('twin.dedupeKey', '=', 'job.dedupeKey')
                  .whereRef('twin.attempts', '>', 'job.attempts'),
              ),
            ),
          )
          .orderBy('job.runAt')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('jobs')
    .set((eb) => ({ runAt: leaseEnd, attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', (eb) => eb.selectFrom('due').select('due.id'))
    .returningAll()
    .execute();
}

/** Does nothing if the lease ran out and the job has been claimed again. */
export async function rescheduleJob(
  db: Db,
  { id, attempts }: JobRow,
  runAt: string,
): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ runAt })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .execute();
}

export async function deleteJob(db: Db, { id }: JobRow): Promise<void> {
  await db.deleteFrom('jobs').where('id', '=', id).execute();
}

export async function nextRunAfter(db: Db, moment: string): Promise<string | undefined> {
  const next = await db
    .selectFrom('jobs')
    .select('runAt')
    .where('runAt', '>', moment)
    .orderBy('runAt')
    .limit(1)
    .executeTakeFirst();
  return next?.runAt;
}
