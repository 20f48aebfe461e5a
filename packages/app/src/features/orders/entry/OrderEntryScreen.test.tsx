import type { Schemas } from '../../../api';
import type { OrderDraft, OrderEntryParams } from './orderValues';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildInstrument,
  buildLinkedBroker,
  buildOrder,
  buildOrderPreview,
  buildQuote,
  createFakeServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../../dev/testing';

interface SetupOptions {
  params?: Partial<OrderEntryParams>;
  preview?: Partial<Schemas['OrderPreview']>;
  brokers?: Schemas['PartnerBroker'][];
}

async function openOrderEntry({ params, preview, brokers = [buildLinkedBroker()] }: SetupOptions = {}) {
  const services = createFakeServices();
  const { transport } = services;
  transport.respond('GET /brokers', brokers);
  transport.respond('GET /funds', { available: 25_000, used: 0 });
  transport.respond('POST /orders/preview', buildOrderPreview(preview));
  transport.respond('POST /orders', buildOrder());
  transport.respond('GET /orders/{order_id}', buildOrder());
  await services.secureStore.setItem('brokerToken.zerodha', 'broker-token');
  const { navigation } = await renderApp({
    services,
    route: ['OrderEntry', { symbol: 'RELIANCE', side: 'buy', ...params }],
  });
  if (brokers.some(({ link }) => link)) await screen.findByText('₹25,000.00');
  const getDrafts = () => transport.getRequests('POST /orders').map(({ body }) => body as OrderDraft);
  const waitForRoute = (name: string) => waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name));
  return { services, transport, navigation, getDrafts, waitForRoute };
}

function selectSegment(name: string) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

test('places the suggested quantity with the broker token and shows the fill', async () => {
  const { transport } = await openOrderEntry();

  await pressButton('Use suggested quantity');
  await pressButton('Buy 100 shares');

  expect(await screen.findByText('Order complete')).toBeVisible();
  const [request] = transport.getRequests('POST /orders');
  expect(request.body).toMatchObject({ symbol: 'RELIANCE', quantity: 100, order_type: 'market', limit_price: null });
  expect(request.headers.get('X-Broker-Token')).toBe('broker-token');
});

test('reuses the idempotency key after a request without a definite response', async () => {
  const { transport, getDrafts, waitForRoute } = await openOrderEntry();
  transport.respond('POST /orders', new Response(null, { status: 500 }));
  await pressButton('Buy 1 share');
  await screen.findByText(/may have been placed/);

  transport.respond('POST /orders', buildOrder());
  await pressButton('Retry order');

  await waitForRoute('OrderDetail');
  expect(getDrafts()[1]).toEqual(getDrafts()[0]);
});

test('warns before the user leaves an order that may have been placed', async () => {
  const { transport, navigation } = await openOrderEntry();
  transport.respond('POST /orders', new Response(null, { status: 500 }));
  await pressButton('Buy 1 share');
  await screen.findByText(/may have been placed/);

  await act(() => navigation.goBack());

  expect(await screen.findByText(/Leaving does not cancel it/)).toBeOnTheScreen();
});

test('shows a rejection and uses a new idempotency key afterwards', async () => {
  const { transport, getDrafts } = await openOrderEntry();
  transport.respond('POST /orders', buildOrder({ status: 'rejected', status_message: 'Insufficient funds.' }));
  await pressButton('Buy 1 share');
  await screen.findByText('Order rejected. Insufficient funds.');

  await pressButton('Buy 1 share');

  await waitFor(() => expect(getDrafts()).toHaveLength(2));
  expect(getDrafts()[1].idempotency_key).not.toBe(getDrafts()[0].idempotency_key);
});

test.each([
  ['broker_token_expired', 'BrokerLink'],
  ['holdings_authorisation_required', 'HoldingsAuthorisation'],
] as const)('%s opens %s, and the draft is kept but not resubmitted', async (code, routeName) => {
  const { transport, navigation, getDrafts, waitForRoute } = await openOrderEntry();
  transport.respond('POST /orders', buildErrorResponse(409, code, 'Refused.'));
  await enterText('Quantity', '7');
  await pressButton('Buy 7 shares');
  await waitForRoute(routeName);

  await act(() => navigation.goBack());

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('7');
  expect(getDrafts()).toHaveLength(1);
});

