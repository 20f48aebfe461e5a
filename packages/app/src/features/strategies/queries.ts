import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../../api';

import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  CURSOR_PAGINATION,
  flattenPages,
  getStrategyKey,
  getStrategyQueryOptions,
  PERSISTED_QUERY,
  useApi,
} from '../../api';

export type Strategy = Schemas['Strategy'];

const LIST_KEY = ['strategies', 'list'];

function getParams(strategyId: string) {
  return { path: { strategy_id: strategyId } };
}

export function useStrategies() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam, signal }) => api.get('/strategies', { params: { query: { cursor: pageParam } }, signal }),
    ...CURSOR_PAGINATION,
    ...PERSISTED_QUERY,
  });
}

/** Starts from the cached list, so that a listed strategy opens at once, and offline. */
export function useStrategy(strategyId: string) {
  const api = useApi();
  const list = useQueryClient().getQueryState<InfiniteData<Schemas['PaginatedStrategyList']>>(LIST_KEY);
  return useQuery({
    ...getStrategyQueryOptions(api, strategyId),
    initialData: () => flattenPages(list?.data).find(({ id }) => id === strategyId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}

/** A mutation that creates or changes a strategy, and keeps the cache in step. */
export function useStrategyMutation<Variables>(mutationFn: (variables: Variables) => Promise<Strategy>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (strategy) => {
      queryClient.setQueryData(getStrategyKey(strategy.id), strategy);
      void queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
}

/** Replaces the strategy with `strategyId`, or creates one if it is undefined. */
export function useSaveStrategy(strategyId: string | undefined) {
  const api = useApi();
  return useStrategyMutation((body: Schemas['SaveStrategyRequest']) =>
    strategyId
      ? api.put('/strategies/{strategy_id}', { params: getParams(strategyId), body })
      : api.post('/strategies', { body }),
  );
}

export function useDuplicateStrategy() {
  const api = useApi();
  return useStrategyMutation((strategyId: string) =>
    api.post('/strategies/{strategy_id}/duplicate', { params: getParams(strategyId) }),
  );
}

export function useDeleteStrategy() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (strategyId: string) => api.delete('/strategies/{strategy_id}', { params: getParams(strategyId) }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
