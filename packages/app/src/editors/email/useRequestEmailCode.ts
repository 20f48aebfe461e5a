import { useApi } from '../../api';

export function useRequestEmailCode(): (email: string) => Promise<unknown> {
  const api = useApi();
  return (email) => api.post('/auth/email/request', { body: { email } });
}
