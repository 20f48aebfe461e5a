import type { AddressInfo } from 'node:net';

import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

const REDIS_DATABASE_INDEX = 14;

/** Returns the environment of a stack that shares no database, port or file with `npm run dev`. */
export async function createStackVariables(): Promise<Record<string, string>> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/niyam');
  databaseUrl.pathname += '_e2e';
  const redisUrl = new URL(process.env.REDIS_URL ?? 'redis://localhost:6379');
  redisUrl.pathname = `/${REDIS_DATABASE_INDEX}`;
  const [apiPort, previewPort, sandboxPort] = await findFreePorts(3);

  return {
    API_PORT: apiPort,
    DATABASE_URL: databaseUrl.href,
    DEV_STATE_DIRECTORY: path.resolve(import.meta.dirname, '../../.dev/e2e'),
    // Every test signs in a new user from the same IP address.
    EMAIL_CODE_CLIENT_RATE: '10000/hour',
    PREVIEW_PORT: previewPort,
    REDIS_URL: redisUrl.href,
    SANDBOX_PORT: sandboxPort,
    SEED_MARKET_DATA: 'true',
  };
}

async function findFreePorts(count: number): Promise<string[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => String((server.address() as AddressInfo).port));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
