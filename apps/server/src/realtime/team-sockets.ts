import { isDeepStrictEqual } from 'node:util';
import { messageInputSchema } from '@live-chat/protocol/schemas';
import { siteAccess } from '../access/site-access';
import type { Context } from '../context';
import { seenByTeam } from '../conversations/seen';
import { memberMessage } from '../conversations/send';
import type { ConversationWriter } from '../conversations/writer';
import { RATE_LIMITS } from '../http/rate-limits';
import { authenticate } from '../identity/callers';
import { admitting, listen } from './listen';
import type { Namespaces, TeamIdentity, TeamSocket } from './namespaces';
import { sessionRoom, siteRoom, userRoom } from './rooms';
import { addressSchema, seenSchema, typingSchema } from './signals';
import { createThrottle } from './throttle';
import { TypingRelay } from './typing-relay';

async function identify(context: Context, token: unknown): Promise<TeamIdentity> {
  const { db, now } = context;
  const caller = await authenticate(context, token, ['user']);
  const { name } = await db
    .selectFrom('users')
    .select('displayName as name')
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow();
  const sites = await siteAccess(db, { userIds: [caller.userId] }, now());
  return { ...caller, name, siteIds: sites.map(({ siteId }) => siteId) };
}

/** A sign-out or a change of access during the handshake found this socket in no room. */
async function dropIfOutdated(context: Context, socket: TeamSocket): Promise<void> {
  const fresh = await identify(context, socket.handshake.auth.token).catch(() => null);
  if (!isDeepStrictEqual(fresh?.siteIds, socket.data.siteIds)) socket.conn.close();
}

function endWithToken({ now }: Context, socket: TeamSocket): void {
  const remainingMs = Date.parse(socket.data.expiresAt) - now().getTime();
  const timer = setTimeout(() => socket.disconnect(), remainingMs);
  socket.on('disconnect', () => clearTimeout(timer));
}

export function serveTeam(
  context: Context,
  namespaces: Namespaces,
  writer: ConversationWriter,
): void {
  const throttle = createThrottle(context, RATE_LIMITS.memberEvents);
  namespaces.team.use(admitting(context.log, (token) => identify(context, token)));

  namespaces.team.on('connection', (socket) => {
    const { userId, sessionId, siteIds, name } = socket.data;
    const address = (input: unknown): string => addressSchema.parse(input).conversationId;
    const relay = new TypingRelay(context.db, namespaces, {
      sender: 'member',
      memberId: userId,
      memberName: name,
      maySee: (siteId) => socket.rooms.has(siteRoom(siteId)),
    });
    void socket.join([userRoom(userId), sessionRoom(sessionId), ...siteIds.map(siteRoom)]);
    void dropIfOutdated(context, socket);
    endWithToken(context, socket);

    listen(socket, context.log, {
      throttle: (event) => throttle(userId, event),
      send: (input) =>
        writer.write(memberMessage(userId, address(input), messageInputSchema.parse(input))),
      seen: (input) =>
        writer.write(seenByTeam(userId, address(input), seenSchema.parse(input).seq)),
      typing: (input) => relay.signal(address(input), typingSchema.parse(input).active),
    });
    socket.on('disconnect', () => relay.stopAll());
  });
}
