import type { Page } from '@playwright/test';
import type { ApiClient } from '../../packages/app/src/api/client';
import type { Schemas } from '../../packages/app/src/api/types';

import { randomBytes } from 'node:crypto';

import { SANDBOX_URL } from './stack';

export interface BrokerAccount {
  broker: Schemas['PartnerBroker']['broker'];
  userId: string;
}

/** Returns an unused identity. The sandbox opens its account on first use. */
export function createBrokerAccount(broker: BrokerAccount['broker'] = 'zerodha'): BrokerAccount {
  return { broker, userId: randomBytes(5).toString('hex').toUpperCase() };
}

/** Submits the login page that the app is showing. */
export async function submitBrokerLogin(page: Page, { userId }: BrokerAccount): Promise<void> {
  const loginPage = page.getByTitle('login page').contentFrame();
  await loginPage.getByLabel('User ID').fill(userId);
  await loginPage.getByRole('button', { name: 'Log in' }).click();
}

/** Links an account through the API. Returns the keystore item with which `launchApp` can trade on it. */
export async function linkBrokerAccount(
  api: ApiClient,
  { broker, userId }: BrokerAccount,
): Promise<Record<string, string>> {
  const { page, state, verifier, code_parameter } = await api.post('/broker-links/start', { body: { broker } });
  const redirect = await fetch(page.url, { method: 'POST', body: new URLSearchParams({ user_id: userId }) });
  const code = new URL(redirect.url).searchParams.get(code_parameter) ?? '';
  const { broker_token } = await api.post('/broker-links', { body: { state, verifier, code } });
  return { [`brokerToken.${broker}`]: broker_token };
}

/** Applies the instructions that docs/brokers.md lists, and returns every order that the broker has received. */
export async function scriptBrokerAccount({ broker, userId }: BrokerAccount, script: object = {}): Promise<object[]> {
  const url = `${SANDBOX_URL}/brokers/control/${broker}/${userId}`;
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(script) });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { orders: object[] }).orders;
}
