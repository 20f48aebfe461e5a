import type { ReactNode } from 'react';
import type { QueryState } from './QueryState';

import { ErrorState } from '../feedback/ErrorState';
import { Spinner } from '../feedback/Spinner';
import { LastUpdated } from './LastUpdated';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. Cached data stays visible when a refresh fails. */
export function QueryView<Data>({ query, children: renderData }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <LastUpdated query={query} />
      {renderData(query.data)}
    </>
  );
}

interface QueryFallbackProps {
  query: QueryState;
}

/** The state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps) {
  return query.error && !query.isFetching ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />;
}
