// The time that the server needs to store a minute's candles.
const CLOSE_LATENCY_SECONDS = 4;

/** Returns the milliseconds from `serverTime`, in Unix seconds, until the next 1m candle can be fetched. */
export function getRefreshDelay(serverTime = CLOSE_LATENCY_SECONDS): number {
  return (60 - ((serverTime - CLOSE_LATENCY_SECONDS) % 60)) * 1000;
}
