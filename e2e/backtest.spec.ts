import type { Page } from '@playwright/test';
import type { ApiClient, Schemas } from './support';

import { createEmailAddress, expect, getVisibleText, openTab, pressButton, signInWithEmail, test } from './support';
import { addCondition, addInstruments, enterNumber, pickDateTime } from './support/builder';

const EMA = 'Exponential Moving Average';
const SYMBOLS = ['RELIANCE', 'INFY', 'SBIN'];

function createStrategy(api: ApiClient, fields: Partial<Schemas['SaveStrategyRequest']> = {}) {
  return api.post('/strategies', {
    body: {
      name: 'RSI recovery',
      mode: 'basic',
      instruments: ['M&M'],
      timeframe: '5m',
      entry: { logic: 'AND', conditions: [{ left: { key: 'rsi' }, comparator: 'crosses_above', right: 40 }] },
      stop_loss_pct: 1,
      target_pct: 2,
      quantity: 1,
      ...fields,
    },
  });
}

async function openSetup(page: Page) {
  await openTab(page, 'Strategies');
  await pressButton(page, /^RSI recovery/);
  await pressButton(page, 'Backtest');
}

test('a new user signs in, builds an EMA crossover and reads its backtest', async ({ page }) => {
  await test.step('sign in', async () => {
    await page.goto('/');
    await signInWithEmail(page, createEmailAddress());
    await pressButton(page, 'Skip for now');
  });

  await test.step('build', async () => {
    await openTab(page, 'Strategies');
    await pressButton(page, 'Create a strategy');
    await page.getByLabel('Name').fill('EMA crossover');
    await addInstruments(page, SYMBOLS);
    await addCondition(page, 'Choose an indicator', [
      { name: EMA, params: { Period: 9 } },
      'crosses above',
      { name: EMA, params: { Period: 21 } },
    ]);
    await enterNumber(page, 'Quantity', 10);
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'EMA(9) crosses above EMA(21)')).toBeVisible();
  });

  await test.step('backtest', async () => {
    await pressButton(page, 'Backtest');
    await pressButton(page, 'Run backtest');
    await expect(page.getByRole('button', { name: /trades · .* drawdown/ })).toHaveCount(SYMBOLS.length);
  });

  await test.step('read one instrument and one trade', async () => {
    await pressButton(page, /^INFY/);
    await expect(page.getByRole('img', { name: 'Equity curve' })).toBeVisible();
    await page
      .getByRole('button', { name: /Buy 10 at/ })
      .first()
      .click();
    await expect(getVisibleText(page, 'Bought 10 shares at')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Candle chart' })).toBeVisible();
  });
});

test('a result keeps the tested rules after the strategy is edited', async ({ page, api, openApp }) => {
  await createStrategy(api);
  await openApp();
  await openSetup(page);
  await pressButton(page, 'Run backtest');

  await pressButton(page, 'Edit strategy');
  await enterNumber(page, 'Target', 5);
  await pressButton(page, 'Save');
  await pressButton(page, /You edited the strategy after this backtest/);
  await openTab(page, 'Rules');

  await expect(getVisibleText(page, 'Target 2%')).toBeVisible();
});

test('a dynamic contract is traded in lots', async ({ page, api, openApp }) => {
  await createStrategy(api, { instruments: ['CRUDEOILM-FUT'] });
  await openApp();
  await openSetup(page);

  await pressButton(page, 'Run backtest');
  await pressButton(page, /^CRUDEOILM-FUT/);
  await page
    .getByRole('button', { name: /Buy 1 at/ })
    .first()
    .click();

  await expect(getVisibleText(page, 'Bought 1 lot at')).toBeVisible();
});

test('a range past the limit is refused beside its field', async ({ page, api, openApp }) => {
  await createStrategy(api, { timeframe: '1m' });
  await openApp();
  await openSetup(page);
  await pickDateTime(page, 'From', '2020-01-01');

  await pressButton(page, 'Run backtest');

  await expect(getVisibleText(page, 'A backtest on 1m candles can cover at most 1 year.').first()).toBeVisible();
  expect((await api.get('/backtests')).results).toEqual([]);
});

test('dates without prices fail with the reason and use no quota', async ({ page, api, openApp }) => {
  await createStrategy(api);
  await openApp();
  await openSetup(page);
  await pickDateTime(page, 'From', '2020-01-01');
  await pickDateTime(page, 'To', '2020-01-31');

  await pressButton(page, 'Run backtest');

  await expect(getVisibleText(page, 'No prices for these dates')).toBeVisible();
  await pressButton(page, 'Change dates');
  await expect(getVisibleText(page, '50 backtests left today')).toBeVisible();
});
