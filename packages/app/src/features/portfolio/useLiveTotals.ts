import type { Position } from './positions';

import { useLiveQuotes } from '../../api';
import { valuePosition } from './positions';

/** Sums the live valuations of `positions`, including those whose rows are not mounted. */
export function useLiveTotals(positions: Position[]) {
  const quotes = useLiveQuotes(positions.flatMap(({ instrument }) => instrument?.symbol ?? []));
  const totals = { pnl: 0, cost: 0 };
  for (const position of positions) {
    const { pnl, cost } = valuePosition(position, position.instrument ? quotes[position.symbol] : undefined);
    totals.pnl += pnl;
    totals.cost += cost;
  }
  return totals;
}
