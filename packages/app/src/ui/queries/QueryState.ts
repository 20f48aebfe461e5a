/** The part of a TanStack Query result that the query components read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The further state of an infinite query. */
export interface PagingState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}
