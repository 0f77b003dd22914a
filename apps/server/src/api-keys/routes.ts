import {
  apiKeySchema,
  createdApiKeySchema,
  idSchema,
  newApiKeySchema,
  onePage,
  pageSchema,
} from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Feature } from '../feature';
import { userOf } from '../http/guard';
import { noContent } from '../http/responses';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';

const config = { callers: ['user'] } as const;

export const apiKeyRoutes: Feature = (app, context) => {
  app.get(
    '/api-keys',
    {
      config,
      schema: {
        summary: "List the keys of the caller's own account",
        response: { 200: pageSchema(apiKeySchema) },
      },
    },
    async (request) => onePage(await listApiKeys(context.db, userOf(request).userId)),
  );

  app.post(
    '/api-keys',
    {
      config,
      schema: {
        summary: 'Create a key. Its secret is given this once',
        body: newApiKeySchema,
        response: { 200: createdApiKeySchema },
      },
    },
    (request) => createApiKey(context, userOf(request).userId, request.body.name),
  );

  app.delete(
    '/api-keys/:id',
    {
      config,
      schema: { summary: 'Revoke a key', params: z.object({ id: idSchema }), response: noContent },
    },
    async (request, reply) => {
      await revokeApiKey(context, userOf(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );
};
