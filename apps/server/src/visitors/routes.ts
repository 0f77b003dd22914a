import {
  messagePageSchema,
  messageQuerySchema,
  newVisitorSchema,
  visitorChangesSchema,
  visitorStateSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import { findConversation, messagePage } from '../conversations/reads';
import { messageForVisitor, stateForVisitor } from '../conversations/visitor-view';
import type { ConversationWriter } from '../conversations/writer';
import type { App } from '../http/app';
import { visitorOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { createVisitor, requireVisitor, visitorDetails } from './visitors';

const config = { callers: ['visitor'] } as const;

export function visitorRoutes(app: App, context: Context, writer: ConversationWriter): void {
  const { db } = context;

  app.post(
    '/visitor/sessions',
    {
      config: { callers: 'anyone', rateLimit: RATE_LIMITS.visitorSession },
      schema: {
        summary: 'Become a visitor, from a page on a listed domain',
        body: newVisitorSchema,
        response: { 200: z.object({ visitorToken: z.string() }) },
      },
    },
    async ({ body, headers, ip }) => ({
      visitorToken: await createVisitor(context, body, headers.origin, ip),
    }),
  );

  app.get(
    '/visitor/me',
    {
      config,
      schema: {
        summary: "Read the visitor's details and conversation",
        response: { 200: visitorStateSchema },
      },
    },
    async (request) => {
      const visitor = await requireVisitor(db, visitorOf(request).visitorId);
      return stateForVisitor(visitor, await findConversation(db, visitor.id));
    },
  );

  app.patch(
    '/visitor/me',
    {
      config: { ...config, rateLimit: RATE_LIMITS.visitorDetails },
      schema: {
        summary: "Change the visitor's name, email or page",
        body: visitorChangesSchema,
        response: { 200: visitorStateSchema },
      },
    },
    (request) => writer.write(visitorDetails(visitorOf(request).visitorId, request.body)),
  );

  app.get(
    '/visitor/messages',
    {
      config,
      schema: {
        summary: "List the visitor's messages",
        querystring: messageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async (request) => {
      const conversation = await findConversation(db, visitorOf(request).visitorId);
      if (!conversation) return { items: [], nextCursor: null, revision: 0 };
      request.threadRead = { conversationId: conversation.id, before: request.query.before };
      const page = await messagePage(db, conversation, request.query);
      return { ...page, items: page.items.map(messageForVisitor) };
    },
  );
}
