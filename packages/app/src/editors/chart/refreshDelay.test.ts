import { getRefreshDelay } from './refreshDelay';

test.each([
  [601, 3_000],
  [604, 60_000],
  [630, 34_000],
])('refreshes shortly after the minute closes, from server time %i', (serverTime, expected) => {
  expect(getRefreshDelay(serverTime)).toBe(expected);
});
