import type { Schemas } from '../../../api';

import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  buildDeployment,
  buildDeploymentPosition,
  buildErrorResponse,
  buildLinkedBroker,
  buildOrder,
  buildOrderPreview,
  buildQuote,
  buildSignalDetail,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../../dev/testing';

const EXECUTE_ROUTE = 'POST /signals/{signal_id}/execute';
const EXIT_ROUTE = 'POST /deployment-positions/{position_id}/exit';
const STOP_LOSS_ROUTE = 'POST /deployment-positions/{position_id}/stop-loss';
const STOP_ORDER = buildOrder({ order_type: 'stop_loss', status: 'open', trigger_price: 495, filled_quantity: 0 });

function buildFilledEntry(position: Partial<Schemas['DeploymentPosition']> = {}) {
  return buildSignalDetail({ status: 'filled' }, { order: buildOrder(), position: buildDeploymentPosition(position) });
}

async function openAlert(detail: Schemas['SignalDetail']) {
  const services = createFakeServices();
  const { transport } = services;
  transport.respond('GET /signals/{signal_id}', detail);
  transport.respond('GET /brokers', [buildLinkedBroker(), buildLinkedBroker({ broker: 'upstox' })]);
  transport.respond('POST /orders/preview', buildOrderPreview());
  transport.respond(EXECUTE_ROUTE, () => {
    transport.respond('GET /signals/{signal_id}', buildFilledEntry());
    return buildOrder();
  });
  await services.secureStore.setItem('brokerToken.zerodha', 'broker-token');
  const { navigation } = await renderApp({ services, route: ['AlertDetail', { signalId: 'signal-1' }] });
  await screen.findByText('₹500.00');
  return { transport, navigation };
}

test('shows the age, the conditions with their values, and the move since the alert', async () => {
  const { transport } = await openAlert(
    buildSignalDetail({ triggered_at: dayjs().subtract(2, 'minute').toISOString() }),
  );

  await act(() => transport.sendMessage({ type: 'quotes', quotes: [buildQuote({ last_price: 505 })] }));

  expect(await screen.findByText('+1.00% since alert')).toBeVisible();
  expect(screen.getByText(/2 min ago/)).toBeVisible();
  expect(screen.getByText('EMA(20): 498.25')).toBeVisible();
});

test('opening an alert marks it as read', async () => {
  const { transport } = await openAlert(buildSignalDetail());

  expect(transport.getRequests('POST /signals/{signal_id}/read')).toHaveLength(1);
});

test('Execute sends the alert’s order and returns to its fill', async () => {
  const { transport } = await openAlert(buildSignalDetail({ product: 'overnight' }));

  await pressButton('Execute');
  await pressButton('Buy 10 shares');

  expect(await screen.findByText('Filled 10 shares at 500.00')).toBeVisible();
  expect(transport.getRequests(EXECUTE_ROUTE)[0].body).toMatchObject({
    symbol: 'RELIANCE',
    side: 'buy',
    product: 'overnight',
  });
  expect(screen.queryByRole('button', { name: 'Execute' })).toBeNull();
});

test('an exit uses the position’s broker and remaining quantity', async () => {
  const position = buildDeploymentPosition({ broker: 'upstox', open_quantity: 4 });
  const { transport } = await openAlert(buildSignalDetail({ kind: 'exit', side: 'sell' }, { position }));

  await pressButton('Execute');
  await pressButton('Sell 4 shares');

  await screen.findByText(/^Filled \d+/);
  expect(transport.getRequests(EXECUTE_ROUTE)[0].body).toMatchObject({ broker: 'upstox', quantity: 4 });
});

test.each(['expired', 'order_working', 'position_closed'] as const)(
  'an alert with status %s cannot be executed',
  async (status) => {
    await openAlert(buildSignalDetail({ status }));

    expect(screen.queryByRole('button', { name: 'Execute' })).toBeNull();
  },
);

