import type { Quote } from './quoteSubscriptions';

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useIsSocketConnected } from '../state/connection';
import { useQuoteSubscriptions } from './hooks';

/**
 * The symbol's last price, updated while its screen is focused, and undefined until the first one arrives. Without a
 * connection it keeps its value and is stale. Call it in the smallest component that shows the price.
 */
export function useLiveQuote(symbol: string | undefined): Quote | undefined {
  const subscriptions = useQuoteSubscriptions();
  const isFocused = useIsFocused();
  const isConnected = useIsSocketConnected();
  const [quote, setQuote] = useState<Quote>();

  useEffect(
    () => (symbol && isFocused ? subscriptions.subscribe(symbol, setQuote) : undefined),
    [subscriptions, symbol, isFocused],
  );

  return useMemo(() => {
    if (!quote || quote.symbol !== symbol) return undefined;
    return quote.state === 'live' && !isConnected ? { ...quote, state: 'stale' } : quote;
  }, [quote, symbol, isConnected]);
}
