import type { Schemas } from '../../api';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildInstrument,
  buildLinkedBroker,
  buildQuote,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import * as labels from '../../editors/trading/labels';

function buildPosition(symbol: string, overrides: Partial<Schemas['Position']> = {}): Schemas['Position'] {
  return {
    symbol,
    exchange: 'NSE',
    instrument: buildInstrument({ symbol }),
    product: 'intraday',
    quantity: 10,
    exit_quantity: 10,
    multiplier: 1,
    average_price: 500,
    last_price: 510,
    pnl: 100,
    ...overrides,
  };
}

function buildPortfolio(overrides: Partial<Schemas['BrokerPortfolio']>): Schemas['BrokerPortfolio'] {
  return { broker: 'zerodha', positions: [], holdings: [], error_message: null, is_link_expired: false, ...overrides };
}

const SHORT_FUTURE = buildPosition('GOLDM27FEBFUT', { quantity: -2, exit_quantity: 2, multiplier: 10, pnl: -250 });
const PORTFOLIO = buildPortfolio({ positions: [buildPosition('M&M'), SHORT_FUTURE] });

async function openPortfolio(portfolios = [PORTFOLIO], services = createFakeServices()) {
  const { transport } = services;
  transport.respond('GET /brokers', [buildLinkedBroker()]);
  transport.respond('GET /portfolio', portfolios);
  transport.respond('GET /portfolio/paper', {
    positions: [{ ...buildPosition('INFY', { pnl: 60 }), id: 'paper-1' }],
    realised_pnl_today: 15,
    realised_pnl_total: 40,
  });
  const app = await renderApp({ services, route: ['Home', { screen: 'Portfolio' }] });
  await screen.findByText('-₹150.00');
  const sendPrice = (symbol: string, price: number) =>
    act(() => transport.sendMessage({ type: 'quotes', quotes: [buildQuote({ symbol, last_price: price })] }));
  return { ...app, transport, sendPrice };
}

test('a tick moves the P&L of a short future and the total', async () => {
  const { sendPrice } = await openPortfolio();

  await sendPrice('GOLDM27FEBFUT', 480);

  expect(screen.getByText('+₹350.00')).toBeVisible();
  expect(screen.getByText('+₹450.00')).toBeVisible();
});

test('a tick re-renders only its own row', async () => {
  const { sendPrice } = await openPortfolio();
  // Each render of a row formats its quantity once.
  const formatQuantity = jest.spyOn(labels, 'formatQuantity');

  await sendPrice('M&M', 511);

  expect(formatQuantity.mock.calls).toEqual([[10, 'equity']]);
  formatQuantity.mockRestore();
});

test('Exit opens Order Entry with the current quantity at the broker', async () => {
  const { transport, navigation } = await openPortfolio();
  transport.respond('GET /portfolio', [
    buildPortfolio({ positions: [{ ...SHORT_FUTURE, quantity: -1, exit_quantity: 1 }] }),
  ]);

  await pressButton('Exit GOLDM27FEBFUT');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'OrderEntry',
      params: { side: 'buy', quantity: 1, product: 'intraday', broker: 'zerodha', isExit: true },
    }),
  );
});

test('Exit reports a position that was closed elsewhere', async () => {
  const { transport } = await openPortfolio();
  transport.respond('GET /portfolio', [buildPortfolio({})]);

  await pressButton('Exit M&M');

  expect(await screen.findByText('Your M&M position is already closed.')).toBeOnTheScreen();
});

test('an expired link offers a login beside the positions of the other broker', async () => {
  const expiredPortfolio = buildPortfolio({ broker: 'upstox', error_message: 'Session ended.', is_link_expired: true });
  const { navigation } = await openPortfolio([PORTFOLIO, expiredPortfolio]);

  await pressButton('Log in');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'BrokerLink', params: { broker: 'upstox' } });
});

test('paper positions have their own total', async () => {
  await openPortfolio();

  await fireEvent.press(screen.getByRole('tab', { name: 'Paper' }));

  expect(await screen.findByText('+₹100.00')).toBeVisible();
  expect(screen.queryByText('M&M')).toBeNull();
});

test('a paper position is exited without a live order', async () => {
  const { transport } = await openPortfolio();
  transport.respond('POST /portfolio/paper/{position_id}/exit', { exit_price: 510, charges: 40, pnl: 60 });
  await fireEvent.press(screen.getByRole('tab', { name: 'Paper' }));

  await pressButton('Exit INFY');
  await pressButton('Exit position');

  expect(await screen.findByText('Paper position closed: +₹60.00 after charges')).toBeOnTheScreen();
  expect(transport.getRequests('POST /orders')).toEqual([]);
});

test('an offline cold start shows cached positions with their time, and an exit cannot be submitted', async () => {
  const { services, unmount } = await openPortfolio();
  await waitFor(() => expect(services.storage.items.get('queries')).toContain('M&M'), { timeout: 3000 });
  await unmount();
  services.network.setConnected(false);
  services.transport.setReachable(false);

  await openPortfolio([], services);
  expect(screen.getByText(/Last updated/)).toBeVisible();
  await pressButton('Exit M&M');

  expect(await screen.findByRole('button', { name: 'Sell' })).toBeDisabled();
});
