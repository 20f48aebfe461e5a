import type { Schemas } from '../../api';
import type { Option } from '../../ui';

import { getDayChange } from './dayChange';

type OverviewRow = Schemas['OverviewRow'];

// Rows are listed by descending key. A row without a value has a key below every other, and ties are alphabetical.
const SORT_KEY_GETTERS = {
  movers: ({ quote }) => Math.abs(getDayChange(quote)?.percentage ?? 0),
  bullish: ({ score }) => score ?? -2,
  bearish: ({ score }) => -(score ?? 2),
  alphabetical: () => 0,
} satisfies Record<string, (row: OverviewRow) => number>;

export type OverviewOrder = keyof typeof SORT_KEY_GETTERS;

export const ORDER_OPTIONS: Option<OverviewOrder>[] = [
  { value: 'movers', label: 'Top movers' },
  { value: 'bullish', label: 'Bullish' },
  { value: 'bearish', label: 'Bearish' },
  { value: 'alphabetical', label: 'A–Z' },
];

export function sortOverviewRows(rows: readonly OverviewRow[], order: OverviewOrder): OverviewRow[] {
  const getSortKey = SORT_KEY_GETTERS[order];
  return [...rows].sort(
    (first, second) =>
      getSortKey(second) - getSortKey(first) || (first.instrument.symbol < second.instrument.symbol ? -1 : 1),
  );
}
