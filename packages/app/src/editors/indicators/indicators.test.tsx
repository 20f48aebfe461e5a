import { screen } from '@testing-library/react-native';

import { createFakeServices, enterText, pressButton, renderComponent } from '../../../dev/testing';
import { CATALOGUE, respondToConditionEditor } from '../../../dev/testing/conditions';
import { searchIndicators } from './catalogue';
import { IndicatorSheet } from './IndicatorSheet';

async function renderSheet() {
  const services = createFakeServices();
  const onSubmit = jest.fn();
  respondToConditionEditor(services);
  await renderComponent(
    <IndicatorSheet value={null} timeframe="5m" purpose="chart" onSubmit={onSubmit} onClose={jest.fn()} />,
    { services },
  );
  return onSubmit;
}

describe('searchIndicators', () => {
  it.each([
    ['a name before a description', ' Ema', ['ema', 'macd']],
    ['the starts of words in any order', 'aver simp', ['sma']],
    ['a name typed without its spaces', 'relativestrength', ['rsi']],
    ['nothing for pattern syntax', '.*', []],
  ])('finds %s', (_, searchText, expectedKeys) => {
    expect(searchIndicators(CATALOGUE, searchText).map(({ key }) => key)).toEqual(expectedKeys);
  });
});

describe('IndicatorSheet', () => {
  it('adds an indicator with its parameters', async () => {
    const onSubmit = await renderSheet();

    await pressButton('Exponential Moving Average');
    await enterText('Period', '50');
    await pressButton('Add');

    expect(onSubmit).toHaveBeenCalledWith({ key: 'ema', params: { period: 50 } });
  });

  it('leaves out the candle fields, which a chart always shows', async () => {
    await renderSheet();

    await enterText('Search indicators', 'volume');

    expect(screen.getByText('No indicator found')).toBeVisible();
  });
});
