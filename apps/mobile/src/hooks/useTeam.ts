import type { Site } from '@live-chat/protocol';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchTeam, type Team } from '../api/members';
import { ACCOUNT_QUERIES } from '../api/profile';
import { useListWrite } from './useListWrite';
import { useSites } from './useSites';

const queryKey = [...ACCOUNT_QUERIES, 'team'];

export function useTeam(): UseQueryResult<Team> {
  return useQuery({ queryKey, queryFn: fetchTeam });
}

export function useTeamWrite<Input, Result>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useListWrite(queryKey, write);
}

/** The sites of the account that the user owns. */
export function useOwnSites(): Site[] {
  return useSites().items.filter(({ role }) => role === 'owner');
}
