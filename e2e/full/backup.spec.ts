import type { Me, SignedLink } from '@live-chat/protocol';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';
import { join } from 'node:path';
import {
  connectMember,
  connectVisitor,
  VisitorPeer,
} from '../../apps/server/test/support/chat-clients';
import { createTestStorage, type TestStorage } from '../../apps/server/test/support/test-storage';
import { postgres } from '../../scripts/services/postgres';
import { startService } from '../../scripts/services/service';
import { BUILT_SERVER } from '../../scripts/support/paths';
import { ServerProcess } from '../support/server-process';

const command = (env: Record<string, string>, ...words: string[]) =>
  execa(process.execPath, [BUILT_SERVER, ...words], { env, extendEnv: false });

test('data goes whole from SQLite through a backup and PostgreSQL, and back', async () => {
  test.setTimeout(600_000);
  const database = await startService(postgres);
  const cleanUps: (() => Promise<unknown>)[] = [database.stop];
  const newStorage = async (adminUrl = ''): Promise<TestStorage['env']> => {
    const storage = await createTestStorage(adminUrl);
    cleanUps.unshift(() => storage.remove());
    return storage.env;
  };
  const serve = async (env: Record<string, string>) => {
    const server = await ServerProcess.start({ RATE_LIMITS: 'off', ...env });
    cleanUps.unshift(() => server.close());
    return server;
  };

  try {
    const first = await serve({});
    const user = await first.signIn();
    const visitor = await connectVisitor(first, await first.createSite(user));
    const { key } = await first.upload(visitor.token);
    const { conversationId } = await visitor.send('Olá 👋', { attachments: [{ key }] });
    await Promise.all(Array.from({ length: 1200 }, (_, index) => visitor.send(`Line ${index}`)));
    await command(first.env, 'set-plan', user.email, 'studio');

    const everything = async (server: ServerProcess) => {
      const owner = await connectMember(server, user);
      const { url } = await owner.get<SignedLink>(`/uploads/${key}`);
      const pages = [0, 400, 1100].map((after) =>
        owner.get(`/conversations/${conversationId}/messages?after=${after}`),
      );
      return {
        plan: (await owner.get<Me>('/me')).account.plan,
        file: await (await fetch(url)).text(),
        pages: await Promise.all(pages),
        visitor: await new VisitorPeer(server, visitor.token).messages(),
      };
    };
    const expected = await everything(first);
    expect(expected).toMatchObject({ plan: 'studio', file: 'hello' });

    const backups = (await newStorage()).DATA_DIR;
    await command(first.env, 'backup', join(backups, 'one'));
    await expect(command(first.env, 'backup', join(backups, 'one'))).rejects.toThrow(
      'exists already',
    );
    await expect(command(first.env, 'restore', join(backups, 'one'))).rejects.toThrow(
      'Stop it first',
    );

    const restored = await newStorage();
    await command(restored, 'restore', join(backups, 'one'));
    await expect(command(restored, 'restore', join(backups, 'one'))).rejects.toThrow(
      'has accounts in it',
    );

    const { DATABASE_URL = '' } = await newStorage(database.env.TEST_DATABASE_URL);
    await command(restored, 'copy-to-postgres', DATABASE_URL);
    const onPostgres = await serve({ ...restored, DATABASE_URL });
    expect(await everything(onPostgres)).toEqual(expected);

    const last = await newStorage();
    await command(onPostgres.env, 'backup', join(backups, 'two'));
    await command(last, 'restore', join(backups, 'two'));
    expect(await everything(await serve(last))).toEqual(expected);
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
});
