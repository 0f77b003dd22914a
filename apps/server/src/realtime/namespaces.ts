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
export type VisitorSocket = Socket<UncheckedEvents, VisitorEvents, DefaultEventsMap, VisitorCaller>;

export interface Namespaces {
  team: Namespace<UncheckedEvents, TeamEvents, DefaultEventsMap, TeamIdentity>;
  visitors: Namespace<UncheckedEvents, VisitorEvents, DefaultEventsMap, VisitorCaller>;
  /** Drops every connection in a way that makes clients come back, and takes no more. */
  close(): void;
}

export function openNamespaces(app: App): Namespaces {
  let isOpen = true;
  const io = new Server(app.server, {
    serveClient: false,
    // Any origin may connect, since the credential is a token that no browser adds by itself.
    cors: { origin: '*' },
    allowRequest: (_request, decide) => decide(null, isOpen),
  });
  return {
    team: io.of('/'),
    visitors: io.of('/visitor'),
    close() {
      isOpen = false;
      io.engine.close();
    },
  };
}
