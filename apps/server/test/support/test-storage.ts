import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestStorage {
  /** The settings that point a server at this storage. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function runOnPostgres(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database if TEST_DATABASE_URL is set. */
export async function createTestStorage(): Promise<TestStorage> {
  const folder = await mkdtemp(join(tmpdir(), 'live-chat-'));
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return { env: { DATA_DIR: folder }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR: folder, DATABASE_URL: url.href },
    async remove() {
      await runOnPostgres(adminUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
