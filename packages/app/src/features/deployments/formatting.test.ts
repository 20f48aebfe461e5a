import { buildConditionResult } from '../../../dev/testing/alertBuilders';
import { formatAge, formatOperands } from './formatting';

test.each([
  [100, 100, ['100.00', '100.00']],
  [100.004, 100.001, ['100.004', '100.001']],
  [null, 30, ['no value', '30.00']],
])('formats the operand values %s and %s', (left_value, right_value, expected) => {
  const operands = formatOperands(buildConditionResult({ left_value, right_value }), 2);

  expect(operands.map(({ value }) => value)).toEqual(expected);
});

test('does not repeat a constant as its own label', () => {
  const [, right] = formatOperands(buildConditionResult({ right_label: '1,658', right_value: 1658 }), 2);

  expect(right).toEqual({ label: 'Level', value: '1,658.00' });
});

test.each([
  [-3, '0 s ago'],
  [60, '1 min ago'],
  [3600, '1 hour ago'],
  [200_000, '2 days ago'],
])('formats an age of %i seconds', (seconds, expected) => {
  expect(formatAge(seconds)).toBe(expected);
});
