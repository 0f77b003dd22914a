import type { Me, User } from '@live-chat/protocol';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user and their account, as last fetched. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('Nobody is signed in');
  return me;
}

export function useSignedInUser(): User {
  return useMe().user;
}
