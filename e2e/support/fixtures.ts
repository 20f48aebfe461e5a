import type { Page } from '@playwright/test';
import type { ApiClient } from '../../packages/app/src/api/client';
import type { Schemas } from '../../packages/app/src/api/types';

import { test as baseTest, expect } from '@playwright/test';

import { createApi, createSession } from './api';
import { PREVIEW_URL } from './stack';

interface Fixtures {
  /** The session of a new trial user without a broker. */
  session: Schemas['Session'];
  /** Calls the API as that user. */
  api: ApiClient;
  /** Launches the app as that user. */
  openApp: () => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: PREVIEW_URL,

  // Any uncaught error in the app fails the test.
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  session: async ({}, use) => use(await createSession()),

  api: ({ session }, use) => use(createApi(session.access_token)),

  openApp: ({ page, session }, use) => use(() => launchApp(page, { session: JSON.stringify(session) })),
});

/** Launches the app with `secureItems` in its keystore. */
export async function launchApp(page: Page, secureItems: Record<string, string>): Promise<void> {
  const localStorage = Object.entries(secureItems).map(([key, value]) => ({ name: `secureStore:${key}`, value }));
  await page.context().setStorageState({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
  await page.goto('/');
}