test('explains an unregistered IP address without opening Broker Link', async () => {
  const { transport, navigation } = await openOrderEntry();
  transport.respond('POST /orders', buildErrorResponse(409, 'broker_ip_not_registered', 'The IP is not registered.'));

  await pressButton('Buy 1 share');

  expect(await screen.findByText('The IP is not registered.')).toBeVisible();
  expect(navigation.getCurrentRoute()?.name).toBe('OrderEntry');
});

test('opens Broker Link when no broker is linked', async () => {
  await openOrderEntry({ brokers: [buildLinkedBroker({ link: null })] });

  expect(await screen.findByText('Link your broker')).toBeVisible();
});

test.each([
  [{ suggested_quantity: 0 }, /gives a quantity of 0/],
  [{ refusal_message: 'The market is closed.' }, /market is closed/],
])('preview %j warns and blocks submission', async (preview, expectedWarning) => {
  await openOrderEntry({ preview });

  expect(screen.getByText(expectedWarning)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy 1 share' })).toBeDisabled();
});

test('opens position sizing from the warning about a quantity of 0', async () => {
  await openOrderEntry({ preview: { suggested_quantity: 0 } });

  await pressButton('Change');

  expect(await screen.findByText('Position sizing')).toBeOnTheScreen();
});

test('disables submission offline', async () => {
  const { services } = await openOrderEntry();

  await act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Buy 1 share' })).toBeDisabled();
});

test('accepts a limit price only on the tick', async () => {
  const { getDrafts, waitForRoute } = await openOrderEntry();
  await selectSegment('Limit');
  await enterText('Limit price', '512.33');
  await pressButton('Buy 1 share');
  await screen.findByText('Enter a price in steps of ₹0.05.');

  await enterText('Limit price', '512.35');
  await pressButton('Buy 1 share');

  await waitForRoute('OrderDetail');
  expect(getDrafts()).toMatchObject([{ order_type: 'limit', limit_price: 512.35 }]);
});

test('requires the exposure declaration for a currency future', async () => {
  const { getDrafts } = await openOrderEntry({ preview: { needs_currency_declaration: true } });

  await pressButton('Buy 1 share');

  expect(await screen.findByText('Confirm this to trade currency futures.')).toBeVisible();
  expect(getDrafts()).toEqual([]);
});

test('orders the displayed contract of a dynamic symbol at a broker that accepts its segment', async () => {
  const { getDrafts, waitForRoute } = await openOrderEntry({
    params: { symbol: 'GOLD-FUT' },
    preview: { instrument: buildInstrument({ symbol: 'GOLD27FEBFUT', segment: 'commodity_fut' }) },
    brokers: [buildLinkedBroker({ broker: 'upstox', segments: ['equity'] }), buildLinkedBroker()],
  });

  await pressButton('Buy 1 lot');

  await waitForRoute('OrderDetail');
  expect(getDrafts()).toMatchObject([{ symbol: 'GOLD27FEBFUT', broker: 'zerodha' }]);
});

test('an exit keeps the side and product of its position', async () => {
  const { getDrafts, waitForRoute } = await openOrderEntry({
    params: { side: 'sell', quantity: 8, product: 'overnight', broker: 'zerodha', isExit: true },
  });
  expect(screen.queryByRole('radio', { name: /Buy|Intraday/ })).toBeNull();

  await pressButton('Sell 8 shares');

  await waitForRoute('OrderDetail');
  expect(getDrafts()).toMatchObject([{ side: 'sell', quantity: 8, product: 'overnight', is_exit: true }]);
});

test('an exit can be sent on a delayed price, with a warning', async () => {
  await openOrderEntry({
    params: { side: 'sell', quantity: 8, isExit: true },
    preview: { quote: buildQuote({ state: 'stale' }) },
  });

  expect(screen.getByText(/The price shown is delayed/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sell 8 shares' })).toBeEnabled();
});

test('previews with the saved position sizing', async () => {
  const { transport } = await openOrderEntry();
  await pressButton(/Suggested: 100 shares/);
  await selectSegment('Capital');
  await enterText('Capital per trade', '25');

  await pressButton('Save');

  expect(await screen.findByText('Invest 25% of ₹1,00,000')).toBeVisible();
  await waitFor(() =>
    expect(transport.getRequests('POST /orders/preview').at(-1)?.body).toMatchObject({
      sizing: { mode: 'capital_pct', capital: 100_000, sizing_value: 25, stop_loss_pct: 2 },
    }),
  );
});
