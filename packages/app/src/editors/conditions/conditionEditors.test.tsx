import type { ConditionErrors } from './conditionErrors';
import type { Condition, ConditionGroup, GroupItem } from './conditionTypes';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';

import {
  buildErrorResponse,
  createFakeServices,
  enterText,
  pressButton,
  renderComponent,
  selectOption,
} from '../../../dev/testing';
import { respondToConditionEditor } from '../../../dev/testing/conditions';
import { ConditionEditor } from './ConditionEditor';
import { selectErrors } from './conditionErrors';
import { ConditionGroupEditor } from './ConditionGroupEditor';

const RSI_ABOVE_50: Condition = { left: { key: 'rsi', params: { period: 14 } }, comparator: '>', right: 50 };
const VOLUME_ABOVE_SMA: Condition = {
  left: { key: 'volume' },
  comparator: '>',
  right: { key: 'sma', params: { period: 20 } },
};

function createServices() {
  const services = createFakeServices();
  respondToConditionEditor(services);
  return services;
}

/** Returns a function that gives the group's current value. */
async function renderGroup(conditions: GroupItem[], errors?: ConditionErrors, services = createServices()) {
  const values: ConditionGroup[] = [{ logic: 'AND', conditions }];
  function StatefulEditor() {
    const [value, setValue] = useState(values[0]);
    function handleChange(group: ConditionGroup) {
      values.unshift(group);
      setValue(group);
    }
    return <ConditionGroupEditor label="Entry" value={value} onChange={handleChange} timeframe="5m" errors={errors} />;
  }
  await renderComponent(<StatefulEditor />, { services });
  return () => values[0];
}

async function pressRole(role: 'radio' | 'tab', name: string) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

describe('a new condition', () => {
  it('is built from two indicators and their parameters', async () => {
    const onChange = jest.fn();
    await renderComponent(<ConditionEditor value={null} onChange={onChange} timeframe="5m" />, {
      services: createServices(),
    });

    await pressButton('Choose an indicator');
    await pressButton('Exponential Moving Average');
    await enterText('Period', '9');
    await pressButton('Next');
    await pressButton('Simple Moving Average');
    await pressButton('Done');

    expect(onChange).toHaveBeenCalledWith({
      left: { key: 'ema', params: { period: 9 } },
      comparator: 'crosses_above',
      right: { key: 'sma', params: { period: 20 } },
    });
  });

  it("offers an oscillator's common levels", async () => {
    const getGroup = await renderGroup([]);

    await pressButton('Add condition to Entry');
    await pressButton('Relative Strength Index');
    await pressButton('Next');
    await pressRole('radio', '70');
    await pressButton('Done');

    expect(getGroup().conditions).toEqual([{ ...RSI_ABOVE_50, right: 70 }]);
  });

  it("suggests an indicator's own signal line", async () => {
    const getGroup = await renderGroup([]);

    await pressButton('Add condition to Entry');
    await pressButton('MACD');
    await pressButton('Next');
    await pressButton('Signal line of MACD');
    await pressButton('Done');

    expect(getGroup().conditions).toMatchObject([{ right: { key: 'macd', output: 'signal' } }]);
  });

  it('needs no right side for a pattern', async () => {
    const getGroup = await renderGroup([]);

    await pressButton('Add condition to Entry');
    await enterText('Search indicators', 'ham');
    await pressButton('Hammer');
    await pressButton('Done');
    await selectOption('Comparison', 'is not formed');

    expect(getGroup().conditions).toEqual([{ left: { key: 'hammer' }, comparator: '<=', right: 0 }]);
    expect(screen.queryByText('0')).toBeNull();
  });
});

