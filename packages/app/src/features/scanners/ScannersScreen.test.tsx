import type { Scanner } from './queries';

import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildScanner,
  createFakeServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import { respondToConditionEditor } from '../../../dev/testing/conditions';

const NIFTY_50 = { kind: 'basket', value: 'Nifty 50', category: 'index', name: 'Nifty 50', member_count: 50 };

async function openScanners(scanners: Scanner[] = []) {
  const services = createFakeServices();
  const setScanners = (results: Scanner[]) =>
    services.transport.respond('GET /scanners', { results, next_cursor: null });
  setScanners(scanners);
  respondToConditionEditor(services);
  services.transport.respond('GET /universes', [NIFTY_50]);
  await renderApp({ services, route: ['Home', { screen: 'Scanners' }] });
  return { ...services, setScanners };
}

async function pasteSymbols(symbols: string[], unknownEntries: string[] = []) {
  const { services } = await renderApp({ route: ['SavedList'] });
  services.transport.respond('POST /saved-lists/parse', { symbols, unknown_entries: unknownEntries });
  await enterText('Paste symbols', 'pasted text');
  await pressButton('Add to list');
}

test('shows the empty state', async () => {
  await openScanners();

  expect(await screen.findByText('Build a scanner')).toBeVisible();
});

test('keeps the background connection only while a scanner is live', async () => {
  const { push, transport, setScanners } = await openScanners([buildScanner({ state: 'live', live_interval_min: 15 })]);
  await waitFor(() => expect(push.isBackgroundEnabled()).toBe(true));

  setScanners([]);
  await act(() => transport.sendMessage({ type: 'scanner_updated', scanner_id: 'scanner-1' }));

  await waitFor(() => expect(push.isBackgroundEnabled()).toBe(false));
});

test('refuses a scanner without a condition', async () => {
  const { transport } = await openScanners();
  await pressButton('Build your own');
  await enterText('Name', 'Empty');

  await pressButton('Scan');

  expect(await screen.findAllByText('Add at least one condition.')).not.toHaveLength(0);
  expect(transport.getRequests('POST /scanners')).toEqual([]);
});

test('shows the plan-expired message when Scan is pressed in the Builder', async () => {
  const { transport } = await openScanners();
  transport.respond('GET /scanner-templates', [{ ...buildScanner(), category: 'Reversals', summary: 'RSI is high.' }]);
  transport.respond('POST /scanners', buildErrorResponse(403, 'plan_expired', 'Your plan has expired.'));
  await pressButton('Pick a ready-made scan');
  await pressButton(/Overbought/);

  await pressButton('Scan');

  expect(await screen.findByText('Your plan has expired.')).toBeOnTheScreen();
});

test('adds pasted symbols and names the unknown ones', async () => {
  await pasteSymbols(['M&M', 'TCS'], ['RELAINCE']);

  expect(await screen.findByText('Added 2 new instruments. We could not find: RELAINCE.')).toBeVisible();
  expect(screen.getByText('2 of 500')).toBeVisible();
});

test('refuses more than 500 pasted symbols and keeps the text', async () => {
  await pasteSymbols(Array.from({ length: 501 }, (_, index) => `STOCK${index}`));

  expect(await screen.findByText(/at most 500 instruments. With these it would have 501/)).toBeVisible();
  expect(screen.getByLabelText('Paste symbols')).toHaveDisplayValue('pasted text');
});
