import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { accountRoutes } from './accounts/routes';
import { BUILT_ASSETS, type AssetFolders } from './asset-folders';
import { authRoutes } from './auth/routes';
import { startChat, type ChatOptions } from './chat';
import type { Context, ServerEvents } from './context';
import type { ConversationWriter } from './conversations/writer';
import { openDatabase } from './db/database';
import { FEATURES } from './features';
import { openDiskFileStore } from './files/disk-file-store';
import { closeApp, createApp, installPlugins, type App } from './http/app';
import { loadSecret } from './identity/secret';
import { createSigner } from './identity/signer';
import { JobQueue } from './jobs/job-queue';
import type { LogStream } from './log';
import { createMailer, type Terminal } from './mail/mailer';
import { serviceRoutes } from './pages/service-routes';
import { staticRoutes } from './pages/static-routes';
import type { Settings } from './settings';
import { siteRoutes } from './sites/routes';
import type { Clock } from './time';
import { uploadRoutes } from './uploads/routes';

/** The parts of the outside world that a test may replace. */
export interface Overrides extends ChatOptions {
  now?: Clock;
  terminal?: Terminal;
  logStream?: LogStream;
  assets?: AssetFolders;
}

export interface RunningServer {
  /** The public address. */
  url: string;
  port: number;
  context: Context;
  writer: ConversationWriter;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  overrides: Overrides = {},
): Promise<RunningServer> {
  const app = createApp(settings, overrides.logStream);
  const context = await openContext(app, settings, overrides);
  const close = async (): Promise<void> => {
    await context.jobs.stop();
    await closeApp(app);
    await context.db.destroy();
  };
  try {
    await installPlugins(app, context);
    serviceRoutes(app, context);
    authRoutes(app, context);
    accountRoutes(app, context);
    siteRoutes(app, context);
    await uploadRoutes(app, context);
    await staticRoutes(app, context, overrides.assets ?? BUILT_ASSETS);
    const writer = await startChat(app, context, overrides);
    for (const start of FEATURES) await start(app, context, writer);
    await app.listen({ port: settings.port, host: settings.host });
    context.jobs.start();
    return { url: context.publicUrl(), port: portOf(app), context, writer, close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function openContext(app: App, settings: Settings, overrides: Overrides): Promise<Context> {
  const { now = () => new Date(), terminal = console.log } = overrides;
  const { log } = app;
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const signer = await createSigner(await loadSecret(settings), now);
  const files = await openDiskFileStore(join(settings.dataDir, 'uploads'));
  const db = await openDatabase(settings, log);
  let { publicUrl } = settings;
  return {
    db,
    settings,
    log,
    now,
    signer,
    files,
    events: new EventEmitter<ServerEvents>(),
    jobs: new JobQueue(db, log, now),
    mailer: createMailer(settings, terminal),
    publicUrl: () => (publicUrl ??= localUrl(settings.host, portOf(app))),
  };
}

function portOf(app: App): number {
  const address = app.server.address();
  if (address === null || typeof address === 'string')
    throw new Error('The server is not listening yet');
  return address.port;
}

function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
