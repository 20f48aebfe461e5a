import type { Schemas } from '../../api';

import { useLiveQuote } from '../../api';

/** A response that names an instrument and carries its price at the time of the request. */
export type QuotedInstrument = Pick<Schemas['Technicals'], 'instrument' | 'quote'>;

/** Returns the streamed quote, or the response's while that one is newer. */
export function useLatestQuote({ instrument, quote }: QuotedInstrument): Schemas['Quote'] | null {
  const liveQuote = useLiveQuote(instrument.symbol);
  return liveQuote && liveQuote.timestamp >= (quote?.timestamp ?? 0) ? liveQuote : quote;
}
