import type { Schemas } from '../../../api';

import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { CURSOR_PAGINATION, NOTIFICATIONS_KEY, PERSISTED_QUERY, useApi } from '../../../api';

export type Notification = Schemas['Notification'];

export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...PERSISTED_QUERY,
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    queryFn: ({ pageParam, signal }) => api.get('/notifications', { params: { query: { cursor: pageParam } }, signal }),
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...NOTIFICATIONS_KEY, 'summary'],
    queryFn: ({ signal }) => api.get('/notifications/summary', { signal }),
  });
  return data?.unread_count ?? 0;
}

function useInboxMutation(mutationFn: (variable: string) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }) });
}

export function useMarkRead() {
  const api = useApi();
  return useInboxMutation((notificationId) =>
    api.post('/notifications/{notification_id}/read', { params: { path: { notification_id: notificationId } } }),
  );
}

/** Takes the time of the newest notification on screen, so that one that has not been shown stays unread. */
export function useMarkAllRead() {
  const api = useApi();
  return useInboxMutation((until) => api.post('/notifications/read-all', { body: { until } }));
}
