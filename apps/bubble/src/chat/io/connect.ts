import { VisitorClient, WIRE_OPTIONS, type KeyValueStore, type VisitorApi } from '@live-chat/sync';
import { Manager } from 'socket.io-client';
import { HAS_WRITTEN_KEY, storagePrefix, type Embed } from '../../shared/embed';
import { Files } from './files';
import { newId } from './new-id';
import { pageAddress, watchPageAddress } from './page-address';
import { Session } from './session';
import { openStorage } from './storage';

export interface Connection {
  client: VisitorClient;
  files: Files;
  session: Pick<Session, 'isLinkExpired'>;
}

function visitorApi(session: Session): VisitorApi {
  return {
    me: () => session.call('visitor/me'),
    update: (body) => session.call('visitor/me', { method: 'PATCH', body }),
    messages: (query) =>
      session.call(`visitor/messages?${new URLSearchParams(query as Record<string, string>)}`),
  };
}

function openWire(session: Session): ReturnType<Manager['socket']> {
  return new Manager(session.embed.serverUrl, WIRE_OPTIONS).socket('/visitor', {
    // With no token to be had, the handshake waits until the client gives up and dials again.
    auth: (send) => void Promise.allSettled([session.token().then((token) => send({ token }))]),
  });
}

/** Tells the loader of the next page whether there may be a reply to wait for. */
function noteWriting(client: VisitorClient, storage: KeyValueStore, key: string): void {
  const note = (): void => {
    if (client.outbox.entries.length === 0 && !client.store.getState().conversation) return;
    void Promise.allSettled([storage.setItem(key, 'true')]);
  };
  client.store.subscribe(note);
  client.outbox.store.subscribe(note);
}

/**
 * Keeps a client running for as long as the page lives. If the server has forgotten the visitor,
 * a new client takes over the draft and the queue as a new visitor, and `onReady` is called again.
 */
export function connect(embed: Embed, onReady: (connection: Connection) => void): void {
  const storage = openStorage();
  const session = new Session(embed, storage);
  const files = new Files(session);
  const hasWrittenKey = storagePrefix(embed.publicKey) + HAS_WRITTEN_KEY;
  let client = startClient();

  function startClient(): VisitorClient {
    const api = visitorApi(session);
    const host = { api, wire: openWire(session), scope: embed.publicKey, storage, files, newId };
    const next = new VisitorClient({ ...host, renewToken: startAfresh });
    noteWriting(next, storage, hasWrittenKey);
    next.reportPage(pageAddress());
    void next.start().then(() => onReady({ client: next, files, session }));
    return next;
  }

  async function startAfresh(): Promise<void> {
    await session.forget();
    await storage.removeItem(hasWrittenKey);
    client.stop();
    client = startClient();
  }

  watchPageAddress(() => client.reportPage(pageAddress()));
  addEventListener('online', () => client.resume());
  addEventListener('offline', () => client.link.reconnect());
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) client.resume();
  });
}
