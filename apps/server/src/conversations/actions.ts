import {
  ApiError,
  nextState,
  type AgentStanding,
  type Conversation,
  type ConversationAction,
} from '@live-chat/protocol';
import { requireWritable } from '../access/site-access';
import type { Change } from './change';
import type { Draft, Member } from './draft';

const WHY_AGENT_CANNOT: Record<Exclude<AgentStanding, 'ready'>, string> = {
  agent_off: 'The agent is switched off for this site',
  agent_not_in_plan: 'The plan does not include the agent',
  agent_quota_spent: "The agent has used this month's replies",
};

/** The first member to step in keeps the conversation, whoever follows. */
export function stepIn(draft: Draft, member: Member): void {
  draft.changeState(nextState(draft.conversation.state, { type: 'member_stepped_in' }), member);
  if (!draft.conversation.assignee)
    draft.update({ assignee: { id: member.id, name: member.name } });
}

function returnToAgent(draft: Draft, member: Member, agent: AgentStanding): void {
  const { state } = draft.conversation;
  if (state === 'closed') throw new ApiError('conflict', 'This conversation is closed');
  if (agent !== 'ready') throw new ApiError(agent, WHY_AGENT_CANNOT[agent]);
  draft.changeState(nextState(state, { type: 'returned_to_agent' }), member);
}

function close(draft: Draft, member: Member): void {
  draft.changeState(nextState(draft.conversation.state, { type: 'closed' }), member);
}

const ACTIONS: Record<
  ConversationAction,
  (draft: Draft, member: Member, agent: AgentStanding) => void
> = {
  'take-over': stepIn,
  'return-to-agent': returnToAgent,
  close,
};

export function memberAction(
  memberId: string,
  conversationId: string,
  action: ConversationAction,
): Change<Conversation> {
  return {
    conversationId,
    needs: { memberId },
    apply(draft, batch) {
      const member = batch.requireMember(draft, memberId);
      const site = batch.siteOf(draft);
      requireWritable(site);
      ACTIONS[action](draft, member, site.agent);
      return draft.conversation;
    },
  };
}
