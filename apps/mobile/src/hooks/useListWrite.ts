import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

/** A write that counts as done once the list under `queryKey` shows it. */
export function useListWrite<Input, Result>(
  queryKey: QueryKey,
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: () => queries.invalidateQueries({ queryKey }),
    // A secret that was typed or issued must not outlast the screen that shows it.
    gcTime: 0,
  });
}
