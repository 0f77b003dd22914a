import type { Locale, Message, StateChange } from '@live-chat/protocol';
import type { OutboxEntry } from '@live-chat/sync';
import { clockTime } from '../messages/clock-time';

export type Delivery = 'queued' | 'failed' | 'sent' | 'seen';

export interface MessageRow {
  kind: 'message';
  key: string;
  author: 'visitor' | 'agent' | 'self' | 'teammate';
  /** One of these two is set, and the key stays as a reply passes from one to the other. */
  stored: Message | null;
  queued: OutboxEntry | null;
  /** What to draw: the translation, unless there is none or the original was asked for. */
  text: string;
  translation: 'none' | 'shown' | 'hidden' | 'failed';
  /** Null unless the team wrote it. */
  delivery: Delivery | null;
  /** The last of a group carries the caption for all of it. */
  endsGroup: boolean;
}

/** Only what a caption says, so that it is unchanged while that is. */
export interface CaptionRow extends Pick<MessageRow, 'key' | 'translation' | 'delivery'> {
  kind: 'caption';
  name: string | null;
  time: string | null;
  language: string;
  isEmailed: boolean;
}

export interface ChangeRow {
  kind: 'change';
  key: string;
  stored: Message;
  change: StateChange;
  isOwn: boolean;
}

export type Row =
  | MessageRow
  | CaptionRow
  | ChangeRow
  | { kind: 'day'; key: string; day: number }
  | { kind: 'unread'; key: string }
  /** Always last, and empty: it gives the list its very end to open at. */
  | { kind: 'end'; key: string };

export interface RowSource {
  messages: readonly Message[];
  hasOlder: boolean;
  /** The "new" line goes above the visitor's first message after this `seq`. */
  unreadAfter: number | null;
  seenByVisitorSeq: number;
  userId: string;
  locale: Locale;
  showsOriginals: boolean;
  isOffline: boolean;
}

export function captionOf({ key, author, stored, translation, delivery }: MessageRow): CaptionRow {
  return {
    kind: 'caption',
    key: `caption:${key}`,
    name: author === 'teammate' ? (stored?.memberName ?? null) : null,
    time: stored && author !== 'agent' ? clockTime(stored.createdAt) : null,
    language: stored?.sourceLang ?? '',
    isEmailed: Boolean(stored?.emailedAt),
    translation,
    delivery,
  };
}

export function seqOf(row: Row | undefined): number | undefined {
  return row && 'stored' in row ? row.stored?.seq : undefined;
}

/** The "new" line or, if that lies further back than is loaded, the oldest unread message. */
export function firstUnreadIndex(
  rows: readonly Row[],
  unreadAfter: number | null,
): number | undefined {
  if (unreadAfter === null) return undefined;
  const index = rows.findIndex((row) => row.kind === 'unread' || isUnread(row, unreadAfter));
  return index < 0 ? undefined : index;
}

export function isUnread(row: Row, unreadAfter: number): boolean {
  return row.kind === 'message' && row.author === 'visitor' && (seqOf(row) ?? 0) > unreadAfter;
}
