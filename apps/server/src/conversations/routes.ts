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
import { requireSiteAccess, siteAccess } from '../access/site-access';
import type { Context } from '../context';
import type { App } from '../http/app';
import { userOf } from '../http/guard';
import { memberAction } from './actions';
import { inboxCounts, inboxPage } from './inbox';
import { messagePage, requireConversation } from './reads';
import { memberMessage } from './send';
import type { ConversationWriter } from './writer';

const config = { callers: ['user'] } as const;
const params = z.object({ id: idSchema });

const ACTION_SUMMARIES: [ConversationAction, string][] = [
  ['take-over', 'Take a conversation over, which pauses the agent'],
  ['return-to-agent', 'Let the agent answer what the visitor writes next'],
  ['close', 'Close a conversation until someone writes again'],
];

function inboxRoutes(app: App, { db, now }: Context): void {
  const visibleSiteIds = async (userId: string, siteId?: string): Promise<string[]> => {
    const sites = siteId
      ? [await requireSiteAccess(db, { userId, siteId }, now())]
      : await siteAccess(db, { userIds: [userId] }, now());
    return sites.map((site) => site.siteId);
  };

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
      const siteIds = await visibleSiteIds(userOf(request).userId, request.query.siteId);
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
      const siteIds = await visibleSiteIds(userOf(request).userId);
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
    (request) => requireConversation(context, userOf(request).userId, request.params.id),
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
      const conversation = await requireConversation(
        context,
        userOf(request).userId,
        request.params.id,
      );
      return messagePage(context.db, conversation, request.query);
    },
  );
}

function writeRoutes(app: App, writer: ConversationWriter): void {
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
    (request) =>
      writer.write(memberMessage(userOf(request).userId, request.params.id, request.body)),
  );

  for (const [action, summary] of ACTION_SUMMARIES) {
    app.post(
      `/conversations/:id/${action}`,
      { config, schema: { summary, params, response: { 200: conversationSchema } } },
      (request) => writer.write(memberAction(userOf(request).userId, request.params.id, action)),
    );
  }
}

export function conversationRoutes(app: App, context: Context, writer: ConversationWriter): void {
  inboxRoutes(app, context);
  readRoutes(app, context);
  writeRoutes(app, writer);
}
