import { OWN_CONVERSATION } from '@live-chat/sync';
import { useEffect } from 'preact/hooks';
import { useConnection } from './useConnection';
import { useStore } from './useStore';

/** What is on screen counts as seen once the tab is visible. */
export function useMarkSeen(lastSeqInView: number): void {
  const { client } = useConnection();
  // A gap that fills lets the mark move on, though the view is the same.
  const thread = useStore(client.thread.store);

  useEffect(() => {
    const mark = (): void => {
      if (document.visibilityState === 'visible') client.markSeen(OWN_CONVERSATION, lastSeqInView);
    };
    mark();
    document.addEventListener('visibilitychange', mark);
    return () => document.removeEventListener('visibilitychange', mark);
  }, [client, lastSeqInView, thread]);
}
