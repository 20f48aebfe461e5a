import type { ScreenProps } from '../../../ui';

import { useQuery } from '@tanstack/react-query';

import { getStrategyQueryOptions, useApi, useBrokers, useDeploymentQueryOptions } from '../../../api';
import { DEPLOY_LABELS } from '../../../editors/deployments/labels';
import { BrokerRequired } from '../../../editors/trading/BrokerRequired';
import { QueryFallback, QueryView, Screen } from '../../../ui';
import { DeployForm } from './DeployForm';

export function DeployScreen({ route }: ScreenProps<'Deploy'>) {
  const { strategyId, type } = route.params;
  const api = useApi();
  const brokers = useBrokers();
  const strategy = useQuery(getStrategyQueryOptions(api, strategyId));
  const options = useQuery({
    ...useDeploymentQueryOptions('options', strategyId),
    queryFn: ({ signal }) =>
      api.get('/strategies/{strategy_id}/deployment-options', {
        params: { path: { strategy_id: strategyId } },
        signal,
      }),
  });

  if (type === 'live' && !brokers.data?.some(({ link }) => link)) {
    return (
      <Screen title={DEPLOY_LABELS[type]}>
        <QueryView query={brokers}>{() => <BrokerRequired />}</QueryView>
      </Screen>
    );
  }
  if (!strategy.data || !options.data) {
    return (
      <Screen title={DEPLOY_LABELS[type]}>
        <QueryFallback query={strategy.data ? options : strategy} />
      </Screen>
    );
  }
  return <DeployForm type={type} strategy={strategy.data} options={options.data} />;
}
