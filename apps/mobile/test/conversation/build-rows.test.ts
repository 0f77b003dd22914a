import type { Message } from '@live-chat/protocol';
import type { OutboxEntry } from '@live-chat/sync';
import { buildRows, buildTail, reuseRows } from '../../src/screens/conversation/list/build-rows';
import type { RowSource } from '../../src/screens/conversation/list/rows';
import { aMessage as entry } from '../support/records';

const NOON = Date.parse(entry(1).createdAt);
const DAY = 24 * 60 * 60_000;
const at = (time: number) => ({ createdAt: new Date(time).toISOString() });
const reply = (seq: number, fields: Partial<Message> = {}) =>
  entry(seq, { sender: 'member', memberId: 'me', ...fields });

const unsent = (clientId: string, fields: Partial<OutboxEntry> = {}): OutboxEntry => ({
  clientId,
  conversationId: 'lucia',
  text: clientId,
  file: null,
  uploadKey: null,
  position: 1,
  failure: null,
  ...at(NOON),
  ...fields,
});

type Thread = Partial<RowSource> & { queued?: OutboxEntry[] };

const sourceOf = (thread: Thread): RowSource => ({
  messages: [],
  hasOlder: false,
  unreadAfter: null,
  seenByVisitorSeq: 0,
  userId: 'me',
  locale: 'en',
  showsOriginals: false,
  isOffline: false,
  ...thread,
});

/** The list and its tail, with each caption folded back into its message. */
function rowsOf(thread: Thread) {
  const source = sourceOf(thread);
  const rows = [...buildRows(source).slice(0, -1), ...buildTail(source, thread.queued ?? [])];
  return rows
    .map((row, index) => (rows[index + 1]?.kind === 'caption' ? { ...row, endsGroup: true } : row))
    .filter((row) => row.kind !== 'caption');
}

const outline = (source: Thread) =>
  rowsOf(source).map((row) => (row.kind === 'message' ? row.text : row.kind));
const messageRows = (source: Thread) => rowsOf(source).filter((row) => row.kind === 'message');
const captions = (source: Thread) =>
  messageRows(source).map((row) => (row.endsGroup ? (row.delivery ?? 'time') : '-'));

test('draws a line for each day, and "new" above the visitor’s first unread message', () => {
  const messages = [entry(1, at(NOON - DAY)), reply(2), entry(3), entry(4)];
  expect(outline({ messages, unreadAfter: 1 })).toEqual([
    'day',
    'line 1',
    'day',
    'line 2',
    'unread',
    'line 3',
    'line 4',
  ]);
});

test('draws no "new" line while the first unread message may be further back', () => {
  const source = { messages: [entry(5)], hasOlder: true };
  expect(outline({ ...source, unreadAfter: 2 })).toEqual(['line 5']);
  expect(outline({ ...source, unreadAfter: 4 })).toEqual(['unread', 'line 5']);
});

test('draws no "new" line above a visitor’s very first message', () => {
  expect(outline({ messages: [entry(1)], unreadAfter: 0 })).toEqual(['day', 'line 1']);
});

test('shows every change of state but the ordinary opening', () => {
  const change = (seq: number, stateChange: Message['stateChange']) =>
    entry(seq, { sender: 'system', stateChange });
  const messages = [
    change(1, { from: null, to: 'agent', reason: null }),
    entry(2),
    change(3, { from: 'agent', to: 'needs_human', reason: 'asked_for_person' }),
  ];
  expect(outline({ messages })).toEqual(['day', 'line 2', 'change']);
});

test('groups one author’s messages until five minutes pass', () => {
  const messages = [entry(1), entry(2), entry(3, at(NOON + 6 * 60_000))];
  expect(captions({ messages })).toEqual(['-', 'time', 'time']);
});

test('ends a group where its caption would stop being true', () => {
  const messages = [
    reply(1),
    reply(2),
    reply(3, { emailedAt: at(NOON).createdAt }),
    reply(4),
    reply(5, { memberId: 'tom' }),
    reply(6, { memberId: 'ana' }),
  ];
  expect(captions({ messages, seenByVisitorSeq: 2 })).toEqual([
    '-',
    'seen',
    'sent',
    'sent',
    'sent',
    'sent',
  ]);
});

test('gives each failed reply its own caption', () => {
  const failure = 'site_read_only';
  const queued = [unsent('a', { failure }), unsent('b', { failure }), unsent('c'), unsent('d')];
  expect(captions({ queued })).toEqual(['failed', 'failed', '-', 'queued']);
});

test('parts sent from queued replies only while offline', () => {
  const source = { messages: [reply(1)], queued: [unsent('a')] };
  expect(captions(source)).toEqual(['-', 'queued']);
  expect(captions({ ...source, isOffline: true })).toEqual(['sent', 'queued']);
});

test('keeps one row under one key as a reply passes from the queue to the thread', () => {
  const queued = [unsent('a')];
  const messages = [reply(1, { clientId: 'a' })];
  const keys = (source: Thread) => messageRows(source).map(({ key }) => key);
  expect([keys({ queued }), keys({ queued, messages }), keys({ messages })]).toEqual([
    ['a'],
    ['a'],
    ['a'],
  ]);
});

test('does not take someone else’s message with the same client id for a queued reply', () => {
  const rows = messageRows({ messages: [entry(1, { clientId: 'a' })], queued: [unsent('a')] });
  expect(new Set(rows.map(({ key }) => key)).size).toBe(2);
});

test('puts a reply queued under a slow clock last, with no line for yesterday', () => {
  const source = { messages: [entry(1)], queued: [unsent('a', at(NOON - DAY))] };
  expect(outline(source)).toEqual(['day', 'line 1', 'a']);
});

test('shows the reader’s translation, and the original on request or where it failed', () => {
  const messages = [
    entry(1, { text: 'Hola', translations: { en: 'Hello', fr: 'Salut' } }),
    entry(2, { text: 'Vale', translations: { en: null } }),
    reply(3, { text: 'Claro', translations: { en: 'Sure' } }),
  ];
  const shown = (source: Thread) =>
    messageRows({ messages, ...source }).map((row) => `${row.text} ${row.translation}`);
  expect(shown({})).toEqual(['Hello shown', 'Vale failed', 'Claro none']);
  expect(shown({ locale: 'fr' })).toEqual(['Salut shown', 'Vale none', 'Claro none']);
  expect(shown({ showsOriginals: true })[0]).toBe('Hola hidden');
});

test('leaves the rows already shown as they were when history arrives', () => {
  const messages = [entry(1), entry(2), entry(3), entry(4)];
  const before = rowsOf({ messages: messages.slice(2), hasOlder: true });
  expect(rowsOf({ messages }).slice(-before.length)).toEqual(before);
});

test('keeps every earlier row object when a message arrives', () => {
  const messages = Array.from({ length: 5000 }, (_, index) => entry(index + 1));
  const before = buildRows(sourceOf({ messages }));
  const held = new Set(before);
  const changedBy = (message: Message) =>
    reuseRows(before, buildRows(sourceOf({ messages: [...messages, message] })))
      .filter((row) => !held.has(row))
      .map(({ key }) => key);
  expect(changedBy(entry(5001))).toEqual(['5001']);
  expect(changedBy(reply(5001))).toEqual(['caption:5000', 'client-5001']);
});
