import type { Route } from '../../../dev/testing';
import type { Schemas } from '../../api';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildUser,
  createFakeServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import { SESSION_KEY } from '../../api/auth';

const USAGE: Schemas['Usage'] = {
  backtests: { used_count: 12, limit: 50 },
  scans: { used_count: 3, limit: null },
  deployments: { used_count: 1, limit: 5 },
};

const REFERRALS: Schemas['ReferralSummary'] = {
  code: 'ABCD2345',
  reward_day_count: 7,
  rewarded_count: 2,
  pending_count: 0,
  can_enter_code: true,
  entered_code_status: null,
};

function createServices(planState: Schemas['Plan']['state'] = 'trial') {
  const services = createFakeServices();
  services.planService.setPlan(planState);
  services.transport.respond('GET /profile/usage', USAGE);
  services.transport.respond('GET /referrals', REFERRALS);
  return services;
}

function renderProfile(services = createServices()) {
  return renderApp({ services, route: ['Profile'] });
}

test.each([
  ['trial', '7 days left'],
  ['paid', 'Active'],
  ['expired', 'No active plan'],
] as const)('the %s plan is headed "%s"', async (planState, expectedHeadline) => {
  await renderProfile(createServices(planState));

  expect(await screen.findByText(expectedHeadline)).toBeVisible();
});

test('a quota shows what remains of its limit, if it has one', async () => {
  await renderProfile();

  expect(await screen.findByText('38 of 50 left')).toBeVisible();
  expect(screen.getByLabelText('Backtests today, remaining')).toHaveAccessibilityValue({ now: 76 });
  expect(screen.getByText('No limit')).toBeVisible();
});

test('the link in a shared invitation fills in the code', async () => {
  const { services } = await renderProfile();
  await pressButton('Share');

  await act(() => services.links.emit(String(/niyam:\S+/.exec(services.sharedTexts[0]))));

  expect(await screen.findByLabelText('Referral code')).toHaveDisplayValue('ABCD2345');
});

test('a changed name is shown and saved with the session', async () => {
  const { services } = await renderProfile();
  services.transport.respond('PUT /profile', buildUser({ display_name: 'Asha Rao' }));

  await pressButton('Edit name');
  await enterText('Name', 'Asha Rao');
  await pressButton('Save');

  expect(await screen.findByText('Asha Rao')).toBeVisible();
  expect(services.secureStore.items.get(SESSION_KEY)).toContain('Asha Rao');
});

test('a user can sign out while the profile cannot load', async () => {
  await renderProfile(createFakeServices());

  await pressButton('Sign out of this phone');
  await pressButton('Sign out');

  expect(await screen.findByText('Continue with email')).toBeVisible();
});

test('a refused deletion shows its reason and keeps the session', async () => {
  const { services } = await renderApp({ route: ['DeleteAccount'] });
  services.transport.respond('DELETE /profile', buildErrorResponse(409, 'orders_still_open', 'You have open orders.'));

  await pressButton('Delete my account');
  await pressButton('Delete forever');

  expect(await screen.findByText('You have open orders.')).toBeVisible();
  expect(services.secureStore.items.has(SESSION_KEY)).toBe(true);
});

test('a tutorial that fails to load can be retried', async () => {
  await renderApp({ route: ['Tutorial'] });
  await fireEvent(await screen.findByLabelText('Tutorial video'), 'error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Tutorial video')).toHaveProp('url', 'https://api.niyam.test/tutorial');
});

describe('a plan that ends while the app is open', () => {
  async function renderUntilExpiry(route: Route) {
    const services = createServices('expired');
    const lastDayPlan = { ...(await services.planService.getPlan()), state: 'trial', remaining_day_count: 1 } as const;
    const getPlan = jest.spyOn(services.planService, 'getPlan').mockResolvedValueOnce(lastDayPlan);
    const app = await renderApp({ services, route });
    await waitFor(() => expect(getPlan).toHaveBeenCalledTimes(2));
    return app;
  }

  test('is announced on the Strategies tab', async () => {
    await renderUntilExpiry(['Home', { screen: 'Strategies' }]);

    expect(await screen.findByText(/^Plan expired/)).toBeVisible();
  });

  test('blocks a new backtest', async () => {
    const { navigation } = await renderUntilExpiry(['Home']);

    await act(() => navigation.navigate('BacktestSetup', { strategyId: 'strategy-1' }));

    expect(await screen.findByText('Your plan has expired')).toBeVisible();
  });

  test('does not close an open Builder', async () => {
    await renderUntilExpiry(['StrategyBuilder']);

    expect(screen.getByLabelText('Name')).toBeVisible();
  });
});
