import { fetchSignInOptions } from '../api/auth';
import { sessionKeeper } from '../api/http';
import { ServerUnreachable } from '../api/server-unreachable';
import { useChosenServer } from '../stores/chosen-server';
import type * as Sentry from './sentry';

/** Set once a server is asked for its DSN. The SDK is null if it has none. */
let reporting: { server: string; sentry: Promise<typeof Sentry | null> } | null = null;

function currentServer(): string | null {
  return sessionKeeper.store.getState().session?.server ?? useChosenServer.getState().server;
}

async function startFor(server: string): Promise<typeof Sentry | null> {
  const { sentryDsn } = await fetchSignInOptions(server);
  if (!sentryDsn) return null;
  const sentry = await import('./sentry');
  if (server !== currentServer()) return null;
  sentry.startSentry(sentryDsn, () =>
    server === currentServer()
      ? { userId: sessionKeeper.store.getState().session?.me.user.id }
      : null,
  );
  return sentry;
}

function follow(): void {
  const server = currentServer();
  if (server === null || server === reporting?.server) return;
  const sentry = startFor(server).catch((error: unknown) => {
    if (!(error instanceof ServerUnreachable)) console.warn('Crash reports did not start', error);
    // Asked again at the next crash, sign-in or token refresh.
    if (reporting?.server === server) reporting = null;
    return null;
  });
  reporting = { server, sentry };
}

/** Reports crashes where the app's server says to, until the returned function is called. */
export function watchForCrashes(): () => void {
  follow();
  const stops = [sessionKeeper.store.subscribe(follow), useChosenServer.subscribe(follow)];
  return () => {
    stops.forEach((stop) => stop());
    reporting = null;
  };
}

/** For an error that was caught. Uncaught ones are reported by themselves. */
export function reportCrash(error: unknown): void {
  follow();
  void reporting?.sentry.then((sentry) => sentry?.captureCrash(error));
}
