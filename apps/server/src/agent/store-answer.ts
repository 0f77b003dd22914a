import { createHash } from 'node:crypto';
import {
  nextState,
  type AgentStanding,
  type Conversation,
  type HandoverReason,
} from '@live-chat/protocol';
import type { Change } from '../conversations/change';
import type { Draft } from '../conversations/draft';
import type { AgentAnswer } from './agent';

/** The visitor's line that ends a burst. */
export interface Turn {
  conversationId: string;
  seq: number;
}

export type Outcome = AgentAnswer | { type: 'hand_over'; reason: HandoverReason };

/**
 * Whatever ends a turn adds an entry: a person stepping in (even one who has returned the
 * conversation since), a newer line that has a turn of its own, or this turn's own answer.
 */
export function isOpen(turn: Turn, conversation: Conversation): boolean {
  return conversation.lastSeq === turn.seq;
}

/** A UUID that is the same each time a turn runs. */
function clientIdOf({ conversationId, seq }: Turn): string {
  const hex = createHash('sha256').update(`${conversationId}:${seq}`).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function reasonAgentCannot(standing: Exclude<AgentStanding, 'ready'>): HandoverReason {
  return standing === 'agent_quota_spent' ? 'quota_spent' : 'agent_off';
}

export function handOver(draft: Draft, reason: HandoverReason): void {
  draft.changeState(nextState(draft.conversation.state, { type: 'agent_handed_over', reason }));
}

/** The commit-time check. An outcome that comes too late is dropped, and costs no quota. */
export function agentOutcome(turn: Turn, outcome: Outcome): Change<void> {
  return {
    conversationId: turn.conversationId,
    needs: { quota: outcome.type === 'reply' },
    async apply(draft, batch) {
      if (!isOpen(turn, draft.conversation)) return;
      const { agent } = batch.siteOf(draft);
      if (agent !== 'ready') {
        handOver(draft, reasonAgentCannot(agent));
      } else if (outcome.type === 'hand_over') {
        handOver(draft, outcome.reason);
      } else {
        const { text, cards = [], language = draft.visitor.details.language } = outcome;
        await batch.spendAgentReply(draft);
        draft.append({
          sender: 'agent',
          clientId: clientIdOf(turn),
          text,
          cards: cards.length > 0 ? cards : null,
          sourceLang: language,
        });
      }
    },
  };
}
