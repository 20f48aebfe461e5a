export type { ApiClient } from '../../packages/app/src/api/client';
export type { Schemas } from '../../packages/app/src/api/types';

export { expect } from '@playwright/test';
export * from './api';
export * from './app';
export * from './emails';
export * from './fixtures';
export * from './stack';
