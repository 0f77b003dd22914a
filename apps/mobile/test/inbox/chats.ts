import { act } from '@testing-library/react-native';
import { aConversation, aMessage } from '../support/records';

let clock = Date.now();

/** A read conversation whose id is its visitor's name. Each one made is newer than the last. */
export function chatWith(name, { lastMessage = {}, ...fields } = {}) {
  const base = aConversation();
  return aConversation({
    id: name,
    visitor: { ...base.visitor, name },
    lastMessage: { ...base.lastMessage, ...lastMessage },
    lastMessageAt: new Date(clock++).toISOString(),
    ...fields,
  });
}

/** Changes a conversation on the server, without an event. */
export function change({ server }, id, fields) {
  const before = server.conversations.find((row) => row.id === id);
  const after = { ...before, ...fields, version: before.version + 1 };
  server.conversations = [after, ...server.conversations.filter((row) => row !== before)];
  return after;
}

/** Stores a message on the server, without an event. */
export function store(app, id, text, sender = 'visitor') {
  if (!app.server.conversations.some((row) => row.id === id)) {
    app.server.conversations.push(chatWith(id, { lastSeq: 0, seenByTeamSeq: 0 }));
  }
  const { lastSeq, lastMessage, unreadForTeam } = app.server.conversations.find(
    (row) => row.id === id,
  );
  const seq = lastSeq + 1;
  const createdAt = new Date(clock++).toISOString();
  const conversation = change(app, id, {
    lastSeq: seq,
    lastMessage: { ...lastMessage, seq, sender, text },
    lastMessageAt: createdAt,
    unreadForTeam: unreadForTeam + Number(sender === 'visitor'),
  });
  const message = aMessage(seq, { conversationId: id, sender, text, createdAt });
  app.server.messages.push(message);
  return { conversation, message };
}

export function emit({ wire }, event, payload) {
  return act(async () => wire.receive(event, payload));
}

/** Stores a message and announces it, as the server does. */
export async function write(app, id, text, sender?) {
  const { conversation, message } = store(app, id, text, sender);
  await emit(app, 'message:new', message);
  await emit(app, 'conversation:update', conversation);
  return { conversation, message };
}

export function setReachable({ wire, client }, isReachable) {
  return act(async () => {
    wire.isReachable = isReachable;
    client.link.reconnect();
  });
}
