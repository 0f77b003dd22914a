import type { Me } from '@live-chat/protocol';
import { http, sessionKeeper } from './http';
import { queryClient } from './query-client';

/** Queries under this key are fetched again whenever the server reports a change of access. */
export const ACCOUNT_QUERIES = ['account'] as const;

let fetchesBegun = 0;
let newestStored = 0;

/** Fetches the user and their plan, and stores them unless a later fetch answered first. */
export async function fetchProfile(): Promise<Me> {
  const turn = ++fetchesBegun;
  const { data } = await http.get<Me>('/me');
  if (turn > newestStored) {
    newestStored = turn;
    await sessionKeeper.updateProfile(data);
  }
  return data;
}

/** If this fails, what is stored stands until the next time. */
export function refreshProfile(): void {
  fetchProfile().catch(() => undefined);
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERIES });
}
