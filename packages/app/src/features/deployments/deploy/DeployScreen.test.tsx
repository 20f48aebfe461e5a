import type { Schemas } from '../../../api';
import type { PushPermission } from '../../../services/PushService';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDeploymentDetail,
  buildErrorResponse,
  buildLinkedBroker,
  buildStrategy,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../../dev/testing';

interface SetupOptions {
  activeCount?: number;
  permission?: PushPermission;
}

/** Opens Strategy Detail for a user without a broker link. */
async function openStrategy({ activeCount = 0, permission = 'granted' }: SetupOptions = {}) {
  const services = createFakeServices();
  const { transport, push } = services;
  const detail = buildDeploymentDetail({ type: 'paper' });
  function getSummary(): Schemas['DeploymentSummary'] {
    const count = activeCount + transport.getRequests('POST /deployments').length;
    return { active_count: count, monitoring_count: count, max_active_count: 5 };
  }
  push.setPermission(permission);
  transport.respond('GET /brokers', [buildLinkedBroker({ link: null })]);
  transport.respond('GET /strategies/{strategy_id}', buildStrategy());
  transport.respond('GET /strategies/{strategy_id}/deployment-options', () => ({
    ...getSummary(),
    validities: ['today', '7_days', '30_days'].map((validity) => ({
      validity,
      expires_at: detail.deployment.expires_at,
    })),
    dynamic_contracts: [],
  }));
  transport.respond('GET /deployments/summary', getSummary);
  transport.respond('GET /deployments/{deployment_id}', detail);
  transport.respond('POST /deployments', detail);
  const { navigation } = await renderApp({ services, route: ['StrategyDetail', { strategyId: 'strategy-1' }] });
  return { ...services, navigation };
}

async function startPaperTrading() {
  await pressButton('Paper Trade');
  await pressButton('Start paper trading');
}

test('Deploy Live without a broker routes to Broker Link', async () => {
  const { navigation, transport } = await openStrategy();

  await pressButton('Deploy Live');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('BrokerLink'));
  expect(transport.getRequests('POST /deployments')).toEqual([]);
});

test('Paper Trade needs no broker, and sends the chosen validity', async () => {
  const { navigation, transport } = await openStrategy();

  await pressButton('Paper Trade');
  await fireEvent.press(await screen.findByRole('radio', { name: '30 days' }));
  await pressButton('Start paper trading');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('DeploymentDetail'));
  expect(transport.getRequests('POST /deployments')[0].body).toEqual({
    strategy_id: 'strategy-1',
    type: 'paper',
    validity: '30_days',
  });
});

test('a sixth deployment is blocked', async () => {
  await openStrategy({ activeCount: 5 });

  await pressButton('Paper Trade');

  expect(await screen.findByText(/^Deployment limit reached/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start paper trading' })).toBeDisabled();
});

test('shows the server’s refusal when another device took the last slot', async () => {
  const { transport } = await openStrategy();
  transport.respond(
    'POST /deployments',
    buildErrorResponse(409, 'deployment_limit_reached', 'Deployment limit reached'),
  );

  await startPaperTrading();

  expect(await screen.findByText('Deployment limit reached')).toBeVisible();
});

test('deploying starts the background connection', async () => {
  const { push } = await openStrategy();

  await startPaperTrading();

  await waitFor(() => expect(push.isBackgroundEnabled()).toBe(true));
});

test('with the permission denied, deploying works and a banner says where alerts appear', async () => {
  await openStrategy({ permission: 'denied' });

  await startPaperTrading();

  expect(await screen.findByText('P&L, after charges')).toBeVisible();
  expect(screen.getByText(/Alerts only appear in-app/)).toBeVisible();
});

test.each(['Deploy Live', 'Paper Trade'])('%s is disabled offline', async (name) => {
  const { network } = await openStrategy();
  await screen.findByRole('button', { name });

  await act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
