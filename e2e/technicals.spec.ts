import type { Page } from '@playwright/test';

import { expect, getVisibleText, pressButton, SANDBOX_URL, simulateServerOutage, test } from './support';

const CONTROL_URL = `${SANDBOX_URL}/market/control`;
const GESTURE_STEP_COUNT = 8;
const FEED_RECOVERY_TIMEOUT_MS = 60_000;

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('searchbox').fill('m&m');
  await pressButton(page, /^M&M, /);
  await expect(page.getByRole('img', { name: /^Overall signal: (?!No rating)/ })).toBeVisible();
});

test.afterEach(({ request }) => request.post(`${CONTROL_URL}/reset`));

/** Returns functions that place, move and lift fingers at horizontal offsets on the chart. */
async function createChartTouches(page: Page) {
  const chart = page.getByRole('img', { name: 'Candle chart' });
  await chart.scrollIntoViewIfNeeded();
  const bounds = await chart.boundingBox();
  if (!bounds) throw new Error('The chart is not visible.');
  const session = await page.context().newCDPSession(page);

  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: bounds.x + offset, y: bounds.y + bounds.height / 2 })),
    });

  async function dragFingers(...paths: [startOffset: number, endOffset: number][]) {
    for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
      const offsets = paths.map(([start, end]) => start + ((end - start) * step) / GESTURE_STEP_COUNT);
      await sendTouches(step === 0 ? 'touchStart' : 'touchMove', offsets);
    }
    await sendTouches('touchEnd', []);
  }

  return { sendTouches, dragFingers };
}

async function getCandlePathLength(page: Page): Promise<number> {
  return (await page.getByTestId('chart-risingCandles').getAttribute('d'))?.length ?? 0;
}

test('changes the time frame', async ({ page }) => {
  await page.getByRole('tab', { name: /^5m/ }).click();
  await expect(page.getByText(/Rated on the last closed 5m candle/)).toBeVisible();
});

test('remembers the instrument', async ({ page }) => {
  await pressButton(page, 'Back');

  await expect(page.getByRole('group', { name: 'Recent instruments' })).toContainText('M&M');
});

test('shows a live price in the header and on the chart', async ({ page, request }) => {
  const lastPrice = page.getByTestId('last-price');
  const price = Math.round(Number((await lastPrice.innerText()).replace(/[^\d.]/g, ''))) + 3;
  const expected = price.toLocaleString('en-IN', { minimumFractionDigits: 2 });

  await request.put(`${CONTROL_URL}/prices/${encodeURIComponent('M&M')}`, { data: { prices: [price] } });

  await expect(lastPrice).toHaveText(`₹${expected}`);
  await expect(page.getByTestId('chart-legend')).toContainText(`C${price.toFixed(2)}`);
});

test('pans into older history', async ({ page }) => {
  const { dragFingers } = await createChartTouches(page);
  const olderPage = page.waitForResponse(/\/candles\?.*before=/, { timeout: 0 });

  for (let dragIndex = 0; dragIndex < 6; dragIndex++) await dragFingers([20, 280]);

  expect((await olderPage).ok()).toBe(true);
  await pressButton(page, 'Reset chart');
  await expect(page.getByRole('button', { name: 'Reset chart' })).toBeHidden();
});

test('shows fewer candles after a pinch outwards', async ({ page }) => {
  const { dragFingers } = await createChartTouches(page);
  await expect.poll(() => getCandlePathLength(page)).toBeGreaterThan(100);
  const initialLength = await getCandlePathLength(page);

  await dragFingers([125, 30], [165, 260]);

  await expect.poll(() => getCandlePathLength(page)).toBeLessThan(initialLength * 0.75);
});

test('reads a candle with the crosshair', async ({ page }) => {
  const { sendTouches } = await createChartTouches(page);
  const legend = page.getByTestId('chart-legend');

  await sendTouches('touchStart', [80]);
  await expect(page.getByTestId('chart-crosshair')).not.toHaveAttribute('d', 'M0 0');
  const firstLegendText = (await legend.textContent()) ?? '';
  await sendTouches('touchMove', [140]);

  await expect(legend).not.toHaveText(firstLegendText);
});

test('adds an indicator from the catalogue', async ({ page }) => {
  await pressButton(page, 'Add indicator');
  await page.getByRole('dialog').getByRole('searchbox').fill('rsi');
  await page.getByText('Relative Strength Index').first().click();
  await pressButton(page, 'Add');

  await expect(page.getByRole('img', { name: 'Candle chart' })).toContainText('RSI(14)');
});

test('reports a feed outage and recovers from it', async ({ page, request }) => {
  await request.put(`${CONTROL_URL}/faults`, { data: { stream: 'disconnected' } });
  await expect(page.getByText(/Live prices are delayed/)).toBeVisible({ timeout: FEED_RECOVERY_TIMEOUT_MS });
  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeDisabled();

  await request.post(`${CONTROL_URL}/reset`);

  await expect(getVisibleText(page, /^Live$/)).toBeVisible({ timeout: FEED_RECOVERY_TIMEOUT_MS });
});

test('keeps the last values after a restart while the server is down', async ({ page }) => {
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('forming_candle');
  await simulateServerOutage(page);
  await page.reload();

  await pressButton(page, 'M&M');

  await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Candle chart' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sell', exact: true })).toBeDisabled();
});
