import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the app is in front or, on the website, its tab is visible. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
}
