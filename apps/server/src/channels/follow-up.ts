import type { ChannelEvent, Message } from '@live-chat/protocol';
import type { Draft } from '../conversations/draft';
import type { BatchFollowUp } from '../conversations/writer';
import type { ChannelRow, ChannelPostRow } from '../db/tables/developer';
import { eventsOf } from './channels';
import type { Poster } from './poster';

/** The more telling event comes first: an entry is posted to a channel once. */
function eventsIn({ sender, seq, stateChange }: Message): ChannelEvent[] {
  if (stateChange?.to === 'needs_human') return ['needs_human'];
  if (sender !== 'visitor') return [];
  return seq === 1 ? ['new_conversation', 'visitor_message'] : ['visitor_message'];
}

function postsFor(channel: Pick<ChannelRow, 'id' | 'events'>, drafts: Draft[]): ChannelPostRow[] {
  const chosen = eventsOf(channel);
  return drafts
    .flatMap(({ added }) => added)
    .flatMap((message) => {
      const { conversationId, seq, createdAt } = message;
      const event = eventsIn(message).find((happened) => chosen.includes(happened));
      return event ? { channelId: channel.id, conversationId, seq, event, createdAt } : [];
    });
}

/** Stores a commit's posts with the commit itself, so that none is lost in a crash. */
export function queuePosts(poster: Poster): BatchFollowUp {
  return async (tx, drafts) => {
    const eventful = drafts.filter(({ added }) => added.flatMap(eventsIn).length > 0);
    if (eventful.length === 0) return;
    const channels = await tx
      .selectFrom('channels')
      .innerJoin('sites', 'sites.accountId', 'channels.accountId')
      .select(['channels.id', 'events', 'sites.id as siteId'])
      .where('sites.id', 'in', [...new Set(eventful.map(({ visitor }) => visitor.siteId))])
      .where('sealedUrl', 'is not', null)
      // Nodes lock the channels' jobs in the same order.
      .orderBy('channels.id')
      .execute();
    for (const channel of channels) {
      const posts = postsFor(
        channel,
        eventful.filter(({ visitor }) => visitor.siteId === channel.siteId),
      );
      if (posts.length === 0) continue;
      await tx.insertInto('channelPosts').values(posts).execute();
      await poster.book(tx, channel.id);
    }
  };
}
