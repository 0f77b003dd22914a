import { meSchema, userChangesSchema } from '@live-chat/protocol/schemas';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import type { App } from '../http/app';
import { userOf } from '../http/guard';
import { changeUser, readMe } from './users';

export function accountRoutes(app: App, { db, events, now }: Context): void {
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

  app.patch(
    '/me',
    {
      config: { callers: ['user'] },
      schema: {
        summary: "Change the signed-in user's language or theme",
        body: userChangesSchema,
        response: { 200: meSchema },
      },
    },
    async (request) => {
      const { userId } = userOf(request);
      const hasChanged = await transact(db, (tx) => changeUser(tx, userId, request.body));
      if (hasChanged) events.emit('access:changed', [userId]);
      return readMe(db, userId, now());
    },
  );
}
