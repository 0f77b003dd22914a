import type { ConversationAction } from '@live-chat/protocol';
import {
  conversationSchema,
  idSchema,
  inboxQuerySchema,
  messageInputSchema,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
  pageSchema,
  siteCountsSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import { visibleConversation, visibleSiteIds } from '../access/visible';
import type { Context } from '../context';
import type { App } from '../http/app';
import { actorOf, USER_OR_KEY, type Actor } from '../http/guard';
import { memberAction } from './actions';
import { inboxCounts, inboxPage } from './inbox';
import { messagePage } from './reads';
import { memberMessage } from './send';
import type { ConversationWriter } from './writer';

const config = { callers: USER_OR_KEY } as const;
const params = z.object({ id: idSchema });

const ACTION_SUMMARIES: [ConversationAction, string][] = [
  ['take-over', 'Take a conversation over, which pauses the agent'],
  ['return-to-agent', 'Let the agent answer what the visitor writes next'],
  ['close', 'Close a conversation until someone writes again'],
];

function inboxRoutes(app: App, context: Context): void {
  const { db } = context;

  app.get(
    '/conversations',
    {
      config,
      schema: {
        summary: 'List the Inbox',
        querystring: inboxQuerySchema,
        response: { 200: pageSchema(conversationSchema) },
      },
    },
    async (request) => {
      const siteIds = await visibleSiteIds(context, actorOf(request), request.query.siteId);
      return inboxPage(db, siteIds, request.query);
    },
  );

  app.get(
    '/conversations/counts',
    {
      config,
      schema: {
        summary: "Count each site's unread and waiting conversations",
        response: { 200: pageSchema(siteCountsSchema) },
      },
    },
    async (request) => {
      const siteIds = await visibleSiteIds(context, actorOf(request));
      return { items: await inboxCounts(db, siteIds), nextCursor: null };
    },
  );
}

function readRoutes(app: App, context: Context): void {
  app.get(
    '/conversations/:id',
    {
      config,
      schema: { summary: 'Read a conversation', params, response: { 200: conversationSchema } },
    },
    (request) => visibleConversation(context, actorOf(request), request.params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      config,
      schema: {
        summary: "List a conversation's messages",
        params,
        querystring: messageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async (request) => {
      const conversation = await visibleConversation(context, actorOf(request), request.params.id);
      request.threadRead = { conversationId: conversation.id, before: request.query.before };
      return messagePage(context.db, conversation, request.query);
    },
  );
}

function writeRoutes(app: App, context: Context, writer: ConversationWriter): void {
  /** The writer checks the user's access. A key has less than its owner, so it is checked first. */
  const memberFor = async (actor: Actor, conversationId: string): Promise<string> => {
    if (actor.accountId !== undefined) await visibleConversation(context, actor, conversationId);
    return actor.userId;
  };

  app.post(
    '/conversations/:id/messages',
    {
      config,
      schema: {
        summary: 'Reply. The same clientId again returns the stored reply',
        params,
        body: messageInputSchema,
        response: { 200: messageSchema },
      },
    },
    async (request) => {
      const { id } = request.params;
      return writer.write(memberMessage(await memberFor(actorOf(request), id), id, request.body));
    },
  );

  for (const [action, summary] of ACTION_SUMMARIES) {
    app.post(
      `/conversations/:id/${action}`,
      { config, schema: { summary, params, response: { 200: conversationSchema } } },
      async (request) => {
        const { id } = request.params;
        return writer.write(memberAction(await memberFor(actorOf(request), id), id, action));
      },
    );
  }
}

export function conversationRoutes(app: App, context: Context, writer: ConversationWriter): void {
  inboxRoutes(app, context);
  readRoutes(app, context);
  writeRoutes(app, context, writer);
}
