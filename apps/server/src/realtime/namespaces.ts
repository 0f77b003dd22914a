import { EventEmitter } from 'node:events';
import type { ClientEvents, TeamEvents, TypingEvent, VisitorEvents } from '@live-chat/protocol';
import { Server, type DefaultEventsMap, type Namespace, type Socket } from 'socket.io';
import type { Context } from '../context';
import type { Draft } from '../conversations/draft';
import type { App } from '../http/app';
import type { UserCaller, VisitorCaller } from '../identity/callers';
import { shareRooms } from './shared-rooms';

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
  /** What this node has just told visitors' sockets, for those who poll instead. */
  announced: EventEmitter<{ commit: [Draft]; typing: [TypingEvent] }>;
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

export function openNamespaces(app: App, { bus }: Context): Namespaces {
  let isOpen = true;
  const io = new Server(app.server, {
    serveClient: false,
    // Any origin may connect, since the credential is a token that no browser adds by itself.
    cors: { origin: '*' },
    allowRequest: (_request, decide) => decide(null, isOpen),
  });
  io.engine.on('connection', gatherWrites);
  const [team, visitors] = [io.of('/'), io.of('/visitor')];
  if (bus) {
    shareRooms(team, bus);
    shareRooms(visitors, bus);
    // It may have been a message or a revocation. Coming back, clients are checked and catch up.
    bus.onLoss(() => {
      for (const { conn } of [...team.sockets.values(), ...visitors.sockets.values()]) conn.close();
    });
  }
  return {
    team: team as Namespaces['team'],
    visitors: visitors as Namespaces['visitors'],
    announced: new EventEmitter(),
    close() {
      isOpen = false;
      io.engine.close();
    },
  };
}
