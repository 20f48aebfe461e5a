import type { FeatureRoutes } from '../ui';

import { parseDeepLink } from './deepLinks';

const FEATURES: FeatureRoutes[] = [{}, { links: { CodeEntry: 'code/:email' } }];

test('a path parameter is decoded', () => {
  expect(parseDeepLink('niyam://code/M%26M', FEATURES)).toEqual({ name: 'CodeEntry', params: { email: 'M&M' } });
});

test('the query string sets no parameter', () => {
  expect(parseDeepLink('niyam://code/a?quantity=500', FEATURES)?.params).toEqual({ email: 'a' });
});

test.each(['niyam://', 'niyam://OrderEntry', 'niyam://code', 'niyam://code/%E0%A4%A', 'https://example.com/code/a'])(
  '%s opens no screen',
  (url) => {
    expect(parseDeepLink(url, FEATURES)).toBeUndefined();
  },
);
