import type { MessageQuery } from '@live-chat/protocol';
import type { FastifyRequest } from 'fastify';
import { afterCommit } from '../db/transaction';
import type { Feature } from '../feature';
import { visitorOf } from '../http/guard';
import { Translator } from './translator';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by a route that shows someone a page of a thread, which may lack translations. */
    threadRead?: { conversationId: string; before?: number };
  }
}

type Reading = FastifyRequest<{ Params: { id: string }; Querystring: MessageQuery }>;

/** The conversation whose messages a call has listed, if it is such a call. */
function conversationRead(request: Reading): string | undefined {
  if (request.method !== 'GET') return undefined;
  const { url } = request.routeOptions;
  if (url === '/conversations/:id/messages') return request.params.id;
  const isFirstPoll = url === '/visitor/updates' && !('cursor' in request.query);
  return url === '/visitor/messages' || isFirstPoll ? visitorOf(request).visitorId : undefined;
}

export const startTranslation: Feature = (app, context, writer) => {
  const translator = new Translator(context, writer);

  writer.addFollowUp((tx, { added, visitor }) => {
    const audience = { siteId: visitor.siteId, language: visitor.details.language };
    for (const message of added) {
      if (message.text === '') continue;
      // After the acknowledgements have gone out.
      afterCommit(tx, () => setImmediate(() => translator.written(message, audience)));
    }
    return Promise.resolve();
  });

  app.addHook('onResponse', (request, reply, done) => {
    const reading = request as Reading;
    const conversationId = reply.statusCode === 200 && conversationRead(reading);
    if (conversationId) translator.read(conversationId, reading.query.before);
    done();
  });

  app.addHook('onClose', () => translator.stop());
};
