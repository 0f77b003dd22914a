import { TeamClient } from '@live-chat/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { refreshChannelEntries } from '../api/developer';
import { sessionKeeper } from '../api/http';
import { refreshProfile } from '../api/profile';
import { queryClient } from '../api/query-client';
import { identityOf, isActive, type ActiveSession, type Session } from '../api/session';
import { teamApi } from '../api/team-api';
import { teamSocket } from '../api/team-socket';
import { fileTransport } from '../attachments/file-transport';
import { resumeWhenPossible } from './resume-when-possible';
import { forgetUnsentFiles } from './unsent-files';

/** The signed-in user's client, once it has read its cache. */
export const useRunningClient = create<{ client: TeamClient | null }>(() => ({ client: null }));

let running: { identity: string; client: TeamClient; unwatch: () => void } | null = null;
let lastWipe: Promise<unknown> = Promise.resolve();

/** Runs a client for whoever is signed in, in this tab or, on the website, in any other. */
export function followSession(): () => void {
  match(sessionKeeper.store.getState().session);
  const unsubscribe = sessionKeeper.store.subscribe(({ session }) => match(session));
  return () => {
    unsubscribe();
    retire({ wipe: false });
  };
}

function match(session: Session | null): void {
  if (isActive(session) && identityOf(session) === running?.identity) return;
  // An expired sign-in leaves its session behind, and keeps its queue and drafts.
  retire({ wipe: session === null });
  if (isActive(session)) void run(session);
}

async function run(session: ActiveSession): Promise<void> {
  const identity = identityOf(session);
  const client = new TeamClient({
    ...teamSocket(session),
    api: teamApi,
    files: fileTransport,
    storage: AsyncStorage,
    scope: identity,
    userId: session.me.user.id,
    newId: randomUUID,
  });
  client.link.on('sites:update', refreshProfile);
  client.link.on('channel:entry', refreshChannelEntries);
  client.link.store.subscribe(({ online }, before) => {
    if (online && !before.online) refreshProfile();
  });
  running = { identity, client, unwatch: resumeWhenPossible(client) };
  await lastWipe;
  await client.start();
  if (isCurrent(client)) useRunningClient.setState({ client });
}

function isCurrent(client: TeamClient): boolean {
  return running?.client === client;
}

function retire({ wipe }: { wipe: boolean }): void {
  if (!running) return;
  const { client, unwatch } = running;
  running = null;
  unwatch();
  client.stop();
  useRunningClient.setState({ client: null });
  queryClient.clear();
  if (wipe) {
    lastWipe = Promise.allSettled([
      client.wipe(),
      forgetUnsentFiles(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  }
}
