export type { ApiErrorCode } from './ApiError';
export type { ApiClient } from './client';
export type { Schemas, ServerMessageOfType } from './types';

export { ApiError, hasErrorCode } from './ApiError';
export { useApi, useAuth, useServerMessage, useSocket } from './hooks';
export { CURSOR_PAGINATION, flattenPages } from './pagination';
export { PERSISTED_QUERY } from './queryPersistence';
