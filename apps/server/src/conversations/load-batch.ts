import { siteStandings } from '../access/site-access';
import type { Tx } from '../db/database';
import {
  countAgentReply,
  loadMembers,
  loadMessagesBy,
  loadUnreadSeqs,
  lockDrafts,
  lockQuotas,
} from './batch-queries';
import type { Batch, Change, Needs } from './change';
import { noSuchConversation, type Draft } from './draft';

const distinct = (values: string[]): string[] => [...new Set(values)];

/** Each change's conversation and its value for one need, where it has that need. */
function wanted<Need extends keyof Needs>(
  changes: Change<unknown>[],
  need: Need,
): [string, NonNullable<Needs[Need]>][] {
  return changes.flatMap(({ conversationId, needs }) => {
    const value = needs?.[need];
    return value ? [[conversationId, value]] : [];
  });
}

/** Locks the conversations and reads what their changes need, in a few queries at any size. */
export async function loadBatch(
  tx: Tx,
  changes: Change<unknown>[],
  now: Date,
): Promise<{ drafts: Map<string, Draft>; batch: Batch }> {
  const drafts = await lockDrafts(
    tx,
    distinct(changes.map((change) => change.conversationId)),
    now,
  );
  await lockQuotas(
    tx,
    wanted(changes, 'quota').map(([id]) => id),
  );
  const siteIds = distinct([...drafts.values()].map((draft) => draft.visitor.siteId));
  let sites = await siteStandings(tx, siteIds, now);
  const members = await loadMembers(
    tx,
    distinct(wanted(changes, 'memberId').map(([, id]) => id)),
    now,
  );
  const unreadSeqs = await loadUnreadSeqs(
    tx,
    distinct(wanted(changes, 'unread').map(([id]) => id)),
  );
  const stored = [
    ...(await loadMessagesBy(tx, 'clientId', wanted(changes, 'clientId'))),
    ...(await loadMessagesBy(tx, 'seq', wanted(changes, 'seq'))),
  ];

  const batch: Batch = {
    tx,
    requireMember(draft, userId) {
      const user = members.get(userId);
      if (!draft.current || !user?.siteIds.has(draft.visitor.siteId)) throw noSuchConversation();
      return user.member;
    },
    siteOf(draft) {
      const site = sites.get(draft.visitor.siteId);
      if (!site) throw noSuchConversation();
      return site;
    },
    findMessage: (draft, matches) =>
      draft.amended.findLast(matches) ??
      draft.added.find(matches) ??
      stored.find((message) => message.conversationId === draft.id && matches(message)),
    unreadAfter(draft, seen) {
      const added = draft.added.filter(({ sender }) => sender === 'visitor').map(({ seq }) => seq);
      return [...(unreadSeqs.get(draft.id) ?? []), ...added].filter((seq) => seq > seen).length;
    },
    async spendAgentReply(draft) {
      await countAgentReply(tx, batch.siteOf(draft).accountId, now);
      sites = await siteStandings(tx, siteIds, now);
    },
  };
  return { drafts, batch };
}
