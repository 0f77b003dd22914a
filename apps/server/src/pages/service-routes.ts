import { ApiError } from '@live-chat/protocol';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';

const config = { callers: 'anyone' } as const;

export function serviceRoutes(app: App, { db, log }: Context): void {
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

  app.get('/openapi.json', { config, schema: { hide: true } }, () => app.swagger());
}
