import type { ApiClient } from './client';
import type { Schemas } from './types';

import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { hasErrorCode } from './ApiError';
import { useApi } from './hooks';
import { PERSISTED_QUERY } from './queryPersistence';

export type Broker = Schemas['PartnerBroker']['broker'];

export const BROKER_NAMES: Record<Broker, string> = { zerodha: 'Zerodha', upstox: 'Upstox' };

export function getBrokersQueryOptions(api: ApiClient) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: ['brokers'],
    queryFn: ({ signal }) => api.get('/brokers', { signal }),
  });
}

/** The partnered brokers, each with the user's link. */
export function useBrokers() {
  return useQuery(getBrokersQueryOptions(useApi()));
}

/** The `secureStore` key of a broker's access token, which is stored nowhere else on the phone. */
export function getBrokerTokenKey(broker: Broker): string {
  return `brokerToken.${broker}`;
}

/** Returns a function that builds the header with which this phone proves that it may trade at `broker`. */
export function useBrokerHeaders() {
  const { secureStore } = useServices();
  return async (broker: Broker) => ({
    'X-Broker-Token': (await secureStore.getItem(getBrokerTokenKey(broker))) ?? undefined,
  });
}

/** Returns true if the user can resolve `error` on the `BrokerLink` screen. */
export function isBrokerLinkError(error: unknown): boolean {
  return hasErrorCode(error, 'broker_not_linked', 'broker_token_expired');
}
