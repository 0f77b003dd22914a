import { LIMITS, type Conversation, type Message } from '@live-chat/protocol';
import { counterSchema, messageSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import { findConversation, messagePage } from '../conversations/reads';
import { messageForVisitor } from '../conversations/visitor-view';
import type { Db } from '../db/database';
import { requireVisitor } from '../visitors/visitors';

/** Under the 30 s after which many proxies give up on a silent answer. */
const MAX_WAIT_SECONDS = 25;

export const updatesQuerySchema = z.object({
  after: z.coerce
    .number()
    .pipe(counterSchema)
    .default(0)
    .describe('Without a cursor: the last `seq` that the client holds'),
  cursor: z
    .string()
    .regex(/^(\d{1,9}\.){3}[01]$/, 'Pass the cursor of the last answer')
    .optional()
    .describe('From the last answer'),
  wait: z.coerce
    .number()
    .min(0)
    .max(MAX_WAIT_SECONDS)
    .default(MAX_WAIT_SECONDS)
    .describe('Seconds to wait for something new'),
});

export const updatesSchema = z.object({
  messages: z.array(messageSchema).describe('New and changed entries, in the order of `seq`'),
  typing: z.boolean().describe('Whether the team or the agent is typing'),
  seenByTeamSeq: counterSchema,
  cursor: z.string(),
});
type Updates = z.infer<typeof updatesSchema>;

/** How much of the thread a client has. */
interface Place {
  seq: number;
  revision: number;
}

const cursorOf = ({ seq, revision }: Place, seenByTeamSeq: number, typing: boolean): string =>
  [seq, revision, seenByTeamSeq, Number(typing)].join('.');

/** Where `after` starts a client, the entries that it holds count as up to date. */
export async function startingCursor(db: Db, visitorId: string, after: number): Promise<string> {
  const { lastSeq = 0, revision = 0 } = (await findConversation(db, visitorId)) ?? {};
  return cursorOf({ seq: Math.min(after, lastSeq), revision }, 0, false);
}

async function entriesSince(
  db: Db,
  conversation: Conversation,
  from: Place,
): Promise<{ entries: Message[]; place: Place }> {
  const { lastSeq, revision } = conversation;
  if (from.seq >= lastSeq && from.revision >= revision) return { entries: [], place: from };
  const limit = LIMITS.maxPageSize;
  const changes = await messagePage(db, conversation, { changedAfter: from.revision, limit });
  const arrivals = await messagePage(db, conversation, { after: from.seq, limit });
  // What was committed since the conversation was read is left for the next answer.
  const changed = changes.items.filter((item) => item.seq <= from.seq && item.revision <= revision);
  const added = arrivals.items.filter(({ seq }) => seq <= lastSeq);
  return {
    entries: [...changed.sort((a, b) => a.seq - b.seq), ...added],
    place: {
      seq: added.at(-1)?.seq ?? from.seq,
      revision: Math.min(revision, Number(changes.nextCursor ?? revision)),
    },
  };
}

/** What has happened since the cursor. If nothing has, the answer carries the same cursor. */
export async function readUpdates(
  db: Db,
  visitorId: string,
  { cursor, typing }: Pick<Updates, 'cursor' | 'typing'>,
): Promise<Updates> {
  const conversation = await findConversation(db, visitorId);
  if (!conversation) {
    await requireVisitor(db, visitorId);
    return { messages: [], typing: false, seenByTeamSeq: 0, cursor };
  }
  const [seq = 0, revision = 0] = cursor.split('.').map(Number);
  const { entries, place } = await entriesSince(db, conversation, { seq, revision });
  const { seenByTeamSeq } = conversation;
  return {
    messages: entries.map(messageForVisitor),
    typing,
    seenByTeamSeq,
    cursor: cursorOf(place, seenByTeamSeq, typing),
  };
}
