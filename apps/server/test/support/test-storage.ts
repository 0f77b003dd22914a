import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestStorage {
  /** The settings that point a server at this storage. */
  env: { DATA_DIR: string; TRANSLATION_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function runOnPostgres(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database if TEST_DATABASE_URL is set. */
export async function createTestStorage(
  adminUrl = process.env.TEST_DATABASE_URL,
): Promise<TestStorage> {
  const folder = await mkdtemp(join(tmpdir(), 'live-chat-'));
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });
  // So that a translator on this machine changes no test.
  const env = { DATA_DIR: folder, TRANSLATION_DIR: folder };
  if (!adminUrl) return { env, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    env: { ...env, DATABASE_URL: url.href },
    async remove() {
      await runOnPostgres(adminUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
