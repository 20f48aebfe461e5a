import type { ApiClient } from '../../api';

import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi, useBrokers, useInvalidateOnMessage } from '../../api';

const BROKER_PORTFOLIO_KEY = ['portfolio', 'brokers'];
export const PAPER_PORTFOLIO_KEY = ['portfolio', 'paper'];
// No message announces a trade that was made in the broker's own app.
const POLL_INTERVAL_MS = 15_000;

export function getBrokerPortfolioQueryOptions(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: BROKER_PORTFOLIO_KEY,
    queryFn: ({ signal }) => api.get('/portfolio', { signal }),
  });
}

export function usePortfolios() {
  const api = useApi();
  const polling = { enabled: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
  // Caches the links, without which Exit could not open Order Entry offline.
  useBrokers();
  useInvalidateOnMessage('order_updated', (message) => (message.is_paper ? PAPER_PORTFOLIO_KEY : BROKER_PORTFOLIO_KEY));
  return {
    brokerQuery: useQuery({ ...getBrokerPortfolioQueryOptions(api), ...polling }),
    paperQuery: useQuery({
      ...PERSISTED_QUERY,
      ...polling,
      queryKey: PAPER_PORTFOLIO_KEY,
      queryFn: ({ signal }) => api.get('/portfolio/paper', { signal }),
    }),
  };
}
