import type { operations } from '../generated/api';

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from './hooks';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED_QUERY } from './queryPersistence';

type DeploymentFilter = Omit<NonNullable<operations['deployments_list']['parameters']['query']>, 'cursor'>;

/** The prefix of every query about deployments, their signals and their risk limits. */
export const DEPLOYMENTS_KEY = ['deployments'] as const;

const POLL_INTERVAL_MS = 5000;

/** Options for a query that polls while its screen is focused, because no message announces a quiet candle. */
export function useDeploymentQueryOptions(...keyParts: unknown[]) {
  return {
    ...PERSISTED_QUERY,
    queryKey: [...DEPLOYMENTS_KEY, ...keyParts],
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  };
}

export function useDeployments(filter: DeploymentFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useDeploymentQueryOptions('list', filter),
    queryFn: ({ pageParam, signal }) =>
      api.get('/deployments', { params: { query: { ...filter, cursor: pageParam } }, signal }),
  });
}

export function useDeploymentSummary() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...DEPLOYMENTS_KEY, 'summary'],
    queryFn: ({ signal }) => api.get('/deployments/summary', { signal }),
  });
}
