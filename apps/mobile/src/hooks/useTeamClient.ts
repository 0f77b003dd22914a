import type { TeamClient } from '@live-chat/sync';
import { createContext, use } from 'react';

export const TeamClientContext = createContext<TeamClient | null>(null);

export function useTeamClient(): TeamClient {
  const client = use(TeamClientContext);
  if (!client) throw new Error('Nobody is signed in');
  return client;
}
