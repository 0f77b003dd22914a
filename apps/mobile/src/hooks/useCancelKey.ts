import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While there is something to cancel, Android's Back does that and nothing else. */
export function useCancelKey(cancel: (() => void) | null): void {
  useEffect(() => {
    if (!cancel) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancel();
      return true;
    });
    return () => subscription.remove();
  }, [cancel]);
}
