import type { APIRequestContext, Page } from '@playwright/test';
import type { ApiClient } from './support';

import { expect, getVisibleText, launchApp, openTab, pressButton, readEmails, SANDBOX_URL, test } from './support';
import { createBrokerAccount, linkBrokerAccount, scriptBrokerAccount } from './support/brokers';

const SYMBOL = 'WIPRO';
const STRATEGY_NAME = 'Breakout';
const PRICE_URL = `${SANDBOX_URL}/market/control/prices/${SYMBOL}`;
// An entry needs a candle close, and the first two candles after the feed starts can be backfill.
const ENTRY_TIMEOUT_MS = 200_000;

test.describe.configure({ timeout: ENTRY_TIMEOUT_MS + 120_000 });
test.afterEach(async ({ api, request }) => {
  for (const { id } of (await api.get('/deployments')).results) {
    await api.post('/deployments/{deployment_id}/stop', { params: { path: { deployment_id: id } } });
  }
  await request.delete(PRICE_URL);
});

/** Holds the price below the entry level of a new strategy. Returns the functions that move it. */
async function createBreakoutStrategy(api: ApiClient, request: APIRequestContext) {
  const basePrice = Math.round((await (await request.get(PRICE_URL)).json()).price);
  const setPrice = (price: number) => request.put(PRICE_URL, { data: { prices: [price] } });
  await setPrice(basePrice);
  const entryPrice = basePrice + 2;
  const strategy = await api.post('/strategies', {
    body: {
      name: STRATEGY_NAME,
      mode: 'basic',
      instruments: [SYMBOL],
      timeframe: '1m',
      // An intraday strategy makes no entry near the close, and the test can run at any hour.
      holding_mode: 'overnight',
      entry: { logic: 'AND', conditions: [{ left: { key: 'close' }, comparator: '>', right: basePrice + 1 }] },
      stop_loss_pct: 0.5,
      target_pct: 1,
      quantity: 10,
    },
  });
  return {
    strategyId: strategy.id,
    entryPriceText: entryPrice.toLocaleString('en-IN', { minimumFractionDigits: 2 }),
    triggerEntry: () => setPrice(entryPrice),
    triggerStop: () => setPrice(Math.floor(entryPrice * 0.99)),
    triggerTarget: () => setPrice(Math.ceil(entryPrice * 1.015)),
  };
}

async function deployStrategy(page: Page, actionName: string) {
  await openTab(page, 'Strategies');
  await pressButton(page, new RegExp(`^${STRATEGY_NAME}`));
  await pressButton(page, actionName);
  await pressButton(page, /^Start /);
  await expect(getVisibleText(page, 'P&L, after charges')).toBeVisible();
}

/** The preview shows an operating system notification as a toast. */
async function pressNotification(page: Page, title: string) {
  await getVisibleText(page, title).click({ timeout: ENTRY_TIMEOUT_MS });
}

test('goes from a price move to an alert, a fill, a stop alert and an exit', async ({
  page,
  api,
  session,
  request,
}) => {
  const account = createBrokerAccount();
  const { entryPriceText, triggerEntry, triggerStop } = await createBreakoutStrategy(api, request);
  await launchApp(page, { session: JSON.stringify(session), ...(await linkBrokerAccount(api, account)) });
  await deployStrategy(page, 'Deploy Live');

  await triggerEntry();
  await pressNotification(page, `Buy 10 ${SYMBOL} at`);
  await expect(getVisibleText(page, `Close: ${entryPriceText}`)).toBeVisible();
  expect(await scriptBrokerAccount(account)).toEqual([]);
  await pressButton(page, 'Execute');
  await pressButton(page, 'Buy 10 shares');
  await expect(getVisibleText(page, `Filled 10 shares at ${entryPriceText}`)).toBeVisible();
  await expect(getVisibleText(page, /Your stop-loss is only an alert/)).toBeVisible();

  await triggerStop();
  await pressNotification(page, `Sell 10 ${SYMBOL} at`);
  await expect(getVisibleText(page, 'Stop-loss hit')).toBeVisible();
  await pressButton(page, 'Execute');
  await pressButton(page, 'Sell 10 shares');

  await expect(getVisibleText(page, 'Closed position')).toBeVisible();
  expect(await scriptBrokerAccount(account)).toMatchObject([
    { transaction_type: 'BUY', filled_quantity: 10 },
    { transaction_type: 'SELL', filled_quantity: 10 },
  ]);
});

test('paper trades from entry to target without a broker', async ({ page, api, openApp, request }) => {
  const { entryPriceText, triggerEntry, triggerTarget } = await createBreakoutStrategy(api, request);
  await openApp();
  await deployStrategy(page, 'Paper Trade');
  await pressButton(page, /Why no alert\?/);
  await expect(getVisibleText(page, /^Last checked: 1m candle/)).toBeVisible();

  await triggerEntry();
  await pressNotification(page, `Paper: bought 10 ${SYMBOL}`);
  await expect(getVisibleText(page, `Filled 10 shares at ${entryPriceText}`)).toBeVisible();

  // Pausing blocks a second entry, but not the exit.
  await pressButton(page, 'Open deployment');
  await pressButton(page, 'Pause');
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await triggerTarget();
  await openTab(page, 'Trades');
  await expect(getVisibleText(page, /^Target · /)).toBeVisible();
  expect((await api.get('/portfolio/paper')).realised_pnl_total).toBeGreaterThan(0);
});

test('emails an alert that no device receives, and delivers it once at the next launch', async ({
  page,
  api,
  session,
  openApp,
  request,
}) => {
  const { strategyId, triggerEntry } = await createBreakoutStrategy(api, request);
  await api.post('/deployments', { body: { strategy_id: strategyId, type: 'paper', validity: '7_days' } });
  const countAlertEmails = () =>
    readEmails(session.user.email ?? '').filter((text) => text.includes('niyam://alerts/')).length;
  const countDisplayedMessages = () => page.evaluate('niyam.push.displayedMessages.length');

  await triggerEntry();
  await expect.poll(countAlertEmails, { timeout: ENTRY_TIMEOUT_MS }).toBe(1);
  await openApp();
  await expect(getVisibleText(page, `Paper: bought 10 ${SYMBOL}`)).toBeVisible();
  await pressButton(page, 'Alerts, 1 new');
  await expect(getVisibleText(page, '1 unread')).toBeVisible();

  const socketPromise = page.waitForEvent('websocket', (socket) => socket.url().endsWith('/ws'));
  await page.reload();
  // Missed alerts are sent before the reply to the first ping.
  await (await socketPromise).waitForEvent('framereceived', ({ payload }) => payload.includes('pong'));
  expect(await countDisplayedMessages()).toBe(0);
});
