import type { Schemas } from './types';

import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useApi } from './hooks';
import { PERSISTED_QUERY } from './queryPersistence';

const POLL_INTERVAL_MS = 2000;

/** The prefix of every query that lists backtests. */
export const BACKTEST_LISTS_KEY = ['backtests', 'lists'] as const;

export function isBacktestUnfinished({ status }: Pick<Schemas['Backtest'], 'status'>): boolean {
  return status === 'queued' || status === 'running';
}

export function isBacktestOutdated(backtest: Schemas['Backtest'], strategy: Schemas['Strategy']): boolean {
  return dayjs(strategy.updated_at).isAfter(backtest.created_at);
}

/** Progress arrives over the WebSocket. Polling covers a lost message. */
export function getBacktestPollInterval(backtest: Schemas['Backtest'] | null | undefined): number | false {
  return backtest && isBacktestUnfinished(backtest) ? POLL_INTERVAL_MS : false;
}

/** The data is null if the strategy has never been backtested. */
export function useLatestBacktest(strategyId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...BACKTEST_LISTS_KEY, strategyId, 'latest'],
    queryFn: async ({ signal }) => {
      const page = await api.get('/backtests', { params: { query: { strategy_id: strategyId } }, signal });
      return page.results.at(0) ?? null;
    },
    refetchInterval: ({ state }) => getBacktestPollInterval(state.data),
  });
}
