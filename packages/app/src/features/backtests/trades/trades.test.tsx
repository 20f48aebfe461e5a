import type { Schemas } from '../../../api';

import { screen } from '@testing-library/react-native';

import {
  buildBacktest,
  buildBacktestBreakdown,
  buildBacktestSummary,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../../dev/testing';

function buildTrade(number: number): Schemas['BacktestTrade'] {
  return {
    number,
    entry_time: `2024-02-0${number}T04:00:00Z`,
    exit_time: `2024-02-0${number}T05:00:00Z`,
    entry_price: 83.1025,
    exit_price: 83,
    stop_price: 83.2,
    target_price: 83,
    quantity: 2,
    exit_reason: 'target',
    gross_pnl: 205,
    charges: 50,
    slippage: 5,
    pnl: 150,
  };
}

// Two short trades in a currency future.
beforeEach(() => {
  const services = createFakeServices();
  const { respond } = services.transport;
  const backtest = buildBacktest({ side: 'sell' });
  const breakdown = buildBacktestBreakdown();
  const instrumentFields = { backtest, symbol: 'USDINR-FUT', segment: 'currency_fut' };
  respond('GET /backtest-rows/{row_id}', {
    ...instrumentFields,
    summary: buildBacktestSummary(),
    breakdown,
    equity: backtest.pnl_curve,
    drawdown: [],
  });
  respond('GET /backtest-rows/{row_id}/trades', { results: [1, 2].map(buildTrade), next_cursor: null });
  respond('GET /backtest-rows/{row_id}/trades/{number}', ({ path }) => ({
    ...instrumentFields,
    trade: buildTrade(Number(path.split('/').at(-1))),
    trade_count: 2,
    charges: breakdown.charges,
    operands: [],
  }));
  return renderApp({ services, route: ['BacktestInstrument', { rowId: 'row-1' }] });
});

test('lists a trade in IST and at the precision of its segment', async () => {
  expect(await screen.findByRole('button', { name: /^1 Feb 2024, 09:30/ })).toHaveTextContent(/Sell 2 at 83\.1025/);
});

test('shows the entry of a short trade as a sale of lots', async () => {
  await pressButton(/^1 Feb 2024/);

  expect((await screen.findByText('Sold 2 lots at')).parent).toHaveTextContent(/83\.1025/);
});

test('steps as far as the last trade', async () => {
  await pressButton(/^1 Feb 2024/);
  await screen.findByText('Trade 1 of 2 · 5m');

  await pressButton('Next trade');

  expect(await screen.findByText('Trade 2 of 2 · 5m')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next trade' })).toBeDisabled();
});
