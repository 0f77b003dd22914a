import { useEffect } from 'react';

/** While there is something to cancel, Escape does that. */
export function useCancelKey(cancel: (() => void) | null): void {
  useEffect(() => {
    if (!cancel) return;
    const listener = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') cancel();
    };
    document.body.addEventListener('keyup', listener);
    return () => document.body.removeEventListener('keyup', listener);
  }, [cancel]);
}
