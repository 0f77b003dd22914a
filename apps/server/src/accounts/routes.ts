import { meSchema } from '@live-chat/protocol/schemas';
import type { Context } from '../context';
import type { App } from '../http/app';
import { userOf } from '../http/guard';
import { readMe } from './users';

export function accountRoutes(app: App, { db, now }: Context): void {
  app.get(
    '/me',
    {
      config: { callers: ['user'] },
      schema: {
        summary: 'The signed-in user and the account they own',
        response: { 200: meSchema },
      },
    },
    (request) => readMe(db, userOf(request).userId, now()),
  );
}
