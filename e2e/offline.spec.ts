import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  expect,
  launchApp,
  openTab,
  pressButton,
  signInWithEmail,
  signOut,
  simulateServerOutage,
  test,
} from './support';
import { createBrokerAccount, linkBrokerAccount, scriptBrokerAccount } from './support/brokers';

const SYMBOL = 'M&M';
const STRATEGY_NAME = 'Private breakout';
const POSITION_TEXT = /^7 shares at/;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Excludes the tabs behind the current one, which have banners of their own. */
function getScreenText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

/** The phone saves its cache at most once a second. */
async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('storage:queries'))).toContain(text);
}

async function expectCachedText(page: Page, text: string | RegExp) {
  await expect(getScreenText(page, text).first()).toBeVisible();
  await expect(getScreenText(page, /^Last updated/)).toBeVisible();
  await expect(getScreenText(page, 'You are offline')).toBeVisible();
}

test.beforeEach(async ({ page, api, session }) => {
  const account = createBrokerAccount();
  const brokerToken = await linkBrokerAccount(api, account);
  await scriptBrokerAccount(account, { positions: [{ symbol: SYMBOL, quantity: 7, average_price: 3000 }] });
  await api.post('/strategies', {
    body: {
      name: STRATEGY_NAME,
      mode: 'basic',
      instruments: [SYMBOL],
      timeframe: '5m',
      entry: { logic: 'AND', conditions: [{ left: { key: 'close' }, comparator: '>', right: 1 }] },
      stop_loss_pct: 1,
      target_pct: 2,
      quantity: 1,
    },
  });
  await launchApp(page, { session: JSON.stringify(session), ...brokerToken });
  await openTab(page, 'Portfolio');
  await expect(getScreenText(page, POSITION_TEXT)).toBeVisible();
});

test('in airplane mode, Portfolio shows cached data with its time, and no order is sent now or later', async ({
  page,
  api,
  context,
}) => {
  await context.setOffline(true);
  await expectCachedText(page, POSITION_TEXT);

  await pressButton(page, /^Exit/);
  const submitButton = page.getByRole('button', { name: /^Sell/ });
  await expect(submitButton).toBeDisabled();
  await submitButton.click({ force: true });
  await context.setOffline(false);

  await expect(submitButton).toBeEnabled();
  expect((await api.get('/orders')).results).toEqual([]);
});

test('backtest and deploy are disabled in airplane mode', async ({ page, context }) => {
  await openTab(page, 'Strategies');
  await expect(getScreenText(page, STRATEGY_NAME)).toBeVisible();

  await context.setOffline(true);

  await pressButton(page, new RegExp(`^${STRATEGY_NAME}`));
  for (const name of ['Backtest', 'Paper Trade', 'Deploy Live']) await expect(getButton(page, name)).toBeDisabled();
});

test('Scan is disabled in airplane mode', async ({ page, context }) => {
  await openTab(page, 'Scanners');
  await pressButton(page, 'Build your own');
  await expect(getButton(page, 'Scan')).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, 'Scan')).toBeDisabled();
});

test('a cold start without the server keeps the session and shows cached data until it returns', async ({ page }) => {
  await openTab(page, 'Technicals');
  await page.getByRole('searchbox').fill(SYMBOL);
  await pressButton(page, /^M&M, /);
  await expect(getScreenText(page, 'Oscillators').first()).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Strategies');
  await waitUntilCached(page, STRATEGY_NAME);

  const endOutage = await simulateServerOutage(page);
  await page.reload();

  await pressButton(page, /^M&M/);
  await expectCachedText(page, 'Oscillators');
  await pressButton(page, 'Back');
  await openTab(page, 'Strategies');
  await expectCachedText(page, STRATEGY_NAME);
  await openTab(page, 'Portfolio');
  await expectCachedText(page, POSITION_TEXT);
  endOutage();
  await expect(getScreenText(page, /You are offline|Last updated/)).toHaveCount(0, { timeout: 60_000 });
});

test("the next user of the phone finds none of the previous user's cache", async ({ page }) => {
  await openTab(page, 'Strategies');
  await waitUntilCached(page, STRATEGY_NAME);
  await pressButton(page, 'Profile');
  await signOut(page);
  await signInWithEmail(page, createEmailAddress());
  await pressButton(page, 'Skip for now');

  await simulateServerOutage(page);
  await page.reload();
  await openTab(page, 'Strategies');

  await expect(getScreenText(page, 'You are offline')).toBeVisible();
  await expect(page.getByText(STRATEGY_NAME)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(STRATEGY_NAME);
});
