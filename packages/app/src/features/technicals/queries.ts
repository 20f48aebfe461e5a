import type { Instrument } from '../../editors/instruments';
import type { Timeframe } from '../../ui';

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '../../api';
import { getRefreshDelay } from '../../editors/chart';

const OVERVIEW_REFRESH_MS = 5 * 60_000;

export function useTechnicals(symbol: string, timeframe: Timeframe) {
  const api = useApi();
  const isFocused = useIsFocused();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['technicals', symbol, timeframe],
    queryFn: ({ signal }) => api.get('/technicals', { params: { query: { symbol, tf: timeframe } }, signal }),
    refetchInterval: ({ state }) => isFocused && getRefreshDelay(state.error ? undefined : state.data?.as_of),
  });
}

export function useOverview(segment: Instrument['segment']) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['technicalsOverview', segment],
    queryFn: ({ signal }) => api.get('/technicals/overview', { params: { query: { segment } }, signal }),
    refetchInterval: OVERVIEW_REFRESH_MS,
  });
}
