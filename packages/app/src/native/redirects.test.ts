import { isRedirect } from './redirects';

const REDIRECT_URL = 'https://niyam.test/redirect';

test.each([
  ['https://niyam.test/redirect?code=YQ==', true],
  ['https://niyam.test/redirect/#done', true],
  ['https://niyam.test/redirected', false],
  ['https://broker.test/login?redirect_uri=https://niyam.test/redirect', false],
])('isRedirect(%s) is %s', (url, expected) => {
  expect(isRedirect(url, REDIRECT_URL)).toBe(expected);
});
