import type { Context } from '../context';
import { DAY_MS, isoAfter } from '../time';

/** The most agent replies that one visitor, and one network address on one site, can draw. */
export const FAIR_SHARES = {
  visitor: { replies: 40, withinMs: DAY_MS },
  network: { replies: 100, withinMs: 30 * DAY_MS },
};

/** Keeps a flood from spending the quota that the site's other visitors need. */
export async function hasHadTheirShare(
  { db, settings, now }: Context,
  visitorId: string,
): Promise<boolean> {
  if (!settings.rateLimits) return false;
  const visitors = db.selectFrom('visitors');
  const theVisitor = visitors.where('id', '=', visitorId);
  const shares = [
    { ...FAIR_SHARES.visitor, sharers: theVisitor },
    {
      ...FAIR_SHARES.network,
      sharers: visitors.where('network', '=', theVisitor.select('network')),
    },
  ];
  for (const { replies, withinMs, sharers } of shares) {
    const lastAllowed = await db
      .selectFrom('messages')
      .select('seq')
      .where('conversationId', 'in', sharers.select('id'))
      .where('sender', '=', 'agent')
      .where('createdAt', '>', isoAfter(now(), -withinMs))
      .limit(1)
      .offset(replies - 1)
      .executeTakeFirst();
    if (lastAllowed) return true;
  }
  return false;
}
