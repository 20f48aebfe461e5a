import type { Schemas } from '../../api';

import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildBot,
  buildConditionResult,
  buildDeploymentDetail,
  buildDeploymentPosition,
  buildErrorResponse,
  buildQuote,
  buildStrategy,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const OPEN_POSITION_TEXT = /RELIANCE: 10 shares at Zerodha.*Monitoring ends/s;

function createServices(overrides: Partial<Schemas['Deployment']> = {}) {
  const services = createFakeServices();
  const { transport } = services;
  let detail = buildDeploymentDetail(overrides);
  transport.respond('GET /deployments', () => ({ results: [detail.deployment], next_cursor: null }));
  transport.respond('GET /deployments/summary', { active_count: 1, max_active_count: 5, monitoring_count: 1 });
  transport.respond('GET /deployments/{deployment_id}', () => detail);
  transport.respond(
    'POST /deployments/{deployment_id}/pause',
    () => (detail = buildDeploymentDetail({ state: 'paused' })),
  );
  transport.respond(
    'POST /deployments/{deployment_id}/stop',
    () => (detail = buildDeploymentDetail({ state: 'stopped' })),
  );
  return services;
}

test('a paused deployment offers Resume', async () => {
  await renderApp({ services: createServices(), route: ['Deployments'] });

  await pressButton('Pause RSI recovery');

  expect(await screen.findByRole('button', { name: 'Resume RSI recovery' })).toBeVisible();
});

test('resuming past the limit shows the refusal', async () => {
  const services = createServices({ state: 'paused' });
  const refusal = buildErrorResponse(409, 'deployment_limit_reached', 'Deployment limit reached');
  services.transport.respond('POST /deployments/{deployment_id}/resume', refusal);
  await renderApp({ services, route: ['Deployments'] });

  await pressButton('Resume RSI recovery');

  expect(await screen.findByText('Deployment limit reached')).toBeOnTheScreen();
});

test('Stop names the open positions before it stops', async () => {
  const services = createServices({ open_positions: [buildDeploymentPosition()] });
  await renderApp({ services, route: ['Deployments'] });

  await pressButton('Stop RSI recovery');
  await screen.findByText(OPEN_POSITION_TEXT);
  expect(services.transport.getRequests('POST /deployments/{deployment_id}/stop')).toEqual([]);
  await pressButton('Stop now');

  expect(await screen.findByText('Stopped')).toBeVisible();
});

test('deleting a strategy names its deployments and their open positions', async () => {
  const services = createServices({ open_positions: [buildDeploymentPosition()] });
  services.transport.respond('GET /strategies/{strategy_id}', buildStrategy());
  await renderApp({ services, route: ['StrategyDetail', { strategyId: 'strategy-1' }] });

  await pressButton('Delete');

  expect(await screen.findByText(/This stops 1 live deployment\./)).toHaveTextContent(OPEN_POSITION_TEXT);
});

test.each([
  ['buy', '+₹115.00'],
  ['sell', '+₹75.00'],
] as const)('the P&L of a %s position follows the live price', async (side, expected) => {
  const services = createServices({ realised_pnl: 100, open_positions: [buildDeploymentPosition({ side, pnl: -5 })] });
  await renderApp({ services, route: ['Deployments'] });
  await waitFor(() =>
    expect(services.transport.sentMessages).toContainEqual({ type: 'subscribe_quotes', symbols: ['RELIANCE'] }),
  );

  await act(() => services.transport.sendMessage({ type: 'quotes', quotes: [buildQuote({ last_price: 502 })] }));

  expect(await screen.findByText(expected)).toBeVisible();
});

test('"Why no alert?" shows the last candle, both values of a failed condition, and a skipped entry', async () => {
  const services = createServices();
  const condition = buildConditionResult({ left_value: 497, is_met: false });
  services.transport.respond('GET /bots/{bot_id}', {
    bot: buildBot({ skip_message: 'The quantity was 0.', skipped_candle_timestamp: 1718252400 }),
    timeframe: '5m',
    answer: 'The entry conditions were not met on the last candle.',
    candle_timestamp: 1718252700,
    entry: { sentence: condition.sentence, is_met: false, conditions: [condition] },
    exit: null,
    operands: [],
  } satisfies Schemas['BotExplanation']);
  await renderApp({ services, route: ['DeploymentDetail', { deploymentId: 'deployment-1' }] });

  await pressButton(/Why no alert\?/);

  expect(await screen.findByText('Last checked: 5m candle of 13 Jun 2024, 09:55')).toBeVisible();
  for (const text of ['Close: 497.00', 'EMA(20): 498.25', 'Not met', /09:50\. The quantity was 0/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});
