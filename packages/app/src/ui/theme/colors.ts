export const DARK_COLORS = {
  background: '#16171a',
  surface: '#1e1f23',
  surfaceSelected: '#2a2c31',
  divider: '#2c2e33',
  grid: '#202124',
  controlBorder: '#787c84',
  backdrop: '#000000a6',
  textStrong: '#e8eaed',
  text: '#adb1b8',
  textMuted: '#9499a1',
  accent: '#2cb5e2',
  gain: '#0ecb81',
  loss: '#fa6b7a',
  warning: '#ff9800',
  stopLoss: '#fb8532',
  /** Text on accent, gain, loss, warning or stopLoss. */
  onFill: '#16171a',
  /** The candle and series colours are for graphics; they lack the contrast that text needs. */
  candleUp: '#0ecb81',
  candleDown: '#f6465d',
  series1: '#5b9cf6',
  series2: '#f5b942',
  series3: '#b692f6',
  series4: '#f08ac4',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#ffffff',
  surface: '#f5f5f6',
  surfaceSelected: '#e9eaec',
  divider: '#e0e1e4',
  grid: '#ededed',
  controlBorder: '#80838b',
  backdrop: '#18181b73',
  textStrong: '#18181b',
  text: '#4b4d55',
  textMuted: '#62646d',
  accent: '#076a8e',
  gain: '#08704c',
  loss: '#b8213c',
  warning: '#8a5200',
  stopLoss: '#a54208',
  onFill: '#ffffff',
  candleUp: '#0f9d6b',
  candleDown: '#dc3450',
  series1: '#2563eb',
  series2: '#a86a00',
  series3: '#7c3aed',
  series4: '#c0267e',
};

/** Returns a `#rrggbb` colour at 14% opacity, as a background for text of the same colour. */
export function getTint(color: string): string {
  return `${color}24`;
}
