import type { TeamClient } from '@live-chat/sync';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The socket says whether the server can be reached; NetInfo would ask a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Wakes the client when the app returns to the front or the network changes. */
export function resumeWhenPossible(client: TeamClient): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') client.resume();
  });

  let lastNetwork: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const network: string = isConnected ? type : 'none';
    // A socket does not outlive its network, though it can take long to notice. Dialling again
    // shows the banner when the radio is off, and catches up when it is back.
    if (lastNetwork !== undefined && network !== lastNetwork) client.link.reconnect();
    lastNetwork = network;
  });

  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
}
