import type { ConditionInput } from './builder';

const CLOSE = { name: 'Close' };
const RSI = { name: 'Relative Strength Index' };
const SMA = { name: 'Simple Moving Average' };
const MACD = { name: 'Moving Average Convergence Divergence' };

function buildGreenHeikinAshi(offset: number): ConditionInput {
  return [{ name: 'Heikin-Ashi', line: 'Close', offset }, 'is above', { name: 'Heikin-Ashi', line: 'Open', offset }];
}

/** Common entry setups by name. Each condition is keyed by the sentence that the saved strategy shows. */
export const SETUPS: Record<string, Record<string, ConditionInput>> = {
  'an opening range breakout': {
    'Close crosses above Opening Range(15) High': [CLOSE, 'crosses above', { name: 'Opening Range' }],
  },
  'Supertrend with VWAP': {
    'Close crosses above Supertrend(10, 3)': [CLOSE, 'crosses above', { name: 'Supertrend' }],
    'Close is above VWAP': [CLOSE, 'is above', { name: 'Volume Weighted Average Price' }],
  },
  'a previous-day high break': {
    'Close crosses above Previous Day High': [CLOSE, 'crosses above', { name: 'Previous Day', line: 'High' }],
  },
  'a narrow CPR': {
    'CPR Width % is below 0.25': [{ name: 'Central Pivot Range', line: 'Width %' }, 'is below', 0.25],
  },
  'volume above twice its average': {
    'Volume is above 2 × SMA(20) of Volume': [
      { name: 'Volume' },
      'is above',
      { ...SMA, scaleFactor: 2, sourceName: 'Volume' },
    ],
  },
  'RSI crossing its own average': {
    'RSI(14) crosses above SMA(20) of RSI(14)': [RSI, 'crosses above', { ...SMA, sourceName: RSI.name }],
  },
  'a 52-week high': {
    'Close is above 52-Week High': [CLOSE, 'is above', { name: '52-Week High and Low' }],
  },
  'an NR7 breakout': {
    'Narrow Range(7) was formed 1 candle ago': [{ name: 'Narrow Range', offset: 1 }, 'is formed'],
    'Close is above High 1 candle ago': [CLOSE, 'is above', { name: 'High', offset: 1 }],
  },
  'a gap up': {
    'Gap % is above 1': [{ name: 'Gap %' }, 'is above', 1],
  },
  'a daily RSI filter on 5m': {
    'Daily RSI(14) is above 55': [{ ...RSI, timeframe: '1D' }, 'is above', 55],
  },
  'three green Heikin-Ashi candles': {
    'Heikin-Ashi Close is above Heikin-Ashi Open': buildGreenHeikinAshi(0),
    'Heikin-Ashi Close 1 candle ago is above Heikin-Ashi Open 1 candle ago': buildGreenHeikinAshi(1),
    'Heikin-Ashi Close 2 candles ago is above Heikin-Ashi Open 2 candles ago': buildGreenHeikinAshi(2),
  },
  'a crossing one candle ago': {
    'MACD(12, 26, 9) 1 candle ago crosses above MACD(12, 26, 9) Signal 1 candle ago': [
      { ...MACD, offset: 1 },
      'crosses above',
      { ...MACD, line: 'Signal', offset: 1 },
    ],
  },
};
