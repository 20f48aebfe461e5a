import type { ChartCandle } from '@niyam/chart';

import { CandleChart } from '@niyam/chart';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildCandlePage, pressButton, renderComponent } from '../../../dev/testing';
import { Button, useColors } from '../../ui';

const SINGLE_CANDLE = buildCandlePage().candles.slice(0, 1);

function ChartWithToggle() {
  const [candles, setCandles] = useState<ChartCandle[]>([]);
  return (
    <>
      <CandleChart candles={candles} colors={useColors()} height={300} priceDecimals={2} />
      <Button label="Toggle data" onPress={() => setCandles(candles.length ? [] : SINGLE_CANDLE)} />
    </>
  );
}

async function renderSingleCandle() {
  await renderComponent(<ChartWithToggle />);
  await fireEvent(screen.getByTestId('chart-container'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  await pressButton('Toggle data');
}

test('draws a single candle', async () => {
  await renderSingleCandle();

  expect(screen.getByLabelText('Candle chart')).toBeOnTheScreen();
});

test('shows the empty state once the last candle is removed', async () => {
  await renderSingleCandle();

  await pressButton('Toggle data');

  expect(screen.queryByLabelText('Candle chart')).toBeNull();
  expect(screen.getByText('No candles yet')).toBeOnTheScreen();
});
