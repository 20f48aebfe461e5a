import type { Schemas } from '../../../api';

import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBacktest,
  buildErrorResponse,
  createFakeServices,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../../../dev/testing';

const OPTIONS: Schemas['BacktestOptions'] = {
  strategy_name: 'RSI recovery',
  timeframe: '5m',
  instrument_count: 1,
  max_range_years: 5,
  first_candle_date: '2023-01-02',
  last_candle_date: '2024-05-31',
  default_slippage_pct: 0.02,
  broker: 'zerodha',
  remaining_count: 12,
};

async function renderSetup(options: Partial<Schemas['BacktestOptions']> = {}) {
  const services = createFakeServices();
  services.transport.respond('GET /strategies/{strategy_id}/backtest-options', { ...OPTIONS, ...options });
  services.transport.respond('POST /backtests', buildBacktest());
  services.transport.respond('GET /backtests/{backtest_id}', buildBacktest());
  await renderApp({ services, route: ['BacktestSetup', { strategyId: 'strategy-1' }] });
  await screen.findByText('12 backtests left today');
  return services.transport;
}

test('runs over the picked dates and opens the result', async () => {
  const transport = await renderSetup();
  await pickDateTime('From', '2024-01-01');

  await pressButton('Run backtest');

  expect(await screen.findByText('Net P&L after charges')).toBeOnTheScreen();
  expect(transport.getRequests('POST /backtests')[0].body).toEqual({
    strategy_id: 'strategy-1',
    start_date: '2024-01-01',
    end_date: '2024-05-31',
    slippage_pct: 0.02,
  });
});

test('a preset ends on the last date that has prices', async () => {
  await renderSetup();

  await fireEvent.press(screen.getByRole('radio', { name: '1Y' }));

  expect(screen.getByRole('button', { name: 'From' })).toHaveTextContent('1 Jun 2023');
  expect(screen.getByRole('button', { name: 'To' })).toHaveTextContent('31 May 2024');
});

test('offers no preset past the range limit', async () => {
  await renderSetup({ timeframe: '1m', max_range_years: 1 });

  expect(screen.getAllByRole('radio').at(-1)).toHaveTextContent('1Y');
});

test('refuses slippage outside its range without a request', async () => {
  const transport = await renderSetup();
  await enterText('Slippage', '6');

  await pressButton('Run backtest');

  expect(await screen.findByText('Slippage must be from 0% to 5%.')).toBeOnTheScreen();
  expect(transport.getRequests('POST /backtests')).toEqual([]);
});

test('shows the quota message and keeps the settings', async () => {
  const transport = await renderSetup();
  transport.respond('POST /backtests', buildErrorResponse(429, 'quota_exceeded', 'No backtests are left today.'));
  await enterText('Slippage', '0.1');

  await pressButton('Run backtest');

  expect(await screen.findByText('No backtests are left today.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Slippage')).toHaveDisplayValue('0.1');
});
