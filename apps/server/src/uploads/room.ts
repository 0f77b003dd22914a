import { ApiError } from '@live-chat/protocol';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { VisitorCaller } from '../identity/callers';

const VISITOR_BYTES = 200 * 2 ** 20;

/** Anyone can be a visitor, so their files are capped: each one's, and all of a site's together. */
export async function requireRoom(
  { db, settings }: Context,
  { siteId, visitorId }: VisitorCaller,
): Promise<void> {
  const used = await db
    .selectFrom('uploads')
    .select([
      sql<number>`coalesce(sum(size), 0)`.as('bySite'),
      sql<number>`coalesce(sum(size) filter (where uploader_id = ${visitorId}), 0)`.as('byVisitor'),
    ])
    .where('chargedTo', '=', siteId)
    .executeTakeFirstOrThrow();
  if (used.bySite >= settings.siteUploadBytes || used.byVisitor >= VISITOR_BYTES) {
    throw new ApiError('forbidden', 'There is no room for more files. Text still goes through.');
  }
}
