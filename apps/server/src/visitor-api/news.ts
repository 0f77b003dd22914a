import type { TypingEvent } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Draft } from '../conversations/draft';
import type { Namespaces } from '../realtime/namespaces';
import { isPolling } from '../visitors/presence';

export interface News {
  visitorId: string;
  /** Whether the team or the agent is typing. Left out where the news does not say. */
  typing?: boolean;
}

declare module '../context' {
  interface ServerEvents {
    /** A visitor who polls, on whichever node, has something to fetch. */
    'poller:news': [news: News];
  }
}

function newsOfCommit({ id: visitorId, visitor, added, amended, seen }: Draft): News | null {
  if (!visitor.nodeIds.some(isPolling)) return null;
  const isReply = added.some(({ sender }) => sender === 'member' || sender === 'agent');
  if (isReply) return { visitorId, typing: false };
  const isNews = added.length > 0 || amended.length > 0 || seen.some(({ by }) => by === 'team');
  return isNews ? { visitorId } : null;
}

async function newsOfTyping({ db }: Context, event: TypingEvent): Promise<News | null> {
  const { conversationId: visitorId, active } = event;
  const visitor = await db
    .selectFrom('visitors')
    .select('nodeIds')
    .where('id', '=', visitorId)
    .executeTakeFirst();
  return visitor?.nodeIds?.split(' ').some(isPolling) ? { visitorId, typing: active } : null;
}

/** An event goes to every node, so there is one only where the visitor is known to poll. */
export function spreadNews(context: Context, { announced }: Namespaces): void {
  const spread = (news: News | null): void => {
    if (news) context.events.emit('poller:news', news);
  };
  announced.on('commit', (draft) => spread(newsOfCommit(draft)));

  // One lookup at a time, so that a stop cannot overtake its start.
  let relaying = Promise.resolve();
  announced.on('typing', (event) => {
    relaying = relaying
      .then(async () => spread(await newsOfTyping(context, event)))
      .catch((err: unknown) => context.log.warn({ err }, 'Typing could not be passed on'));
  });
}
