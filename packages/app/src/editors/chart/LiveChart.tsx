import type { CandleChartProps, ChartCandle } from '@niyam/chart';
import type { ChartData } from './chartData';

import { CandleChart } from '@niyam/chart';
import { useMemo, useState } from 'react';

import { useLiveQuote } from '../../api';
import { useColors } from '../../ui';
import { applyQuote } from './chartData';

interface LiveChartProps extends Pick<
  CandleChartProps,
  'height' | 'levels' | 'markers' | 'focusRange' | 'onReachStart'
> {
  symbol: string;
  data: ChartData;
}

export function LiveChart({ symbol, data, ...chartProps }: LiveChartProps) {
  const colors = useColors();
  const formingCandle = useFormingCandle(symbol, data.formingCandle);
  const candles = useMemo(() => data.candles.concat(formingCandle ?? []), [data.candles, formingCandle]);
  return (
    <CandleChart
      candles={candles}
      indicators={data.indicators}
      priceDecimals={data.priceDecimals}
      colors={colors}
      {...chartProps}
    />
  );
}

/** Extends the server's forming candle with every price that has arrived since. */
function useFormingCandle(symbol: string, serverCandle: ChartCandle | null) {
  const quote = useLiveQuote(symbol);
  const [state, setState] = useState({ serverCandle, candle: serverCandle });
  const previousCandle = state.serverCandle === serverCandle ? state.candle : serverCandle;
  const candle = previousCandle && applyQuote(previousCandle, quote);
  if (candle !== state.candle) setState({ serverCandle, candle });
  return candle;
}
