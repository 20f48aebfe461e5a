import type { Schemas } from '../../../api';
import type { BacktestDetail } from '../queries';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBacktest,
  buildBacktestRow,
  buildBacktestSummary,
  buildStrategy,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../../dev/testing';

const DETAIL_ROUTE = 'GET /backtests/{backtest_id}';
const WITHOUT_REPORT = { summary: null, breakdown: null };
const SKIPPED_ROW = buildBacktestRow('TCS', { status: 'skipped', summary: null, skip_message: 'No longer listed' });
const ROWS = [
  SKIPPED_ROW,
  buildBacktestRow('ITC', { summary: buildBacktestSummary({ pnl: 0, trade_count: 0, win_rate_pct: null }) }),
  buildBacktestRow('INFY', { summary: buildBacktestSummary({ pnl: -5, win_rate_pct: 60, max_drawdown_pct: 9 }) }),
  buildBacktestRow('SBIN', { summary: buildBacktestSummary({ pnl: 10, win_rate_pct: 40 }) }),
];

async function renderResult(fields: Partial<BacktestDetail> = {}, strategy = buildStrategy()) {
  const services = createFakeServices();
  services.transport.respond('GET /strategies/{strategy_id}', strategy);
  services.transport.respond(DETAIL_ROUTE, buildBacktest(fields));
  const { navigation } = await renderApp({ services, route: ['BacktestResult', { backtestId: 'backtest-1' }] });
  await screen.findByText('5m · RSI recovery');
  return { navigation, transport: services.transport };
}

function expectRowOrder(expectedSymbols: string[]) {
  const rows = screen.getAllByRole('button', { name: /drawdown/ });
  expectedSymbols.forEach((symbol, index) => expect(rows[index]).toHaveTextContent(new RegExp(`^${symbol}`)));
}

describe('a running backtest', () => {
  const progress = { type: 'backtest_progress', backtest_id: 'backtest-1', symbol: 'INFY' } as const;
  const results = ['INFY', 'SBIN'].map((symbol) => buildBacktestRow(symbol, { status: 'pending', summary: null }));

  test('counts each finished instrument', async () => {
    const { transport } = await renderResult({ ...WITHOUT_REPORT, status: 'queued', results });

    await act(() => transport.sendMessage({ ...progress, status: 'running' }));

    expect(await screen.findByText('Tested 1 of 2 instruments')).toBeOnTheScreen();
  });

  test('shows the result after the last message', async () => {
    const { transport } = await renderResult({ ...WITHOUT_REPORT, status: 'running', results });
    transport.respond(DETAIL_ROUTE, buildBacktest());

    await act(() => transport.sendMessage({ ...progress, status: 'done' }));

    expect(await screen.findByText('Net P&L after charges')).toBeOnTheScreen();
  });
});

describe('a failed backtest', () => {
  test('is replaced by the new one after Retry', async () => {
    const { transport } = await renderResult({ ...WITHOUT_REPORT, status: 'failed', failure_reason: 'error' });
    transport.respond('POST /backtests/{backtest_id}/retry', buildBacktest({ id: 'backtest-2' }));
    transport.respond(DETAIL_ROUTE, buildBacktest({ id: 'backtest-2' }));

    await pressButton('Retry');

    expect(await screen.findByText('Net P&L after charges')).toBeOnTheScreen();
  });

  test('gives the reason for each instrument when all were skipped', async () => {
    await renderResult({ ...WITHOUT_REPORT, status: 'failed', failure_reason: 'no_data', results: [SKIPPED_ROW] });

    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('shows the dates that had candles, not the dates chosen', async () => {
    await renderResult({ start_date: '2023-01-01' });

    expect(screen.getByText('Tested from 15 Jan 2024 to 31 May 2024')).toBeOnTheScreen();
  });

  test.each<[Partial<Schemas['BacktestSummary']>, RegExp]>([
    [{ trade_count: 29, has_too_few_trades: true }, /^Only 29 trades: too few to judge/],
    [{ trade_count: 0 }, /^The strategy never entered/],
    [{ skipped_entry_count: 2 }, /^2 entries were skipped/],
    [{ max_leverage: 4.5 }, /4\.5 times the capital/],
    [{ max_drawdown_pct: 100 }, /the capital ran out/],
    [{ warm_up_day_count: 364 }, /up to 364 days/],
  ])('warns of %j', async (fields, expectedText) => {
    await renderResult({ summary: buildBacktestSummary(fields) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names the instrument with the deepest drawdown', async () => {
    await renderResult({ results: ROWS, summary: buildBacktestSummary({ max_drawdown_pct: 9 }) });

    expect(screen.getByText('in INFY')).toBeOnTheScreen();
  });
});

describe('the main action', () => {
  test('opens paper trading while the strategy is unchanged', async () => {
    const { navigation } = await renderResult();

    await fireEvent.press(await screen.findByRole('button', { name: 'Paper Trade', disabled: false }));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Deploy', params: { type: 'paper' } });
  });

  test('is a rerun after the strategy is edited', async () => {
    await renderResult({}, buildStrategy({ updated_at: '2026-03-03T10:00:00+05:30' }));

    expect(await screen.findByRole('button', { name: 'Rerun with your edits' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Paper Trade' })).toBeNull();
  });
});

describe('instrument rows', () => {
  beforeEach(() => renderResult({ results: ROWS }));

  test('start with the highest P&L', () => {
    expectRowOrder(['SBIN', 'ITC', 'INFY']);
  });

  test('sort by the chosen figure', async () => {
    await fireEvent.press(screen.getByRole('radio', { name: 'Win rate' }));

    expectRowOrder(['INFY', 'SBIN', 'ITC']);
  });

  test('without the sorted figure stay last in the reverse order', async () => {
    await fireEvent.press(screen.getByRole('radio', { name: 'Win rate' }));
    await pressButton('Reverse the order');

    expectRowOrder(['SBIN', 'INFY', 'ITC']);
  });

  test('say why an instrument was skipped', () => {
    expect(screen.getByText(/^1 of 4 instruments skipped/)).toBeOnTheScreen();
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });
});

test.each([
  ['buy and hold', '+₹700.00'],
  ['the last 30%', '-₹400'],
  ['exit reasons', 'Square-off · 40 trades'],
  ['itemised charges', '₹120.00'],
])('the analysis shows %s', async (_section, expectedText) => {
  await renderResult();

  await fireEvent.press(screen.getByRole('tab', { name: 'Analysis' }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