describe('an existing condition', () => {
  it('takes the rarer fields under More', async () => {
    const getGroup = await renderGroup([VOLUME_ABOVE_SMA]);

    await pressButton('SMA(20)');
    await pressButton('More');
    await enterText('Candles ago', '1');
    await enterText('Multiply by', '2.5');
    await selectOption('Time frame', '1D');
    await pressButton('Calculated on');
    await pressButton('Relative Strength Index');
    await enterText('RSI: Period', '7');
    await pressButton('Done');

    expect(getGroup().conditions).toMatchObject([
      { right: { offset: 1, scale_factor: 2.5, timeframe: '1D', source: { key: 'rsi', params: { period: 7 } } } },
    ]);
  });

  it.each(['', '0', '501', '2.5'])('cannot be finished with the period "%s"', async (text) => {
    await renderGroup([RSI_ABOVE_50]);

    await pressButton('RSI(14)');
    await enterText('Period', text);

    expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('keeps its number while the other tab is open', async () => {
    await renderGroup([RSI_ABOVE_50]);

    await pressButton('50');
    await pressRole('tab', 'Indicator');
    await pressRole('tab', 'Number');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('50');
  });

  it('asks before discarding edits', async () => {
    const getGroup = await renderGroup([RSI_ABOVE_50]);

    await pressButton('50');
    await enterText('Value', '60');
    await pressButton('Close');
    await pressButton('Discard');

    expect(getGroup().conditions).toEqual([RSI_ABOVE_50]);
  });
});

describe('a group', () => {
  it('switches between AND and OR', async () => {
    const getGroup = await renderGroup([RSI_ABOVE_50, VOLUME_ABOVE_SMA]);

    await pressRole('radio', 'Any (OR)');

    expect(getGroup().logic).toBe('OR');
  });

  it('nests a group of the opposite logic', async () => {
    const getGroup = await renderGroup([]);

    await pressButton('Add group to Entry');
    await pressButton('Relative Strength Index');
    await pressButton('Next');
    await pressButton('Done');

    expect(getGroup().conditions).toEqual([{ logic: 'OR', conditions: [RSI_ABOVE_50] }]);
  });

  it('offers no group inside a nested group', async () => {
    await renderGroup([{ logic: 'OR', conditions: [RSI_ABOVE_50] }]);

    expect(await screen.findAllByText('Add group')).toHaveLength(1);
  });

  it('drops a nested group with its last condition', async () => {
    const getGroup = await renderGroup([VOLUME_ABOVE_SMA, { logic: 'OR', conditions: [RSI_ABOVE_50] }]);

    await pressButton('Options for Entry group 2 condition 1');
    await pressButton('Remove');

    expect(getGroup().conditions).toEqual([VOLUME_ABOVE_SMA]);
  });

  it('puts a duplicate after its original', async () => {
    const getGroup = await renderGroup([RSI_ABOVE_50, VOLUME_ABOVE_SMA]);

    await pressButton('Options for Entry condition 1');
    await pressButton('Duplicate');

    expect(getGroup().conditions).toEqual([RSI_ABOVE_50, RSI_ABOVE_50, VOLUME_ABOVE_SMA]);
  });

  it('stops at the limit, counting nested conditions', async () => {
    await renderGroup([RSI_ABOVE_50, { logic: 'OR', conditions: Array<Condition>(19).fill(RSI_ABOVE_50) }]);

    expect(await screen.findByText('You have reached the limit of 20 conditions.')).toBeVisible();
    expect(screen.queryByText('Add condition')).toBeNull();
  });
});

describe('errors', () => {
  it('from saving appear on their row', async () => {
    const errors = selectErrors({ 'entry.conditions.1.conditions.0.left.key': 'Not available.' }, 'entry');
    await renderGroup([VOLUME_ABOVE_SMA, { logic: 'OR', conditions: [RSI_ABOVE_50] }], errors);

    const row = await screen.findByLabelText('Entry group 2 condition 1');

    expect(within(row).getByText('Not available.')).toBe(screen.getByText('Not available.'));
  });

  it('of row 10 are not selected for row 1', () => {
    expect(selectErrors({ 'conditions.10.left': 'Other.', 'conditions.1': 'Own.' }, 'conditions.1')).toEqual({
      '': 'Own.',
    });
  });

  it.each(['error', 'warning'])('appear before saving, from the %s field', async (fieldName) => {
    const services = createServices();
    services.transport.respond('POST /conditions/describe', {
      left: 'RSI(14)',
      comparator: 'is above',
      right: '50',
      [fieldName]: 'Does not fit.',
    });
    await renderGroup([RSI_ABOVE_50], undefined, services);

    expect(await screen.findByText('Does not fit.')).toBeVisible();
  });

  it('in loading the catalogue offer a retry', async () => {
    const services = createFakeServices();
    services.transport.respond('GET /indicators', buildErrorResponse(400, 'bad_request', 'Failed.'));
    await renderGroup([RSI_ABOVE_50], undefined, services);
    await screen.findByText('Failed.');

    respondToConditionEditor(services);
    await pressButton('Retry');

    expect(await screen.findByText('RSI(14)')).toBeVisible();
  });
});
