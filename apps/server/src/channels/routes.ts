import {
  channelChangesSchema,
  channelEntrySchema,
  channelSchema,
  idSchema,
  newChannelSchema,
  onePage,
  pageSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { userOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent } from '../http/responses';
import { changeChannel, createChannel, deleteChannel, listChannels, readChannel } from './channels';
import { listEntries } from './inbound';
import { sendTest } from './send-test';

const config = { callers: ['user'] } as const;
const params = z.object({ channelId: idSchema });
const response = { 200: channelSchema };

export function channelRoutes(app: App, context: Context): void {
  app.get(
    '/channels',
    {
      config,
      schema: {
        summary: "List the channels of the caller's own account",
        response: { 200: pageSchema(channelSchema) },
      },
    },
    async (request) => onePage(await listChannels(context, userOf(request).userId)),
  );

  app.post(
    '/channels',
    { config, schema: { summary: 'Create a channel', body: newChannelSchema, response } },
    (request) => createChannel(context, userOf(request).userId, request.body),
  );

  oneChannelRoutes(app, context);
}

function oneChannelRoutes(app: App, context: Context): void {
  app.patch(
    '/channels/:channelId',
    {
      config,
      schema: { summary: 'Change a channel', params, body: channelChangesSchema, response },
    },
    (request) => changeChannel(context, { ...userOf(request), ...request.params }, request.body),
  );

  app.delete(
    '/channels/:channelId',
    {
      config,
      schema: { summary: 'Delete a channel and its entries', params, response: noContent },
    },
    async (request, reply) => {
      await deleteChannel(context, { ...userOf(request), ...request.params });
      return reply.code(204).send();
    },
  );

  app.post(
    '/channels/:channelId/test',
    {
      config: { ...config, rateLimit: RATE_LIMITS.channelTest },
      schema: { summary: 'Post a test. lastResult says how it went', params, response },
    },
    (request) => sendTest(context, { ...userOf(request), ...request.params }),
  );

  app.get(
    '/channels/:channelId/entries',
    {
      config,
      schema: {
        summary: "List what a channel's secret address received, newest first",
        params,
        response: { 200: pageSchema(channelEntrySchema) },
      },
    },
    async (request) => {
      const { id } = await readChannel(context, { ...userOf(request), ...request.params });
      return onePage(await listEntries(context.db, id));
    },
  );
}
