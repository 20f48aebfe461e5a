import { formatCompactMoney, formatCount, formatMoney, formatPercent, formatPrice, formatSigned } from './numbers';

test.each([
  [0, '₹0.00'],
  [999, '₹999.00'],
  [1000, '₹1,000.00'],
  [123456.7, '₹1,23,456.70'],
  [99999.999, '₹1,00,000.00'],
  [-123456789, '-₹12,34,56,789.00'],
  [-0.001, '₹0.00'],
])('formatMoney(%d) is %s', (value, expected) => {
  expect(formatMoney(value)).toBe(expected);
});

test.each([
  [45200, '₹45,200'],
  [125000, '₹1.25 L'],
  [-34000000, '-₹3.40 Cr'],
])('formatCompactMoney(%d) is %s', (value, expected) => {
  expect(formatCompactMoney(value)).toBe(expected);
});

test('only currency futures have four decimals', () => {
  expect([formatPrice(83.1225, 'currency_fut'), formatPrice(2450.5, 'equity')]).toEqual(['83.1225', '2,450.50']);
});

test.each([
  [1.5, '+1.50%'],
  [-1.5, '-1.50%'],
  [0.001, '0.00%'],
])('formatSigned(%d) is %s', (value, expected) => {
  expect(formatSigned(value, formatPercent)).toBe(expected);
});

test('only a count of one takes the singular', () => {
  expect([0, 1, 1250].map((count) => formatCount(count, 'trade'))).toEqual(['0 trades', '1 trade', '1,250 trades']);
});
