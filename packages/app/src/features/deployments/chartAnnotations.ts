import type { CandleChartProps } from '@niyam/chart';
import type { Schemas } from '../../api';
import type { Position } from './queries';

import dayjs from 'dayjs';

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

/** Once nothing depends on the live price, the chart centres on the signal's candle. */
export function buildSignalAnnotations(detail: Schemas['SignalDetail']): Annotations {
  const { signal, position } = detail;
  const isInProgress = position ? !position.closed_at : ['actionable', 'order_working'].includes(signal.status);
  const endTimestamp = dayjs(signal.triggered_at).unix();
  return {
    levels: buildLevels({ ...detail, entry_price: position?.entry_price ?? signal.price }),
    markers: [{ kind: signal.kind, side: signal.side, timestamp: signal.candle_timestamp, price: signal.price }],
    focusRange: isInProgress ? undefined : { startTimestamp: signal.candle_timestamp, endTimestamp },
  };
}
