import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  expect,
  launchApp,
  pressButton,
  readEmailCode,
  requestEmailCode,
  signInWithEmail,
  test,
} from './support';

const getCodeInput = (page: Page) => page.getByLabel('6-digit code');
const getHomeTab = (page: Page) => page.getByRole('tab', { name: 'Strategies' });
const getSignInButton = (page: Page) => page.getByRole('button', { name: 'Continue with email' });

test('a user who signs in with the emailed code is still signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await signInWithEmail(page, createEmailAddress());
  await expect(getCodeInput(page)).toBeHidden();

  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await requestEmailCode(page, email);
  const code = readEmailCode(email);

  await getCodeInput(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await getCodeInput(page).fill(code);

  await expect(getCodeInput(page)).toBeHidden();
});

test('going back from code entry keeps the address', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await requestEmailCode(page, email);

  await pressButton(page, 'Back');

  await expect(page.getByLabel('Email address')).toHaveValue(email);
});

test('an invalid access token is refreshed without signing the user out', async ({ page, session }) => {
  const refreshResponse = page.waitForResponse('**/auth/refresh');

  await launchApp(page, { session: JSON.stringify({ ...session, access_token: 'expired' }) });

  expect((await refreshResponse).status()).toBe(200);
  await expect(getHomeTab(page)).toBeVisible();
});

test('a session that the server revokes returns to Sign-in', async ({ page, api, session, openApp }) => {
  await openApp();
  await expect(getHomeTab(page)).toBeVisible();

  await api.post('/auth/sign-out', { body: { refresh_token: session.refresh_token } });

  await expect(getSignInButton(page)).toBeVisible();
});
