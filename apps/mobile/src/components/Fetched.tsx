import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { InlineError } from './InlineError';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A spinner, then what was fetched. If a later fetch fails, that stays under the error. */
export function Fetched<Data>({ query, children }: Props<Data>): ReactElement {
  if (query.isPending) return <Spinner />;
  return (
    <>
      <InlineError error={query.error} onRetry={() => void query.refetch()} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
