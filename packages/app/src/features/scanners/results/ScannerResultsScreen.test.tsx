import type { ScanRun } from '../queries';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildScanMatch,
  buildScanner,
  buildScanRun,
  createFakeServices,
  pressButton,
  renderApp,
} from '../../../../dev/testing';
import { respondToConditionEditor } from '../../../../dev/testing/conditions';

const SCAN_ROUTE = 'POST /scanners/{scanner_id}/runs';

function createServices(...runs: ScanRun[]) {
  const services = createFakeServices();
  respondToConditionEditor(services);
  services.transport.respond('GET /scanners/{scanner_id}', buildScanner({ last_run: runs[0] }));
  services.transport.respond('GET /scan-runs/{run_id}', ({ path }) => runs.find(({ id }) => path.endsWith(id)));
  return services;
}

async function openResults(fields: Partial<ScanRun> = {}) {
  const services = createServices(buildScanRun(fields));
  const { navigation } = await renderApp({ services, route: ['ScannerResults', { scannerId: 'scanner-1' }] });
  await screen.findByText('RSI(14) is above 70');
  return { ...services, navigation };
}

function listDisplayedSymbols() {
  return screen.getAllByText(/^(AAA|BBB|CCC)$/).map((element) => element.props.children);
}

test("shows a match's price, day change and values, and the candle that was used", async () => {
  await openResults();

  expect(screen.getByRole('button', { name: /M&M.*2,950\.50.*\+1\.25%.*RSI\(14\)\s72\.40/ })).toBeVisible();
  expect(screen.getByText(/15m candle of 3 Jun 2024, 10:00/)).toBeVisible();
});

test('counts the skipped instruments and gives the reason', async () => {
  const symbols = ['AAA', 'BBB', 'CCC'];
  await openResults({
    scanned_count: 7,
    skipped_count: 3,
    skipped: [{ reason: 'no_candles', message: 'No prices', symbols }],
  });
  expect(screen.getByText(/7 scanned, 3 skipped/)).toBeVisible();

  await pressButton('See why');

  expect(screen.getByText('No prices')).toBeVisible();
  expect(screen.getByText('AAA, BBB, CCC')).toBeVisible();
});

test('shows a failed scan as an error that can be retried', async () => {
  const { transport } = await openResults({ matches: [] });
  transport.respond(SCAN_ROUTE, buildErrorResponse(409, 'scan_failed', 'Nothing could be scanned.'));

  await pressButton('Scan');

  expect(await screen.findByText('Nothing could be scanned.')).toBeVisible();
  expect(screen.queryByText('No matches')).toBeNull();
  await pressButton('Retry');
  await waitFor(() => expect(transport.getRequests(SCAN_ROUTE)).toHaveLength(2));
});

test('shows the plan-expired message when Scan is pressed', async () => {
  const { transport } = await openResults();
  transport.respond(SCAN_ROUTE, buildErrorResponse(403, 'plan_expired', 'Your plan has expired.'));

  await pressButton('Scan');

  expect(await screen.findByText('Your plan has expired.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('disables Scan and Go live while offline', async () => {
  const { network } = await openResults();

  await act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Go live' })).toBeDisabled();
});

test('sorts by an indicator in both directions, with undefined values last', async () => {
  const valuesBySymbol = { AAA: null, BBB: 71, CCC: 80 };
  await openResults({
    matches: Object.entries(valuesBySymbol).map(([symbol, value]) => buildScanMatch({ symbol, values: [value] })),
  });

  await fireEvent.press(screen.getByRole('radio', { name: 'RSI(14)' }));
  expect(listDisplayedSymbols()).toEqual(['CCC', 'BBB', 'AAA']);

  await pressButton('Reverse the order');
  expect(listDisplayedSymbols()).toEqual(['BBB', 'CCC', 'AAA']);
});

test.each([
  ['Sell', { name: 'OrderEntry', params: { symbol: 'M&M', side: 'sell', source: 'scan' } }],
  ['Technicals', { name: 'InstrumentTechnicals', params: { symbol: 'M&M', timeframe: '15m' } }],
])('opens %s from a match', async (label, expectedRoute) => {
  const { navigation } = await openResults();

  await pressButton(/M&M/);
  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test("opens a notification's own run, and offers the latest", async () => {
  const services = createServices(buildScanRun({ id: 'run-2', matches: [] }), buildScanRun());
  await renderApp({ services });

  await act(() =>
    services.push.openMessage({ title: 'Overbought', body: '', link: 'niyam://scanners/scanner-1/run-1' }),
  );
  expect(await screen.findByText('1 match')).toBeVisible();

  await pressButton('Show latest');
  expect(await screen.findByText('No matches')).toBeVisible();
});

test('says when the quota will run out at the chosen interval', async () => {
  const { transport } = await openResults();
  const times = { first_run_at: '2024-06-03T09:20:00+05:30', quota_ends_at: '2024-06-03T13:30:00+05:30' };
  const intervals = [{ live_interval_min: 5, session_run_count: 75, ...times }];
  transport.respond('GET /scanners/{scanner_id}/live-forecast', {
    daily_limit: 50,
    used_count: 0,
    other_live_count: 0,
    intervals,
  });

  await pressButton('Go live');
  await fireEvent.press(screen.getByRole('radio', { name: '5 min' }));

  expect(await screen.findByText(/Your 50 scans a day run out at 3 Jun 2024, 13:30/)).toBeVisible();
});

describe('Convert to strategy', () => {
  it('opens the Builder with the same conditions, time frame and matched symbols', async () => {
    const { navigation } = await openResults();

    await pressButton('Convert to strategy');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StrategyBuilder',
      params: { prefill: { entry: buildScanRun().conditions, timeframe: '15m', symbols: ['M&M'] } },
    });
    expect(await screen.findByText('is above')).toBeVisible();
    expect(screen.getByText('1 of 50')).toBeVisible();
  });

  it('lets the user choose among more than 50 matches', async () => {
    const matches = Array.from({ length: 51 }, (_, index) => buildScanMatch({ symbol: `STOCK${index}` }));
    const { navigation } = await openResults({ matches });

    await pressButton('Convert to strategy');
    await fireEvent.press(screen.getByRole('checkbox', { name: /STOCK3/ }));
    await pressButton('Continue');
    await screen.findByText('is above');

    expect(navigation.getCurrentRoute()?.params).toMatchObject({ prefill: { symbols: ['STOCK3'] } });
  });

  it('opens an empty picker when nothing matched', async () => {
    await openResults({ matches: [] });

    await pressButton('Convert to strategy');
    await screen.findByText('is above');

    expect(screen.getByText('0 of 50 selected')).toBeVisible();
  });
});
