import type { Page } from '@playwright/test';
import type { ApiClient } from './support';
import type { ConditionInput } from './support/builder';

import { expect, getVisibleText, openTab, pressButton, test } from './support';
import { addCondition, addInstruments, enterNumber, pickDateTime, selectOption } from './support/builder';
import { SETUPS } from './support/setups';

const GAP_UP: ConditionInput = [{ name: 'Gap %' }, 'is above', 1];

/** Saves, and returns the strategy that the server stored. */
async function saveStrategy(page: Page, api: ApiClient) {
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Duplicate' }).waitFor();
  return (await api.get('/strategies')).results[0];
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Strategies');
});

test.describe('the library', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Browse the library');
    await pressButton(page, /^First steps/);
    await pressButton(page, /^EMA crossover/);
    await pressButton(page, 'Use');
    await page.getByRole('button', { name: 'Customise' }).waitFor();
  });

  test('adds one draft to an empty list', async ({ page }) => {
    await pressButton(page, 'Back');

    await expect(page.getByRole('button', { name: /^EMA crossover.*Draft/ })).toHaveCount(1);
  });

  test('leads from a template to its backtest', async ({ page }) => {
    await pressButton(page, 'Save and backtest');
    await pressButton(page, 'Run backtest');
    await openTab(page, 'Analysis');

    await expect(page.getByRole('img', { name: 'Drawdown curve' })).toBeVisible();
    await expect(getVisibleText(page, /^Last 30%$/)).toBeVisible();
  });
});

test.describe('the advanced Builder', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Create a strategy');
    await openTab(page, 'Advanced');
    await page.getByLabel('Name').fill('My setup');
    await addInstruments(page, ['DABUR']);
  });

  for (const [name, conditionsBySentence] of Object.entries(SETUPS)) {
    test(`saves ${name}`, async ({ page, api }) => {
      for (const condition of Object.values(conditionsBySentence)) {
        await addCondition(page, 'Add condition to Entry', condition);
      }

      expect((await saveStrategy(page, api)).entry_description.lines).toEqual(Object.keys(conditionsBySentence));
    });
  }

  test('saves (A or B) and C', async ({ page, api }) => {
    await addCondition(page, 'Add group to Entry', [{ name: 'Hammer' }, 'is formed']);
    await addCondition(page, 'Add condition to Entry group 1', [{ name: 'Doji' }, 'is formed']);
    await addCondition(page, 'Add condition to Entry', GAP_UP);

    const { entry_description } = await saveStrategy(page, api);

    expect(entry_description.sentence).toBe('(Hammer is formed or Doji is formed) and Gap % is above 1');
  });

  test('saves a trailing stop and an exit condition', async ({ page, api }) => {
    await addCondition(page, 'Add condition to Entry', GAP_UP);
    await enterNumber(page, 'Trailing stop', 0.5);
    await addCondition(page, 'Add condition to Exit', [{ name: 'Doji' }, 'is formed']);

    expect(await saveStrategy(page, api)).toMatchObject({
      trailing_stop_pct: 0.5,
      exit_description: { sentence: 'Doji is formed' },
    });
  });

  test('saves an entry window with a fixed exit time', async ({ page, api }) => {
    await addCondition(page, 'Add condition to Entry', GAP_UP);
    await pickDateTime(page, 'First entry', '09:30');
    await pickDateTime(page, 'Last entry', '11:00');
    await pickDateTime(page, 'Square-off', '14:32');
    await expect(getVisibleText(page, 'Positions are squared off at 14:30 IST on NSE.')).toBeVisible();

    expect(await saveStrategy(page, api)).toMatchObject({
      entry_start_time: '09:30',
      entry_end_time: '11:00',
      square_off_time: '14:32',
    });
  });

  test('blocks Save while the quantity is 0', async ({ page, api }) => {
    await addCondition(page, 'Add condition to Entry', GAP_UP);
    await selectOption(page, 'Sizing', 'Percent of capital');
    await enterNumber(page, 'Capital', 10);
    await expect(getVisibleText(page, /^The quantity is 0 for DABUR/)).toBeVisible();

    await pressButton(page, 'Save');

    await expect(getVisibleText(page, /nothing would be traded/)).toBeVisible();
    expect((await api.get('/strategies')).results).toEqual([]);
  });

  test('marks the condition that a longer time frame invalidates', async ({ page }) => {
    await addCondition(page, 'Add condition to Entry', GAP_UP);
    await addCondition(page, 'Add condition to Entry', [{ name: 'Momentum', timeframe: '15m' }, 'is above', 0]);

    await selectOption(page, 'Time frame', '1h');
    await pressButton(page, 'Save');

    await expect(page.getByRole('group', { name: 'Entry condition 2' })).toContainText('15m does not fit 1h candles');
  });

  test('refuses an index that does not fit, rather than adding a part of it', async ({ page }) => {
    await pressButton(page, 'Add instruments');
    await openTab(page, 'Sectors and indices');
    await pressButton(page, /^Nifty 50 /);

    await expect(getVisibleText(page, /at most 50 instruments. There is room for 49 of these 50/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add all 50' })).toBeDisabled();
  });

  test('asks before Basic mode removes a setting', async ({ page }) => {
    await enterNumber(page, 'Trailing stop', 0.5);

    await openTab(page, 'Basic');
    await expect(page.getByRole('alertdialog')).toContainText('Trailing stop');
    await pressButton(page, 'Stay in Advanced');

    await expect(page.getByLabel('Trailing stop')).toHaveValue('0.5');
  });
});
