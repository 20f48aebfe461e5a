import type { Schemas } from '../../api';

export function getDayChange(quote: Schemas['Quote'] | null) {
  if (!quote?.previous_close) return null;
  const amount = quote.last_price - quote.previous_close;
  return { amount, percentage: (100 * amount) / quote.previous_close };
}
