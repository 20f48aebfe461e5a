export const SIDE_APPEARANCES = {
  buy: { label: 'Buy', color: 'gain' },
  sell: { label: 'Sell', color: 'loss' },
} as const;

export const HOLDING_MODE_LABELS = {
  intraday: 'Intraday',
  overnight: 'Overnight',
};

export const SIDE_OPTIONS = (['buy', 'sell'] as const).map((value) => ({ value, ...SIDE_APPEARANCES[value] }));

export const HOLDING_MODE_OPTIONS = (['intraday', 'overnight'] as const).map((value) => ({
  value,
  label: HOLDING_MODE_LABELS[value],
}));
