import { mkdir } from 'node:fs/promises';
import { joinNodes } from './cluster/join';
import { sharedEvents } from './cluster/shared-events';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { lockFolder } from './db/folder-lock';
import { openFileStore } from './files/open-file-store';
import { loadSecret } from './identity/secret';
import { createSigner } from './identity/signer';
import { JobQueue } from './jobs/job-queue';
import { createMailer, type Terminal } from './mail/mailer';
import type { Settings } from './settings';
import type { Clock } from './time';

export type Closer = () => void | Promise<void>;

interface Surroundings extends Pick<Context, 'log' | 'publicUrl'> {
  now?: Clock;
  terminal?: Terminal;
}

/** Adds to `closers` as it goes, so that a failure part way leaves nothing open. */
export async function openContext(
  settings: Settings,
  closers: Closer[],
  { log, publicUrl, now = () => new Date(), terminal = console.log }: Surroundings,
): Promise<Context> {
  const { dataDir, databaseUrl } = settings;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (!databaseUrl) closers.push(lockFolder(dataDir));
  const signer = await createSigner(await loadSecret(settings), now);
  const files = await openFileStore(settings);
  const db = await openDatabase(settings, log);
  closers.push(() => db.destroy());
  const bus = databaseUrl ? await joinNodes({ db, settings, signer, log }, databaseUrl) : null;
  closers.push(() => bus?.close());
  return {
    db,
    settings,
    log,
    now,
    signer,
    files,
    bus,
    publicUrl,
    events: sharedEvents(bus),
    jobs: new JobQueue(db, log, now),
    mailer: createMailer(settings, terminal),
  };
}
