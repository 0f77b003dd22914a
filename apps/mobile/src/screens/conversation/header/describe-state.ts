import type { Conversation } from '@live-chat/protocol';
import type { Translate } from '../../../i18n';

interface Reader {
  userId: string;
  isAgentEnabled: boolean;
  now: number;
  t: Translate;
}

/** The strip's sentence: who is answering, or why nobody is and for how long. */
export function describeState(conversation: Conversation, reader: Reader): string {
  const { t } = reader;
  const { handoverReason, waitingSince, lastMessageAt } = conversation;
  switch (conversation.state) {
    case 'agent':
      return t('conversation.state.agent');
    case 'closed':
      return t('conversation.state.closed');
    case 'needs_human': {
      const reason = t(`conversation.handover.${handoverReason ?? 'beyond_agent'}`);
      return `${reason} · ${describeWait(waitingSince ?? lastMessageAt, reader)}`;
    }
    case 'human':
      return describePeople(conversation, reader);
  }
}

function describePeople({ assignee, lastMessageAt }: Conversation, reader: Reader): string {
  const { t, userId, isAgentEnabled } = reader;
  if (!assignee)
    return `${t('conversation.state.unanswered')} · ${describeWait(lastMessageAt, reader)}`;
  const who =
    assignee.id === userId
      ? t('conversation.state.you')
      : t('conversation.state.teammate', { name: assignee.name });
  return `${who} · ${t(isAgentEnabled ? 'conversation.state.agentPaused' : 'conversation.state.agentOff')}`;
}

function describeWait(since: string, { now, t }: Reader): string {
  const minutes = Math.floor((now - Date.parse(since)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('conversation.wait.now');
  if (hours < 1) return t('conversation.wait.minutes', { count: minutes });
  if (hours < 24) return t('conversation.wait.hours', { count: hours });
  return t('conversation.wait.days', { count: Math.floor(hours / 24) });
}
