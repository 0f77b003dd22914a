import type { Change } from './change';

export function seenByTeam(memberId: string, conversationId: string, upTo: number): Change<void> {
  return {
    conversationId,
    needs: { memberId, unread: true },
    apply(draft, batch) {
      batch.requireMember(draft, memberId);
      const seq = Math.min(upTo, draft.conversation.lastSeq);
      if (seq <= draft.conversation.seenByTeamSeq) return;
      draft.update({ seenByTeamSeq: seq, unreadForTeam: batch.unreadAfter(draft, seq) });
      draft.seen.push({ conversationId, seq, by: 'team' });
    },
  };
}

export function seenByVisitor(conversationId: string, upTo: number): Change<void> {
  return {
    conversationId,
    apply(draft) {
      const seq = Math.min(upTo, draft.conversation.lastSeq);
      if (seq <= draft.conversation.seenByVisitorSeq) return;
      draft.update({ seenByVisitorSeq: seq, seenByVisitorAt: draft.now });
      draft.seen.push({ conversationId, seq, by: 'visitor' });
    },
  };
}
