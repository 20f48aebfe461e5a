import type { Schemas } from '../../api';
import type { operations } from '../../generated/api';

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, useApi, useInvalidateOnMessage } from '../../api';

export type Order = Schemas['Order'];
export type OrderGroup = NonNullable<NonNullable<operations['orders_list']['parameters']['query']>['group']>;

export const ORDERS_KEY = ['orders'];
// WebSocket messages deliver changes at once. Polling covers a lost message.
export const POLL_INTERVAL_MS = 10_000;

export function isWorking(order: Order | undefined): boolean {
  return order?.status === 'pending' || order?.status === 'open';
}

export function getOrderKey(orderId: string) {
  return [...ORDERS_KEY, 'detail', orderId];
}

export function OrderUpdateListener() {
  useInvalidateOnMessage('order_updated', () => ORDERS_KEY);
  return null;
}

export function useOrder(orderId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: ({ signal }) => api.get('/orders/{order_id}', { params: { path: { order_id: orderId } }, signal }),
    refetchInterval: ({ state }) => isWorking(state.data) && POLL_INTERVAL_MS,
  });
}

export function useOrders(group: OrderGroup) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...ORDERS_KEY, 'list', group],
    queryFn: ({ pageParam, signal }) => api.get('/orders', { params: { query: { group, cursor: pageParam } }, signal }),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useOrderBookSummary() {
  const api = useApi();
  return useQuery({
    queryKey: [...ORDERS_KEY, 'summary'],
    queryFn: ({ signal }) => api.get('/orders/summary', { signal }),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
