import type { Quote } from './quoteSubscriptions';

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsSocketConnected } from '../state/connection';
import { useQuoteSubscriptions } from './hooks';

/** The quotes of several symbols, for a total. It has none while its screen is unfocused or the socket is down. */
export function useLiveQuotes(symbols: string[]): Partial<Record<string, Quote>> {
  const subscriptions = useQuoteSubscriptions();
  const isFocused = useIsFocused();
  const isActive = useIsSocketConnected() && isFocused;
  const [quotes, setQuotes] = useState<Record<string, Quote>>({});
  // A string dependency resubscribes only when the symbols change, and not for every new array.
  const symbolList = symbols.join('\n');

  useEffect(() => {
    if (!isActive || !symbolList) return undefined;
    const storeQuote = (quote: Quote) => setQuotes((previousQuotes) => ({ ...previousQuotes, [quote.symbol]: quote }));
    const unsubscribes = symbolList.split('\n').map((symbol) => subscriptions.subscribe(symbol, storeQuote));
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      setQuotes({});
    };
  }, [subscriptions, symbolList, isActive]);

  return quotes;
}
