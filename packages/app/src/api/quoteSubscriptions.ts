import type { Unsubscribe } from '../services/Services';
import type { Socket } from './socket';
import type { Schemas } from './types';

/** The server closes a connection that asks for more. */
export const MAX_SUBSCRIBED_SYMBOL_COUNT = 200;

export type Quote = Schemas['Quote'];
type QuoteListener = (quote: Quote) => void;

export interface QuoteSubscriptions {
  /** Calls `listener` with the symbol's current quote, and then with every change. */
  subscribe(symbol: string, listener: QuoteListener): Unsubscribe;
}

interface Topic {
  listeners: Set<QuoteListener>;
  quote?: Quote;
}

/** Keeps the server's list of symbols equal to those that have a listener. */
export function createQuoteSubscriptions(socket: Pick<Socket, 'send' | 'subscribe'>): QuoteSubscriptions {
  const topics = new Map<string, Topic>();
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function sendSymbols() {
    topics.forEach((topic, symbol) => {
      if (topic.listeners.size === 0) topics.delete(symbol);
    });
    socket.send({ type: 'subscribe_quotes', symbols: [...topics.keys()].slice(-MAX_SUBSCRIBED_SYMBOL_COUNT) });
  }

  /** The rows of a list mount together, and share one message. */
  function scheduleSync() {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(sendSymbols, 0);
  }

  function applyQuote(quote: Quote) {
    const topic = topics.get(quote.symbol);
    if (!topic) return;
    topic.quote = quote;
    topic.listeners.forEach((listener) => listener(quote));
  }

  socket.subscribe('quotes', (message) => message.quotes.forEach(applyQuote));
  socket.subscribe('authenticated', () => {
    if (topics.size > 0) sendSymbols();
  });

  return {
    subscribe(symbol, listener) {
      if (!topics.has(symbol)) scheduleSync();
      const topic = topics.get(symbol) ?? { listeners: new Set() };
      topics.set(symbol, topic);
      topic.listeners.add(listener);
      if (topic.quote) listener(topic.quote);
      return () => {
        topic.listeners.delete(listener);
        if (topic.listeners.size === 0) scheduleSync();
      };
    },
  };
}
