import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '../../api';

export const REFERRALS_QUERY_KEY = ['referrals'];

export function useReferrals() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: REFERRALS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/referrals', { signal }),
  });
}

export function useUsage() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['usage'],
    queryFn: ({ signal }) => api.get('/profile/usage', { signal }),
  });
}
