import type { Schemas } from '../../api';
import type { Instant, Timeframe } from '../../ui';

import { formatCount, formatDate, formatDateTime } from '../../ui';
import { HOLDING_MODE_LABELS } from '../rules/labels';

type Segment = Schemas['Instrument']['segment'];
type ExitReason = Exclude<Schemas['BacktestTrade']['exit_reason'] | Schemas['Signal']['reason'], 'entry_condition'>;

export const EXIT_REASON_LABELS: Record<ExitReason, string> = {
  exit_condition: 'Exit condition',
  stop_loss: 'Stop-loss',
  trailing_stop: 'Trailing stop',
  target: 'Target',
  square_off: 'Square-off',
  contract_roll: 'Contract roll',
  contract_expiry: 'Contract expiry',
  range_end: 'End of backtest',
};

/** 10 shares, 1 lot */
export function formatQuantity(quantity: number, segment: Segment): string {
  return formatCount(quantity, segment === 'equity' ? 'share' : 'lot');
}

/** Names a product as the brokers do. */
export function formatProduct(product: Schemas['Order']['product'], segment: Segment | undefined): string {
  return product === 'overnight' && segment === 'equity' ? 'Delivery' : HOLDING_MODE_LABELS[product];
}

/** INFY, or INFY +4 */
export function summarizeSymbols([firstSymbol, ...otherSymbols]: string[]): string | undefined {
  return otherSymbols.length > 0 ? `${firstSymbol} +${otherSymbols.length}` : firstSymbol;
}

/** A 1D candle has a date but no meaningful time. */
export function formatCandleTime(time: Instant, timeframe: Timeframe): string {
  return timeframe === '1D' ? formatDate(time) : formatDateTime(time);
}
