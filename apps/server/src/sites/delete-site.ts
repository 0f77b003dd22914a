import { listSources, removeSource } from '../catalog/sources';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { giveWay } from '../db/give-way';
import { transact } from '../db/transaction';
import type { Enqueue } from '../jobs/job-queue';
import { announceToTeam } from '../team/announce-team';
import { SECOND_MS } from '../time';

const BATCH_SIZE = 100;
const SECOND_TRY_MS = 10 * SECOND_MS;

/** The job that finishes a deletion which a fault or a restart has cut short. */
export function siteErasureJob(context: Context): Enqueue<string> {
  return context.jobs.define<string>('erase-site', (siteId) => eraseSite(context, siteId));
}

/**
 * Erases a site with all of its rows and files; the caller checks who asks. The first commit takes
 * the bubble off the site's pages and books the job, so from then on the site is sure to go.
 */
export async function deleteSite(context: Context, siteId: string): Promise<void> {
  await transact(context.db, async (tx) => {
    await tx.updateTable('sites').set({ domains: '[]' }).where('id', '=', siteId).execute();
    await siteErasureJob(context)(tx, siteId, { dedupeKey: siteId, delayMs: SECOND_TRY_MS });
  });
  await eraseSite(context, siteId);
}

/** In small batches, so that other sites' messages get in between. Harmless to repeat. */
async function eraseSite(context: Context, siteId: string): Promise<void> {
  for (const source of await listSources(context.db, siteId)) await removeSource(context, source);
  do {
    while (await deleteSomeFiles(context, siteId)) await giveWay();
    while (await deleteSomeVisitors(context.db, siteId)) await giveWay();
  } while (!(await deleteSiteRow(context, siteId)));
}

/** Those in conversations, and those that a visitor uploaded and has not sent. */
async function deleteSomeFiles({ db, files }: Context, siteId: string): Promise<boolean> {
  const attached = db.selectFrom('uploads').select('key').where('siteId', '=', siteId);
  const unsent = db
    .selectFrom('uploads')
    .innerJoin('visitors', 'visitors.id', 'uploads.uploaderId')
    .select('key')
    .where('uploads.siteId', 'is', null)
    .where('visitors.siteId', '=', siteId);
  const keys = (await attached.unionAll(unsent).limit(BATCH_SIZE).execute()).map(({ key }) => key);
  if (keys.length === 0) return false;
  await Promise.all(keys.map((key) => files.remove(key)));
  await db.deleteFrom('uploads').where('key', 'in', keys).execute();
  return true;
}

/** A visitor takes their conversation and its messages along. */
async function deleteSomeVisitors(db: Db, siteId: string): Promise<boolean> {
  const some = db
    .selectFrom('visitors')
    .select('id')
    .where('siteId', '=', siteId)
    .limit(BATCH_SIZE);
  const { numDeletedRows } = await db
    .deleteFrom('visitors')
    .where('id', 'in', some)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** False if a file was attached meanwhile, which must go first. */
function deleteSiteRow(context: Context, siteId: string): Promise<boolean> {
  return transact(context.db, async (tx) => {
    const site = await tx
      .selectFrom('sites')
      .select('accountId')
      .where('id', '=', siteId)
      .forUpdate()
      .executeTakeFirst();
    if (!site) return true;
    const files = tx.selectFrom('uploads').select('key').where('siteId', '=', siteId);
    if (await files.limit(1).executeTakeFirst()) return false;
    await tx.deleteFrom('sites').where('id', '=', siteId).execute();

    // The whole team is told, since a read-only site may take the place that this one frees.
    await announceToTeam(context, tx, site.accountId);
    return true;
  });
}
