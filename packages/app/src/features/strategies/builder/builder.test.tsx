import type { Schemas } from '../../../api';
import type { Strategy } from '../queries';
import type { StrategyPrefill } from './strategyValues';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildCondition,
  buildErrorResponse,
  buildInstrument,
  buildStrategy,
  createFakeServices,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../dev/testing';
import { respondToConditionEditor } from '../../../../dev/testing/conditions';

const UPDATE_ROUTE = 'PUT /strategies/{strategy_id}';
const TWO_CONDITIONS: Strategy['entry'] = {
  logic: 'AND',
  conditions: [buildCondition(), buildCondition({ right: 55 })],
};
const PREFILL: StrategyPrefill = { name: 'Strong RSI', entry: TWO_CONDITIONS, timeframe: '15m', symbols: ['M&M'] };

let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  services = createFakeServices();
  respondToConditionEditor(services);
  services.transport.respond('GET /instruments', [buildInstrument({ symbol: 'INFY' })]);
  services.transport.respond('POST /strategies/preview', buildPreview(10));
  services.transport.respond('POST /strategies', buildStrategy());
  services.transport.respond(UPDATE_ROUTE, buildStrategy());
});

function buildPreview(quantity: number): Schemas['StrategyPreview'] {
  return {
    quantities: [{ instrument: buildInstrument(), last_price: 500, quantity, position_value: quantity * 500 }],
    zero_quantity_warning: quantity === 0 ? 'The quantity is 0 for RELIANCE.' : null,
    square_offs: [{ exchange: 'NSE', time: '15:05' }],
  };
}

function renderNew(prefill?: StrategyPrefill) {
  return renderApp({ services, route: ['StrategyBuilder', { prefill }] });
}

async function renderSaved(fields: Partial<Strategy> = {}) {
  const strategy = buildStrategy(fields);
  services.transport.respond('GET /strategies/{strategy_id}', strategy);
  await renderApp({ services, route: ['StrategyBuilder', { strategyId: strategy.id }] });
  await screen.findAllByText('RSI(14)');
}

function selectMode(name: string) {
  return fireEvent.press(screen.getByRole('tab', { name }));
}

async function submitForm(route: typeof UPDATE_ROUTE | 'POST /strategies' = UPDATE_ROUTE, buttonLabel = 'Save') {
  await pressButton(buttonLabel);
  await screen.findByRole('button', { name: 'Duplicate' });
  return services.transport.getRequests(route).at(-1)?.body;
}

function refuseSave(path: string, message: string) {
  services.transport.respond(
    UPDATE_ROUTE,
    buildErrorResponse(400, 'validation_error', 'Refused.', { [path]: message }),
  );
  return pressButton('Save');
}

