import type { CandleChartProps } from '@niyam/chart';
import type { Schemas } from '../../api';
import type { Position, Signal } from './queries';

import dayjs from 'dayjs';

const RECENT_CANDLE_COUNT = 20;
const MINUTES_BY_TIMEFRAME = { '1m': 1, '3m': 3, '5m': 5, '10m': 10, '15m': 15, '30m': 30, '1h': 60, '1D': 1440 };

type Annotations = Pick<CandleChartProps, 'levels' | 'markers' | 'focusRange'>;

export function buildLevels(
  prices: Pick<Position, 'entry_price' | 'stop_price' | 'target_price'>,
): Annotations['levels'] {
  return [
    { kind: 'entry', price: prices.entry_price },
    { kind: 'stop', price: prices.stop_price },
    { kind: 'target', price: prices.target_price },
  ];
}

/** The chart is live while the trade is open or the signal's candle is recent, and otherwise centres on that candle. */
export function buildSignalAnnotations(detail: Schemas['SignalDetail']): Annotations {
  const { signal, position } = detail;
  const timestamp = signal.candle_timestamp;
  const isLive = position?.closed_at === null || isRecent(signal);
  return {
    levels: buildLevels({ ...detail, entry_price: position?.entry_price ?? signal.price }),
    markers: [{ kind: signal.kind, side: signal.side, timestamp, price: signal.price }],
    focusRange: isLive ? undefined : { startTimestamp: timestamp, endTimestamp: timestamp },
  };
}

function isRecent({ timeframe, triggered_at }: Signal): boolean {
  return dayjs().diff(triggered_at, 'minute') < RECENT_CANDLE_COUNT * MINUTES_BY_TIMEFRAME[timeframe];
}
