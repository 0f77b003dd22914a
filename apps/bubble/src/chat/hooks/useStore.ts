import { useLayoutEffect, useState } from 'preact/hooks';

interface Store<State> {
  getState(): State;
  subscribe(listener: (state: State) => void): () => void;
}

/** zustand's own hook would bring React's compatibility layer into the bubble. */
export function useStore<State>(store: Store<State>): State {
  const [, setState] = useState(store.getState());
  useLayoutEffect(() => store.subscribe(setState), [store]);
  return store.getState();
}
