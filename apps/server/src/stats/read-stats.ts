import type { Activity, Stats, StatsQuery } from '@live-chat/protocol';
import { sql } from 'kysely';
import { limitsInForce } from '../access/site-access';
import { visibleSites } from '../access/visible';
import { readMe } from '../accounts/users';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Actor } from '../http/guard';
import { difference, eachMeasure, NO_ACTIVITY, quarterOf } from './activity';
import { lastDays } from './calendar';

/** Sorts after every quarter, so the totals before it are the present ones. */
const END_OF_TIME = '9999';

const SUMS = Object.values(
  eachMeasure((measure) => {
    const [reading, totals] = [sql.ref(`reading.${measure}`), sql.ref(`totals.${measure}`)];
    return sql`sum(coalesce(${reading}, ${totals})) as ${sql.ref(measure)}`;
  }),
);

/**
 * All that the sites had before each quarter. For one site, that is its next reading or, if it has
 * had nothing since, its totals: two look-ups in an index, however many messages there are.
 */
async function totalsBefore(db: Db, siteIds: string[], quarters: string[]): Promise<Activity[]> {
  if (siteIds.length === 0) return [];
  const { rows } = await sql<Activity>`
    with edges (edge) as (values ${sql.join(quarters.map((quarter) => sql`(${quarter})`))})
    select ${sql.join(SUMS)}
    from edges cross join activity_totals as totals
    left join activity_readings as reading
      on reading.site_id = totals.site_id and reading.quarter = (
        select min(quarter) from activity_readings
        where site_id = totals.site_id and quarter >= edge
      )
    where totals.site_id in (${sql.join(siteIds)})
    group by edge order by edge
  `.execute(db);
  return rows;
}

async function readQuota({ db, now }: Context, ownerId: string): Promise<Stats['quota']> {
  const { account } = await readMe(db, ownerId, now());
  const limit = limitsInForce(account, now()).agentRepliesPerMonth;
  return { used: account.agentRepliesUsed, limit };
}

export async function readStats(
  context: Context,
  actor: Actor,
  { days: dayCount, timeZone, siteId }: StatsQuery,
): Promise<Stats> {
  const { db, now } = context;
  const sites = await visibleSites(context, actor, siteId);
  const days = lastDays(dayCount, timeZone, now());
  const totals = await totalsBefore(
    db,
    sites.map((site) => site.siteId),
    [...days.map(({ start }) => quarterOf(start)), END_OF_TIME],
  );
  const between = (from: number, to: number): Activity =>
    difference(totals[to] ?? NO_ACTIVITY, totals[from] ?? NO_ACTIVITY);
  const isOwner = sites.some(({ role }) => role === 'owner');
  return {
    totals: between(0, dayCount),
    days: days.map(({ date }, index) => ({ date, ...between(index, index + 1) })),
    quota: isOwner ? await readQuota(context, actor.userId) : null,
  };
}
