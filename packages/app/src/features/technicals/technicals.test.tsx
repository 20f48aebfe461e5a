import type { FakeServices, RecordedRequest } from '../../../dev/testing';
import type { Schemas } from '../../api';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildCandlePage,
  buildErrorResponse,
  buildInstrument,
  buildQuote,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const instrument = buildInstrument({ symbol: 'M&M' });
const quote = buildQuote({ symbol: 'M&M' });

function buildTechnicals({ query }: RecordedRequest): Schemas['Technicals'] {
  const isDaily = query.tf === '1D';
  return {
    instrument,
    contract: instrument,
    quote,
    as_of: quote.timestamp + 10,
    timeframe: isDaily ? '1D' : '5m',
    candle_timestamp: quote.timestamp,
    summary: {
      rating: isDaily ? 'buy' : 'strong_sell',
      score: isDaily ? 0.4545 : -0.6,
      oscillators: {
        rating: 'neutral',
        buy_count: 0,
        neutral_count: 10,
        sell_count: 1,
        components: [{ name: 'RSI(14)', value: 71.256, vote: 'sell' }],
      },
      moving_averages: { rating: 'strong_buy', buy_count: 15, neutral_count: 0, sell_count: 0, components: [] },
    },
    timeframes: [
      { timeframe: '5m', rating: 'strong_sell' },
      { timeframe: '1D', rating: 'buy' },
    ],
  };
}

function createServices() {
  const services = createFakeServices();
  services.transport.respond('GET /technicals', buildTechnicals);
  services.transport.respond('GET /technicals/overview', [
    { instrument, quote, rating: 'buy', score: 0.4, closes: [1, 2] },
  ]);
  services.transport.respond('GET /candles', buildCandlePage({ contract: instrument }));
  return services;
}

async function openInstrument() {
  const app = await renderApp({ services: createServices(), route: ['InstrumentTechnicals', { symbol: 'M&M' }] });
  await screen.findByText('Live');
  return app;
}

function sendQuote({ transport }: FakeServices, overrides: Partial<Schemas['Quote']>) {
  return act(() => transport.sendMessage({ type: 'quotes', quotes: [{ ...quote, ...overrides }] }));
}

test('opens an instrument from the overview without a search', async () => {
  await renderApp({ services: createServices() });

  await fireEvent.press(await screen.findByText('M&M'));

  expect(await screen.findByLabelText('Overall signal: Buy')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oscillators: 1 Sell, 10 Neutral, 0 Buy')).toBeOnTheScreen();
  expect(screen.getByText('71.26')).toBeOnTheScreen();
});

test('shows the summary of the selected time frame', async () => {
  await openInstrument();

  await fireEvent.press(screen.getByRole('tab', { name: '5m, Strong Sell' }));

  expect(await screen.findByLabelText('Overall signal: Strong Sell')).toBeOnTheScreen();
});

test('never shows one time frame’s summary under another that failed to load', async () => {
  const { services } = await openInstrument();
  services.transport.respond('GET /technicals', buildErrorResponse(429, 'throttled', 'Too many requests.'));

  await fireEvent.press(screen.getByRole('tab', { name: /^5m/ }));

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Overall signal/)).toBeNull();
});

test('follows the live price and the day’s change', async () => {
  const { services } = await openInstrument();

  await sendQuote(services, { last_price: 97.5 });

  expect(screen.getByText('₹97.50')).toBeOnTheScreen();
  expect(screen.getByText('-2.50%')).toBeOnTheScreen();
});

test.each([
  ['closed', 'Market closed'],
  ['stale', 'Delayed'],
] as const)('keeps a %s price with its time', async (state, expectedLabel) => {
  const { services } = await openInstrument();

  await sendQuote(services, { state });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText('As of 13 Jun 2024, 10:02')).toBeOnTheScreen();
});

test('disables trading on a stale price', async () => {
  const { services } = await openInstrument();

  await sendQuote(services, { state: 'stale' });

  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('keeps the last values and disables trading while offline', async () => {
  const { services } = await openInstrument();

  await act(() => services.network.setConnected(false));

  expect(screen.getByText('₹102.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sell' })).toBeDisabled();
});

test('opens Order Entry with the symbol and side', async () => {
  const { navigation } = await openInstrument();

  await pressButton('Sell');

  expect(navigation.getRootState()?.routes).toContainEqual(
    expect.objectContaining({ name: 'OrderEntry', params: { symbol: 'M&M', side: 'sell' } }),
  );
});