describe('validation', () => {
  test('names each missing part of an empty strategy', async () => {
    await renderNew();

    await pressButton('Save');

    expect(await screen.findByText('Add at least one entry condition.')).toBeOnTheScreen();
    expect(screen.getAllByText('Add at least one instrument.')[0]).toBeOnTheScreen();
    expect(screen.getAllByText('Give the strategy a name.')[0]).toBeOnTheScreen();
  });

  test.each([
    ['Stop-loss', '50.5', 'Stop-loss must be from 0.1% to 50%.'],
    ['Stop-loss', '', 'Stop-loss must be from 0.1% to 50%.'],
    ['Target', '0.05', 'Target must be from 0.1% to 100%.'],
    ['Quantity', '1.5', 'Quantity must be a whole number from 1 to 10,00,000.'],
  ])('refuses %s of "%s" and keeps the entry', async (label, text, expectedMessage) => {
    await renderSaved();
    await enterText(label, text);

    await pressButton('Save');

    expect((await screen.findAllByText(expectedMessage))[0]).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(services.transport.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('refuses a 51st instrument with the limit message', async () => {
    await renderSaved({ instruments: Array.from({ length: 50 }, (_, index) => `STOCK${index}`) });
    await pressButton('Add instruments');

    await fireEvent.press(await screen.findByRole('checkbox', { name: /^INFY/ }));

    expect(await screen.findByText('A strategy can hold at most 50 instruments.')).toBeOnTheScreen();
    expect(screen.getByText('50 of 50 selected')).toBeOnTheScreen();
  });

  test('shows a server error on the condition that caused it', async () => {
    await renderSaved({ mode: 'advanced', entry: TWO_CONDITIONS });

    await refuseSave('entry.conditions.1.left.params.period', 'Period is too long.');

    const row = screen.getByLabelText('Entry condition 2');
    expect(await within(row).findByText('Period is too long.')).toBeOnTheScreen();
  });

  test('clears a server error when a related field changes', async () => {
    await renderSaved({ side: 'sell', holding_mode: 'overnight' });
    await refuseSave('holding_mode', 'No overnight sell.');
    await screen.findByText('No overnight sell.');

    await fireEvent.press(screen.getByRole('radio', { name: 'Buy' }));

    await waitFor(() => expect(screen.queryByText('No overnight sell.')).toBeNull());
  });

  test('keeps an incomplete strategy as a draft', async () => {
    await renderNew();
    await enterText('Name', 'Idea');

    expect(await submitForm('POST /strategies', 'Keep as draft')).toMatchObject({ is_draft: true, instruments: [] });
  });

  test('ends a draft on Save', async () => {
    await renderSaved({ is_draft: true });

    expect(await submitForm()).toMatchObject({ is_draft: false });
  });
});

describe('unsaved entries', () => {
  test('stay when the plan has expired', async () => {
    await renderSaved();
    services.transport.respond(UPDATE_ROUTE, buildErrorResponse(403, 'plan_expired', 'Your plan has expired.'));
    await enterText('Name', 'Renamed');

    await pressButton('Save');

    expect(await screen.findByText('Your plan has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  test('are not discarded without a question, also after a change of mode', async () => {
    await renderSaved({ mode: 'advanced' });
    await enterText('Name', 'Renamed');
    await selectMode('Basic');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('switching to Basic', () => {
  test('asks nothing when nothing would be removed', async () => {
    await renderSaved({ mode: 'advanced' });

    await selectMode('Basic');

    expect(await submitForm()).toMatchObject({ mode: 'basic', entry: buildStrategy().entry });
  });

  test('keeps every setting when the user declines', async () => {
    const fields = { mode: 'advanced', entry: TWO_CONDITIONS, trailing_stop_pct: 1.5 } as const;
    await renderSaved(fields);

    await selectMode('Basic');
    await pressButton('Stay in Advanced');

    expect(await submitForm()).toMatchObject(fields);
  });

  test('removes the settings that it named when the user confirms', async () => {
    await renderSaved({ mode: 'advanced', entry: TWO_CONDITIONS, trailing_stop_pct: 1.5 });

    await selectMode('Basic');
    expect(await screen.findByText(/after the first • Trailing stop$/)).toBeOnTheScreen();
    await pressButton('Remove and switch');

    expect(await submitForm()).toMatchObject({ mode: 'basic', entry: buildStrategy().entry, trailing_stop_pct: null });
  });
});

describe('sizing', () => {
  test('previews the quantity for the slider value', async () => {
    services.transport.respond('POST /strategies/preview', ({ body }) =>
      buildPreview((body as Schemas['PreviewStrategyRequest']).sizing_value === 1.1 ? 110 : 10),
    );
    await renderSaved({ mode: 'advanced' });

    await selectOption('Sizing', 'Percent at risk');
    await pressButton('Increase Risk per trade');

    expect(await screen.findByText('110 shares')).toBeOnTheScreen();
  });

  test('warns of a zero quantity and blocks Save', async () => {
    services.transport.respond('POST /strategies/preview', buildPreview(0));
    await renderSaved({ mode: 'advanced', sizing: 'capital_pct', sizing_value: 1 });
    await screen.findByText('The quantity is 0 for RELIANCE.');

    await pressButton('Save');

    expect(await screen.findByText(/nothing would be traded/)).toBeOnTheScreen();
    expect(services.transport.getRequests(UPDATE_ROUTE)).toEqual([]);
  });
});

describe('timing', () => {
  test('shows the square-off time that the server computed', async () => {
    await renderSaved();

    expect(await screen.findByText('Positions are squared off at 15:05 IST on NSE.')).toBeOnTheScreen();
  });

  test('saves a 1D strategy as overnight, without intraday times', async () => {
    await renderSaved({ mode: 'advanced', entry_end_time: '11:00', square_off_time: '14:00' });

    await selectOption('Time frame', '1D');

    expect(await submitForm()).toMatchObject({
      holding_mode: 'overnight',
      entry_end_time: null,
      square_off_time: null,
    });
  });

  test('restores intraday times after a return from 1D', async () => {
    await renderSaved({ mode: 'advanced' });
    await pickDateTime('Square-off', '14:00');

    await selectOption('Time frame', '1D');
    await selectOption('Time frame', '5m');

    expect(await submitForm()).toMatchObject({ holding_mode: 'intraday', square_off_time: '14:00' });
  });
});

describe('prefill', () => {
  test('saves the given conditions and symbols', async () => {
    const { symbols, ...fields } = PREFILL;
    await renderNew(PREFILL);

    expect(await submitForm('POST /strategies')).toMatchObject({ ...fields, instruments: symbols, mode: 'advanced' });
  });

  test('opens the instrument picker when there are no symbols', async () => {
    await renderNew({ ...PREFILL, symbols: [] });

    expect(await screen.findByText('Choose instruments')).toBeOnTheScreen();
  });
});
