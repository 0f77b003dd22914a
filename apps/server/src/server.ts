import { accountRoutes } from './accounts/routes';
import { BUILT_ASSETS, type AssetFolders } from './asset-folders';
import { authRoutes } from './auth/routes';
import { startChat, type ChatOptions } from './chat';
import type { Context } from './context';
import type { ConversationWriter } from './conversations/writer';
import { FEATURES } from './features';
import { closeApp, createApp, installPlugins, type App } from './http/app';
import type { LogStream } from './log';
import type { Terminal } from './mail/mailer';
import { openContext, type Closer } from './open-context';
import { serviceRoutes } from './pages/service-routes';
import { staticRoutes } from './pages/static-routes';
import type { Settings } from './settings';
import { siteRoutes } from './sites/routes';
import type { Clock } from './time';
import { uploadRoutes } from './uploads/routes';

/** After a restart everyone returns at once, and one who finds the queue full waits for seconds. */
const CONNECTION_BACKLOG = 8192;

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
  const closers: Closer[] = [];
  const close = async (): Promise<void> => {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  };
  try {
    let { publicUrl } = settings;
    const context = await openContext(settings, closers, {
      ...overrides,
      log: app.log,
      publicUrl: () => (publicUrl ??= localUrl(settings.host, portOf(app))),
    });
    closers.push(
      () => closeApp(app),
      () => context.jobs.stop(),
    );
    await installPlugins(app, context);
    serviceRoutes(app, context);
    authRoutes(app, context);
    accountRoutes(app, context);
    siteRoutes(app, context);
    await uploadRoutes(app, context);
    await staticRoutes(app, context, overrides.assets ?? BUILT_ASSETS);
    const writer = await startChat(app, context, overrides);
    for (const start of FEATURES) await start(app, context, writer);
    await app.listen({ port: settings.port, host: settings.host, backlog: CONNECTION_BACKLOG });
    context.jobs.start();
    return { url: context.publicUrl(), port: portOf(app), context, writer, close };
  } catch (error) {
    await close();
    throw error;
  }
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
