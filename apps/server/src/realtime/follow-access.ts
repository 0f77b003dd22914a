import { siteAccess } from '../access/site-access';
import type { Context } from '../context';
import type { Namespaces } from './namespaces';
import { isSiteRoom, sessionRoom, siteRoom, userRoom } from './rooms';

async function moveSockets(
  { db, now }: Context,
  { team }: Namespaces,
  userIds: string[],
): Promise<void> {
  const access = await siteAccess(db, { userIds }, now());
  for (const socket of await team.in(userIds.map(userRoom)).fetchSockets()) {
    const allowed = access
      .filter(({ userId }) => userId === socket.data.userId)
      .map(({ siteId }) => siteRoom(siteId));
    const lost = [...socket.rooms].filter((room) => isSiteRoom(room) && !allowed.includes(room));
    for (const room of lost) socket.leave(room);
    socket.join(allowed);
    socket.emit('sites:update');
  }
}

/** Keeps the team's open sockets in the rooms of the sites that they may see. */
export function followAccess(context: Context, namespaces: Namespaces): void {
  const { events, log } = context;
  // One change at a time, so that a slow lookup cannot undo a later one.
  let moving = Promise.resolve();

  events.on('access:changed', (userIds) => {
    // No rooms at all would address every socket.
    if (userIds.length === 0) return;
    moving = moving
      .then(() => moveSockets(context, namespaces, userIds))
      .catch((err: unknown) => {
        log.error({ err }, 'Sockets could not follow a change of access, and were dropped');
        namespaces.team.in(userIds.map(userRoom)).disconnectSockets();
      });
  });
  events.on('session:revoked', (sessionId) => {
    namespaces.team.in(sessionRoom(sessionId)).disconnectSockets();
  });
}
