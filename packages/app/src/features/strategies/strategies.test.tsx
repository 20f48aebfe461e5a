import type { Schemas } from '../../api';
import type { Strategy } from './queries';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBacktest, buildStrategy, createFakeServices, pressButton, renderApp } from '../../../dev/testing';

const TEMPLATE: Schemas['StrategyTemplate'] = {
  ...buildStrategy({ id: 'rsi-recovery' }),
  summary: 'Buys a recovery.',
  how_it_works: 'RSI climbs back above 30.',
  when_it_fails: 'The fall continues.',
};

/** Renders the Strategies tab against a fake server that stores `initialStrategies`. */
function renderStrategies(initialStrategies: Strategy[] = [], backtests: Schemas['Backtest'][] = []) {
  const services = createFakeServices();
  const { respond } = services.transport;
  const strategiesByPath = new Map<string, Strategy>();
  function storeStrategy(strategy: Strategy) {
    strategiesByPath.set(`/strategies/${strategy.id}`, strategy);
    return strategy;
  }

  initialStrategies.forEach(storeStrategy);
  respond('GET /strategies', () => ({ results: [...strategiesByPath.values()], next_cursor: null }));
  respond('GET /strategies/{strategy_id}', ({ path }) => strategiesByPath.get(path));
  respond('PUT /strategies/{strategy_id}', ({ body }) => storeStrategy(buildStrategy(body as Partial<Strategy>)));
  respond('DELETE /strategies/{strategy_id}', ({ path }) => void strategiesByPath.delete(path));
  respond('POST /strategies/{strategy_id}/duplicate', () =>
    storeStrategy(buildStrategy({ id: 'copy', name: 'The copy' })),
  );
  respond('GET /backtests', { results: backtests, next_cursor: null });
  respond('GET /deployments', { results: [], next_cursor: null });
  respond('GET /library', [{ id: 'first-steps', name: 'First steps', description: 'Easy.', templates: [TEMPLATE] }]);
  respond('GET /library/{template_id}', TEMPLATE);
  respond('POST /library/{template_id}/use', () => storeStrategy(buildStrategy({ is_draft: true })));
  return renderApp({ services, route: ['Home', { screen: 'Strategies' }] });
}

async function openDetail(fields: Partial<Strategy> = {}, backtests: Schemas['Backtest'][] = []) {
  const app = await renderStrategies([buildStrategy(fields)], backtests);
  await pressButton(/RSI recovery/);
  return app;
}

async function openTemplate() {
  await renderStrategies();
  await pressButton('Browse the library');
  await pressButton(/First steps/);
  await pressButton(/RSI recovery/);
}

test('tells a user without strategies where to start', async () => {
  await renderStrategies();

  expect(await screen.findByText('Create or pick from the library')).toBeOnTheScreen();
});

test('says when a template fails', async () => {
  await openTemplate();

  expect(await screen.findByText('The fall continues.')).toBeOnTheScreen();
});

test('lists one draft after Use', async () => {
  await openTemplate();

  await pressButton('Use');
  await screen.findByRole('button', { name: 'Save and backtest' });
  await pressButton('Back');

  expect(await screen.findAllByText('Draft')).toHaveLength(1);
});

test('saves a complete draft and opens its backtest in one tap', async () => {
  const { navigation, services } = await openDetail({ is_draft: true });

  await pressButton('Save and backtest');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('BacktestSetup'));
  expect(services.transport.getRequests('PUT /strategies/{strategy_id}')[0].body).toMatchObject({ is_draft: false });
});

test('offers no backtest for an incomplete draft', async () => {
  await openDetail({ is_draft: true, instruments: [] });

  expect(await screen.findByRole('button', { name: 'Finish building' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /backtest/i })).toBeNull();
});

test('opens an instrument on the time frame of the strategy', async () => {
  const { navigation } = await openDetail();

  await pressButton('RELIANCE');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'InstrumentTechnicals',
    params: { symbol: 'RELIANCE', timeframe: '5m' },
  });
});

test('opens the last backtest', async () => {
  const backtest = buildBacktest();
  const { navigation } = await openDetail({}, [backtest]);

  await pressButton(/Last backtest/);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'BacktestResult', params: { backtestId: backtest.id } });
});

test('says when the last backtest predates an edit', async () => {
  await openDetail({ updated_at: '2026-03-02T10:00:00+05:30' }, [
    buildBacktest({ created_at: '2026-03-02T09:00:00+05:30' }),
  ]);

  expect(await screen.findByText('You edited the strategy after this backtest.')).toBeOnTheScreen();
});

test('opens the copy after Duplicate', async () => {
  await openDetail();

  await pressButton('Duplicate');

  expect(await screen.findByText('The copy')).toBeOnTheScreen();
});

test('deletes a strategy after a confirmation', async () => {
  await openDetail();

  await pressButton('Delete');
  await pressButton('Delete strategy');

  expect(await screen.findByText('Create or pick from the library')).toBeOnTheScreen();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { services } = await openDetail();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(services.transport.getRequests('DELETE /strategies/{strategy_id}')).toEqual([]);
});

test('opens a listed strategy offline, with Backtest disabled', async () => {
  const { services } = await renderStrategies([buildStrategy()]);
  await screen.findByText('RSI recovery');
  services.transport.setReachable(false);
  await act(() => services.network.setConnected(false));

  await pressButton(/RSI recovery/);

  expect(await screen.findByRole('button', { name: 'Backtest' })).toBeDisabled();
  expect(screen.getByText('Stop-loss 1%')).toBeOnTheScreen();
});
