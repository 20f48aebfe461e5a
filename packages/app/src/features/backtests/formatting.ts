import type { Schemas } from '../../api';

import {
  formatCompactMoney,
  formatCount,
  formatDate,
  formatMoney,
  formatNumber,
  formatPercent,
  NO_VALUE,
} from '../../ui';

const SMALL_AMOUNT_LIMIT = 100;

export function formatDateRange(start: string, end: string): string {
  return `${formatDate(start)} to ${formatDate(end)}`;
}

/** The dates that had candles, which can be fewer than the dates chosen. */
export function formatCoveredRange(summary: Schemas['BacktestSummary']): string {
  return formatDateRange(summary.first_candle_time, summary.last_candle_time);
}

export function formatWinRate({ win_rate_pct }: Schemas['TradeMetrics']): string {
  return win_rate_pct === null ? NO_VALUE : formatPercent(win_rate_pct, 1);
}

export function formatProfitFactor({ profit_factor }: Schemas['TradeMetrics']): string {
  return profit_factor === null ? NO_VALUE : formatNumber(profit_factor, 2);
}

/** 42 trades · 45.2% won */
export function formatTradeRecord(metrics: Schemas['TradeMetrics']): string {
  if (metrics.trade_count === 0) return 'No trades';
  return `${formatCount(metrics.trade_count, 'trade')} · ${formatWinRate(metrics)} won`;
}

/** Fits a narrow column, and keeps the paise of a small amount: ₹7.40, ₹1,250 or ₹1.25 L. */
export function formatShortMoney(value: number): string {
  return Math.abs(value) < SMALL_AMOUNT_LIMIT ? formatMoney(value) : formatCompactMoney(value);
}
