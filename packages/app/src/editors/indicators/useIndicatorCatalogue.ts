import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '../../api';

const STALE_TIME_MS = 60 * 60 * 1000;

export function useIndicatorCatalogue() {
  const api = useApi();
  return useQuery({
    queryKey: ['indicators'],
    queryFn: ({ signal }) => api.get('/indicators', { signal }),
    staleTime: STALE_TIME_MS,
    ...PERSISTED_QUERY,
  });
}
