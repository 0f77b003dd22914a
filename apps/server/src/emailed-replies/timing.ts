import type { Conversation, Message } from '@live-chat/protocol';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';

/** A visitor who has done nothing for this long has gone. */
const INACTIVE_MS = 2 * MINUTE_MS;
/** How long a reply waits for the next one, and how long the first may be kept waiting so. */
export const GATHER_MS = 15 * SECOND_MS;
const LONGEST_GATHER_MS = 2 * MINUTE_MS;
const BETWEEN_MAILS_MS = 2 * MINUTE_MS;
/** A reply that the caps have held back for this long is no longer news. */
const STALE_MS = 3 * DAY_MS;

export function awaitsMail({ emailedAt, createdAt }: Message, now: Date): boolean {
  return emailedAt === null && now.getTime() - Date.parse(createdAt) < STALE_MS;
}

/** How long until `waiting` should be mailed. `unseen` also holds the replies already sent. */
export function untilMailDue(
  { visitor, seenByVisitorAt }: Conversation,
  { unseen, waiting }: { unseen: Message[]; waiting: Message[] },
  now: Date,
): number {
  const after = (moment: string | null, ms: number): number =>
    moment === null ? 0 : Date.parse(moment) + ms - now.getTime();
  return Math.max(
    after(visitor.lastSeenAt, INACTIVE_MS),
    after(seenByVisitorAt, INACTIVE_MS),
    ...unseen.map(({ emailedAt }) => after(emailedAt, BETWEEN_MAILS_MS)),
    Math.min(
      Math.max(...waiting.map(({ createdAt }) => after(createdAt, GATHER_MS))),
      ...waiting.map(({ createdAt }) => after(createdAt, LONGEST_GATHER_MS)),
    ),
  );
}
