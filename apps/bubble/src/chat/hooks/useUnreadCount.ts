import { useConnection } from './useConnection';
import { useStore } from './useStore';

export function useUnreadCount(): number {
  const { client } = useConnection();
  const { messages } = useStore(client.thread.store);
  const seenSeq = useStore(client.store).conversation?.seenByVisitorSeq ?? Infinity;
  return messages.filter(
    ({ seq, sender }) => seq > seenSeq && (sender === 'member' || sender === 'agent'),
  ).length;
}
