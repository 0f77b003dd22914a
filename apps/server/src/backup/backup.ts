import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { connectDatabase, openDatabase, sqlitePath, type Db } from '../db/database';
import { snapshotSqlite } from '../db/sqlite';
import { openFileStore } from '../files/open-file-store';
import { loadSecret, saveSecret } from '../identity/secret';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { copyFiles } from './copy-files';
import { copyTables } from './copy-tables';

/** A backup is a data folder: a server could run on it as it is. */
export function settingsForFolder(settings: Settings, dataDir: string): Settings {
  return { ...settings, dataDir, databaseUrl: undefined, s3: undefined, secret: undefined };
}

/** Safe beside a running server, whose database it never migrates. */
export async function backUp(settings: Settings, folder: string, log: Log): Promise<void> {
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`);
  if (!settings.databaseUrl && !existsSync(sqlitePath(settings.dataDir))) {
    throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR.`);
  }
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  const live = connectDatabase(settings, log);
  try {
    await fill(settingsForFolder(settings, partial), { settings, live }, log);
    await rename(partial, folder);
  } finally {
    await live.destroy();
    await rm(partial, { recursive: true, force: true });
  }
}

async function fill(
  backup: Settings,
  { settings, live }: { settings: Settings; live: Db },
  log: Log,
): Promise<void> {
  await saveSecret(backup.dataDir, await loadSecret(settings, { mayCreate: false }));
  const isPostgres = settings.databaseUrl !== undefined;
  if (!isPostgres) snapshotSqlite(sqlitePath(settings.dataDir), sqlitePath(backup.dataDir));
  const db = isPostgres ? await openDatabase(backup, log) : connectDatabase(backup, log);
  try {
    if (isPostgres) await copyTables({ db: live, isPostgres }, { db, isPostgres: false });
    const stores = { from: await openFileStore(settings), to: await openFileStore(backup) };
    await copyFiles(db, stores, async (key) => {
      return !(await live
        .selectFrom('uploads')
        .select('key')
        .where('key', '=', key)
        .executeTakeFirst());
    });
  } finally {
    await db.destroy();
  }
}
