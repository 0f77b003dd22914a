import { randomUUID } from 'node:crypto';
import {
  ApiError,
  primaryLanguage,
  type NewVisitor,
  type Visitor,
  type VisitorChanges,
  type VisitorState,
} from '@live-chat/protocol';
import type { Context } from '../context';
import type { Change } from '../conversations/change';
import { stateForVisitor } from '../conversations/visitor-view';
import type { Db } from '../db/database';
import { signVisitorToken } from '../identity/callers';
import { networkOf } from '../identity/network';
import { admitBubble } from '../sites/admission';
import { detailsOf } from './visitor-rows';

/** Returns the new visitor's token. One whom the server makes up has no `ip`. */
export async function createVisitor(
  context: Context,
  { publicKey, trialToken, pageUrl, language }: NewVisitor,
  origin: string | undefined,
  ip?: string,
): Promise<string> {
  const { site } = await admitBubble(context, { publicKey, origin, trialToken });
  const visitorId = randomUUID();
  await context.db
    .insertInto('visitors')
    .values({
      id: visitorId,
      siteId: site.id,
      network: ip === undefined ? null : networkOf(context.signer, site.id, ip),
      language: primaryLanguage(language),
      currentPageUrl: pageUrl,
      lastSeenAt: context.now().toISOString(),
    })
    .execute();
  return signVisitorToken(context, { visitorId, siteId: site.id });
}

/** A token outlives a deleted visitor. The refusal makes the bubble start afresh. */
export async function requireVisitor(db: Db, id: string): Promise<Visitor> {
  const row = await db.selectFrom('visitors').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new ApiError('unauthorized', 'This visitor no longer exists');
  return detailsOf(row);
}

export function visitorDetails(visitorId: string, changes: VisitorChanges): Change<VisitorState> {
  return {
    conversationId: visitorId,
    apply(draft) {
      const old = draft.visitor.details;
      const { name = old.name, email = old.email, pageUrl = old.currentPageUrl } = changes;
      if (name !== old.name || email !== old.email || pageUrl !== old.currentPageUrl) {
        draft.updateVisitor({ name, email, currentPageUrl: pageUrl, lastSeenAt: draft.now });
      }
      return stateForVisitor(draft.visitor.details, draft.current);
    },
  };
}
