import { useOpenRouteParam } from './useOpenRouteParam';

export function useOpenConversationId(): string | null {
  return useOpenRouteParam('conversationId');
}
