import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useTeamClient } from '../../../hooks/useTeamClient';

/** Returns the function to tell of the lowest entry on screen. It is Seen if someone is looking. */
export function useSeenReports(conversationId: string): (seq: number) => void {
  const client = useTeamClient();
  const isForeground = useIsForeground();
  const isWatched = useIsFocused() && isForeground;
  const lowestOnScreen = useRef(0);

  useEffect(() => {
    if (isWatched) client.markSeen(conversationId, lowestOnScreen.current);
  }, [client, conversationId, isWatched]);

  return (seq) => {
    lowestOnScreen.current = seq;
    if (isWatched) client.markSeen(conversationId, seq);
  };
}
