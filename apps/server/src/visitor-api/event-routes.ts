import type { ClientEvents } from '@live-chat/protocol';
import { messageInputSchema, messageSchema } from '@live-chat/protocol/schemas';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { findConversation } from '../conversations/reads';
import { seenByVisitor } from '../conversations/seen';
import { visitorMessage } from '../conversations/send';
import type { ConversationWriter } from '../conversations/writer';
import type { App } from '../http/app';
import { visitorOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { announceTyping } from '../realtime/announce';
import type { Namespaces } from '../realtime/namespaces';
import { seenSchema, typingSchema } from '../realtime/signals';
import { createThrottle } from '../realtime/throttle';
import { VISITOR_TYPIST } from '../realtime/typing-relay';
import { requireVisitor } from '../visitors/visitors';

const config = { callers: ['visitor'], rateLimit: RATE_LIMITS.visitorApi } as const;

/** A route for each event that a visitor's socket can emit. */
export function eventRoutes(
  app: App,
  context: Context,
  namespaces: Namespaces,
  writer: ConversationWriter,
): void {
  const { db } = context;
  const throttle = createThrottle(context, RATE_LIMITS.visitorEvents);
  const admit = async (request: FastifyRequest, event: keyof ClientEvents): Promise<string> => {
    const { visitorId } = visitorOf(request);
    throttle(visitorId, event);
    await requireVisitor(db, visitorId);
    return visitorId;
  };

  app.post(
    '/visitor/messages',
    {
      config,
      schema: {
        summary: 'Send a message as the visitor. A repeated clientId returns the stored message',
        body: messageInputSchema,
        response: { 200: messageSchema },
      },
    },
    async (request) =>
      writer.write(visitorMessage(await admit(request, 'message:send'), request.body)),
  );

  app.post(
    '/visitor/seen',
    {
      config,
      schema: {
        summary: 'Say how far the visitor has read',
        body: seenSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await writer.write(seenByVisitor(await admit(request, 'seen'), request.body.seq));
      return reply.code(204).send();
    },
  );

  app.post(
    '/visitor/typing',
    {
      config,
      schema: {
        summary: 'Say that the visitor is typing, or has stopped',
        body: typingSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const conversation = await findConversation(db, await admit(request, 'typing'));
      if (conversation) {
        const event = { ...VISITOR_TYPIST, ...request.body, conversationId: conversation.id };
        announceTyping(namespaces, conversation.siteId, event);
      }
      return reply.code(204).send();
    },
  );
}
