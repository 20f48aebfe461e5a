import type { ApiClient } from './client';

import { queryOptions } from '@tanstack/react-query';

import { PERSISTED_QUERY } from './queryPersistence';

export function getStrategyKey(strategyId: string) {
  return ['strategies', 'detail', strategyId];
}

export function getStrategyQueryOptions(api: ApiClient, strategyId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: getStrategyKey(strategyId),
    queryFn: ({ signal }) =>
      api.get('/strategies/{strategy_id}', { params: { path: { strategy_id: strategyId } }, signal }),
  });
}
