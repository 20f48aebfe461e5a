import {
  createApi,
  createEmailAddress,
  createSession,
  expect,
  getVisibleText,
  openDeepLink,
  pressButton,
  signInWithEmail,
  test,
} from './support';
import { createBrokerAccount, linkBrokerAccount, scriptBrokerAccount, submitBrokerLogin } from './support/brokers';

test('a user who signs in by email links a broker', async ({ page }) => {
  await page.goto('/');
  await signInWithEmail(page, createEmailAddress());
  await pressButton(page, 'Link Upstox');
  await submitBrokerLogin(page, createBrokerAccount('upstox'));
  await expect(getVisibleText(page, 'Upstox is linked.')).toBeVisible();
});

test('a user unlinks a broker', async ({ page, api, openApp }) => {
  await linkBrokerAccount(api, createBrokerAccount('upstox'));
  await openApp();
  await page.getByRole('tab').first().waitFor();
  await openDeepLink(page, 'niyam://brokers');

  await pressButton(page, 'Unlink Upstox');
  await pressButton(page, 'Unlink');

  await expect(page.getByRole('button', { name: 'Link Upstox', exact: true })).toBeVisible();
});

test("another user's broker account is refused", async ({ page }) => {
  const account = createBrokerAccount();
  await linkBrokerAccount(createApi((await createSession()).access_token), account);
  await page.goto('/');
  await signInWithEmail(page, createEmailAddress());

  await pressButton(page, 'Link Zerodha');
  await submitBrokerLogin(page, account);

  await expect(getVisibleText(page, 'linked to another Niyam account')).toBeVisible();
});

test('a new login renews a session that the broker has ended', async ({ page, api, openApp }) => {
  const account = createBrokerAccount();
  await linkBrokerAccount(api, account);
  await scriptBrokerAccount(account, { expire_token: true });
  await api.get('/portfolio');
  await openApp();
  await page.getByRole('tab').first().waitFor();
  await openDeepLink(page, 'niyam://brokers');
  await expect(getVisibleText(page, /^Expired$/)).toBeVisible();

  await pressButton(page, 'Log in to Zerodha');
  await submitBrokerLogin(page, account);

  await expect(getVisibleText(page, /^Active$/)).toBeVisible();
});
