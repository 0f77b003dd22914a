import { idSchema, messageInputSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import { noSuchConversation } from '../conversations/draft';
import { seenByVisitor } from '../conversations/seen';
import { visitorMessage } from '../conversations/send';
import type { ConversationWriter } from '../conversations/writer';
import { RATE_LIMITS } from '../http/rate-limits';
import { authenticate, type VisitorCaller } from '../identity/callers';
import type { Presence } from '../visitors/presence';
import { requireVisitor } from '../visitors/visitors';
import { admitting, listen } from './listen';
import type { Namespaces } from './namespaces';
import { visitorRoom } from './rooms';
import { seenSchema, typingSchema } from './signals';
import { createThrottle } from './throttle';
import { TypingRelay, VISITOR_TYPIST } from './typing-relay';

const optionalAddressSchema = z.object({ conversationId: idSchema.nullish() });

async function identify(context: Context, token: unknown): Promise<VisitorCaller> {
  const caller = await authenticate(context, token, ['visitor']);
  await requireVisitor(context.db, caller.visitorId);
  return caller;
}

/** A visitor need not name their conversation, and may name no other. */
function ownConversation(visitorId: string, input: unknown): string {
  const { conversationId } = optionalAddressSchema.parse(input);
  if (conversationId && conversationId !== visitorId) throw noSuchConversation();
  return visitorId;
}

export function serveVisitors(
  context: Context,
  namespaces: Namespaces,
  writer: ConversationWriter,
  presence: Presence,
): void {
  const throttle = createThrottle(context, RATE_LIMITS.visitorEvents);
  namespaces.visitors.use(admitting(context.log, (token) => identify(context, token)));

  namespaces.visitors.on('connection', (socket) => {
    const { visitorId } = socket.data;
    const own = (input: unknown): string => ownConversation(visitorId, input);
    const relay = new TypingRelay(context.db, namespaces, {
      ...VISITOR_TYPIST,
      maySee: () => true,
    });
    void socket.join(visitorRoom(visitorId));
    presence.arrive(visitorId);

    listen(socket, context.log, {
      throttle: (event) => throttle(visitorId, event),
      send: (input) => writer.write(visitorMessage(own(input), messageInputSchema.parse(input))),
      seen: (input) => writer.write(seenByVisitor(own(input), seenSchema.parse(input).seq)),
      typing: (input) => relay.signal(own(input), typingSchema.parse(input).active),
    });
    socket.on('disconnect', () => {
      relay.stopAll();
      presence.leave(visitorId);
    });
  });
}
