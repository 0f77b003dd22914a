import type { ChannelEvent, Message } from '@live-chat/protocol';
import type { Context } from '../context';
import type { FollowUp } from '../conversations/writer';
import type { Tx } from '../db/database';
import { MINUTE_MS } from '../time';
import { eventsOf } from './channels';
import type { Poster } from './poster';

/** Bounds the memory, and the harm if news of a change on another node is lost. */
const REMEMBER_MS = MINUTE_MS;

interface Subscriber {
  channelId: string;
  events: ChannelEvent[];
}

/** The more telling event comes first: an entry is posted to a channel once. */
function eventsIn({ sender, seq, stateChange }: Message): ChannelEvent[] {
  if (stateChange?.to === 'needs_human') return ['needs_human'];
  if (sender !== 'visitor') return [];
  return seq === 1 ? ['new_conversation', 'visitor_message'] : ['visitor_message'];
}

async function findSubscribers(tx: Tx, siteId: string): Promise<Subscriber[]> {
  const rows = await tx
    .selectFrom('channels')
    .innerJoin('sites', 'sites.accountId', 'channels.accountId')
    .select(['channels.id', 'events'])
    .where('sites.id', '=', siteId)
    .where('sealedUrl', 'is not', null)
    .orderBy('channels.id')
    .execute();
  return rows.map((row) => ({ channelId: row.id, events: eventsOf(row) }));
}

/** Remembers each site's channels, so that a send costs no query where there are none. */
function rememberSubscribers({ events, now }: Context): typeof findSubscribers {
  let memory = { since: now().getTime(), bySite: new Map<string, Subscriber[]>() };
  const forget = (): void => {
    memory = { since: now().getTime(), bySite: new Map() };
  };
  events.on('channels:changed', forget);

  return async (tx, siteId) => {
    if (now().getTime() - memory.since > REMEMBER_MS) forget();
    // Taken before the query: an answer that a change overtakes goes into the forgotten map.
    const { bySite } = memory;
    const subscribers = bySite.get(siteId) ?? (await findSubscribers(tx, siteId));
    bySite.set(siteId, subscribers);
    return subscribers;
  };
}

/** Stores a commit's posts with the commit itself, so that none is lost in a crash. */
export function channelFollowUp(context: Context, poster: Poster): FollowUp {
  const subscribersOf = rememberSubscribers(context);
  return async (tx, { id: conversationId, added, visitor, now: createdAt }) => {
    if (!added.some((message) => eventsIn(message).length > 0)) return;
    for (const { channelId, events } of await subscribersOf(tx, visitor.siteId)) {
      const posts = added.flatMap((message) => {
        const event = eventsIn(message).find((happened) => events.includes(happened));
        return event ? { channelId, conversationId, seq: message.seq, event, createdAt } : [];
      });
      if (posts.length === 0) continue;
      await tx.insertInto('channelPosts').values(posts).execute();
      await poster.book(tx, channelId);
    }
  };
}
