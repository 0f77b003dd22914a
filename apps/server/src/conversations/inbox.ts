import {
  ApiError,
  inboxOrder,
  LIMITS,
  type Conversation,
  type InboxFilter,
  type InboxQuery,
  type Page,
  type SiteCounts,
} from '@live-chat/protocol';
import { idSchema, timestampSchema } from '@live-chat/protocol/schemas';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { findConversations } from './reads';

/** SQLite joins at most 500 selects into one union. */
const SITES_PER_QUERY = 100;

interface Listing {
  /** Spelled as in the filter's partial index. */
  condition: RawBuilder<unknown>;
  time: 'lastMessageAt' | 'waitingSince';
  isAscending: boolean;
}

const LISTINGS: Record<InboxFilter, Listing> = {
  all: { condition: sql`true`, time: 'lastMessageAt', isAscending: false },
  unread: { condition: sql`unread_for_team > 0`, time: 'lastMessageAt', isAscending: false },
  needs_human: { condition: sql`state = 'needs_human'`, time: 'waitingSince', isAscending: true },
};

const cursorSchema = z.tuple([timestampSchema, idSchema]);

function pastCursor(
  { time, isAscending }: Listing,
  cursor: string | undefined,
): RawBuilder<unknown> {
  if (cursor === undefined) return sql`true`;
  const { data: position } = cursorSchema.safeParse(cursor.split('_'));
  if (!position) throw new ApiError('invalid_input', 'cursor: Not one that this server gave');
  return sql`(${sql.ref(time)}, id) ${sql.raw(isAscending ? '>' : '<')} (${sql.join(position)})`;
}

/** Takes the head of each site's index and merges them, so the cost ignores how long they are. */
function firstIds(
  siteIds: string[],
  listing: Listing,
  past: RawBuilder<unknown>,
  count: number,
): RawBuilder<string> {
  const time = sql.ref(listing.time);
  const direction = sql.raw(listing.isAscending ? 'asc' : 'desc');
  const first = sql`order by ${time} ${direction}, id ${direction} limit ${sql.lit(count)}`;
  const heads = siteIds.map(
    (siteId) => sql`select * from (
      select id, ${time} from conversations
      where site_id = ${siteId} and ${listing.condition} and ${past} ${first}
    ) as head`,
  );
  return sql`(select id from (${sql.join(heads, sql` union all `)}) as heads ${first})`;
}

export async function inboxPage(
  db: Db,
  siteIds: string[],
  { filter = 'all', cursor, limit = LIMITS.defaultPageSize }: InboxQuery,
): Promise<Page<Conversation>> {
  const listing = LISTINGS[filter];
  const past = pastCursor(listing, cursor);
  const found: Conversation[] = [];
  for (let start = 0; start < siteIds.length; start += SITES_PER_QUERY) {
    const some = siteIds.slice(start, start + SITES_PER_QUERY);
    found.push(...(await findConversations(db, firstIds(some, listing, past, limit + 1))));
  }
  const items = found.sort(inboxOrder(filter)).slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? [last[listing.time], last.id].join('_') : null };
}

export async function inboxCounts(db: Db, siteIds: string[]): Promise<SiteCounts[]> {
  if (siteIds.length === 0) return [];
  const rows = await db
    .selectFrom('inboxCounts')
    .selectAll()
    .where('siteId', 'in', siteIds)
    .execute();
  const bySite = new Map(rows.map((row) => [row.siteId, row]));
  return siteIds.map((siteId) => bySite.get(siteId) ?? { siteId, unread: 0, needsHuman: 0 });
}
