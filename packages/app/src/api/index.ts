export type { Broker } from './brokers';
export type { ApiClient } from './client';
export type { Schemas } from './types';

export { hasErrorCode } from './ApiError';
export {
  BROKER_NAMES,
  getBrokersQueryOptions,
  getBrokerTokenKey,
  isBrokerLinkError,
  useBrokerHeaders,
  useBrokers,
} from './brokers';
export { DEPLOYMENTS_KEY, useDeploymentQueryOptions, useDeployments, useDeploymentSummary } from './deployments';
export { useApi, useAuth, useServerMessage } from './hooks';
export { CURSOR_PAGINATION, flattenPages } from './pagination';
export { usePlan } from './plan';
export { NOTIFICATIONS_KEY } from './notifications';
export { useBackgroundConnection, useRequestPushPermission } from './pushHooks';
export { PERSISTED_QUERY } from './queryPersistence';
export { getStrategyKey, getStrategyQueryOptions } from './strategies';
export { useInvalidateOnMessage } from './useInvalidateOnMessage';
export { useLiveQuote } from './useLiveQuote';
export { useLiveQuotes } from './useLiveQuotes';
