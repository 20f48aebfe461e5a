import type { TimeRange } from '@niyam/chart';
import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../../api';
import type { paths } from '../../generated/api';
import type { Timeframe } from '../../ui';

import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PERSISTED_QUERY, useApi } from '../../api';
import { joinCandlePages } from './chartData';
import { getRefreshDelay } from './refreshDelay';

const MAX_CACHED_CHART_COUNT = 6;

type PageParams = Omit<paths['/candles']['get']['parameters']['query'], 'tf' | 'indicators'>;

interface ChartDataOptions {
  symbol: string;
  timeframe: Timeframe;
  operands: readonly Schemas['OperandRequest'][];
  /** A period to load, such as a trade, in place of the latest candles. */
  focusRange?: TimeRange;
  /** Refetches after each minute's close. */
  isLive?: boolean;
}

/** Loads the candles and indicator values of a chart. `loadOlder` is the chart's `onReachStart`. */
export function useChartData({ symbol, timeframe, operands, focusRange, isLive }: ChartDataOptions) {
  const api = useApi();
  const seriesKey = hashKey([symbol, timeframe, focusRange]);
  const indicators = JSON.stringify(operands);
  const initialPageParam: PageParams = {
    symbol,
    focus_start: focusRange?.startTimestamp,
    focus_end: focusRange?.endTimestamp,
  };

  const query = useInfiniteQuery({
    ...(focusRange ? {} : PERSISTED_QUERY),
    queryKey: ['candles', seriesKey, indicators],
    queryFn: ({ pageParam, signal }) =>
      api.get('/candles', { params: { query: { ...pageParam, tf: timeframe, indicators } }, signal }),
    initialPageParam,
    getNextPageParam: (page) => (page.next_before ? { symbol: page.contract.symbol, before: page.next_before } : null),
    select: selectChartData,
    // The candles stay on screen while a changed list of indicators loads.
    placeholderData: (data, previousQuery) => (previousQuery?.queryKey[1] === seriesKey ? data : undefined),
    refetchInterval: ({ state }) =>
      isLive ? getRefreshDelay(state.error ? undefined : state.data?.pages[0]?.as_of) : false,
  });
  useChartEviction(query.dataUpdatedAt);

  return { query, loadOlder: () => void (query.hasNextPage && query.fetchNextPage()) };
}

function selectChartData({ pages }: InfiniteData<Schemas['CandlePage']>) {
  return joinCandlePages(pages);
}

/** Keeps only the latest charts, which are far larger than the other entries of the offline cache. */
function useChartEviction(updatedAt: number) {
  const queryCache = useQueryClient().getQueryCache();
  useEffect(() => {
    queryCache
      .findAll({ queryKey: ['candles'], type: 'inactive' })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_CACHED_CHART_COUNT)
      .forEach((query) => queryCache.remove(query));
  }, [queryCache, updatedAt]);
}
