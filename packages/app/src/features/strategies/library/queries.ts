import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '../../../api';
import { useStrategyMutation } from '../queries';

export function useLibrary() {
  const api = useApi();
  return useQuery({
    queryKey: ['library'],
    queryFn: ({ signal }) => api.get('/library', { signal }),
    ...PERSISTED_QUERY,
  });
}

export function useTemplate(templateId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['library', templateId],
    queryFn: ({ signal }) =>
      api.get('/library/{template_id}', { params: { path: { template_id: templateId } }, signal }),
  });
}

export function useCopyTemplate() {
  const api = useApi();
  return useStrategyMutation((templateId: string) =>
    api.post('/library/{template_id}/use', { params: { path: { template_id: templateId } } }),
  );
}
