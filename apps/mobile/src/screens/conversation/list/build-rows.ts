import type { Message } from '@live-chat/protocol';
import type { OutboxEntry } from '@live-chat/sync';
import { startOfDay } from 'date-fns/startOfDay';
import {
  captionOf,
  isUnread,
  seqOf,
  type ChangeRow,
  type MessageRow,
  type Row,
  type RowSource,
} from './rows';

const GROUP_GAP_MS = 5 * 60_000;
const END: Row = { kind: 'end', key: 'end' };

interface Moment {
  time: number;
  day: number;
}

/**
 * The stored messages, as the list draws them. Nothing in a row depends on the rows above it, so
 * that history arrives without changing what is being read.
 */
export function buildRows(source: RowSource): Row[] {
  const rows = arrange(source, []);
  if (rows.at(-1)?.kind === 'caption') rows.pop();
  return [...rows, END];
}

/** What follows the list: its last caption, and the replies that are not stored yet. */
export function buildTail(source: RowSource, queued: readonly OutboxEntry[]): Row[] {
  const { messages, userId } = source;
  // A reply is in the thread a moment before it leaves the queue.
  const unsent = queued.filter(
    (entry) =>
      !messages.some(
        ({ clientId, memberId }) => clientId === entry.clientId && memberId === userId,
      ),
  );
  const rows = arrange(
    { ...source, messages: messages.slice(-1), hasOlder: true, unreadAfter: null },
    unsent,
  );
  if (seqOf(rows[0]) === undefined) return rows;
  // Under one key, the caption stays as it is while its group grows.
  return rows
    .slice(1)
    .map((row, index) =>
      index === 0 && row.kind === 'caption' ? { ...row, key: 'caption' } : row,
    );
}

/**
 * As a row of its own, a caption comes and goes without redrawing its message. One that names its
 * author or offers Retry stays with the message.
 */
function splitOffCaption(row: Row): Row[] {
  const isPlain = row.kind === 'message' && ['visitor', 'self'].includes(row.author);
  if (!isPlain || !row.endsGroup || row.delivery === 'failed') return [row];
  return [{ ...row, endsGroup: false }, captionOf(row)];
}

function arrange(source: RowSource, queued: readonly OutboxEntry[]): Row[] {
  const rows: Row[] = [];
  const cutAt = source.hasOlder ? source.messages[0] : undefined;
  let day = cutAt ? momentOf(cutAt).day : -Infinity;
  let { unreadAfter } = source;
  if (cutAt && cutAt.seq > (unreadAfter ?? 0) + 1) unreadAfter = null;
  let lastTime = 0;

  const add = (row: MessageRow | ChangeRow, moment: Moment): void => {
    // Only forwards: a reply queued under a slow clock must not bring yesterday back.
    if (moment.day > day) rows.push({ kind: 'day', key: `day:${moment.day}`, day: moment.day });
    day = Math.max(day, moment.day);
    if (unreadAfter !== null && isUnread(row, unreadAfter)) {
      // Above a visitor's very first message, the day's line is enough.
      if (cutAt || lastTime > 0) rows.push({ kind: 'unread', key: 'unread' });
      unreadAfter = null;
    }
    const above = rows.at(-1);
    if (above?.kind === 'message' && row.kind === 'message') {
      const isSoon = Math.abs(moment.time - lastTime) < GROUP_GAP_MS;
      above.endsGroup = !(isSoon && sharesCaption(above, row, source));
    }
    lastTime = moment.time;
    rows.push(row);
  };

  for (const message of source.messages) {
    const row = storedRow(message, source);
    if (row) add(row, momentOf(message));
  }
  for (const entry of queued) add(queuedRow(entry), momentOf(entry));
  return rows.flatMap(splitOffCaption);
}

/** Hands back the earlier object for each row that is unchanged, so that the list skips it. */
export function reuseRows(earlier: readonly Row[], rows: readonly Row[]): Row[] {
  const byKey = new Map(earlier.map((row) => [row.key, row]));
  return rows.map((row) => {
    const held = byKey.get(row.key);
    return held && isSameRow(held, row) ? held : row;
  });
}

function isSameRow(a: Row, b: Row): boolean {
  return (Object.keys(a) as (keyof Row)[]).every((field) => a[field] === b[field]);
}

const moments = new WeakMap<Message | OutboxEntry, Moment>();

/** Remembered, because every new message walks the whole thread. */
function momentOf(entry: Message | OutboxEntry): Moment {
  let moment = moments.get(entry);
  if (!moment) {
    const time = Date.parse(entry.createdAt);
    moment = { time, day: startOfDay(time).getTime() };
    moments.set(entry, moment);
  }
  return moment;
}

function storedRow(stored: Message, source: RowSource): MessageRow | ChangeRow | null {
  const { sender, seq, stateChange: change } = stored;
  const isOwn = stored.memberId === source.userId;
  if (sender === 'system') {
    const isOpening = change?.from === null && change.to !== 'needs_human';
    return !change || isOpening ? null : { kind: 'change', key: `${seq}`, stored, change, isOwn };
  }
  const isTeam = sender === 'member';
  const translated = isOwn ? undefined : stored.translations[source.locale];
  return {
    kind: 'message',
    key: isOwn ? stored.clientId : `${seq}`,
    author: isTeam ? (isOwn ? 'self' : 'teammate') : sender,
    stored,
    queued: null,
    text: source.showsOriginals ? stored.text : (translated ?? stored.text),
    translation: translationState(translated, source),
    delivery: isTeam ? (seq <= source.seenByVisitorSeq ? 'seen' : 'sent') : null,
    endsGroup: true,
  };
}

function translationState(
  translated: string | null | undefined,
  { showsOriginals }: RowSource,
): MessageRow['translation'] {
  if (translated === undefined) return 'none';
  if (translated === null) return 'failed';
  return showsOriginals ? 'hidden' : 'shown';
}

function queuedRow(queued: OutboxEntry): MessageRow {
  return {
    kind: 'message',
    key: queued.clientId,
    author: 'self',
    stored: null,
    queued,
    text: queued.text,
    translation: 'none',
    delivery: queued.failure === null ? 'queued' : 'failed',
    endsGroup: true,
  };
}

/** Whether the lower row's caption tells the truth about the upper one too. */
function sharesCaption(upper: MessageRow, lower: MessageRow, { isOffline }: RowSource): boolean {
  if (upper.author !== lower.author || upper.translation !== lower.translation) return false;
  if (upper.author === 'agent' || upper.delivery === 'failed') return false;
  if (upper.author === 'teammate' && upper.stored?.memberId !== lower.stored?.memberId)
    return false;
  if (Boolean(upper.stored?.emailedAt) !== Boolean(lower.stored?.emailedAt)) return false;
  // Online, a queued reply is sent within a moment, and a caption between the two would blink.
  const isCatchingUp = !isOffline && upper.delivery === 'sent' && lower.delivery === 'queued';
  return isCatchingUp || upper.delivery === lower.delivery;
}
