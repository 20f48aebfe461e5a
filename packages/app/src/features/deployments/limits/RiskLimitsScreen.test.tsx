import type { Schemas } from '../../../api';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeServices, pressButton, renderApp } from '../../../../dev/testing';

const NO_LIMITS = { is_paused: false, max_open_positions: null, max_order_value: null, daily_loss_limit: null };
const ALERT_SETTINGS = { is_email_fallback_enabled: true, email: 'asha@example.com', email_fallback_delay_seconds: 15 };

async function openRiskLimits() {
  const services = createFakeServices();
  const { transport } = services;
  const status = { limits: NO_LIMITS, open_position_count: 0, daily_pnl: 0, block_message: null };
  const overview: Schemas['RiskOverview'] = { live: { ...status }, paper: { ...status } };
  transport.respond('GET /risk-limits', overview);
  transport.respond('PUT /risk-limits/{deployment_type}', ({ path, body }) => {
    overview[path.endsWith('live') ? 'live' : 'paper'].limits = body as Schemas['RiskLimits'];
    return overview;
  });
  transport.respond('GET /notifications/settings', ALERT_SETTINGS);
  transport.respond('PUT /notifications/settings', ({ body }) => ({ ...ALERT_SETTINGS, ...(body as object) }));
  await renderApp({ services, route: ['RiskLimits'] });
  return overview;
}

async function enterLiveLimit(label: string, text: string) {
  await fireEvent.changeText(within(await screen.findByLabelText('Live limits')).getByLabelText(label), text);
}

test('saves a live limit without changing the paper limits', async () => {
  const overview = await openRiskLimits();

  await enterLiveLimit('Daily loss limit', '2500');
  await pressButton('Save limits');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save limits' })).toBeNull());
  expect([overview.live.limits, overview.paper.limits]).toEqual([{ ...NO_LIMITS, daily_loss_limit: 2500 }, NO_LIMITS]);
});

test('refuses a limit of zero beside its field', async () => {
  const overview = await openRiskLimits();

  await enterLiveLimit('Max open positions', '0');
  await pressButton('Save limits');

  expect(await screen.findByText('Enter a whole number, 1 to 1,000.')).toBeVisible();
  expect(overview.live.limits).toEqual(NO_LIMITS);
});

test('Pause all applies at once, and keeps an unsaved amount in its field', async () => {
  const overview = await openRiskLimits();
  await enterLiveLimit('Max order value', '50000');

  await fireEvent.press(screen.getByRole('switch', { name: 'Pause all live entries' }));

  await screen.findByRole('switch', { name: 'Pause all live entries', checked: true });
  expect(overview.live.limits).toEqual({ ...NO_LIMITS, is_paused: true });
  expect(screen.getByDisplayValue('50000')).toBeVisible();
});

test('the email fallback can be switched off', async () => {
  await openRiskLimits();

  await fireEvent.press(await screen.findByRole('switch', { name: 'Email missed alerts', checked: true }));

  expect(await screen.findByRole('switch', { name: 'Email missed alerts', checked: false })).toBeVisible();
});
