import type { Schemas } from '../../api';

import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { CURSOR_PAGINATION, DEPLOYMENTS_KEY, useApi, useDeploymentQueryOptions } from '../../api';

export type Deployment = Schemas['Deployment'];
export type DeploymentType = Deployment['type'];
export type Position = Schemas['DeploymentPosition'];
export type Signal = Schemas['Signal'];

export const DEPLOYMENT_TYPES: DeploymentType[] = ['live', 'paper'];

export function useDeployment(deploymentId: string) {
  const api = useApi();
  const path = { deployment_id: deploymentId };
  return useQuery({
    ...useDeploymentQueryOptions('detail', deploymentId),
    queryFn: ({ signal }) => api.get('/deployments/{deployment_id}', { params: { path }, signal }),
  });
}

export function useDeploymentSignals(deploymentId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useDeploymentQueryOptions('signals', deploymentId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/deployments/{deployment_id}/signals', { params: getPageParams(deploymentId, pageParam), signal }),
  });
}

export function useDeploymentTrades(deploymentId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useDeploymentQueryOptions('trades', deploymentId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/deployments/{deployment_id}/trades', { params: getPageParams(deploymentId, pageParam), signal }),
  });
}

function getPageParams(deploymentId: string, cursor: string | undefined) {
  return { path: { deployment_id: deploymentId }, query: { cursor } };
}

export function useBotExplanation(botId: number) {
  const api = useApi();
  return useQuery({
    ...useDeploymentQueryOptions('bot', botId),
    queryFn: ({ signal }) => api.get('/bots/{bot_id}', { params: { path: { bot_id: botId } }, signal }),
  });
}

export function useSignalDetail(signalId: string) {
  const api = useApi();
  return useQuery({
    ...useDeploymentQueryOptions('signal', signalId),
    queryFn: ({ signal }) => api.get('/signals/{signal_id}', { params: { path: { signal_id: signalId } }, signal }),
  });
}

export function useRiskOverview() {
  const api = useApi();
  return useQuery({
    ...useDeploymentQueryOptions('riskLimits'),
    queryFn: ({ signal }) => api.get('/risk-limits', { signal }),
  });
}

/** A mutation that stays pending until the deployment queries on screen show its result. */
export function useDeploymentMutation<Result, Variables = void>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: DEPLOYMENTS_KEY }) });
}
