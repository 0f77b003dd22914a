import type { Site } from '@live-chat/protocol';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchTeam, type Team } from '../api/members';
import { ACCOUNT_QUERIES } from '../api/profile';
import { useSites } from './useSites';

const queryKey = [...ACCOUNT_QUERIES, 'team'];

export function useTeam(): UseQueryResult<Team> {
  return useQuery({ queryKey, queryFn: fetchTeam });
}

/** A write that counts as done once the team shows it. */
export function useTeamWrite<Input, Result>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: () => queries.invalidateQueries({ queryKey }),
  });
}

/** The sites of the account that the user owns. */
export function useOwnSites(): Site[] {
  return useSites().items.filter(({ role }) => role === 'owner');
}
