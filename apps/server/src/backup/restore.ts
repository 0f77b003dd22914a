import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, sqlitePath, type Db } from '../db/database';
import { lockFolder } from '../db/folder-lock';
import { snapshotSqlite } from '../db/sqlite';
import { fileStoreAddress, openFileStore } from '../files/open-file-store';
import { loadSecret, saveSecret } from '../identity/secret';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { settingsForFolder } from './backup';
import { copyFiles } from './copy-files';
import { copyTables } from './copy-tables';

export function restoreBackup(folder: string, settings: Settings, log: Log): Promise<void> {
  return fillFrom(settingsForFolder(settings, folder), settings, log);
}

export function copyToPostgres(settings: Settings, log: Log): Promise<void> {
  return fillFrom({ ...settings, databaseUrl: undefined, s3: undefined }, settings, log);
}

/** Fills empty storage from a data folder, which it leaves as it was. */
async function fillFrom(from: Settings, to: Settings, log: Log): Promise<void> {
  if (!existsSync(sqlitePath(from.dataDir)))
    throw new Error(`There is no database in ${from.dataDir}.`);
  const secret = await loadSecret(from, { mayCreate: false });
  if (to.secret !== undefined && to.secret !== secret) {
    throw new Error(`SECRET must be the text of ${join(from.dataDir, 'secret')}, or be unset.`);
  }
  await mkdir(to.dataDir, { recursive: true, mode: 0o700 });
  const unlock = lockFolder(to.dataDir);
  // An older version's data is migrated in a copy.
  const scratch = await mkdtemp(join(to.dataDir, 'restoring-'));
  const opened: Db[] = [];
  const open = async (settings: Settings): Promise<Db> => {
    const db = await openDatabase(settings, log);
    opened.push(db);
    return db;
  };
  try {
    const target = await open(to);
    if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new Error('That database has accounts in it. Use an empty DATA_DIR or database.');
    }
    snapshotSqlite(sqlitePath(from.dataDir), sqlitePath(scratch));
    const source = await open(settingsForFolder(from, scratch));
    // A server that already kept its files in S3 has no folder of them.
    if (fileStoreAddress(from) !== fileStoreAddress(to) && existsSync(fileStoreAddress(from))) {
      await copyFiles(source, { from: await openFileStore(from), to: await openFileStore(to) });
    }
    if (to.secret === undefined) await saveSecret(to.dataDir, secret);
    await copyTables(
      { db: source, isPostgres: false },
      { db: target, isPostgres: to.databaseUrl !== undefined },
    );
  } finally {
    for (const db of opened) await db.destroy();
    await rm(scratch, { recursive: true });
    unlock();
  }
}