test('a paper alert shows its simulated fill, and no broker action', async () => {
  const paperFields = { is_paper: true, broker: null };
  const position = buildDeploymentPosition({ ...paperFields, paper_position_id: 'paper-1' });
  await openAlert(
    buildSignalDetail({ is_paper: true, status: 'filled' }, { order: buildOrder(paperFields), position }),
  );

  expect(screen.getByText('Simulated. Nothing went to a broker.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Execute|Place stop-loss/ })).toBeNull();
});

test('Exit now exits the deployment’s own position', async () => {
  const { transport, navigation } = await openAlert(buildFilledEntry());
  transport.respond(EXIT_ROUTE, buildOrder());
  transport.respond('GET /orders/{order_id}', buildOrder());

  await pressButton('Exit now');
  await pressButton('Sell 10 shares');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('OrderDetail'));
  expect(transport.getRequests(EXIT_ROUTE)).toHaveLength(1);
});

test('a position of a stopped deployment promises no stop alert', async () => {
  await openAlert(buildFilledEntry({ is_monitored: false }));

  expect(screen.getByText(/this position gets no exit alerts/)).toBeVisible();
  expect(screen.queryByText(/only an alert/)).toBeNull();
});

describe('stop-loss at the broker', () => {
  test('a rejected exit says that the position is unprotected, and one tap places the stop again', async () => {
    const { transport } = await openAlert(buildFilledEntry({ stop_order: STOP_ORDER }));
    const setStopOrder = (stopOrder: Schemas['Order'] | null) => {
      const deployment = buildDeployment({ open_positions: [buildDeploymentPosition({ stop_order: stopOrder })] });
      transport.respond('GET /deployments', { results: [deployment], next_cursor: null });
    };
    setStopOrder(null);
    transport.respond(EXIT_ROUTE, buildOrder({ status: 'rejected' }));
    transport.respond(STOP_LOSS_ROUTE, () => {
      setStopOrder(STOP_ORDER);
      return STOP_ORDER;
    });
    await pressButton('Exit now');
    await pressButton('Sell 10 shares');
    await screen.findByText(/Your position of 10 shares is unprotected/);

    await pressButton('Place stop-loss');

    expect(await screen.findByText('Your stop-loss order was sent to Zerodha.')).toBeVisible();
  });

  test('one tap replaces the warning that the stop is only an alert', async () => {
    const { transport } = await openAlert(buildFilledEntry());
    expect(screen.getByText(/Your stop-loss is only an alert/)).toBeVisible();
    transport.respond(STOP_LOSS_ROUTE, () => {
      transport.respond('GET /signals/{signal_id}', buildFilledEntry({ stop_order: STOP_ORDER }));
      return STOP_ORDER;
    });

    await pressButton('Place stop-loss at Zerodha');

    expect(await screen.findByText('A stop-loss order at 495.00 is with Zerodha.')).toBeVisible();
    expect(transport.getRequests(STOP_LOSS_ROUTE)[0].headers.get('X-Broker-Token')).toBe('broker-token');
  });

  test('a retry after an unknown outcome reuses the idempotency key', async () => {
    const { transport } = await openAlert(buildFilledEntry());
    transport.respond(STOP_LOSS_ROUTE, new Response(null, { status: 500 }));

    await pressButton('Place stop-loss at Zerodha');
    await screen.findByText(/Something went wrong on our side/);
    await pressButton('Place stop-loss at Zerodha');

    await waitFor(() => expect(transport.getRequests(STOP_LOSS_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = transport.getRequests(STOP_LOSS_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('a rejection shows the broker’s message', async () => {
    const { transport } = await openAlert(buildFilledEntry());
    transport.respond(STOP_LOSS_ROUTE, { ...STOP_ORDER, status: 'rejected', status_message: 'Trigger is too high.' });

    await pressButton('Place stop-loss at Zerodha');

    expect(await screen.findByText('Stop-loss rejected. Trigger is too high.')).toBeVisible();
  });

  test('an expired broker token routes to Broker Link', async () => {
    const { transport, navigation } = await openAlert(buildFilledEntry());
    transport.respond(STOP_LOSS_ROUTE, buildErrorResponse(409, 'broker_token_expired', 'Log in again.'));

    await pressButton('Place stop-loss at Zerodha');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('BrokerLink'));
  });
});
