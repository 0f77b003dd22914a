import type { Conversation } from '@live-chat/protocol';
import type { Context } from '../context';
import { noSuchConversation } from '../conversations/draft';
import { findConversation } from '../conversations/reads';
import type { Actor } from '../http/guard';
import { requireSiteAccess, siteAccess, type SiteAccess } from './site-access';

/** All the sites that a caller may see, or the one asked for, which is refused if they may not. */
export async function visibleSites(
  { db, now }: Context,
  { userId, accountId }: Actor,
  siteId?: string,
): Promise<SiteAccess[]> {
  return siteId
    ? [await requireSiteAccess(db, { userId, accountId, siteId }, now())]
    : siteAccess(db, { userIds: [userId], accountId }, now());
}

export async function visibleSiteIds(
  context: Context,
  actor: Actor,
  siteId?: string,
): Promise<string[]> {
  return (await visibleSites(context, actor, siteId)).map((site) => site.siteId);
}

/** Someone else's conversation gets the same answer as one that does not exist. */
export async function visibleConversation(
  { db, now }: Context,
  { userId, accountId }: Actor,
  id: string,
): Promise<Conversation> {
  const conversation = await findConversation(db, id);
  if (!conversation) throw noSuchConversation();
  const { siteId } = conversation;
  const [access] = await siteAccess(db, { userIds: [userId], accountId, siteId }, now());
  if (!access) throw noSuchConversation();
  return conversation;
}
