import { useStore } from 'zustand';
import { sessionKeeper } from '../api/http';
import type { Session } from '../api/session';

export function useSession(): Session | null {
  return useStore(sessionKeeper.store, ({ session }) => session);
}
