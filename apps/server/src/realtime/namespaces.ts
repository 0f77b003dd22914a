import type { ClientEvents, TeamEvents, VisitorEvents } from '@live-chat/protocol';
import { Server, type DefaultEventsMap, type Namespace, type Socket } from 'socket.io';
import type { App } from '../http/app';
import type { UserCaller, VisitorCaller } from '../identity/callers';

/** A client may send anything at all under these names. */
export type UncheckedEvents = Record<keyof ClientEvents, (...parts: unknown[]) => void>;

export interface TeamIdentity extends UserCaller {
  name: string;
  /** As they were at the handshake. From then on the socket's rooms say. */
  siteIds: string[];
}

export type TeamSocket = Socket<UncheckedEvents, TeamEvents, DefaultEventsMap, TeamIdentity>;

export interface Namespaces {
  team: Namespace<UncheckedEvents, TeamEvents, DefaultEventsMap, TeamIdentity>;
  visitors: Namespace<UncheckedEvents, VisitorEvents, DefaultEventsMap, VisitorCaller>;
  /** Drops every connection in a way that makes clients come back, and takes no more. */
  close(): void;
}

/** A commit sends a client several packets. Corked, they cost one system call and not one each. */
function gatherWrites(connection: Socket['conn']): void {
  const stream = connection.request.socket;
  connection.on('flush', () => {
    stream.cork();
    process.nextTick(() => stream.uncork());
  });
}

export function openNamespaces(app: App): Namespaces {
  let isOpen = true;
  const io = new Server(app.server, {
    serveClient: false,
    // Any origin may connect, since the credential is a token that no browser adds by itself.
    cors: { origin: '*' },
    allowRequest: (_request, decide) => decide(null, isOpen),
  });
  io.engine.on('connection', gatherWrites);
  return {
    team: io.of('/') as Namespaces['team'],
    visitors: io.of('/visitor') as Namespaces['visitors'],
    close() {
      isOpen = false;
      io.engine.close();
    },
  };
}
