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
  /** While paused, the listeners stay but the server sends no quote. */
  setPaused(isPaused: boolean): void;
}

interface Topic {
  listeners: Set<QuoteListener>;
  quote?: Quote;
}

/** Keeps the server's list of symbols equal to those that have a listener. */
export function createQuoteSubscriptions(socket: Pick<Socket, 'send' | 'subscribe'>): QuoteSubscriptions {
  const topics = new Map<string, Topic>();
  let isPaused = false;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function sendSymbols() {
    topics.forEach((topic, symbol) => {
      if (topic.listeners.size === 0) topics.delete(symbol);
    });
    const symbols = isPaused ? [] : [...topics.keys()].slice(-MAX_SUBSCRIBED_SYMBOL_COUNT);
    socket.send({ type: 'subscribe_quotes', symbols });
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
    setPaused(value) {
      isPaused = value;
      if (topics.size > 0) sendSymbols();
    },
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
