const LAKH = 100_000;
const CRORE = 100 * LAKH;

export const NO_VALUE = '–';

/** Formats with Indian digit grouping: 1,23,456.70. A value that rounds to zero has no sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const groupedDigits = digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{2})*\d{3}$)/g, ','));
  return value < 0 && Number(digits) > 0 ? `-${groupedDigits}` : groupedDigits;
}

/** -₹1,23,456.70 */
export function formatMoney(value: number, decimalCount = 2): string {
  return formatNumber(value, decimalCount).replace(/^-?/, '$&₹');
}

/** ₹45,200, ₹1.25 L or ₹3.40 Cr */
export function formatCompactMoney(value: number): string {
  if (Math.abs(value) >= CRORE) return `${formatMoney(value / CRORE)} Cr`;
  if (Math.abs(value) >= LAKH) return `${formatMoney(value / LAKH)} L`;
  return formatMoney(value, 0);
}

/** Formats a price as the exchange quotes it: four decimals for currency futures, otherwise two. */
export function formatPrice(value: number, segment?: string): string {
  return formatNumber(value, segment === 'currency_fut' ? 4 : 2);
}

/** Formats 25 as 25.00%. */
export function formatPercent(percentage: number, decimalCount = 2): string {
  return `${formatNumber(percentage, decimalCount)}%`;
}

/** Prefixes a plus sign, unless `value` is negative or `format` rounds it to zero. */
export function formatSigned(value: number, format: (value: number) => string = formatMoney): string {
  return getDisplayedSign(value, format) > 0 ? `+${format(value)}` : format(value);
}

/** Returns the sign of `value`, or 0 if `format` rounds it to zero. */
export function getDisplayedSign(value: number, format: (value: number) => string): number {
  return format(value) === format(0) ? 0 : Math.sign(value);
}

/** 1 trade, 1,250 trades */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
