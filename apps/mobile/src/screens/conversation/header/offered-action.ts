import type { ConversationState, Site } from '@live-chat/protocol';

/** The strip's button, or null where the server could only refuse it. */
export function offeredAction(
  state: ConversationState,
  site: Site | undefined,
): 'take-over' | 'return-to-agent' | null {
  if (site?.readOnly) return null;
  if (state !== 'human') return 'take-over';
  return site?.agentStanding === 'ready' ? 'return-to-agent' : null;
}
