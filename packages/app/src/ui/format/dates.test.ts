import { formatDate, formatDateTime, formatRecentTime, getIstDate, shiftDate } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2024-03-04T19:00:00Z') }));

test.each(['2024-01-05T03:45:00Z', '2024-01-05T09:15:00+05:30', 1704426300])('%s is shown in IST', (instant) => {
  expect(formatDateTime(instant)).toBe('5 Jan 2024, 09:15');
});

test('a date without a time keeps its day', () => {
  expect(formatDate('2024-01-01')).toBe('1 Jan 2024');
});

test('the day changes at midnight in India', () => {
  expect(getIstDate()).toBe('2024-03-05');
});

test.each([
  ['2024-03-05T00:10:00+05:30', '00:10'],
  ['2024-03-04T23:50:00+05:30', '4 Mar, 23:50'],
  ['2023-12-29T15:30:00+05:30', '29 Dec 2023, 15:30'],
])('formatRecentTime(%s) is %s', (instant, expected) => {
  expect(formatRecentTime(instant)).toBe(expected);
});

test('shifting by months stops at the end of a shorter month', () => {
  expect(shiftDate('2024-05-31', -3, 'month')).toBe('2024-02-29');
});
