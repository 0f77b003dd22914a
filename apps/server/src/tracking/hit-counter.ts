import type { Hit } from '@live-chat/protocol';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { HitCountRow } from '../db/tables/stats';
import { transact } from '../db/transaction';
import { utcDateOf } from '../stats/calendar';
import { DAY_MS, isoAfter, SECOND_MS } from '../time';
import { anonymousName } from './anonymous-name';

/** For one site and day. Further names are counted together, under `UNNAMED`. */
const MOST_NAMES: Record<Hit['kind'], number> = { page: 200, event: 50 };
export const UNNAMED = '';

const KEPT_MS = 30 * DAY_MS;
const SAVE_DELAY_MS = SECOND_MS;

interface Tally extends Pick<HitCountRow, 'siteId' | 'date' | 'kind'> {
  counts: Map<string, number>;
}

/** Adds hits up in memory for a second, so that a busy site costs the chat few disk writes. */
export class HitCounter {
  private readonly tallies = new Map<string, Tally>();
  private timer?: NodeJS.Timeout;
  private saving = Promise.resolve();

  constructor(private readonly context: Context) {}

  count(siteId: string, hit: Hit): void {
    const { kind } = hit;
    const date = utcDateOf(this.context.now().toISOString());
    const key = `${siteId} ${date} ${kind}`;
    const tally: Tally = this.tallies.get(key) ?? { siteId, date, kind, counts: new Map() };
    this.tallies.set(key, tally);
    add(tally.counts, anonymousName(hit), 1);
    this.timer ??= setTimeout(() => void this.save(), SAVE_DELAY_MS);
  }

  save(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { db, log } = this.context;
    const tallies = [...this.tallies.values()];
    this.tallies.clear();
    if (tallies.length === 0) return this.saving;
    return (this.saving = this.saving
      .then(() => transact(db, (tx) => saveTallies(tx, tallies)))
      .catch((err: unknown) => log.error({ err }, 'Page views and events could not be saved')));
  }
}

function add(counts: Map<string, number>, name: string, count: number): void {
  counts.set(name, (counts.get(name) ?? 0) + count);
}

async function saveTallies(tx: Tx, tallies: Tally[]): Promise<void> {
  // The lock keeps the cap exact between servers. A site may have been deleted meanwhile.
  const sites = await tx
    .selectFrom('sites')
    .select('id')
    .where(
      'id',
      'in',
      tallies.map(({ siteId }) => siteId),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const siteIds = new Set(sites.map(({ id }) => id));
  for (const tally of tallies) {
    if (siteIds.has(tally.siteId)) await saveTally(tx, tally);
  }
}

async function saveTally(tx: Tx, { counts, ...key }: Tally): Promise<void> {
  const stored = await tx
    .selectFrom('hitCounts')
    .select('name')
    .where((eb) => eb.and(key))
    .execute();
  if (stored.length === 0) await forgetOldDays(tx, key);

  const names = new Set(stored.map(({ name }) => name));
  const capped = new Map<string, number>();
  for (const [name, count] of counts) {
    if (names.size < MOST_NAMES[key.kind]) names.add(name);
    add(capped, names.has(name) ? name : UNNAMED, count);
  }
  await tx
    .insertInto('hitCounts')
    .values([...capped].map(([name, count]) => ({ ...key, name, count })))
    .onConflict((conflict) =>
      conflict
        .columns(['siteId', 'date', 'kind', 'name'])
        .doUpdateSet({ count: sql`hit_counts.count + excluded.count` }),
    )
    .execute();
}

async function forgetOldDays(
  tx: Tx,
  { siteId, date }: Pick<Tally, 'siteId' | 'date'>,
): Promise<void> {
  await tx
    .deleteFrom('hitCounts')
    .where('siteId', '=', siteId)
    .where('date', '<', utcDateOf(isoAfter(date, -KEPT_MS)))
    .execute();
}
