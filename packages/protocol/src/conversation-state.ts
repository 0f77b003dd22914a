import type { AgentStanding } from './plans';

export const CONVERSATION_STATES = ['agent', 'needs_human', 'human', 'closed'] as const;
export type ConversationState = (typeof CONVERSATION_STATES)[number];

export const HANDOVER_REASONS = [
  'asked_for_person',
  'beyond_agent',
  'agent_failed',
  'agent_off',
  'quota_spent',
  'visitor_limit',
] as const;
export type HandoverReason = (typeof HANDOVER_REASONS)[number];

export type StateTrigger =
  | { type: 'visitor_wrote'; agent: AgentStanding }
  | { type: 'agent_handed_over'; reason: HandoverReason }
  | { type: 'member_stepped_in' }
  | { type: 'returned_to_agent' }
  | { type: 'closed' };

export interface StateChange {
  /** Null when the visitor's first message opens the conversation. */
  from: ConversationState | null;
  to: ConversationState;
  reason: HandoverReason | null;
}

type Destination = Omit<StateChange, 'from'>;

const enter = (to: ConversationState): Destination => ({ to, reason: null });
const handOver = (reason: HandoverReason): Destination => ({ to: 'needs_human', reason });

/**
 * What a trigger does to a conversation, or null if it stays as it is.
 * The caller refuses `returned_to_agent` unless the agent is ready.
 */
export function nextState(
  from: ConversationState | null,
  trigger: StateTrigger,
): StateChange | null {
  const destination = destinationOf(from, trigger);
  return destination && destination.to !== from ? { from, ...destination } : null;
}

function destinationOf(from: ConversationState | null, trigger: StateTrigger): Destination | null {
  const isWithPeople = from === 'human' || from === 'needs_human';
  switch (trigger.type) {
    case 'visitor_wrote':
      if (isWithPeople) return null;
      if (trigger.agent === 'ready') return enter('agent');
      if (trigger.agent === 'agent_quota_spent') return handOver('quota_spent');
      return from === 'agent' ? handOver('agent_off') : enter('human');
    case 'agent_handed_over':
      return from === 'agent' ? handOver(trigger.reason) : null;
    case 'member_stepped_in':
      return enter('human');
    case 'returned_to_agent':
      return isWithPeople ? enter('agent') : null;
    case 'closed':
      return enter('closed');
  }
}
