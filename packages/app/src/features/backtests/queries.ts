import type { ApiClient, Schemas } from '../../api';

import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { CURSOR_PAGINATION, useApi } from '../../api';
import { BACKTEST_LISTS_KEY, getBacktestPollInterval } from '../../api/backtests';

export type BacktestDetail = Schemas['BacktestDetail'];

export function getBacktestQueryOptions(api: ApiClient, backtestId: string) {
  return queryOptions({
    queryKey: ['backtests', backtestId],
    queryFn: ({ signal }) =>
      api.get('/backtests/{backtest_id}', { params: { path: { backtest_id: backtestId } }, signal }),
    refetchInterval: ({ state }) => getBacktestPollInterval(state.data),
  });
}

export function useBacktest(backtestId: string) {
  return useQuery(getBacktestQueryOptions(useApi(), backtestId));
}

export function useBacktestHistory(strategyId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...BACKTEST_LISTS_KEY, strategyId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/backtests', { params: { query: { strategy_id: strategyId, cursor: pageParam } }, signal }),
  });
}

export function useBacktestOptions(strategyId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['backtestOptions', strategyId],
    queryFn: ({ signal }) =>
      api.get('/strategies/{strategy_id}/backtest-options', { params: { path: { strategy_id: strategyId } }, signal }),
    // The form takes its defaults from the first data, which must not predate an edit of the strategy.
    gcTime: 0,
  });
}

export function useInstrumentReport(rowId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['backtestRows', rowId],
    queryFn: ({ signal }) => api.get('/backtest-rows/{row_id}', { params: { path: { row_id: rowId } }, signal }),
  });
}

export function useTrades(rowId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['backtestRows', rowId, 'trades'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/backtest-rows/{row_id}/trades', { params: { path: { row_id: rowId }, query: { cursor } }, signal }),
    // Trades never change, so a reconnection need not fetch every loaded page again.
    staleTime: 'static',
  });
}

export function useTradeReport(rowId: string, tradeNumber: number) {
  const api = useApi();
  return useQuery({
    queryKey: ['backtestRows', rowId, 'trades', tradeNumber],
    queryFn: ({ signal }) =>
      api.get('/backtest-rows/{row_id}/trades/{number}', {
        params: { path: { row_id: rowId, number: tradeNumber } },
        signal,
      }),
    placeholderData: keepPreviousData,
  });
}

export function useStartBacktest() {
  const api = useApi();
  return useBacktestMutation((body: Schemas['BacktestStartRequest']) => api.post('/backtests', { body }));
}

export function useRetryBacktest() {
  const api = useApi();
  return useBacktestMutation((backtestId: string) =>
    api.post('/backtests/{backtest_id}/retry', { params: { path: { backtest_id: backtestId } } }),
  );
}

function useBacktestMutation<Variables>(mutationFn: (variables: Variables) => Promise<BacktestDetail>) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (backtest) => {
      queryClient.setQueryData(getBacktestQueryOptions(api, backtest.id).queryKey, backtest);
      void queryClient.invalidateQueries({ queryKey: BACKTEST_LISTS_KEY });
    },
  });
}
