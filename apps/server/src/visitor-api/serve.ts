import type { Context } from '../context';
import type { ConversationWriter } from '../conversations/writer';
import type { App } from '../http/app';
import { visitorOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import type { Namespaces } from '../realtime/namespaces';
import { SECOND_MS } from '../time';
import type { Presence } from '../visitors/presence';
import { appSessionRoute } from './app-sessions';
import { eventRoutes } from './event-routes';
import { spreadNews } from './news';
import { Pollers } from './pollers';
import { readUpdates, startingCursor, updatesQuerySchema, updatesSchema } from './updates';

function updatesRoute(app: App, { db }: Context, pollers: Pollers): void {
  app.get(
    '/visitor/updates',
    {
      config: { callers: ['visitor'], rateLimit: RATE_LIMITS.visitorApi },
      schema: {
        summary: 'Wait for messages, typing and seen (a long poll)',
        querystring: updatesQuerySchema,
        response: { 200: updatesSchema },
      },
    },
    async (request, reply) => {
      const { visitorId } = visitorOf(request);
      const { query } = request;
      if (query.cursor === undefined) request.threadRead = { conversationId: visitorId };
      const ended = new AbortController();
      const deadline = setTimeout(() => ended.abort(), query.wait * SECOND_MS).unref();
      reply.raw.once('close', () => {
        clearTimeout(deadline);
        ended.abort();
      });
      const cursor = query.cursor ?? (await startingCursor(db, visitorId, query.after));
      return pollers.hold(visitorId, ended.signal, async () => {
        const typing = pollers.isTyping(visitorId);
        const answer = await readUpdates(db, visitorId, { cursor, typing });
        return { answer, isNew: answer.cursor !== cursor };
      });
    },
  );
}

/** All that a visitor's socket does, over plain HTTP. The SDKs are built on it. */
export function serveVisitorApi(
  app: App,
  context: Context,
  chat: { namespaces: Namespaces; writer: ConversationWriter; presence: Presence },
): void {
  const pollers = new Pollers(chat.presence);
  spreadNews(context, chat.namespaces);
  context.events.on('poller:news', (news) => pollers.hear(news));
  app.addHook('preClose', (done) => {
    pollers.close();
    done();
  });

  appSessionRoute(app, context);
  eventRoutes(app, context, chat.namespaces, chat.writer);
  updatesRoute(app, context, pollers);
}
