import type { Broker, Schemas } from '../../api';

import { useQueryClient } from '@tanstack/react-query';

import { getBrokersQueryOptions, getBrokerTokenKey, useApi, useAuth } from '../../api';
import { useServices } from '../../services/ServicesContext';

export type LoginPurpose = 'signIn' | 'link';

interface BrokerLogin {
  startLogin(): Promise<Schemas['StartedLogin']>;
  completeLogin(grant: Schemas['LoginGrantRequest']): Promise<void>;
}

export function useBrokerLogin(broker: Broker, purpose: LoginPurpose): BrokerLogin {
  const api = useApi();
  const { signIn } = useAuth();
  const { secureStore } = useServices();
  const queryClient = useQueryClient();

  if (purpose === 'signIn') {
    return {
      startLogin: () => api.post('/auth/broker/start', { body: { broker } }),
      async completeLogin(body) {
        const response = await api.post('/auth/broker', { body });
        await signIn(response.session);
        await secureStore.setItem(getBrokerTokenKey(broker), response.broker_token);
      },
    };
  }
  return {
    startLogin: () => api.post('/broker-links/start', { body: { broker } }),
    async completeLogin(body) {
      const response = await api.post('/broker-links', { body });
      await secureStore.setItem(getBrokerTokenKey(broker), response.broker_token);
      // Funds, orders and the portfolio depend on the link too, but only the link must be current on return.
      void queryClient.invalidateQueries();
      await queryClient.prefetchQuery(getBrokersQueryOptions(api));
    },
  };
}
