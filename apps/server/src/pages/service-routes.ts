import { ApiError } from '@live-chat/protocol';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { describeApi, type ApiDescription } from './api-description';
import { llmsText, markdownReference } from './api-reference';

const config = { callers: 'anyone' } as const;

export function serviceRoutes(app: App, { db, log, publicUrl }: Context): void {
  app.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db).catch((err: unknown) => {
        log.error({ err }, 'The database cannot be reached');
        throw new ApiError('unavailable', 'The database cannot be reached');
      });
      return { status: 'ok' } as const;
    },
  );

  const hidden = { config, schema: { hide: true } };
  let described: ApiDescription | undefined;
  const api = (): ApiDescription => (described ??= describeApi(app, publicUrl()));

  app.get('/openapi.json', hidden, api);
  app.get('/llms.txt', hidden, () => llmsText(api(), publicUrl()));
  app.get('/api.md', hidden, (_request, reply) =>
    reply.type('text/markdown; charset=utf-8').send(markdownReference(api(), publicUrl())),
  );
}
