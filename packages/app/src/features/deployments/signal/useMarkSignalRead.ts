import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { NOTIFICATIONS_KEY, useApi } from '../../../api';

/** Marks the signal's inbox entries as read, whichever screen opened it. */
export function useMarkSignalRead(signalId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => api.post('/signals/{signal_id}/read', { params: { path: { signal_id: id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
  useEffect(() => markRead(signalId), [markRead, signalId]);
}
