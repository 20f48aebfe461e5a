import type { Schemas } from '../../../api';
import type { Option, SortOrder } from '../../../ui';

type BacktestRow = Schemas['BacktestRow'];

export const SORT_OPTIONS = [
  { value: 'pnl', label: 'P&L' },
  { value: 'win_rate_pct', label: 'Win rate' },
  { value: 'trade_count', label: 'Trades' },
  { value: 'max_drawdown_pct', label: 'Drawdown' },
  { value: 'max_gain', label: 'Max gain' },
  { value: 'max_loss', label: 'Max loss' },
  { value: 'average_win', label: 'Avg win' },
  { value: 'average_loss', label: 'Avg loss' },
  { value: 'symbol', label: 'Name' },
] as const satisfies Option<keyof Schemas['BacktestSummary'] | 'symbol'>[];

export type SortKey = (typeof SORT_OPTIONS)[number]['value'];

// Losses are negative, so ascending order puts the largest first.
export const ASCENDING_KEYS: SortKey[] = ['symbol', 'max_loss', 'average_loss'];

/** Rows without the sorted figure come last in either direction, with skipped instruments at the very end. */
export function sortRows(rows: readonly BacktestRow[], { key, isDescending }: SortOrder<SortKey>): BacktestRow[] {
  const direction = isDescending ? -1 : 1;
  return [...rows].sort((first, second) => {
    if (!first.summary || !second.summary) return Number(!first.summary) - Number(!second.summary);
    if (key === 'symbol') return first.symbol < second.symbol ? -direction : direction;
    const firstValue = first.summary[key];
    const secondValue = second.summary[key];
    if (firstValue === null || secondValue === null) return Number(firstValue === null) - Number(secondValue === null);
    return direction * (firstValue - secondValue);
  });
}
