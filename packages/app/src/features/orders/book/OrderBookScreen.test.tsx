import type { Order } from '../queries';

import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse, buildOrder, createFakeServices, pressButton, renderApp } from '../../../../dev/testing';

const OPEN_ORDER = buildOrder({ status: 'open', is_cancellable: true, filled_quantity: 0, average_price: null });

async function openOrderBook(orders: Order[]) {
  const services = createFakeServices();
  const setOrders = (results: Order[]) => services.transport.respond('GET /orders', { results, next_cursor: null });
  setOrders(orders);
  await renderApp({ services, route: ['Home', { screen: 'Orders' }] });
  return { transport: services.transport, setOrders };
}

async function cancelOrder() {
  await pressButton('Cancel RELIANCE order');
  await pressButton('Yes, cancel');
}

test('shows the empty state', async () => {
  await openOrderBook([]);

  expect(await screen.findByText('No orders today')).toBeVisible();
});

test('resolves an unknown outcome when the server announces an update', async () => {
  const { transport, setOrders } = await openOrderBook([buildOrder({ status: 'pending', is_outcome_unknown: true })]);
  await screen.findByText('Checking with your broker');

  setOrders([buildOrder()]);
  await act(() => transport.sendMessage({ type: 'order_updated', order_id: 'order-1', is_paper: false }));

  expect(await screen.findByText('Complete')).toBeVisible();
});

test('shows the partial fill of a cancelled order', async () => {
  await openOrderBook([buildOrder({ status: 'cancelled', filled_quantity: 4 })]);

  expect(await screen.findByText('4 of 10 shares')).toBeVisible();
});

test('marks a paper order', async () => {
  await openOrderBook([buildOrder({ is_paper: true, broker: null })]);

  expect(await screen.findByRole('button', { name: /Paper.*RELIANCE/ })).toBeVisible();
});

test('cancels an open order after confirmation', async () => {
  const { transport, setOrders } = await openOrderBook([OPEN_ORDER]);
  const cancelledOrder: Order = { ...OPEN_ORDER, status: 'cancelled', is_cancellable: false };
  transport.respond('POST /orders/{order_id}/cancel', () => {
    setOrders([cancelledOrder]);
    return cancelledOrder;
  });

  await cancelOrder();

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('does not report a cancellation that the broker has not confirmed', async () => {
  const { transport } = await openOrderBook([OPEN_ORDER]);
  transport.respond('POST /orders/{order_id}/cancel', OPEN_ORDER);

  await cancelOrder();

  expect(await screen.findByText(/can still fill/)).toBeOnTheScreen();
});

test('opens Broker Link when a cancellation has no valid token', async () => {
  const { transport } = await openOrderBook([OPEN_ORDER]);
  transport.respond('POST /orders/{order_id}/cancel', buildErrorResponse(409, 'broker_token_expired', 'Expired.'));

  await cancelOrder();

  expect(await screen.findByText('Link your broker')).toBeVisible();
});
