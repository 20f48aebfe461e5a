import { DEPLOYMENTS_KEY, useBackgroundConnection, useDeploymentSummary, useInvalidateOnMessage } from '../../api';

export function DeploymentListener() {
  const { data: summary } = useDeploymentSummary();
  useBackgroundConnection('deployments', Boolean(summary?.monitoring_count));
  useInvalidateOnMessage('deployment_updated', () => DEPLOYMENTS_KEY);
  useInvalidateOnMessage('notifications', () => DEPLOYMENTS_KEY);
  useInvalidateOnMessage('order_updated', () => DEPLOYMENTS_KEY);
  return null;
}
