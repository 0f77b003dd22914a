import type { Hit, Traffic } from '@live-chat/protocol';
import { sql } from 'kysely';
import type { Context } from '../context';
import { datesEndingWith, utcDateOf } from '../stats/calendar';
import { UNNAMED } from './hit-counter';

const RANKED_NAMES: Record<Hit['kind'], number> = { page: 10, event: 50 };

export async function readTraffic(
  { db, now }: Context,
  siteId: string,
  dayCount: number,
): Promise<Traffic> {
  const dates = datesEndingWith(utcDateOf(now().toISOString()), dayCount);
  const sums = db
    .selectFrom('hitCounts')
    .select(sql<number>`sum(count)`.as('total'))
    .where('siteId', '=', siteId)
    .where('date', 'in', dates);
  const daily = await sums.select(['date', 'kind']).groupBy(['date', 'kind']).execute();
  const totalOf = (kind: Hit['kind'], date: string): number =>
    daily.find((row) => row.kind === kind && row.date === date)?.total ?? 0;

  async function ranking(kind: Hit['kind']): Promise<Traffic['pages']> {
    const top = await sums
      .select('name')
      .where('kind', '=', kind)
      .where('name', '!=', UNNAMED)
      .groupBy('name')
      .orderBy('total', 'desc')
      .orderBy('name')
      .limit(RANKED_NAMES[kind])
      .execute();
    const rest = sumOf(daily.filter((row) => row.kind === kind)) - sumOf(top);
    const named = top.map(({ name, total }) => ({ name, count: total }));
    return rest > 0 ? [...named, { name: null, count: rest }] : named;
  }

  return {
    days: dates.map((date) => ({
      date,
      pageViews: totalOf('page', date),
      events: totalOf('event', date),
    })),
    pages: await ranking('page'),
    events: await ranking('event'),
  };
}

const sumOf = (rows: { total: number }[]): number =>
  rows.reduce((sum, { total }) => sum + total, 0);
