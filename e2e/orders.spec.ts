import type { Page } from '@playwright/test';
import type { BrokerAccount } from './support/brokers';

import { test as baseTest, expect, getVisibleText, launchApp, openTab, pressButton } from './support';
import { createBrokerAccount, linkBrokerAccount, scriptBrokerAccount, submitBrokerLogin } from './support/brokers';

const SYMBOL = 'M&M';

const test = baseTest.extend<{ account: BrokerAccount }>({
  // Launches the app on the phone that linked this Zerodha account.
  account: async ({ page, api, session }, use) => {
    const account = createBrokerAccount();
    await launchApp(page, { session: JSON.stringify(session), ...(await linkBrokerAccount(api, account)) });
    await use(account);
  },
});

async function draftPurchase(page: Page, quantity: number, symbol = SYMBOL) {
  await page.getByRole('searchbox').fill(symbol);
  await pressButton(page, new RegExp(`^${symbol}, `));
  await pressButton(page, 'Buy');
  await page.getByRole('textbox', { name: 'Quantity' }).fill(String(quantity));
}

/** Places a limit order 5% below the price, where it stays open. */
async function placeOpenOrder(page: Page) {
  await draftPurchase(page, 3);
  await page.getByRole('radio', { name: 'Limit' }).click();
  const priceField = page.getByRole('textbox', { name: 'Limit price' });
  await expect(priceField).not.toHaveValue('');
  await priceField.fill(String(Math.round(Number((await priceField.inputValue()).replaceAll(',', '')) * 0.95)));
  await pressButton(page, 'Buy 3 shares');
  await expect(getVisibleText(page, 'Order open')).toBeVisible();
}

async function renewLogin(page: Page, account: BrokerAccount) {
  await pressButton(page, 'Log in to Zerodha');
  await submitBrokerLogin(page, account);
}

async function expectSingleFill(page: Page, account: BrokerAccount, expectedOrder: object) {
  await expect(getVisibleText(page, 'Order complete')).toBeVisible();
  expect(await scriptBrokerAccount(account)).toMatchObject([{ ...expectedOrder, status: 'complete' }]);
}

for (const [broker, brokerName, symbol] of [
  ['zerodha', 'Zerodha', 'M&M'],
  ['upstox', 'Upstox', 'BAJAJ-AUTO'],
] as const) {
  test(`signs in with ${brokerName} and buys ${symbol}`, async ({ page }) => {
    const account = createBrokerAccount(broker);
    await page.goto('/');
    await pressButton(page, `Continue with ${brokerName}`);
    await submitBrokerLogin(page, account);

    await draftPurchase(page, 3, symbol);
    await pressButton(page, 'Buy 3 shares');

    await expectSingleFill(page, account, { symbol, transaction_type: 'BUY', quantity: 3 });
  });
}

test("shows the broker's reason for a rejection", async ({ page, account }) => {
  await scriptBrokerAccount(account, { funds: 100 });
  await draftPurchase(page, 3);

  await pressButton(page, 'Buy 3 shares');

  await expect(getVisibleText(page, /Order rejected.*Insufficient funds/)).toBeVisible();
});

test('cancels an open order from the order book', async ({ page, account }) => {
  await placeOpenOrder(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openTab(page, 'Orders');

  await pressButton(page, `Cancel ${SYMBOL} order`);
  await pressButton(page, 'Yes, cancel');

  await expect(getVisibleText(page, /^Cancelled$/)).toBeVisible();
  expect(await scriptBrokerAccount(account)).toMatchObject([{ status: 'cancelled' }]);
});

test("exits a short position with the broker's current quantity", async ({ page, account }) => {
  const position = { symbol: SYMBOL, average_price: 3000 };
  await scriptBrokerAccount(account, { positions: [{ ...position, quantity: -10 }] });
  await openTab(page, 'Portfolio');
  await expect(getVisibleText(page, /^Short 10 shares/)).toBeVisible();
  await scriptBrokerAccount(account, { positions: [{ ...position, quantity: 4 }] });

  await pressButton(page, `Exit ${SYMBOL}`);
  await pressButton(page, 'Buy 6 shares');

  await expectSingleFill(page, account, { transaction_type: 'BUY', quantity: 6, product: 'intraday' });
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, /^Closed$/)).toBeVisible();
});

test('sells a holding after its authorisation', async ({ page, account }) => {
  const holdings = [{ symbol: SYMBOL, quantity: 5, average_price: 3000 }];
  await scriptBrokerAccount(account, { holdings, requires_holdings_authorisation: true });
  await openTab(page, 'Portfolio');
  await openTab(page, 'Holdings');
  await pressButton(page, `Exit ${SYMBOL}`);
  await pressButton(page, 'Sell 5 shares');

  const authorisationPage = page.getByTitle('Authorisation page').contentFrame();
  await authorisationPage.getByLabel('CDSL TPIN').fill('123456');
  await authorisationPage.getByRole('button', { name: 'Authorise' }).click();
  await pressButton(page, 'Sell 5 shares');

  await expectSingleFill(page, account, { transaction_type: 'SELL', quantity: 5, product: 'overnight' });
});

test('keeps the draft through a login after the token has expired', async ({ page, account }) => {
  await draftPurchase(page, 7);
  await scriptBrokerAccount(account, { expire_token: true });
  await pressButton(page, 'Buy 7 shares');

  await renewLogin(page, account);
  await pressButton(page, 'Buy 7 shares');

  await expectSingleFill(page, account, { quantity: 7 });
});

test('keeps the draft through a login on a second phone', async ({ page, api, openApp }) => {
  const account = createBrokerAccount();
  await linkBrokerAccount(api, account);
  await openApp();
  await draftPurchase(page, 7);
  await pressButton(page, 'Buy 7 shares');

  await renewLogin(page, account);
  await pressButton(page, 'Buy 7 shares');

  await expectSingleFill(page, account, { quantity: 7 });
});

test('finds an order whose placement timed out at the broker', async ({ page, account }) => {
  await scriptBrokerAccount(account, { outcomes: ['gateway_timeout'], late_order_delay_seconds: 600 });
  await draftPurchase(page, 3);
  await pressButton(page, 'Buy 3 shares');
  await expect(getVisibleText(page, 'Checking with your broker')).toBeVisible();

  await scriptBrokerAccount(account, { release_orders: true });

  await expectSingleFill(page, account, { quantity: 3 });
});

test('places one order when the phone loses the response and retries', async ({ page, account }) => {
  await draftPurchase(page, 3);
  await page.route(
    '**/orders',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await pressButton(page, 'Buy 3 shares');

  await pressButton(page, 'Retry order');

  await expectSingleFill(page, account, { quantity: 3 });
});

test('asks for a login when an open order can no longer be followed', async ({ page, account }) => {
  await placeOpenOrder(page);

  await scriptBrokerAccount(account, { expire_token: true });

  await expect(getVisibleText(page, /shown as open may have filled/)).toBeVisible();
});
