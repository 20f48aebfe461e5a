import type { Page } from '@playwright/test';

import {
  createApi,
  createEmailAddress,
  createSession,
  expect,
  getVisibleText,
  openDeepLink,
  openTab,
  pressButton,
  readEmailCode,
  signInWithEmail,
  signOut,
  test,
} from './support';
import { createBrokerAccount, linkBrokerAccount, submitBrokerLogin } from './support/brokers';
import { endTrial } from './support/plans';

const getSignInButton = (page: Page) => page.getByRole('button', { name: 'Continue with email' });

async function signUpWithBroker(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Continue with Zerodha');
  await submitBrokerLogin(page, createBrokerAccount());
}

test('shows the trial, its quotas and the linked broker', async ({ page, api, openApp }) => {
  const account = createBrokerAccount();
  await linkBrokerAccount(api, account);
  await openApp();

  await pressButton(page, 'Profile');

  await expect(page.getByText('7 days left')).toBeVisible();
  await expect(page.getByText('50 of 50 left')).toHaveCount(2);
  await expect(page.getByText(`Zerodha ${account.userId}`)).toBeVisible();
});

test('an email added to a broker account signs in to that account', async ({ page }) => {
  const email = createEmailAddress();
  await signUpWithBroker(page);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Add email');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(readEmailCode(email));
  await signOut(page);

  await signInWithEmail(page, email);

  await pressButton(page, 'Profile');
  await expect(page.getByRole('button', { name: /^Brokers Zerodha/ })).toBeVisible();
});

test('a referral link opened before sign-up rewards the referrer when a broker is linked', async ({ page, api }) => {
  const { code } = await api.get('/referrals');
  await page.goto('/');
  await getSignInButton(page).waitFor();
  await openDeepLink(page, `niyam://referral/${code}`);
  await signInWithEmail(page, createEmailAddress());
  await pressButton(page, 'Skip for now');
  await expect(page.getByLabel('Referral code')).toHaveValue(code);
  await pressButton(page, 'Apply code');
  await pressButton(page, 'Profile');
  expect(await api.get('/referrals')).toMatchObject({ pending_count: 1, rewarded_count: 0 });

  await pressButton(page, /^Brokers/);
  await pressButton(page, 'Link Zerodha');
  await submitBrokerLogin(page, createBrokerAccount());

  await expect.poll(() => api.get('/plan')).toMatchObject({ remaining_day_count: 14 });
  expect(await api.get('/referrals')).toMatchObject({ pending_count: 0, rewarded_count: 1 });
});

test('a second email with the same broker account cannot use its first code', async ({ page, api, openApp }) => {
  const account = createBrokerAccount();
  const firstApi = createApi((await createSession()).access_token);
  await linkBrokerAccount(firstApi, account);
  await firstApi.delete('/broker-links/{broker}', { params: { path: { broker: account.broker } } });
  await linkBrokerAccount(api, account);
  await openApp();
  await pressButton(page, 'Profile');

  await openDeepLink(page, `niyam://referral/${(await firstApi.get('/referrals')).code}`);
  await pressButton(page, 'Apply code');

  await expect(page.getByText('You cannot refer yourself')).toBeVisible();
});

test('a new user is offered the tutorial once, and it plays', async ({ page }) => {
  await signUpWithBroker(page);

  await pressButton(page, 'Watch');

  const video = page.getByTitle('Tutorial video').contentFrame().locator('video');
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Watch' })).toBeHidden();
});

test('an expired trial is explained in place of the Builder', async ({ page, session, openApp }) => {
  await endTrial(session);
  await openApp();
  await openTab(page, 'Strategies');
  await expect(getVisibleText(page, 'Plan expired.')).toBeVisible();

  await pressButton(page, 'Create a strategy');

  await expect(getVisibleText(page, 'Your plan has expired')).toBeVisible();
});

test('on an expired trial, Scan shows the plan message and the order book still loads', async ({
  page,
  session,
  openApp,
}) => {
  await endTrial(session);
  await openApp();
  await openTab(page, 'Scanners');
  await pressButton(page, 'Pick a ready-made scan');
  await pressButton(page, /^Oversold/);

  await pressButton(page, 'Scan');

  await expect(getVisibleText(page, 'Your plan has expired')).toBeVisible();
  await page.reload();
  await openTab(page, 'Orders');
  await expect(getVisibleText(page, 'No orders today')).toBeVisible();
});

test('a deleted account is gone at the next sign-in', async ({ page, session, openApp }) => {
  await openApp();
  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete account');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(getSignInButton(page)).toBeVisible();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await createSession(String(session.user.email))).toMatchObject({ is_new_user: true });
});
