import type { Schemas } from '../../../api';

import { useLiveQuotes } from '../../../api';

/** The total P&L of `positions`: the server's valuation, moved to each live price. */
export function useLivePnl(positions: Schemas['PositionSummary'][]): number {
  const quotes = useLiveQuotes(
    positions.filter(({ closed_at }) => !closed_at).map(({ instrument }) => instrument.symbol),
  );
  return positions.reduce((total, { instrument, side, open_quantity, last_price, pnl }) => {
    const quote = quotes[instrument.symbol];
    const priceChange = quote?.state === 'live' ? quote.last_price - last_price : 0;
    return total + pnl + (side === 'buy' ? 1 : -1) * open_quantity * instrument.contract_multiplier * priceChange;
  }, 0);
}
