import type { EventEmitter } from 'node:events';
import type { NodeBus } from './cluster/node-bus';
import type { Db } from './db/database';
import type { FileStore } from './files/file-store';
import type { Signer } from './identity/signer';
import type { JobQueue } from './jobs/job-queue';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { Clock } from './time';

/** How lower features reach open sockets without importing them. Emitted after the commit, and heard on every node. */
export interface ServerEvents {
  /** The sites that these users may see, or something about one of those sites, changed. */
  'access:changed': [userIds: string[]];
  'session:revoked': [sessionId: string];
}

/** What lies beneath every feature. */
export interface Context {
  db: Db;
  settings: Settings;
  log: Log;
  now: Clock;
  events: EventEmitter<ServerEvents>;
  /** Null on SQLite, which has one node. */
  bus: NodeBus | null;
  jobs: JobQueue;
  signer: Signer;
  mailer: Mailer;
  files: FileStore;
  /** The origin at which people reach this server. Known once it listens. */
  publicUrl: () => string;
}
