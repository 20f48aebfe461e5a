import type { Page } from '@playwright/test';
import type { ApiClient, Schemas } from './support';

import { expect, getVisibleText, launchApp, openDeepLink, openTab, pressButton, test } from './support';
import { createBrokerAccount, linkBrokerAccount, scriptBrokerAccount } from './support/brokers';

const SYMBOLS = ['BAJAJ-AUTO', 'M&M'];
const ALWAYS_TRUE: Schemas['ConditionGroupRequest'] = {
  logic: 'AND',
  conditions: [{ left: { key: 'close' }, comparator: '>', right: 1 }],
};

/** Creates a scanner that matches all of SYMBOLS, and runs it from the Scanners tab. */
async function scanSymbols(page: Page, api: ApiClient) {
  const savedList = await api.post('/saved-lists', { body: { name: 'Autos', symbols: SYMBOLS } });
  const universe = { kind: 'basket', value: savedList.id } as const;
  await api.post('/scanners', { body: { name: 'Any price', universe, conditions: ALWAYS_TRUE, timeframe: '5m' } });
  await openTab(page, 'Scanners');
  await pressButton(page, /^Any price/);
  await pressButton(page, 'Scan');
  await expect(page.getByRole('heading', { name: '2 matches' })).toBeVisible();
}

test('builds a scanner over a pasted list and scans it', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Scanners');
  await pressButton(page, 'Build your own');
  await page.getByLabel('Name', { exact: true }).fill('Strong autos');

  await pressButton(page, 'Scan in');
  await pressButton(page, 'New list');
  await page.getByLabel('List name').fill('Autos');
  await page.getByLabel('Paste symbols').fill('"m&m";\tNSE:BAJAJ-AUTO\r\nM&M\u00a0marooti');
  await pressButton(page, 'Add to list');
  await expect(page.getByText('Added 2 new instruments. We could not find: MAROOTI.')).toBeVisible();
  await pressButton(page, 'Save list');

  await pressButton(page, 'Add condition to Scanner');
  await pressButton(page, 'Relative Strength Index');
  await pressButton(page, 'Next');
  await pressButton(page, 'Done');
  await pressButton(page, 'Scan');

  await expect(getVisibleText(page, 'Autos · 2 scanned, 0 skipped')).toBeVisible();
  await expect(getVisibleText(page, /15m candle of/)).toBeVisible();
});

test('runs a ready-made scan over all commodities', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Scanners');
  await pressButton(page, 'Pick a ready-made scan');
  await pressButton(page, /^Supertrend turns up/);
  await pressButton(page, 'Scan in');
  await pressButton(page, /^All commodities/);

  await pressButton(page, 'Scan');

  await expect(getVisibleText(page, 'All commodities · 8 scanned, 0 skipped')).toBeVisible();
});

test('orders from a result', async ({ page, api, session }) => {
  const account = createBrokerAccount();
  await launchApp(page, { session: JSON.stringify(session), ...(await linkBrokerAccount(api, account)) });
  await scanSymbols(page, api);

  await pressButton(page, /^M&M/);
  await pressButton(page, 'Buy');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await pressButton(page, 'Buy 2 shares');

  await expect(getVisibleText(page, 'Order complete')).toBeVisible();
  expect(await scriptBrokerAccount(account)).toMatchObject([{ symbol: 'M&M', transaction_type: 'BUY', quantity: 2 }]);
  expect((await api.get('/orders')).results).toMatchObject([{ source: 'scan' }]);
});

test('goes live after saying when the quota runs out, and stops', async ({ page, api, openApp }) => {
  await openApp();
  await scanSymbols(page, api);

  await pressButton(page, 'Go live');
  await expect(page.getByText(/Your 50 scans a day run out at/)).toBeVisible();
  await page.getByRole('radio', { name: '15 min' }).click();
  await page.getByRole('switch', { name: 'Only new matches' }).click();
  await pressButton(page, 'Scan every 15 min');

  await expect(page.getByText(/Live every 15 min\. Next run: .*:(00|15|30|45)$/)).toBeVisible();
  expect((await api.get('/scanners')).results).toMatchObject([{ state: 'live', notifies_only_new: true }]);

  await pressButton(page, 'Stop');
  await expect(page.getByRole('button', { name: 'Go live' })).toBeVisible();
});

test('opens an earlier run from its link and from the history', async ({ page, api, openApp }) => {
  await openApp();
  await scanSymbols(page, api);
  const [{ id, last_run }] = (await api.get('/scanners')).results;
  await api.post('/scanners/{scanner_id}/runs', { params: { path: { scanner_id: id } } });
  await pressButton(page, 'Back');

  await openDeepLink(page, `niyam://scanners/${id}/${last_run?.id}`);
  await pressButton(page, 'Show latest');
  await pressButton(page, 'Earlier runs');
  await page
    .getByRole('button', { name: /Manual/ })
    .nth(1)
    .click();

  await expect(page.getByText('This is an earlier run.')).toBeVisible();
});

test('converts a scanner to a strategy', async ({ page, api, openApp }) => {
  await openApp();
  await scanSymbols(page, api);

  await pressButton(page, 'Convert to strategy');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Backtest', exact: true })).toBeVisible();
  const [strategy] = (await api.get('/strategies')).results;
  expect(strategy).toMatchObject({ name: 'Any price', entry: ALWAYS_TRUE, timeframe: '5m' });
  expect([...strategy.instruments].sort()).toEqual(SYMBOLS);
});
